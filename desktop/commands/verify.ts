import {statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {parseArgs} from 'node:util';
import {verifyRecord} from '../../reports';
import {printIdentity, withReportHost} from './reportHost';

export const verify = async (args: string[]): Promise<void> => {
  const {positionals} = parseArgs({args, allowPositionals: true});
  if (positionals.length !== 1) {
    throw new Error('verify takes one PDF');
  }
  const [path] = positionals;
  if (statSync(path, {throwIfNoEntry: false})?.isFile() === false) {
    throw new Error(`${path} is not a file`);
  }
  const found = await withReportHost(tmpdir(), (host, work) =>
    verifyRecord(host, path, work),
  );
  printIdentity(found.reportId, found.issuedAt, found.fingerprint);
  if (found.pagesCompared) {
    console.log(
      'The document is as issued. Compare its fingerprint with the other party’s copy.',
    );
    return;
  }
  console.log(JSON.stringify(found.content, null, 2));
  console.error(
    `camera-survey: the content and photos match the fingerprint, but the pages were not compared: they are of layout version ${found.layoutVersion}, which this release cannot draw. Read them against the content above.`,
  );
  process.exitCode = 2;
};
