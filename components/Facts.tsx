import type {FC} from 'react';
import {View} from 'react-native';
import {useTranslate} from '../helpers/locale';
import {space, themedStyles} from '../helpers/theme';
import {AppText} from './AppText';
import {common} from './messages';

export type Fact = readonly [label: string, value: string | undefined];

interface FactsProps {
  facts: readonly Fact[];
  /** Stands for a missing value; "Unknown" unless given. */
  missing?: string;
}

export const Facts: FC<FactsProps> = ({facts, missing}) => {
  const styles = useLook();
  const t = useTranslate();
  return (
    <View>
      {facts.map(([label, value]) => (
        <View
          key={label}
          accessible
          testID={`fact ${label}`}
          style={styles.row}>
          <AppText kind="small" colour="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText
            selectable
            colour={value ? 'text' : 'muted'}
            style={styles.value}>
            {value || (missing ?? t(common.unknown))}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const useLook = themedStyles(colours => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderColor: colours.divider,
  },
  label: {flex: 2, minWidth: 0},
  value: {flex: 3, minWidth: 0},
}));
