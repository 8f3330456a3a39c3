import {useState} from 'react';
import type {FC, Ref} from 'react';
import {TextInput} from 'react-native';
import type {TextInputProps} from 'react-native';
import {useRightToLeft, useTranslate} from '../../helpers/locale';
import {
  space,
  themedStyles,
  touchTarget,
  useColours,
} from '../../helpers/theme';
import {typeScale} from '../AppText';
import {common} from '../messages';
import {Labelled} from './Labelled';
import type {LabelledProps} from './Labelled';

const verbatim = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
} as const;

/** The keyboard for each kind of content. */
const keyboards = {
  words: {autoCapitalize: 'sentences'},
  name: {autoCapitalize: 'words', autoCorrect: false},
  notes: {autoCapitalize: 'sentences', multiline: true},
  /** Serials, models and MACs. */
  code: {...verbatim, autoCapitalize: 'characters'},
  plain: verbatim,
  whole: {keyboardType: 'number-pad'},
  /** Also IPv4 addresses. */
  decimal: {keyboardType: 'decimal-pad'},
  /** Digits with signs: coordinates, port lists, address ranges. */
  figures: {...verbatim, keyboardType: 'numbers-and-punctuation'},
  phone: {keyboardType: 'phone-pad'},
  email: {...verbatim, keyboardType: 'email-address'},
  url: {...verbatim, keyboardType: 'url'},
  password: {...verbatim, secureTextEntry: true, autoComplete: 'off'},
} satisfies Record<string, TextInputProps>;

export interface TextBoxProps
  extends
    LabelledProps,
    Pick<
      TextInputProps,
      'placeholder' | 'onSubmitEditing' | 'autoFocus' | 'editable'
    > {
  content?: keyof typeof keyboards;
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  ref?: Ref<TextInput>;
}

export const TextBox: FC<TextBoxProps> = ({
  label,
  required,
  hint,
  error,
  content = 'words',
  onChange,
  onBlur,
  ...input
}) => {
  const t = useTranslate();
  const styles = useLook();
  const colours = useColours();
  const rightToLeft = useRightToLeft();
  const [focused, setFocused] = useState(false);
  const prose =
    content === 'words' || content === 'name' || content === 'notes';
  return (
    <Labelled {...{label, required, hint, error}}>
      <TextInput
        {...keyboards[content]}
        {...input}
        aria-label={label}
        // iOS's number pads have no key to close them, and cover the footer.
        inputAccessoryViewButtonLabel={t(common.ok)}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        placeholderTextColor={colours.muted}
        style={[
          styles.box,
          rightToLeft && styles.mirrored,
          !prose && styles.leftToRight,
          content === 'notes' && styles.notes,
          focused && styles.focused,
          !!error && styles.wrong,
        ]}
      />
    </Labelled>
  );
};

const useLook = themedStyles(colours => ({
  box: {
    ...typeScale.body,
    minHeight: touchTarget,
    paddingHorizontal: space.xs,
    paddingVertical: space.s,
    borderBottomWidth: 2,
    borderColor: colours.border,
    color: colours.text,
  },
  mirrored: {textAlign: 'right'},
  leftToRight: {writingDirection: 'ltr'},
  notes: {minHeight: 80, maxHeight: 240, textAlignVertical: 'top'},
  focused: {borderColor: colours.link},
  wrong: {borderColor: colours.error},
}));
