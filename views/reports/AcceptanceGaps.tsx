import type {FC} from 'react';
import {Notice} from '../../components/Notice';
import type {JobFile} from '../../domain/job';
import {openPoints} from '../../domain/jobFacts';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

/** What the handover still lacks. None of it stops a record. */
export const AcceptanceGaps: FC<{file: JobFile}> = ({file}) => {
  const t = useTranslate();
  const count = openPoints(file).length;
  const gaps = [
    count > 0 && t(messages['gap.open'], {count}),
    !file.acceptance.outcome && t(messages['gap.outcome']),
  ].filter(Boolean);
  return gaps.length > 0 && <Notice tone="warning" text={gaps.join('\n')} />;
};
