import type {JobFile} from '../domain/job';
import {isRightToLeft} from '../domain/language';
import {limits} from '../domain/limits';
import type {Files} from '../platform/files';
import {acceptanceContent} from './content/acceptanceContent';
import {freeze} from './content/freeze';
import type {Unissued} from './content/schema';
import {surveyContent} from './content/surveyContent';
import {Pace} from './pace';
import {embeddedSize, type PictureSource} from './photos/openPicture';
import {openPictures} from './photos/openPictures';
import {ReportError} from './reportError';
import type {ReportSource, Work} from './types';

/** Held in memory only. Prepare a new one after any change to its source. */
export interface Draft {
  /** What people sign: keep it as `signing.digest`. */
  digest: string;
  /** The size of the PDF, estimated. */
  expectedBytes: number;
  /** The photo files that it prints (the smaller copies, if any), without the logo. */
  photoPaths: string[];
  /** The rest is for writing it. */
  jobId: string;
  content: Unissued;
  /** By the picture's hash. */
  sources: ReadonlyMap<string, PictureSource>;
}

const checkLimits = ({points, photos}: JobFile) => {
  const longestNote = points.reduce(
    (longest, point) => Math.max(longest, point.notes.length),
    0,
  );
  const amounts = [
    [points.length, limits.pointsPerJob, 'positions'],
    [photos.length, limits.photosPerJob, 'photos'],
    [longestNote, limits.noteLength, 'characters in a note'],
  ] as const;
  for (const [found, most, what] of amounts) {
    if (found > most) {
      throw new ReportError(
        'overLimit',
        `the job has ${found} ${what}; the limit is ${most}`,
      );
    }
  }
};

/** Fitted to reports of 2 to 512 positions: fonts, then text, then a survey's sections. */
const textBytes = (content: Unissued) => {
  const {length} = JSON.stringify(content);
  return (
    (isRightToLeft(content.language)
      ? 105_000 + 10 * length
      : 55_000 + 7 * length) +
    (content.type === 'survey' ? 2200 * content.positions.length : 0)
  );
};

export const makeDraft = async (
  files: Files,
  source: ReportSource,
  work?: Work,
): Promise<Draft> => {
  const {file, options} = source;
  const pace = new Pace(work);
  await pace.step(0);
  checkLimits(file);

  const {pictures, sources, photoPaths} = await openPictures(
    files,
    source,
    pace,
  );
  const gather =
    options.type === 'acceptance' ? acceptanceContent : surveyContent;
  const {content, fingerprint} = await freeze<Unissued>(
    files,
    gather(source, pictures),
  );
  await pace.step(1);
  return {
    digest: fingerprint,
    expectedBytes: [...sources.values()].reduce(
      (sum, picture) => sum + embeddedSize(picture),
      textBytes(content),
    ),
    photoPaths,
    jobId: file.job.id,
    content,
    sources,
  };
};
