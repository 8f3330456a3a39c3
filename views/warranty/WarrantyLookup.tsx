import {useState} from 'react';
import type {FC} from 'react';
import {Keyboard} from 'react-native';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs';
import {useRules} from '../../components/forms/rules';
import {TextBox} from '../../components/forms/TextBox';
import {Block, Inline} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {readTypedSerial} from '../../domain/labels/readLabel';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {labelMessages} from '../label-scanner/messages';
import {messages} from './messages';
import {useWarrantyLookup} from './useWarrantyLookup';
import {WarrantyResult} from './WarrantyResult';

export const WarrantyLookup: FC = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const {confirm} = useDialogs();
  const {required} = useRules();
  const {lookup, start, clear} = useWarrantyLookup();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  const edit = (text: string) => {
    setTyped(text);
    setError(undefined);
    clear();
  };

  /** The field then shows what was sent, and no longer the rest of a pasted label. */
  const lookUp = (serial: string) => {
    Keyboard.dismiss();
    edit(serial);
    void start(serial);
  };

  const submit = async () => {
    const {label, doubt, refusal} = readTypedSerial(typed);
    if (!label) {
      return setError(
        typed.trim() ? t(labelMessages[`refused.${refusal}`]) : required,
      );
    }
    // It may be the label's password, which must not leave the phone.
    const isSerial =
      !doubt ||
      (await confirm({
        title: t(labelMessages['doubt.title']),
        text: `${leftToRight(label.serial)}\n\n${t(labelMessages[`doubt.${doubt}`])}`,
        confirm: t(labelMessages['doubt.confirm']),
      }));
    if (isSerial) {
      lookUp(label.serial);
    }
  };

  return (
    <Screen title={t(messages.title)}>
      <Block>
        <TextBox
          required
          content="code"
          label={t(messages.serial)}
          hint={t(messages['serial.hint'])}
          value={typed}
          error={error}
          onChange={edit}
          onSubmitEditing={submit}
        />
        <Inline>
          <Button
            grow
            icon="scan"
            label={t(labelMessages.title)}
            onPress={() =>
              navigation.push('LabelScanner', {
                onRead: ({serial}) => lookUp(serial),
              })
            }
          />
          <Button
            grow
            kind="primary"
            icon="search"
            label={t(messages.lookUp)}
            busy={lookup && !lookup.answer}
            onPress={submit}
          />
        </Inline>
      </Block>
      {lookup?.answer && (
        <WarrantyResult
          serial={lookup.serial}
          answer={lookup.answer}
          onRetry={() => start(lookup.serial)}
          onSetAddress={() => {
            clear();
            navigation.push('ServiceAddressForm');
          }}
        />
      )}
    </Screen>
  );
};
