import {useState} from 'react';
import {useRunningWork} from '../../components/useRunningWork';
import {useApp} from '../../helpers/app';
import type {WarrantyAnswer} from '../../services/warranty';

/** One lookup at a time. It has no `answer` while it runs. */
export const useWarrantyLookup = () => {
  const {warranty} = useApp().services;
  const [lookup, setLookup] = useState<{
    serial: string;
    answer?: WarrantyAnswer;
  }>();
  const running = useRunningWork();

  const clear = () => {
    running.abort();
    setLookup(undefined);
  };

  const start = async (serial: string) => {
    const {signal} = running.replace();
    setLookup({serial});
    const answer = await warranty.find(serial, signal);
    if (!signal.aborted) {
      setLookup({serial, answer});
    }
  };

  return {lookup, start, clear};
};
