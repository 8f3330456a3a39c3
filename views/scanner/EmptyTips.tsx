import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Block} from '../../components/layout';
import {protocols} from '../../domain/device';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {space} from '../../helpers/theme';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

const usualTips = ['power', 'guest', 'poe', 'onvif', 'vlan'] as const;

/** What to try when the list is empty. A `hindered` scan does not show that nothing is there. */
export const EmptyTips: FC<{hindered: boolean}> = ({hindered}) => {
  const t = useTranslate();
  const {os} = useApp().platform.system;
  const chosen = useAppSelector(state => state.scanOptions.protocols);
  const tips = [
    ...(chosen.length < protocols.length ? (['protocols'] as const) : []),
    // iOS may drop the probes without a word when the permission is off.
    ...(os === 'ios' ? (['ios'] as const) : []),
    ...usualTips,
  ];
  return (
    <Block header={t(messages[hindered ? 'empty.hindered' : 'empty.title'])}>
      {tips.map(tip => (
        <View key={tip} style={styles.tip}>
          <AppText aria-hidden>•</AppText>
          <AppText style={styles.words}>{t(messages[`tip.${tip}`])}</AppText>
        </View>
      ))}
    </Block>
  );
};

const styles = StyleSheet.create({
  tip: {flexDirection: 'row', gap: space.s},
  words: {flex: 1},
});
