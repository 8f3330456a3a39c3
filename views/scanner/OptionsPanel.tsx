import {useState} from 'react';
import type {FC} from 'react';
import {Chip} from '../../components/Chip';
import {Labelled} from '../../components/forms/Labelled';
import {TextBox} from '../../components/forms/TextBox';
import {Block, Inline} from '../../components/layout';
import {
  maxRangeSize,
  parseAddressRange,
} from '../../devices/discovery/addressRange';
import {protocolName} from '../../devices/list/fields';
import {protocols} from '../../domain/device';
import {leftToRight} from '../../domain/language';
import {compactTyped} from '../../domain/typed';
import {useTranslate} from '../../helpers/locale';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {extraRangeChosen, protocolToggled} from '../../store/scanOptions';
import {messages} from './messages';
import {WindowSlider} from './WindowSlider';

const examples = {
  block: leftToRight('10.0.5.0/24'),
  span: leftToRight('10.0.5.10-40'),
  max: maxRangeSize,
};

/** The field may be left empty. */
export const problemWithRange = (typed: string) =>
  compactTyped(typed) ? parseAddressRange(typed).problem : undefined;

/** `insist` shows the range's error even while it is being typed. */
export const OptionsPanel: FC<{insist: boolean}> = ({insist}) => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.scanOptions.protocols);
  const range = useAppSelector(state => state.scanOptions.extraRange);
  const [typing, setTyping] = useState(false);
  const problem = insist || !typing ? problemWithRange(range) : undefined;
  return (
    <Block>
      <Labelled
        label={t(messages['options.protocols'])}
        hint={
          chosen.length === 1 ? t(messages['options.lastProtocol']) : undefined
        }>
        <Inline>
          {protocols.map(protocol => (
            <Chip
              key={protocol}
              label={protocolName(protocol)}
              accessibilityLabel={t(messages['options.protocol'], {
                protocol: protocolName(protocol),
              })}
              selected={chosen.includes(protocol)}
              onPress={() => dispatch(protocolToggled(protocol))}
            />
          ))}
        </Inline>
      </Labelled>
      <WindowSlider />
      <TextBox
        content="figures"
        label={t(messages['range.label'])}
        hint={t(messages['range.hint'], examples)}
        error={problem && t(messages[`range.${problem}`], examples)}
        value={range}
        onChange={text => {
          setTyping(true);
          dispatch(extraRangeChosen(text));
        }}
        onBlur={() => setTyping(false)}
      />
    </Block>
  );
};
