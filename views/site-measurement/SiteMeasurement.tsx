import type {FC} from 'react';
import {Screen} from '../../components/Screen';

// UNWRITTEN
export const SiteMeasurement: FC<{jobId: string}> = () => (
  <Screen title="SiteMeasurement" />
);
