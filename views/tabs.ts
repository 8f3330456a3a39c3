import {Navigation} from 'react-native-navigation';
import jobsIcon from '../assets/tabs/jobs.png';
import scannerIcon from '../assets/tabs/scanner.png';
import settingsIcon from '../assets/tabs/settings.png';
import toolsIcon from '../assets/tabs/tools.png';
import {isRightToLeft} from '../domain/language';
import type {Language} from '../domain/language';
import {intlFor} from '../helpers/locale';
import {themes} from '../helpers/theme';
import {messages} from './messages';

const tabs = [
  {id: 'scanner', name: 'Scanner', icon: scannerIcon},
  {id: 'jobs', name: 'JobList', icon: jobsIcon},
  {id: 'tools', name: 'Tools', icon: toolsIcon},
  {id: 'settings', name: 'AppSettings', icon: settingsIcon},
] as const;

/** Builds the four tabs afresh, since native bars take their direction only then. */
export const showTabs = (
  language: Language,
  selected: (typeof tabs)[number]['id'],
) => {
  const {formatMessage} = intlFor(language);
  const {bar, onBar, onBarMuted} = themes.dark;
  Navigation.setDefaultOptions({
    layout: {direction: isRightToLeft(language) ? 'rtl' : 'ltr'},
    statusBar: {backgroundColor: bar, style: 'light'},
    navigationBar: {backgroundColor: bar},
    topBar: {
      background: {color: bar},
      title: {color: onBar},
      backButton: {
        color: onBar,
        showTitle: false,
        accessibilityLabel: formatMessage(messages.back),
        testID: 'back',
      },
    },
    bottomTabs: {
      backgroundColor: bar,
      titleDisplayMode: 'alwaysShow',
      tabsAttachMode: 'onSwitchToTab',
    },
    bottomTab: {
      iconColor: onBarMuted,
      textColor: onBarMuted,
      selectedIconColor: onBar,
      selectedTextColor: onBar,
      fontSize: 12,
      selectedFontSize: 12,
    },
  });
  return Navigation.setRoot({
    root: {
      bottomTabs: {
        options: {
          bottomTabs: {
            currentTabIndex: tabs.findIndex(tab => tab.id === selected),
          },
        },
        children: tabs.map(({id, name, icon}) => ({
          stack: {
            children: [{component: {name}}],
            options: {
              bottomTab: {
                icon,
                text: formatMessage(messages[`tab.${id}`]),
                testID: `tab ${id}`,
              },
            },
          },
        })),
      },
    },
  });
};
