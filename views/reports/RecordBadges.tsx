import type {FC} from 'react';
import {Badge} from '../../components/Badge';
import {Inline} from '../../components/layout';
import type {IssuedRecord} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

export const RecordBadges: FC<{record: IssuedRecord; all: IssuedRecord[]}> = ({
  record,
  all,
}) => {
  const t = useTranslate();
  return (
    <Inline>
      {record.signed && (
        <Badge tone="good" label={t(messages['issued.signed'])} />
      )}
      {all.some(other => other.replaces === record.reportId) && (
        <Badge label={t(messages['issued.replaced'])} />
      )}
      {!record.sharedAt && (
        <Badge tone="warning" label={t(messages['issued.neverShared'])} />
      )}
    </Inline>
  );
};
