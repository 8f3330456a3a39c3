import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Facts} from '../../components/Facts';
import {Block} from '../../components/layout';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import type {WarrantyAnswer} from '../../services/warranty';
import {messages} from './messages';

interface WarrantyResultProps {
  serial: string;
  answer: WarrantyAnswer;
  onRetry(): void;
  onSetAddress(): void;
}

export const WarrantyResult: FC<WarrantyResultProps> = ({
  serial,
  answer,
  onRetry,
  onSetAddress,
}) => {
  const t = useTranslate();
  if (answer.kind === 'found') {
    const {status, endDate, model} = answer;
    return (
      <Block>
        <Notice
          tone={status === 'active' ? 'good' : 'warning'}
          title={t(messages[`status.${status}`])}
        />
        <Facts
          facts={[
            [t(messages.endDate), endDate && leftToRight(endDate)],
            [t(messages.model), model && leftToRight(model)],
          ]}
        />
      </Block>
    );
  }
  const {kind} = answer;
  const failed = kind === 'unavailable' || kind === 'notUnderstood';
  return (
    <Notice
      tone={failed ? 'error' : 'neutral'}
      title={t(messages[`title.${kind}`])}
      text={t(messages[`text.${kind}`], {serial})}>
      {failed && (
        <Button kind="link" label={t(common.retry)} onPress={onRetry} />
      )}
      {kind !== 'notFound' && (
        <Button
          kind="link"
          label={t(messages.setAddress)}
          onPress={onSetAddress}
        />
      )}
    </Notice>
  );
};
