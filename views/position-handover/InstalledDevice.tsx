import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Facts} from '../../components/Facts';
import {Block, Inline} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {handoverAt, pointIn, unlink} from '../../domain/handover/positions';
import {isPlannedModel} from '../../domain/handover/warnings';
import {cameraChecks} from '../../domain/job';
import type {Handover, Point} from '../../domain/job';
import {shownMoment, useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {CheckList} from '../acceptance/CheckList';
import {unitMessages} from '../unit/messages';
import {NetworkResult} from '../unit/NetworkResult';
import {unitFacts} from '../unit/unitWords';
import {useHandoverEdit} from '../unit/useHandoverEdit';
import {useRemoval} from '../unit/useRemoval';
import {messages} from './messages';

interface InstalledDeviceProps {
  jobId: string;
  point: Point;
  planned: string;
  handover: Handover;
}

export const InstalledDevice: FC<InstalledDeviceProps> = ({
  jobId,
  point,
  planned,
  handover,
}) => {
  const t = useTranslate();
  const {push} = useNavigation();
  const askToRemove = useRemoval(jobId);
  const edit = useHandoverEdit(jobId);
  const pointId = point.id;

  const askToUnlink = () =>
    askToRemove(
      {
        title: t(messages['unlink.title']),
        text: t(messages['unlink.text']),
        confirm: t(messages.unlink),
      },
      draft => unlink(draft, pointId),
    );

  return (
    <>
      <Block header={t(messages.device)}>
        <Facts
          facts={[
            ...unitFacts(t, handover),
            [t(messages.linkedAt), shownMoment(handover.at)],
          ]}
        />
        {!!planned &&
          !!handover.model &&
          !isPlannedModel(handover.model, planned) && (
            <Notice
              tone="warning"
              text={t(unitMessages['warning.otherModel'], {planned})}
            />
          )}
        {handover.networkCheck && (
          <NetworkResult
            check={handover.networkCheck}
            onAdopt={change =>
              edit(draft =>
                Object.assign(handoverAt(draft, pointId) ?? {}, change),
              )
            }
          />
        )}
        <Inline>
          <Button
            grow
            icon="swap"
            label={t(messages.replace)}
            onPress={() =>
              push('ReasonForm', {jobId, pointId, purpose: 'replace'})
            }
          />
          <Button
            grow
            icon="disconnect"
            label={t(messages.unlink)}
            onPress={askToUnlink}
          />
        </Inline>
      </Block>
      <Block header={t(messages.checks)}>
        <CheckList
          names={cameraChecks}
          results={point.checks}
          onChange={(name, result) =>
            edit(draft => {
              (pointIn(draft, pointId).checks ??= {})[name] = result;
            })
          }
        />
      </Block>
    </>
  );
};
