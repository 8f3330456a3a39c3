import {useMemo} from 'react';
import {useWifiState} from '../../components/useWifiState';
import type {Device} from '../../domain/device';
import type {Surroundings} from '../../domain/networkChange';
import {useAppSelector} from '../../store/hooks';
import {selectDevices} from '../../store/scanner';
import {useListedDevice} from '../device-detail/useListedDevice';

/** Follows the phone's address and the list, in which a running scan may yet learn more of the device. */
export const useSurroundings = (opened: Device): Surroundings => {
  const {device} = useListedDevice(opened);
  const devices = useAppSelector(selectDevices);
  const phone = useWifiState('localNetwork');
  return useMemo(
    () => ({
      device,
      phone,
      others: devices.filter(({key}) => key !== device.key),
    }),
    [device, devices, phone],
  );
};
