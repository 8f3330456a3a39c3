import {useEffect, useState} from 'react';
import {shallowEqual} from 'react-redux';
import type {ReportOptions} from '../../domain/job';
import {useApp} from '../../helpers/app';
import {sleep} from '../../platform/clock';
import type {Draft} from '../../reports';
import {draftReport} from '../../store/drafts';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {rememberingPhotos} from '../../store/rememberingPhotos';
import {useReportWork} from './useReportWork';

/** A new draft waits this long for typing to pause. */
const settleMs = 250;

/** The draft for these options; undefined while it is out of date. */
export const useDraft = (jobId: string, options: ReportOptions) => {
  const dispatch = useAppDispatch();
  const {run, progress, error} = useReportWork();
  const {platform} = useApp();
  // Trying again reads every photo afresh.
  const afresh = () => rememberingPhotos(platform.files);
  const [files, setFiles] = useState(afresh);
  // All that a draft is made from. Signing and sharing leave it as it is.
  const source = useAppSelector(({jobs, settings: {company, units}}) => {
    const file = jobs.open[jobId];
    return {
      ...file,
      signing: undefined,
      records: file.records.length,
      company,
      units,
    };
  }, shallowEqual);
  const [made, setMade] = useState<{
    draft: Draft;
    source: object;
    options: ReportOptions;
  }>();

  useEffect(() => {
    void run(async work => {
      await sleep(settleMs, work.signal);
      setMade({
        draft: await dispatch(draftReport(jobId, options, files, work)),
        source,
        options,
      });
    });
  }, [run, dispatch, jobId, options, source, files]);

  const current = made?.source === source && made.options === options;
  return {
    draft: current ? made.draft : undefined,
    lastBytes: made?.draft.expectedBytes,
    progress,
    error,
    retry: () => setFiles(afresh),
  };
};
