import type {FC} from 'react';
import {ActivityIndicator, Pressable} from 'react-native';
import {
  radius,
  space,
  themedStyles,
  touchTarget,
  useColours,
} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';

const inks = {
  primary: 'onAction',
  secondary: 'text',
  danger: 'error',
  link: 'link',
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** A screen has one `primary` button at most. */
  kind?: keyof typeof inks;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares the width of an `Inline` with its neighbours. */
  grow?: boolean;
  /** For a screen reader, where the label alone does not say which one. */
  accessibilityLabel?: string;
}

export const Button: FC<ButtonProps> = ({
  label,
  onPress,
  kind = 'secondary',
  icon,
  disabled,
  busy,
  grow,
  accessibilityLabel = label,
}) => {
  const styles = useLook();
  const colours = useColours();
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.button,
        styles[kind],
        grow && styles.grow,
        (pressed || disabled) && styles.faded,
      ]}>
      {busy ? (
        <ActivityIndicator color={colours[inks[kind]]} />
      ) : (
        icon && <Icon name={icon} colour={inks[kind]} />
      )}
      <AppText kind="strong" colour={inks[kind]} centred style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
};

const useLook = themedStyles(colours => ({
  button: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius,
    maxWidth: '100%',
  },
  primary: {backgroundColor: colours.action},
  secondary: {borderWidth: 1.5, borderColor: colours.border},
  danger: {borderWidth: 1.5, borderColor: colours.error},
  link: {paddingHorizontal: 0, alignSelf: 'flex-start', minWidth: touchTarget},
  grow: {flexGrow: 1},
  faded: {opacity: 0.5},
  label: {flexShrink: 1},
}));
