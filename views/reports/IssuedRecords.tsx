import type {FC} from 'react';
import {Block, Rows} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {languageNames, leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useJobFile} from '../../store/jobs';
import {messages} from './messages';
import {RecordBadges} from './RecordBadges';
import {useFileSize} from './useFileSize';

/** Newest first; nothing for a job with none. */
export const IssuedRecords: FC<{jobId: string}> = ({jobId}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const fileSize = useFileSize();
  const {records} = useJobFile(jobId);
  return (
    records.length > 0 && (
      <Block header={t(messages['issued.header'])}>
        <Rows>
          {[...records].reverse().map(record => (
            <ListRow
              key={record.reportId}
              icon="file-pdf"
              title={leftToRight(record.reportId)}
              detail={[
                t(messages[`type.${record.type}`]),
                languageNames[record.language],
                fileSize(record.bytes),
              ].join(' · ')}
              onPress={() =>
                navigation.push('RecordView', {
                  jobId,
                  reportId: record.reportId,
                })
              }>
              <RecordBadges record={record} all={records} />
            </ListRow>
          ))}
        </Rows>
      </Block>
    )
  );
};
