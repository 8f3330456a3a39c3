import type {FC} from 'react';
import {Screen} from '../../components/Screen';

// UNWRITTEN
export const StorageCalculator: FC = () => <Screen title="StorageCalculator" />;
