import type {FC} from 'react';
import {Screen} from '../../components/Screen';

// UNWRITTEN
export const Scanner: FC = () => <Screen title="Scanner" />;
