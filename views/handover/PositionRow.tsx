import {memo} from 'react';
import {Badge} from '../../components/Badge';
import {Inline} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {countFailed} from '../../domain/handover/outcome';
import {cameraChecks} from '../../domain/job';
import type {Handover, Point} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {acceptanceMessages} from '../acceptance/messages';
import {NetworkBadge} from '../unit/NetworkResult';
import {unitSummary} from '../unit/unitWords';
import {messages} from './messages';
import {PositionBadge} from './PositionBadge';

interface PositionRowProps {
  jobId: string;
  point: Point;
  handover?: Handover;
}

export const PositionRow = memo<PositionRowProps>(
  ({jobId, point, handover}) => {
    const t = useTranslate();
    const {push} = useNavigation();
    const failed = countFailed(point.checks);
    const done = cameraChecks.filter(name => point.checks?.[name]).length;
    return (
      <ListRow
        title={point.name}
        detail={handover ? unitSummary(handover) : point.leftOutReason}
        onPress={() => push('PositionHandover', {jobId, pointId: point.id})}>
        <Inline>
          <PositionBadge point={point} installed={!!handover} />
          {handover?.networkCheck && (
            <NetworkBadge result={handover.networkCheck.result} />
          )}
          {failed > 0 ? (
            <Badge
              tone="error"
              label={t(acceptanceMessages['against.failed'], {count: failed})}
            />
          ) : (
            done > 0 && (
              <Badge
                label={t(messages.checked, {done, total: cameraChecks.length})}
              />
            )
          )}
        </Inline>
      </ListRow>
    );
  },
);
