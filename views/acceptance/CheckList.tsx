import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {Inline} from '../../components/layout';
import {checkResults} from '../../domain/job';
import type {cameraChecks, CheckResult, systemChecks} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {space} from '../../helpers/theme';
import {acceptanceMessages} from './messages';

type CheckName = (typeof cameraChecks | typeof systemChecks)[number];

interface CheckListProps<Name extends CheckName> {
  names: readonly Name[];
  results?: Partial<Record<Name, CheckResult>>;
  onChange(name: Name, result: CheckResult | undefined): void;
}

export const CheckList = <Name extends CheckName>({
  names,
  results,
  onChange,
}: CheckListProps<Name>) => {
  const t = useTranslate();
  const labelOf = (name: CheckName) => t(acceptanceMessages[`check.${name}`]);
  return (
    <>
      <AppText kind="small" colour="muted">
        {t(acceptanceMessages.checksHint)}
      </AppText>
      {names.map(name => (
        <View key={name} style={styles.check}>
          <AppText kind="strong">{labelOf(name)}</AppText>
          <Inline>
            {checkResults.map(result => {
              const label = t(acceptanceMessages[`result.${result}`]);
              const selected = results?.[name] === result;
              return (
                <Chip
                  key={result}
                  label={label}
                  accessibilityLabel={`${labelOf(name)}: ${label}`}
                  selected={selected}
                  onPress={() => onChange(name, selected ? undefined : result)}
                />
              );
            })}
          </Inline>
        </View>
      ))}
    </>
  );
};

const styles = StyleSheet.create({check: {gap: space.xs}});
