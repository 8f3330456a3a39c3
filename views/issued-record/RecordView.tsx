import {useState} from 'react';
import type {FC} from 'react';
import {useRewardedVideo} from '../../components/ads/useRewardedVideo';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs';
import {Toggle} from '../../components/forms/Toggle';
import {Inline} from '../../components/layout';
import {common} from '../../components/messages';
import {Meter} from '../../components/Meter';
import {Screen} from '../../components/Screen';
import {useApp} from '../../helpers/app';
import {shownMoment, useTranslate} from '../../helpers/locale';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {jobFolder, useJobFile} from '../../store/jobs';
import {exportRecord, markShared} from '../../store/records';
import type {Export} from '../../store/records';
import {PdfPages} from '../report-preview/PdfPages';
import {RecordBadges} from '../reports/RecordBadges';
import {ReportFaultNotice} from '../reports/ReportFaultNotice';
import {useReportWork} from '../reports/useReportWork';
import {messages} from './messages';

export const RecordView: FC<{jobId: string; reportId: string}> = ({
  jobId,
  reportId,
}) => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const {saving} = useDialogs();
  const {files} = useApp().platform;
  const {records} = useJobFile(jobId);
  const record = records.find(issued => issued.reportId === reportId)!;
  const credits = useAppSelector(state => state.settings.watermarkCredits);
  const [spend, setSpend] = useState(true);
  const {offer, playing} = useRewardedVideo();
  const {run, cancel, progress, error} = useReportWork();

  const send = async (by: Export['by']) => {
    const clean = spend && credits > 0;
    if (
      await run(work =>
        dispatch(exportRecord(jobId, record, {by, clean}, work)),
      )
    ) {
      await saving(() => dispatch(markShared(jobId, reportId, !clean)));
    }
  };

  const footer =
    progress === undefined ? (
      <>
        {error !== undefined && <ReportFaultNotice error={error} />}
        <RecordBadges record={record} all={records} />
        {record.sharedAt && (
          <AppText kind="small">
            {t(messages.shared, {time: shownMoment(record.sharedAt)})}
          </AppText>
        )}
        {credits > 0 ? (
          <Toggle
            label={t(messages.useCredit, {count: credits})}
            value={spend}
            onChange={setSpend}
          />
        ) : (
          <Inline>
            <AppText kind="small">{t(messages.watermarked)}</AppText>
            <Button
              kind="link"
              label={t(messages.remove)}
              busy={playing}
              onPress={offer}
            />
          </Inline>
        )}
        <Inline>
          <Button
            grow
            icon="download"
            label={t(messages['by.save'])}
            onPress={() => send('save')}
          />
          <Button
            grow
            kind="primary"
            icon="share-alt"
            label={t(messages['by.share'])}
            onPress={() => send('share')}
          />
        </Inline>
      </>
    ) : (
      <>
        <Meter label={t(messages.exporting)} fraction={progress} />
        <Button label={t(common.cancel)} onPress={cancel} />
      </>
    );

  return (
    <Screen fixed title={reportId} footer={footer}>
      <PdfPages path={`${jobFolder(files, jobId)}/${record.fileUri}`} />
    </Screen>
  );
};
