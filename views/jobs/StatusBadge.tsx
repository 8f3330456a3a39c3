import type {FC} from 'react';
import {Badge} from '../../components/Badge';
import type {JobStatus} from '../../domain/jobFacts';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

export const StatusBadge: FC<{status: JobStatus}> = ({status}) => {
  const t = useTranslate();
  return (
    <Badge
      label={t(messages[`status.${status}`])}
      tone={status === 'installed' ? 'good' : 'neutral'}
    />
  );
};
