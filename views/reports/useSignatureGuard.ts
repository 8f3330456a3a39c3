import {useEffect, useState} from 'react';
import type {ReportOptions} from '../../domain/job';
import type {Draft} from '../../reports';
import {clearSignatures} from '../../store/drafts';
import {useAppDispatch} from '../../store/hooks';
import {useJobFile} from '../../store/jobs';

const sameOptions = (a: ReportOptions, b?: ReportOptions) =>
  a.language === b?.language &&
  a.includePhotos === b.includePhotos &&
  !a.smallPhotos === !b.smallPhotos &&
  a.signerName?.trim() === b.signerName?.trim();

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
  const jobChanged = uncovered && sameOptions(options, signing.options);

  useEffect(() => {
    if (jobChanged) {
      setCleared(true);
      // If this write fails they stay stored, and issuing still refuses them.
      dispatch(clearSignatures(jobId)).catch(() => {});
    } else if (signing) {
      setCleared(false);
    }
  }, [jobChanged, signing, dispatch, jobId]);

  return {
    cleared,
    signedOptions: uncovered && !jobChanged ? signing.options : undefined,
  };
};
