import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Choices} from '../../components/forms/Choices';
import {DateField} from '../../components/forms/DateField';
import {Block} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {againstAcceptance} from '../../domain/handover/outcome';
import {outcomes, systemChecks} from '../../domain/job';
import type {Acceptance} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useJobFile} from '../../store/jobs';
import {messages} from '../handover/messages';
import {useHandoverEdit} from '../unit/useHandoverEdit';
import {CheckList} from './CheckList';
import {Defects} from './Defects';
import {acceptanceMessages} from './messages';

const objections = ['failed', 'defects', 'open'] as const;

/** Every choice is saved as it is made. */
export const AcceptanceSheet: FC<{jobId: string}> = ({jobId}) => {
  const t = useTranslate();
  const {push} = useNavigation();
  const edit = useHandoverEdit(jobId);
  const file = useJobFile(jobId);
  const {checks, guaranteeStart, outcome} = file.acceptance;
  const against = againstAcceptance(file);
  const set = (change: Partial<Acceptance>) =>
    edit(draft => Object.assign(draft.acceptance, change));

  return (
    <Screen
      title={t(acceptanceMessages.title)}
      footer={
        outcome && (
          <Button
            kind="primary"
            icon="file-pdf"
            label={t(messages.reports)}
            onPress={() => push('Reports', {jobId})}
          />
        )
      }>
      <Block header={t(acceptanceMessages.systemChecks)}>
        <CheckList
          names={systemChecks}
          results={checks}
          onChange={(name, result) =>
            edit(draft => (draft.acceptance.checks[name] = result))
          }
        />
      </Block>
      <Defects jobId={jobId} />
      <Block header={t(acceptanceMessages.guarantee)}>
        <DateField
          label={t(acceptanceMessages.guaranteeStart)}
          value={guaranteeStart}
          onChange={day => set({guaranteeStart: day})}
        />
      </Block>
      <Block header={t(acceptanceMessages.outcome)}>
        <Choices
          label={t(acceptanceMessages.decision)}
          options={outcomes}
          nameOf={option => t(acceptanceMessages[`outcome.${option}`])}
          value={outcome}
          onChange={chosen => set({outcome: chosen})}
        />
        {against && (
          <Notice
            tone="warning"
            title={t(acceptanceMessages['against.title'])}
            text={objections
              .filter(kind => against[kind] > 0)
              .map(kind =>
                t(acceptanceMessages[`against.${kind}`], {
                  count: against[kind],
                }),
              )
              .join('\n')}
          />
        )}
        {outcome && (
          <Button
            kind="link"
            label={t(acceptanceMessages['decision.clear'])}
            onPress={() => set({outcome: undefined})}
          />
        )}
      </Block>
    </Screen>
  );
};
