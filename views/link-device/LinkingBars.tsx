import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {radius, space, useColours} from '../../helpers/theme';
import {identifierLines, unitName} from '../unit/unitWords';
import {messages} from './messages';
import type {Linking} from './useLinking';

/** The position that the next device goes to. */
export const CurrentPosition: FC<Linking> = ({
  point,
  planned,
  openCount,
  skip,
}) => {
  const t = useTranslate();
  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.words}>
        <AppText kind="header" role="heading" numberOfLines={2}>
          {point?.name}
        </AppText>
        <AppText kind="small" colour="muted" numberOfLines={2}>
          {[
            t(messages.remaining, {count: openCount}),
            ...(planned
              ? [t(messages.planned, {model: leftToRight(planned)})]
              : []),
          ].join('\n')}
        </AppText>
      </View>
      {skip && <Button kind="link" label={t(messages.skip)} onPress={skip} />}
    </View>
  );
};

/** Goes in the footer, where its coming moves nothing that is about to be tapped. */
export const LastLink: FC<Linking> = ({last, undo}) => {
  const t = useTranslate();
  const backgroundColor = useColours().goodGround;
  return (
    last && (
      <View style={[styles.bar, styles.linked, {backgroundColor}]}>
        <Icon name="check-circle" colour="good" />
        <View aria-live="polite" style={styles.words}>
          <AppText kind="strong" colour="good" numberOfLines={2}>
            {t(messages.linked, {position: last.point.name})}
          </AppText>
          <AppText kind="small" numberOfLines={1} ellipsizeMode="head">
            {identifierLines(unitName(last.unit) ?? last.unit.deviceIp)}
          </AppText>
        </View>
        <Button kind="link" label={t(messages.undo)} onPress={undo} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: space.m},
  words: {flex: 1},
  linked: {paddingHorizontal: space.m, borderRadius: radius},
});
