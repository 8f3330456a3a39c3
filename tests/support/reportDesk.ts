import type {JobFile, ReportOptions} from '../../domain/job';
import type {FontLoader} from '../../platform/fonts';
import {issueRecord, prepareDraft, type ReportSource} from '../../reports';
import {createMemoryFiles} from '../../stand-ins/files';
import {tinyJpeg} from './jpegs';
import {company, issuedAt} from './reportJobs';

type Changes = Partial<Omit<ReportSource, 'options'> & ReportOptions>;

/** A disk in memory that holds a job's photos and a logo, and the means to issue from it. */
export const reportDesk = async (file: JobFile, loadFont: FontLoader) => {
  const files = createMemoryFiles();
  const host = {files, loadFont};
  await files.writeBytes('/logo.jpg', tinyJpeg(9999));
  for (const [index, {fileUri}] of file.photos.entries()) {
    await files.writeBytes(`/job/${fileUri}`, tinyJpeg(index));
  }
  const draft = ({
    type = 'acceptance',
    language = 'en',
    includePhotos = true,
    signerName,
    ...source
  }: Changes = {}) =>
    prepareDraft(host, {
      file,
      folder: '/job',
      company,
      logoPath: '/logo.jpg',
      units: 'metres',
      options: {type, language, includePhotos, signerName},
      ...source,
    });
  const details = {
    path: '/record.pdf',
    counter: 2,
    issuedAt,
    signing: file.signing,
    watermark: false,
  };
  const issue = async ({
    watermark = false,
    ...changes
  }: Changes & {watermark?: boolean} = {}) => {
    const facts = await issueRecord(host, await draft(changes), {
      ...details,
      watermark,
    });
    return {...facts, pdf: await files.readBytes(details.path)};
  };
  return {host, files, details, draft, issue};
};
