import type {FC} from 'react';
import {Screen} from '../../components/Screen';

// UNWRITTEN
export const LinkMeasurement: FC<{jobId: string; pointId: string}> = () => (
  <Screen title="LinkMeasurement" />
);
