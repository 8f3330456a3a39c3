import {memo} from 'react';
import {ScrollView, TextInput, View} from 'react-native';
import {typeScale} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Icon} from '../../components/Icon';
import {protocolName} from '../../devices/list/fields';
import {protocols} from '../../domain/device';
import type {Protocol} from '../../domain/device';
import {limits} from '../../domain/limits';
import {useRightToLeft, useTranslate} from '../../helpers/locale';
import {
  space,
  themedStyles,
  touchTarget,
  useColours,
} from '../../helpers/theme';
import {IconButton} from './IconButton';
import {messages} from './messages';

export interface Filter {
  query: string;
  protocol?: Protocol;
}

export const noFilter: Filter = {query: ''};

interface ListFilterProps {
  filter: Filter;
  onChange(filter: Filter): void;
}

export const ListFilter = memo<ListFilterProps>(({filter, onChange}) => {
  const t = useTranslate();
  const styles = useLook();
  const colours = useColours();
  const rightToLeft = useRightToLeft();
  return (
    <>
      <View style={styles.search}>
        <Icon name="search" colour="muted" />
        <TextInput
          aria-label={t(messages.search)}
          placeholder={t(messages['search.hint'])}
          placeholderTextColor={colours.muted}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={limits.lineLength}
          value={filter.query}
          onChangeText={query => onChange({...filter, query})}
          style={[
            styles.input,
            rightToLeft && styles.mirrored,
            rightToLeft && filter.query === '' && styles.hint,
          ]}
        />
        {filter.query !== '' && (
          <IconButton
            icon="close"
            label={t(messages['search.clear'])}
            onPress={() => onChange({...filter, query: ''})}
          />
        )}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        {[undefined, ...protocols].map(protocol => {
          const choice = protocol
            ? protocolName(protocol)
            : t(messages['filter.all']);
          return (
            <Chip
              key={choice}
              role="radio"
              label={choice}
              accessibilityLabel={t(messages['filter.label'], {choice})}
              selected={protocol === filter.protocol}
              onPress={() => onChange({...filter, protocol})}
            />
          );
        })}
      </ScrollView>
    </>
  );
});

const useLook = themedStyles(colours => ({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderBottomWidth: 2,
    borderColor: colours.border,
  },
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: space.xs,
    color: colours.text,
  },
  mirrored: {textAlign: 'right'},
  hint: {writingDirection: 'rtl'},
  chips: {gap: space.xs},
}));
