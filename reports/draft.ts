import type {JobFile} from '../domain/job';
import {limits} from '../domain/limits';
import type {Files} from '../platform/files';
import {acceptanceContent} from './content/acceptanceContent';
import {freeze} from './content/freeze';
import {printedPhotos} from './content/printedPhotos';
import type {Picture, Unissued} from './content/schema';
import {surveyContent} from './content/surveyContent';
import {Pace} from './pace';
import {
  embeddedSize,
  openPicture,
  pictureError,
  type PictureSource,
} from './photos/openPicture';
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

/** Fonts and fixed text, then the attachment and its pages, then the pictures. */
const estimateBytes = (json: Uint8Array, sources: Iterable<PictureSource>) =>
  [...sources].reduce(
    (sum, source) => sum + embeddedSize(source),
    Math.round(50_000 + 2 * json.length),
  );

export const makeDraft = async (
  files: Files,
  source: ReportSource,
  work?: Work,
): Promise<Draft> => {
  const {file, folder, options, logoPath, smallerCopy} = source;
  const pace = new Pace(work);
  await pace.step(0);
  checkLimits(file);

  const sources = new Map<string, PictureSource>();
  const open = async (path: string, position?: string) => {
    const opened = await openPicture(files, {path, position});
    sources.set(opened.picture.sha256, opened.source);
    return opened.picture;
  };
  const logo = logoPath ? await open(logoPath) : undefined;

  const names = new Map(file.points.map(({id, name}) => [id, name]));
  const photos = printedPhotos(file, options);
  const byPhotoId = new Map<string, Picture>();
  const photoPaths: string[] = [];
  for (const photo of photos) {
    const position = names.get(photo.pointId);
    let path = `${folder}/${photo.fileUri}`;
    if (smallerCopy) {
      if ((await files.size(path)) === undefined) {
        throw pictureError('photoMissing', {path, position}, 'is missing');
      }
      path = await smallerCopy(photo, path);
    }
    byPhotoId.set(photo.id, await open(path, position));
    photoPaths.push(path);
    await pace.step(photoPaths.length / (photos.length + 1));
  }

  const gather =
    options.type === 'acceptance' ? acceptanceContent : surveyContent;
  const {content, json, fingerprint} = await freeze<Unissued>(
    files,
    gather(source, {logo, byPhotoId}),
  );
  await pace.step(1);
  return {
    digest: fingerprint,
    expectedBytes: estimateBytes(json, sources.values()),
    photoPaths,
    jobId: file.job.id,
    content,
    sources,
  };
};
