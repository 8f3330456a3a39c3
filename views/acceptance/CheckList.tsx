import {Choices} from '../../components/forms/Choices';
import {checkResults} from '../../domain/job';
import type {cameraChecks, CheckResult, systemChecks} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {acceptanceMessages} from './messages';

type CheckName = (typeof cameraChecks | typeof systemChecks)[number];

interface CheckListProps<Name extends CheckName> {
  names: readonly Name[];
  results?: Partial<Record<Name, CheckResult>>;
  onChange(name: Name, result: CheckResult | undefined): void;
}

const options = [...checkResults, undefined];

export const CheckList = <Name extends CheckName>({
  names,
  results,
  onChange,
}: CheckListProps<Name>) => {
  const t = useTranslate();
  const labelOf = (name: CheckName) => t(acceptanceMessages[`check.${name}`]);
  return names.map(name => (
    <Choices<CheckResult | undefined>
      key={name}
      label={labelOf(name)}
      options={options}
      nameOf={(result: CheckResult | 'notChecked' = 'notChecked') =>
        t(acceptanceMessages[`result.${result}`])
      }
      value={results?.[name]}
      onChange={result => onChange(name, result)}
    />
  ));
};
