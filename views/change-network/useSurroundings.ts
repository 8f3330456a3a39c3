import {useEffect, useMemo, useState} from 'react';
import type {Device} from '../../domain/device';
import type {Surroundings} from '../../domain/networkChange';
import {useApp} from '../../helpers/app';
import type {LocalNetwork} from '../../platform/wifi';
import {useAppSelector} from '../../store/hooks';
import {selectDevices} from '../../store/scanner';

/** Follows the scan's list and the phone's own address. */
export const useSurroundings = (device: Device): Surroundings => {
  const {wifi} = useApp().platform;
  const devices = useAppSelector(selectDevices);
  const [phone, setPhone] = useState<LocalNetwork>();
  useEffect(() => {
    const read = () =>
      wifi.localNetwork().then(setPhone, () => setPhone(undefined));
    void read();
    return wifi.onChange(read);
  }, [wifi]);
  return useMemo(
    () => ({
      device,
      phone,
      others: devices.filter(({key}) => key !== device.key),
    }),
    [device, devices, phone],
  );
};
