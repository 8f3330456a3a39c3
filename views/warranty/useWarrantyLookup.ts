import {useEffect, useRef, useState} from 'react';
import {useApp} from '../../helpers/app';
import type {WarrantyAnswer} from '../../services/warranty';

/** One lookup at a time. It has no `answer` while it runs. */
export const useWarrantyLookup = () => {
  const {warranty} = useApp().services;
  const [lookup, setLookup] = useState<{
    serial: string;
    answer?: WarrantyAnswer;
  }>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const clear = () => {
    running.current?.abort();
    setLookup(undefined);
  };

  const start = async (serial: string) => {
    running.current?.abort();
    const {signal} = (running.current = new AbortController());
    setLookup({serial});
    const answer = await warranty.find(serial, signal);
    if (!signal.aborted) {
      setLookup({serial, answer});
    }
  };

  return {lookup, start, clear};
};
