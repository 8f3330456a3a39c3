import type {FC} from 'react';
import {Screen} from '../../components/Screen';

// UNWRITTEN
export const WarrantyLookup: FC = () => <Screen title="WarrantyLookup" />;
