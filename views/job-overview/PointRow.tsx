import {memo} from 'react';
import {Inline} from '../../components/layout';
import {SwipeRow} from '../../components/SwipeRow';
import type {LinkReading, Point} from '../../domain/job';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {PositionBadge} from '../handover/PositionBadge';
import {VerdictBadge} from '../link-measurement/VerdictBadge';
import {messages} from './messages';
import {useDeletePoint} from './useDeletePoint';

export interface PointRowProps {
  jobId: string;
  point: Point;
  model: string;
  photos: number;
  reading?: LinkReading;
  installed: boolean;
}

/** Takes only what it shows, so that an edit redraws one row. */
export const PointRow = memo(
  ({jobId, point, model, photos, reading, installed}: PointRowProps) => {
    const t = useTranslate();
    const navigation = useNavigation();
    const askToDelete = useDeletePoint(jobId, point);
    const detail = [
      model && leftToRight(model),
      photos > 0 && t(messages.photos, {count: photos}),
    ];
    return (
      <SwipeRow
        title={point.name}
        detail={detail.filter(Boolean).join(' · ')}
        onPress={() =>
          navigation.push('PointEditor', {jobId, pointId: point.id})
        }
        onDelete={askToDelete}>
        {(installed || point.leftOutReason !== undefined) && (
          <Inline>
            <PositionBadge point={point} installed={installed} />
          </Inline>
        )}
        <VerdictBadge point={point} reading={reading} />
      </SwipeRow>
    );
  },
);
