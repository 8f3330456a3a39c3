import {mkdtemp} from 'node:fs/promises';
import {join} from 'node:path';
import type {ReportHost, Work} from '../../reports';
import {nodeFiles} from '../node/files';
import {loadNodeFont} from '../node/fonts';

/** Calls `run` with a private scratch folder in `parent`, removed even on Ctrl-C. */
export const withReportHost = async <Result>(
  parent: string,
  run: (host: ReportHost, work: Work) => Promise<Result>,
) => {
  const cacheDir = await mkdtemp(join(parent, '.camera-survey-')).catch(
    ({code}: NodeJS.ErrnoException) => {
      throw new Error(`cannot write in ${parent} (${code})`);
    },
  );
  const stop = new AbortController();
  const abort = () => stop.abort();
  process.once('SIGINT', abort).once('SIGTERM', abort);
  try {
    const host = {files: {...nodeFiles, cacheDir}, loadFont: loadNodeFont};
    return await run(host, {signal: stop.signal});
  } finally {
    process.off('SIGINT', abort).off('SIGTERM', abort);
    await nodeFiles.remove(cacheDir);
  }
};

/** The id comes from a file, so it must not be able to steer the terminal. */
export const printIdentity = (id: string, time: string, fingerprint: string) =>
  console.log(
    [
      `Id           ${id}`,
      `Issued       ${time}`,
      `Fingerprint  ${fingerprint}`,
    ]
      .map(line => line.replace(/\p{C}/gu, '?'))
      .join('\n'),
  );
