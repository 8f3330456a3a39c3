import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {DataTable} from '../../components/DataTable';
import {Rows} from '../../components/layout';
import {common} from '../../components/messages';
import {leftToRight} from '../../domain/language';
import {settingNames} from '../../domain/networkChange';
import type {NetworkSettings, SettingName} from '../../domain/networkChange';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

interface SettingsColumn {
  title: string;
  settings: NetworkSettings;
  /** Stands for a missing value; "Unknown" unless given. */
  missing?: string;
  isBold?(name: SettingName): boolean;
}

/** Runs from edge to edge, so that two full addresses fit a small phone. */
export const SettingsTable: FC<{columns: SettingsColumn[]}> = ({columns}) => {
  const t = useTranslate();
  const cell = (
    name: SettingName,
    {settings, missing = t(common.unknown), isBold}: SettingsColumn,
  ) => {
    const value = settings[name];
    return value === undefined ? (
      <AppText kind="small" colour="muted">
        {missing}
      </AppText>
    ) : (
      <AppText kind={isBold?.(name) ? 'tag' : 'small'}>
        {typeof value === 'boolean'
          ? t(value ? messages.on : messages.off)
          : leftToRight(String(value))}
      </AppText>
    );
  };
  return (
    <Rows>
      <DataTable
        columns={[
          {title: '', weight: 2},
          ...columns.map(({title}) => ({title, weight: 3})),
        ]}
        rows={settingNames.map(name => [
          t(messages[`setting.${name}`]),
          ...columns.map(column => cell(name, column)),
        ])}
      />
    </Rows>
  );
};
