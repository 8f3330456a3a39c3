import type {FC} from 'react';
import {View} from 'react-native';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {space, themedStyles} from '../../helpers/theme';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {messages} from './messages';
import {useAdFreeMinutes} from './useAdFreeMinutes';
import {useRewardedVideo} from './useRewardedVideo';

export const AdBanner: FC = () => {
  const t = useTranslate();
  const styles = useLook();
  const {Banner} = useApp().services.ads;
  const {offer, playing} = useRewardedVideo();
  if (useAdFreeMinutes() > 0) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <View style={styles.content}>
        {Banner ? (
          <Banner />
        ) : (
          <AppText kind="small" colour="muted">
            {t(messages.banner)}
          </AppText>
        )}
      </View>
      <Button
        kind="link"
        label={t(messages.hide)}
        busy={playing}
        onPress={offer}
      />
    </View>
  );
};

const useLook = themedStyles(colours => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    backgroundColor: colours.surface,
  },
  content: {flex: 1},
}));
