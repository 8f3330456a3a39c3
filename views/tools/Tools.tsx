import type {FC} from 'react';
import {Rows} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';

const tools = [
  {name: 'PortChecker', icon: 'api'},
  {name: 'StorageCalculator', icon: 'hdd'},
  {name: 'WarrantyLookup', icon: 'safety-certificate'},
] as const;

export const Tools: FC = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <Screen title={t(messages.title)} withAd>
      <Rows>
        {tools.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(messages[`name.${name}`])}
            detail={t(messages[`detail.${name}`])}
            onPress={() => navigation.push(name)}
          />
        ))}
      </Rows>
    </Screen>
  );
};
