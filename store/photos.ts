import {newId} from '../domain/ids';
import type {Photo} from '../domain/job';
import {timestamp} from '../domain/time';
import {photoPath, photosFolder} from './job-storage/photoFiles';
import {discardPhotos} from './jobs';
import type {Thunk} from './store';

const photoQuality = {maxSide: 1600, quality: 80};

export interface PictureSource {
  /** A path, or a library URI. */
  uri: string;
  /** Taken this moment, so that its time is known. */
  fresh: boolean;
}

export type PhotoPlace = {jobId: string} & Pick<Photo, 'pointId' | 'phase'>;

/** Puts a picture in the job's folder. The caller adds the photo to the job, or discards it. */
export const importPhoto =
  (
    {jobId, ...place}: PhotoPlace,
    source: PictureSource,
  ): Thunk<Promise<Photo>> =>
  async (dispatch, _, {platform: {files, pictures, clock}}) => {
    const id = newId();
    const photo = {
      id,
      ...place,
      fileUri: `${photosFolder}/${id}.jpg`,
      takenAt: source.fresh ? timestamp(clock.now()) : undefined,
    };
    try {
      const {width, height} = await pictures.shrink(
        source.uri,
        photoPath(files, jobId, photo),
        photoQuality,
      );
      return {...photo, width: Math.round(width), height: Math.round(height)};
    } catch (error) {
      await dispatch(discardPhotos(jobId, [photo.fileUri]));
      throw error;
    }
  };
