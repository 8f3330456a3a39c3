import type {FC} from 'react';
import {Screen} from '../../components/Screen';

// UNWRITTEN
export const CompanyForm: FC = () => <Screen title="CompanyForm" />;
