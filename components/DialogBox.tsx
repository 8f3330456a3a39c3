import type {FC} from 'react';
import {Modal, ScrollView, View} from 'react-native';
import {useDirection} from '../helpers/locale';
import {radius, space, themedStyles} from '../helpers/theme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {ButtonProps} from './Button';

interface DialogBoxProps {
  title: string;
  text?: string;
  buttons: ButtonProps[];
  onDismiss(): void;
}

export const DialogBox: FC<DialogBoxProps> = ({
  title,
  text,
  buttons,
  onDismiss,
}) => {
  const styles = useLook();
  const direction = useDirection();
  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}>
      <View style={[styles.scrim, {direction}]}>
        <View testID="dialog" style={styles.box}>
          <ScrollView contentContainerStyle={styles.content}>
            <AppText kind="header" role="heading">
              {title}
            </AppText>
            {text !== undefined && <AppText>{text}</AppText>}
            {buttons.map(button => (
              <Button key={button.label} {...button} />
            ))}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
};

const useLook = themedStyles(colours => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colours.scrim,
  },
  box: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '90%',
    borderRadius: radius,
    backgroundColor: colours.background,
  },
  content: {padding: space.l, gap: space.m},
}));
