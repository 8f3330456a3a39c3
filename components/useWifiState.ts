import {useEffect, useState} from 'react';
import {useApp} from '../helpers/app';
import type {Wifi} from '../platform/wifi';

type Question = 'localNetwork' | 'internetRoute';

/** The phone's answer, asked again whenever its connectivity changes. */
export const useWifiState = <Asked extends Question>(question: Asked) => {
  type Answer = Awaited<ReturnType<Wifi[Asked]>>;
  const {wifi} = useApp().platform;
  const [answer, setAnswer] = useState<Answer>();
  useEffect(() => {
    const read = () =>
      (wifi[question]() as Promise<Answer>).then(setAnswer, () =>
        setAnswer(undefined),
      );
    void read();
    return wifi.onChange(read);
  }, [wifi, question]);
  return answer;
};
