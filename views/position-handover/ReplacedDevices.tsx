import type {FC} from 'react';
import {Block, Rows} from '../../components/layout';
import {common} from '../../components/messages';
import {SwipeRow} from '../../components/SwipeRow';
import type {Replacement} from '../../domain/job';
import {shownMoment, useTranslate} from '../../helpers/locale';
import {useJobFile} from '../../store/jobs';
import {unitMessages} from '../unit/messages';
import {identifierLines} from '../unit/unitWords';
import {useRemoval} from '../unit/useRemoval';
import {messages} from './messages';

export const ReplacedDevices: FC<{jobId: string; pointId: string}> = ({
  jobId,
  pointId,
}) => {
  const t = useTranslate();
  const askToRemove = useRemoval(jobId);
  const replaced = useJobFile(jobId).replacements.filter(
    old => old.pointId === pointId,
  );

  const nameOf = ({
    oldSerial,
    oldMac,
    oldMacInferred,
    oldModel,
  }: Replacement) => {
    const name =
      identifierLines(oldSerial ?? oldMac ?? oldModel) || t(common.unknown);
    return !oldSerial && oldMacInferred
      ? `${t(unitMessages.macInferred)}\n${name}`
      : name;
  };

  const remove = (old: Replacement) =>
    askToRemove({title: t(messages['replaced.delete'])}, draft => {
      draft.replacements = draft.replacements.filter(({id}) => id !== old.id);
    });

  return (
    replaced.length > 0 && (
      <Block header={t(messages.replaced)}>
        <Rows>
          {replaced.map(old => (
            <SwipeRow
              key={old.id}
              title={nameOf(old)}
              detail={`${shownMoment(old.at)}\n${old.reason}`}
              onDelete={() => remove(old)}
            />
          ))}
        </Rows>
      </Block>
    )
  );
};
