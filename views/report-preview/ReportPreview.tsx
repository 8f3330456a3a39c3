import {useCallback, useEffect, useRef, useState} from 'react';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs';
import {Padded} from '../../components/layout';
import {common} from '../../components/messages';
import {Meter} from '../../components/Meter';
import {Screen} from '../../components/Screen';
import type {ReportOptions} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import type {Draft} from '../../reports';
import {parties, previewReport, removePreview} from '../../store/drafts';
import {useAppDispatch} from '../../store/hooks';
import {useJobFile} from '../../store/jobs';
import {issueReport} from '../../store/records';
import {ReportFaultNotice} from '../reports/ReportFaultNotice';
import {useReportWork} from '../reports/useReportWork';
import {SigningButtons} from '../signature/SigningButtons';
import {messages} from './messages';
import {PdfPages} from './PdfPages';

interface ReportPreviewProps {
  jobId: string;
  draft: Draft;
  options: ReportOptions;
  /** Called once this screen has closed. */
  onIssued(reportId: string): void;
}

export const ReportPreview: FC<ReportPreviewProps> = ({
  jobId,
  draft,
  options,
  onIssued,
}) => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const {signing} = useJobFile(jobId);
  const drawing = useReportWork();
  const issuing = useReportWork();
  const [path, setPath] = useState<string>();

  const {run: runDrawing} = drawing;
  const draw = useCallback(() => {
    setPath(undefined);
    void runDrawing(async work =>
      setPath(await dispatch(previewReport(jobId, draft, work))),
    );
  }, [runDrawing, dispatch, jobId, draft]);
  useEffect(draw, [draw]);

  const closed = useRef(false);
  useEffect(
    () => () => {
      closed.current = true;
      void dispatch(removePreview(jobId));
    },
    [dispatch, jobId],
  );

  const forSigning = options.type === 'acceptance';
  const issue = async () => {
    const onPaper = forSigning && parties.some(party => !signing?.[party]);
    const sure = await confirm({
      title: t(messages['confirm.title']),
      text:
        t(messages['confirm.text']) +
        (onPaper ? `\n\n${t(messages['confirm.paper'])}` : ''),
      confirm: t(messages.issue),
    });
    const reportId =
      sure &&
      (await issuing.run(work => dispatch(issueReport(jobId, draft, work))));
    // Going back at the last moment leaves the record in the job's list.
    if (reportId && !closed.current) {
      await navigation.back();
      onIssued(reportId);
    }
  };

  const footer =
    issuing.progress === undefined ? (
      <>
        {issuing.error !== undefined && (
          <ReportFaultNotice error={issuing.error} />
        )}
        {forSigning && (
          <SigningButtons
            jobId={jobId}
            read={{digest: draft.digest, options}}
            onSigned={draw}
          />
        )}
        <Button
          kind="primary"
          icon="file-protect"
          label={t(messages.issue)}
          onPress={issue}
        />
      </>
    ) : (
      <>
        <Meter label={t(messages.issuing)} fraction={issuing.progress} />
        <Button label={t(common.cancel)} onPress={issuing.cancel} />
      </>
    );

  return (
    <Screen fixed title={t(messages.title)} footer={path && footer}>
      {path ? (
        <PdfPages path={path} />
      ) : (
        <Padded>
          {drawing.error === undefined ? (
            <Meter
              label={t(messages.drawing)}
              fraction={drawing.progress ?? 0}
            />
          ) : (
            <ReportFaultNotice error={drawing.error} onRetry={draw} />
          )}
          <Button label={t(common.cancel)} onPress={navigation.back} />
        </Padded>
      )}
    </Screen>
  );
};
