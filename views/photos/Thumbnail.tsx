import type {FC, PropsWithChildren} from 'react';
import {useState} from 'react';
import {Image, Pressable, StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {useTranslate} from '../../helpers/locale';
import {radius, space, themedStyles} from '../../helpers/theme';
import {messages} from './messages';

interface ThumbnailProps {
  uri: string;
  label: string;
  /** Given where the picture can be chosen. */
  checked?: boolean;
  disabled?: boolean;
  onPress(): void;
}

/** A square as wide as its parent. Children, such as badges, lie over its foot. */
export const Thumbnail: FC<PropsWithChildren<ThumbnailProps>> = ({
  uri,
  label,
  checked,
  disabled,
  onPress,
  children,
}) => {
  const t = useTranslate();
  const styles = useLook();
  const [unreadable, setUnreadable] = useState<string>();
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [
        styles.square,
        checked && styles.checked,
        pressed && styles.pressed,
      ]}>
      {/* Android would otherwise hold each picture in memory at full size. */}
      <Image
        source={{uri}}
        resizeMethod="resize"
        onError={() => setUnreadable(uri)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.marks}>
        {unreadable === uri && (
          <Badge tone="error" label={t(messages.damaged)} />
        )}
        {children}
      </View>
    </Pressable>
  );
};

const useLook = themedStyles(colours => ({
  square: {
    aspectRatio: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radius,
    backgroundColor: colours.surface,
  },
  checked: {borderWidth: 4, borderColor: colours.link},
  pressed: {opacity: 0.5},
  marks: {alignItems: 'flex-start', gap: 2, padding: space.xs},
}));
