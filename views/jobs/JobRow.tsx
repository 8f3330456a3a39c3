import {memo} from 'react';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Inline} from '../../components/layout';
import {SwipeRow} from '../../components/SwipeRow';
import {leftToRight} from '../../domain/language';
import {shownDay, useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import type {JobEntry} from '../../store/job-storage/jobIndex';
import {messages} from './messages';
import {StatusBadge} from './StatusBadge';
import {useDeleteJob} from './useDeleteJob';

export const JobRow = memo(({id, summary, problem}: JobEntry) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const askToDelete = useDeleteJob();
  // The code is how the job's report ids begin.
  const title =
    summary?.customer ??
    t(messages.unnamed, {code: id.slice(0, 6).toUpperCase()});
  return (
    <SwipeRow
      title={title}
      detail={summary?.address}
      alarming={!!problem}
      onPress={() => navigation.push('JobOverview', {jobId: id})}
      onDelete={() => askToDelete(id, title)}>
      <Inline>
        {problem ? (
          <Badge tone="error" label={t(messages[`problem.${problem}`])} />
        ) : (
          summary && <StatusBadge status={summary.status} />
        )}
        {summary && (
          <AppText kind="small" colour="muted">
            {leftToRight(shownDay(summary.createdAt))}
          </AppText>
        )}
      </Inline>
    </SwipeRow>
  );
});
