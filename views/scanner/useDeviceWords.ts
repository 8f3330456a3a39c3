import {useMemo} from 'react';
import {common} from '../../components/messages';
import {fields} from '../../devices/list/fields';
import type {Words} from '../../devices/list/fields';
import {flagsOf} from '../../devices/list/flags';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import {useAppSelector} from '../../store/hooks';
import {selectReach} from '../../store/scanner';
import {messages} from './messages';

const plainWords = [
  'camera',
  'recorder',
  'other',
  'yes',
  'no',
  'inferred',
  'notes',
] as const;

/** What it takes to write a device out in the app's language. */
export const useDeviceWords = () => {
  const t = useTranslate();
  const reach = useAppSelector(selectReach);
  return useMemo(
    () => ({
      words: Object.fromEntries([
        ...fields.map(field => [field, t(messages[`field.${field}`])]),
        ...plainWords.map(word => [word, t(messages[`word.${word}`])]),
        ['unknown', t(common.unknown)],
      ]) as Words,
      notesOf: (device: Device) =>
        flagsOf(device, reach).map(flag => t(messages[`flag.${flag}`])),
    }),
    [t, reach],
  );
};
