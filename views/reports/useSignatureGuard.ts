import {useEffect, useState} from 'react';
import type {ReportOptions} from '../../domain/job';
import type {Draft} from '../../reports';
import {clearSignatures} from '../../store/drafts';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useJobFile} from '../../store/jobs';
import {selectPreferencesRead} from '../../store/preferencesSlice';
import {tidyUp} from '../../store/tidyUp';

const sameOptions = (a: ReportOptions, b?: ReportOptions) =>
  a.language === b?.language &&
  a.includePhotos === b.includePhotos &&
  !a.smallPhotos === !b.smallPhotos &&
  (a.signerName ?? '').trim() === (b.signerName ?? '').trim();

/**
 * Clears signatures once the job is no longer what was signed. A changed option
 * only sets them aside, since one stray tap must not cost a customer's signature.
 */
export const useSignatureGuard = (
  jobId: string,
  options: ReportOptions,
  draft?: Draft,
) => {
  const dispatch = useAppDispatch();
  const {signing} = useJobFile(jobId);
  const [cleared, setCleared] = useState(false);
  const uncovered =
    !!draft &&
    !!signing &&
    options.type === 'acceptance' &&
    signing.digest !== draft.digest;
  const asSigned = sameOptions(options, signing?.options);
  // Until the settings are read, a draft lacks the company that was signed for.
  const settingsRead = useAppSelector(selectPreferencesRead);
  const jobChanged = uncovered && asSigned && settingsRead;

  useEffect(() => {
    if (jobChanged) {
      setCleared(true);
      // If this write fails they stay stored, and issuing still refuses them.
      void tidyUp(dispatch(clearSignatures(jobId)));
    } else if (signing) {
      setCleared(false);
    }
  }, [jobChanged, signing, dispatch, jobId]);

  return {
    cleared,
    /** Signatures are stored, and were given for something other than this draft. */
    uncovered,
    signedOptions: uncovered && !asSigned ? signing.options : undefined,
  };
};
