import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Choices} from '../../components/forms/Choices';
import {Block, Rows} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {languageNames} from '../../domain/language';
import {unitSystems} from '../../domain/units';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  languageChoices,
  settingsChanged,
  themeChoices,
} from '../../store/settings';
import {StorageNotice} from '../storage-notice/StorageNotice';
import {AdStatus} from './AdStatus';
import {messages} from './messages';
import {SavedLogins} from './SavedLogins';

export const AppSettings: FC = () => {
  const t = useTranslate();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const {appVersion, model} = useApp().platform.system;
  return (
    <Screen title={t(messages.title)}>
      <StorageNotice />
      <Rows>
        <ListRow
          icon="shop"
          title={t(messages['company.title'])}
          detail={settings.company.name || t(messages['company.unset'])}
          onPress={() => navigation.push('CompanyForm')}
        />
        <ListRow
          icon="cloud-server"
          title={t(messages['services.title'])}
          detail={t(messages['services.detail'])}
          onPress={() => navigation.push('ServiceAddressForm')}
        />
      </Rows>
      <Block header={t(messages['display.header'])}>
        <Choices
          label={t(messages.language)}
          options={languageChoices}
          nameOf={choice =>
            choice === 'system' ? t(messages.system) : languageNames[choice]
          }
          value={settings.appLanguage}
          onChange={appLanguage => dispatch(settingsChanged({appLanguage}))}
        />
        <Choices
          label={t(messages.theme)}
          options={themeChoices}
          nameOf={choice =>
            t(
              choice === 'system'
                ? messages.system
                : messages[`theme.${choice}`],
            )
          }
          value={settings.theme}
          onChange={theme => dispatch(settingsChanged({theme}))}
        />
        <Choices
          label={t(messages.units)}
          options={unitSystems}
          nameOf={choice => t(messages[`units.${choice}`])}
          value={settings.units}
          onChange={units => dispatch(settingsChanged({units}))}
        />
      </Block>
      <AdStatus />
      <SavedLogins />
      <Block header={t(messages['data.header'])}>
        <AppText kind="small">{t(messages['data.kept'])}</AppText>
        <AppText kind="small">{t(messages['data.network'])}</AppText>
      </Block>
      <Block header={t(messages['about.header'])}>
        <AppText kind="small">
          {t(messages['about.version'], {version: appVersion, model})}
        </AppText>
        <AppText kind="small">{t(messages['about.affiliation'])}</AppText>
        <AppText kind="small" colour="muted">
          {t(messages['about.credits'])}
        </AppText>
      </Block>
    </Screen>
  );
};
