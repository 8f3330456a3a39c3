import type {FC} from 'react';
import {Pressable} from 'react-native';
import {radius, space, themedStyles, touchTarget} from '../helpers/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  accessibilityLabel?: string;
}

export const Chip: FC<ChipProps> = ({
  label,
  selected,
  onPress,
  role = 'checkbox',
  disabled,
  accessibilityLabel = label,
}) => {
  const styles = useLook();
  const ink = selected ? 'link' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.chip,
        selected && styles.selected,
        (pressed || disabled) && styles.faded,
      ]}>
      {selected && <Icon name="check" size={14} colour={ink} />}
      <AppText kind="tag" colour={ink} style={styles.label}>
        {label}
      </AppText>
    </Pressable>
  );
};

const useLook = themedStyles(colours => ({
  chip: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radius,
    borderWidth: 1.5,
    borderColor: colours.divider,
  },
  selected: {borderColor: colours.link, backgroundColor: colours.surface},
  faded: {opacity: 0.5},
  label: {flexShrink: 1, fontSize: 14},
}));
