import type {FC} from 'react';
import {Screen} from '../../components/Screen';
import type {Device} from '../../domain/device';

// UNWRITTEN
export const ChangeNetwork: FC<{device: Device}> = () => (
  <Screen title="ChangeNetwork" />
);
