import {useEffect, useState} from 'react';
import {useApp} from '../../helpers/app';

export const useOnMobileData = () => {
  const {wifi} = useApp().platform;
  const [onMobileData, setOnMobileData] = useState(false);
  useEffect(() => {
    const read = () =>
      wifi.internetRoute().then(
        route => setOnMobileData(route === 'cellular'),
        () => setOnMobileData(false),
      );
    void read();
    return wifi.onChange(read);
  }, [wifi]);
  return onMobileData;
};
