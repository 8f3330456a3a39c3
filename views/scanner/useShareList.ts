import {useState} from 'react';
import {useDialogs} from '../../components/dialogs';
import {devicesAsCsv} from '../../devices/list/csv';
import type {Device} from '../../domain/device';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import type {BarAction} from '../../helpers/topBar';
import {useAppDispatch} from '../../store/hooks';
import {shareDeviceList} from '../../store/shareDeviceList';
import {messages} from './messages';
import {useDeviceWords} from './useDeviceWords';

/** The top bar's action, once there is a list. It shares all of it, whatever the search. */
export const useShareList = (devices: Device[]): BarAction | undefined => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const {tell} = useDialogs();
  const {system} = useApp().platform;
  const {words, notesOf} = useDeviceWords();
  const [busy, setBusy] = useState(false);
  const label = t(messages['csv.share']);

  const onPress = async () => {
    setBusy(true);
    try {
      const csv = devicesAsCsv(devices, words, notesOf, system.locale());
      await dispatch(shareDeviceList(csv));
    } catch {
      void tell({title: label, text: t(messages['csv.failed'])});
    } finally {
      setBusy(false);
    }
  };
  return devices.length > 0 ? {label, onPress, disabled: busy} : undefined;
};
