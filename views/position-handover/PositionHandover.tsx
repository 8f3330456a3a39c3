import {useState} from 'react';
import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Facts} from '../../components/Facts';
import {Block} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {handoverAt, pointIn} from '../../domain/handover/positions';
import {orderedPoints, plannedModel} from '../../domain/jobFacts';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useJobFile} from '../../store/jobs';
import {Defects} from '../acceptance/Defects';
import {LinkButtons} from '../handover/LinkButtons';
import {messages as listMessages} from '../handover/messages';
import {PointPhotos} from '../photos/PointPhotos';
import {useHandoverEdit} from '../unit/useHandoverEdit';
import {InstalledDevice} from './InstalledDevice';
import {messages} from './messages';
import {ReplacedDevices} from './ReplacedDevices';

/** "Next" turns to the following position in place, for checking one camera after another. */
export const PositionHandover: FC<{jobId: string; pointId: string}> = ({
  jobId,
  pointId: firstId,
}) => {
  const t = useTranslate();
  const {push} = useNavigation();
  const edit = useHandoverEdit(jobId);
  const file = useJobFile(jobId);
  const [pointId, setPointId] = useState(firstId);
  const points = orderedPoints(file.points);
  const point = pointIn(file, pointId);
  const next = points[points.indexOf(point) + 1];
  const handover = handoverAt(file, pointId);
  const planned = plannedModel(file.job, point);
  const open = !handover && point.leftOutReason === undefined;

  return (
    <Screen
      key={pointId}
      title={point.name}
      action={
        next && {label: t(messages.next), onPress: () => setPointId(next.id)}
      }
      footer={open && <LinkButtons jobId={jobId} pointId={pointId} />}>
      {handover ? (
        <InstalledDevice {...{jobId, point, planned, handover}} />
      ) : open ? (
        <Block header={t(messages.device)}>
          <AppText>{t(messages.open)}</AppText>
          {!!planned && (
            <Facts facts={[[t(messages.planned), leftToRight(planned)]]} />
          )}
          <Button
            icon="stop"
            label={t(messages.leaveOut)}
            onPress={() =>
              push('ReasonForm', {jobId, pointId, purpose: 'leaveOut'})
            }
          />
        </Block>
      ) : (
        <Notice
          title={t(listMessages['status.leftOut'])}
          text={point.leftOutReason}
          action={{
            label: t(messages['leaveOut.undo']),
            onPress: () =>
              edit(draft => delete pointIn(draft, pointId).leftOutReason),
          }}
        />
      )}
      <ReplacedDevices jobId={jobId} pointId={pointId} />
      <Block header={t(messages.photos)}>
        <PointPhotos jobId={jobId} pointId={pointId} phase="installed" />
      </Block>
      <Defects jobId={jobId} pointId={pointId} />
    </Screen>
  );
};
