import {useState} from 'react';
import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs';
import {Block} from '../../components/layout';
import {Meter} from '../../components/Meter';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import type {ReportOptions} from '../../domain/job';
import {useLanguage, useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import type {Draft} from '../../reports';
import {clearSignatures, currentRecord} from '../../store/drafts';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useJobFile} from '../../store/jobs';
import {StorageNotice} from '../storage-notice/StorageNotice';
import {AcceptanceGaps} from './AcceptanceGaps';
import {IssuedRecords} from './IssuedRecords';
import {messages} from './messages';
import {ReportChoices, signerTooLong} from './ReportChoices';
import {ReportFaultNotice} from './ReportFaultNotice';
import {useDraft} from './useDraft';
import {useFileSize} from './useFileSize';
import {useSignatureGuard} from './useSignatureGuard';

export const Reports: FC<{jobId: string}> = ({jobId}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {confirm, saving} = useDialogs();
  const fileSize = useFileSize();
  const appLanguage = useLanguage();
  const file = useJobFile(jobId);
  const hasCompany = useAppSelector(
    state => state.settings.company.name !== '',
  );

  const [options, setOptions] = useState<ReportOptions>(
    file.signing?.options ?? {
      type: file.handovers.length > 0 ? 'acceptance' : 'survey',
      language: file.records[file.records.length - 1]?.language ?? appLanguage,
      includePhotos: true,
    },
  );
  const {draft, lastBytes, progress, error, retry} = useDraft(jobId, options);
  const {cleared, uncovered, signedOptions} = useSignatureGuard(
    jobId,
    options,
    draft,
  );
  const replaced = currentRecord(file, options.type);

  const preview = async (ready: Draft) => {
    const clear = t(messages['signed.clear']);
    const mayGoOn =
      !uncovered ||
      ((await confirm({
        title: clear,
        text: t(messages['signed.uncovered']),
        confirm: clear,
        destructive: true,
      })) &&
        (await saving(() => dispatch(clearSignatures(jobId)))));
    if (mayGoOn) {
      navigation.push('ReportPreview', {
        jobId,
        draft: ready,
        options,
        onIssued: reportId => navigation.push('RecordView', {jobId, reportId}),
      });
    }
  };

  return (
    <Screen
      title={t(messages.title)}
      footer={
        <>
          {error !== undefined && (
            <ReportFaultNotice error={error} onRetry={retry} />
          )}
          {progress !== undefined && (
            <Meter label={t(messages.preparing)} fraction={progress} />
          )}
          {draft && (
            <AppText kind="small">
              {t(messages.size, {size: fileSize(draft.expectedBytes)})}
            </AppText>
          )}
          <Button
            kind="primary"
            icon="eye"
            label={t(messages.preview)}
            disabled={!draft || signerTooLong(options)}
            onPress={() => draft && preview(draft)}
          />
        </>
      }>
      <StorageNotice />
      {cleared && (
        <Notice tone="warning" text={t(messages['signed.cleared'])} />
      )}
      <ReportChoices
        options={options}
        expectedBytes={lastBytes}
        onChange={setOptions}
      />
      <Block>
        {signedOptions && (
          <Notice
            tone="warning"
            text={t(messages['signed.otherOptions'])}
            action={{
              label: t(messages['signed.restore']),
              onPress: () => setOptions(signedOptions),
            }}
          />
        )}
        {options.type === 'acceptance' && <AcceptanceGaps file={file} />}
        {replaced && (
          <Notice text={t(messages.replaces, {id: replaced.reportId})} />
        )}
        {!hasCompany && (
          <Notice
            text={t(messages['gap.company'])}
            action={{
              label: t(messages['gap.company.fix']),
              onPress: () => navigation.push('CompanyForm'),
            }}
          />
        )}
      </Block>
      <IssuedRecords file={file} />
    </Screen>
  );
};
