import type {FC} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import type {IconName} from '../../components/Icon';
import {touchTarget} from '../../helpers/theme';

interface IconButtonProps {
  icon: IconName;
  /** For a screen reader. */
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({
  icon,
  label,
  onPress,
  disabled,
}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress()}
    style={({pressed}) => [
      styles.button,
      (pressed || disabled) && styles.faded,
    ]}>
    <Icon name={icon} />
  </Pressable>
);

const styles = StyleSheet.create({
  button: {
    width: touchTarget,
    height: touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: {opacity: 0.4},
});
