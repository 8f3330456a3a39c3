import type {FC} from 'react';
import {ListRow} from '../../components/ListRow';
import type {IssuedRecord, JobFile} from '../../domain/job';
import {languageNames, leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';
import {RecordBadges} from './RecordBadges';
import {useFileSize} from './useFileSize';

export const RecordRow: FC<{file: JobFile; record: IssuedRecord}> = ({
  file,
  record,
}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const fileSize = useFileSize();
  const {reportId} = record;
  return (
    <ListRow
      icon="file-pdf"
      title={leftToRight(reportId)}
      detail={[
        t(messages[`type.${record.type}`]),
        languageNames[record.language],
        fileSize(record.bytes),
      ].join(' · ')}
      onPress={() =>
        navigation.push('RecordView', {jobId: file.job.id, reportId})
      }>
      <RecordBadges record={record} all={file.records} />
    </ListRow>
  );
};
