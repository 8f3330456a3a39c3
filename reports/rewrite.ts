import {writeRecord} from './issue';
import {readRecord} from './readRecord';
import {ReportError} from './reportError';
import type {ReportHost, Work} from './types';

export const rewrite = async (
  host: ReportHost,
  {from, path, watermark}: {from: string; path: string; watermark: boolean},
  work?: Work,
) => {
  const {printable, content} = await readRecord(host.files, from);
  if (!printable) {
    throw new ReportError(
      'otherLayout',
      `${from} has layout version ${content.layoutVersion}, which this release cannot draw`,
      {path: from},
    );
  }
  const stamp = watermark ? 'Watermark' : 'None';
  return writeRecord(host, {...printable, stamp}, path, work);
};
