import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Block, Rows} from '../../components/layout';
import type {JobFile} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {currentRecord} from '../../store/drafts';
import {messages} from './messages';
import {RecordRow} from './RecordRow';

interface IssuedRecordsProps {
  file: JobFile;
  /** Only counts the records that a later revision replaced. */
  brief?: boolean;
}

/** Newest first; nothing for a job with none. */
export const IssuedRecords: FC<IssuedRecordsProps> = ({file, brief}) => {
  const t = useTranslate();
  const listed = file.records
    .filter(record => !brief || record === currentRecord(file, record.type))
    .reverse();
  const earlier = file.records.filter(record => !listed.includes(record));
  return (
    listed.length > 0 && (
      <Block header={t(messages['issued.header'])}>
        <Rows>
          {listed.map(record => (
            <RecordRow key={record.reportId} file={file} record={record} />
          ))}
        </Rows>
        {earlier.length > 0 && (
          <AppText kind="small" colour="muted">
            {t(messages['issued.earlier'], {
              count: earlier.length,
              unshared: earlier.filter(({sharedAt}) => !sharedAt).length,
            })}
          </AppText>
        )}
      </Block>
    )
  );
};
