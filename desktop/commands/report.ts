import {readFileSync, renameSync} from 'node:fs';
import {dirname, join, relative, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {reportTypes} from '../../domain/job';
import {languages} from '../../domain/language';
import {timestamp} from '../../domain/time';
import {issueRecord, prepareDraft} from '../../reports';
import {printedTime} from '../../reports/content/printed';
import {parseJobFile} from '../jobFile/parseJobFile';
import {findChoice} from '../jobFile/values';
import {printIdentity, withReportHost} from './reportHost';
import {holdsMore, locate, statOf, targetOf} from './reportPaths';

const choose = <Choice extends string>(
  flag: string,
  choices: readonly Choice[],
  given = '',
) => {
  const chosen = findChoice(choices, given);
  if (!chosen) {
    throw new Error(`${flag} takes one of ${choices.join(', ')}`);
  }
  return chosen;
};

const readArguments = (args: string[]) => {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: {
      type: {type: 'string'},
      language: {type: 'string', default: 'en'},
      out: {type: 'string'},
      'no-photos': {type: 'boolean'},
    },
  });
  if (positionals.length !== 1) {
    throw new Error('report takes one job file');
  }
  if (!values.out) {
    throw new Error('--out must name the PDF to write');
  }
  return {
    jobPath: positionals[0],
    out: values.out,
    type: choose('--type', reportTypes, values.type),
    language: choose('--language', languages, values.language),
    includePhotos: !values['no-photos'],
  };
};

const readJob = (path: string) => {
  const found = statOf(path);
  if (!found || found.isDirectory()) {
    throw new Error(`${path} ${found ? 'is a folder' : 'does not exist'}`);
  }
  try {
    const {job, ignored} = parseJobFile(readFileSync(path));
    if (ignored.length > 0) {
      console.error(
        `camera-survey: ${path}: unknown fields are not printed: ${ignored.join(', ')}`,
      );
    }
    return job;
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`);
  }
};

export const report = async (args: string[]): Promise<void> => {
  const {jobPath, out, ...choices} = readArguments(args);
  const {company, units, signerName, replaces, issuedAt, counter, ...job} =
    readJob(jobPath);
  const folder = resolve(dirname(jobPath));
  const logoPath = company?.logoUri && locate(folder, company.logoUri);
  const photoPaths = job.photos.map(photo => locate(folder, photo.fileUri));
  const photos = job.photos.map((photo, index) => ({
    ...photo,
    fileUri: relative(folder, photoPaths[index]),
  }));
  const target = targetOf(out, [
    jobPath,
    ...photoPaths,
    ...(logoPath ? [logoPath] : []),
  ]);

  const record = await withReportHost(dirname(target), async (host, work) => {
    const options = {...choices, signerName};
    const source = {
      file: {...job, photos},
      folder,
      company,
      logoPath,
      units,
      options,
      replaces,
      holdsMore,
    };
    const path = join(host.files.cacheDir, 'record.pdf');
    const details = {
      path,
      counter: counter ?? job.reportCounter + 1,
      issuedAt: issuedAt ?? timestamp(new Date()),
      signing: job.signing,
      watermark: false,
    };
    const issued = await issueRecord(
      host,
      await prepareDraft(host, source, work),
      details,
      work,
    );
    renameSync(path, target);
    return issued;
  });
  printIdentity(
    record.reportId,
    printedTime(record.createdAt),
    record.fingerprint,
  );
};
