import {current} from '@reduxjs/toolkit';
import type {FC} from 'react';
import {limits} from '../../domain/limits';
import {useAppDispatch} from '../../store/hooks';
import {editJob, useJobFile} from '../../store/jobs';
import type {PhotoPlace} from '../../store/photos';
import {PhotoStrip} from './PhotoStrip';

/** A position's photos of one phase. Each change is saved at once. */
export const PointPhotos: FC<PhotoPlace> = ({jobId, pointId, phase}) => {
  const dispatch = useAppDispatch();
  const {photos} = useJobFile(jobId);
  return (
    <PhotoStrip
      place={{jobId, pointId, phase}}
      photos={photos.filter(
        photo => photo.pointId === pointId && photo.phase === phase,
      )}
      room={limits.photosPerJob - photos.length}
      onEdit={edit =>
        dispatch(
          editJob(jobId, draft => {
            draft.photos = edit(current(draft.photos));
          }),
        )
      }
    />
  );
};
