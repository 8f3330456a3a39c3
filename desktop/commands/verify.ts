import {statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {parseArgs} from 'node:util';
import {verifyRecord} from '../../reports';
import {printIdentity, withReportHost} from './reportHost';

/** Still JSON, with what could steer a terminal or hide in it escaped. */
const forTerminal = (content: unknown) =>
  JSON.stringify(content, null, 2).replace(
    /[\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g,
    char => `\\u${char.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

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
  console.log(forTerminal(found.content));
  console.error(
    `camera-survey: the content and photos match the fingerprint, but the pages were not compared: they are of layout version ${found.layoutVersion}, which this release cannot draw. Read them against the content above, and compare the fingerprint above with their footers and with the other party’s copy.`,
  );
  process.exitCode = 2;
};
