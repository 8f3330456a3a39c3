import type {Photo} from '../../domain/job';
import type {Files} from '../../platform/files';
import {printedPhotos} from '../content/printedPhotos';
import type {Picture} from '../content/schema';
import type {Pace} from '../pace';
import type {ReportSource} from '../types';
import {openPicture, pictureError, type PictureSource} from './openPicture';

/** Opening a photo is mostly waiting for the host. */
const atOnce = 4;

/** Opens the logo and every photo that the report prints. */
export const openPictures = async (
  files: Files,
  {file, folder, options, logoPath, smallerCopy, holdsMore}: ReportSource,
  pace: Pace,
) => {
  const sources = new Map<string, PictureSource>();
  const open = async (place: {path: string; position?: string}) => {
    const {picture, source} = await openPicture(files, place, holdsMore);
    sources.set(picture.sha256, source);
    return picture;
  };
  const names = new Map(file.points.map(({id, name}) => [id, name]));
  const placeOf = async (photo: Photo) => {
    const place = {
      path: `${folder}/${photo.fileUri}`,
      position: names.get(photo.pointId),
    };
    if (!smallerCopy) {
      return place;
    }
    if ((await files.size(place.path)) === undefined) {
      throw pictureError('photoMissing', place, 'is missing');
    }
    return {...place, path: await smallerCopy(photo, place.path)};
  };

  const logo = logoPath ? await open({path: logoPath}) : undefined;
  const photos = printedPhotos(file, options);
  const byPhotoId = new Map<string, Picture>();
  const photoPaths: string[] = [];
  for (let first = 0; first < photos.length; first += atOnce) {
    const batch = photos.slice(first, first + atOnce);
    const places = [];
    for (const photo of batch) {
      places.push(await placeOf(photo));
      await pace.step();
    }
    const opening = places.map(open);
    // Nothing is left running after a failure, and the first photo at fault is named.
    await Promise.allSettled(opening);
    for (const [index, photo] of batch.entries()) {
      byPhotoId.set(photo.id, await opening[index]);
      photoPaths.push(places[index].path);
    }
    pace.report(photoPaths.length / (photos.length + 1));
  }
  return {pictures: {logo, byPhotoId}, sources, photoPaths};
};
