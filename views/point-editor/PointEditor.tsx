import {useState} from 'react';
import type {FC} from 'react';
import {newId} from '../../domain/ids';
import {PointForm} from './PointForm';

/** Edits a position, or adds one after another without leaving the screen. */
export const PointEditor: FC<{jobId: string; pointId?: string}> = ({
  jobId,
  pointId,
}) => {
  const [shown, show] = useState<{pointId: string; previous?: string}>(() => ({
    pointId: pointId ?? newId(),
  }));
  return (
    <PointForm
      key={shown.pointId}
      jobId={jobId}
      {...shown}
      onNext={previous => show({pointId: newId(), previous})}
    />
  );
};
