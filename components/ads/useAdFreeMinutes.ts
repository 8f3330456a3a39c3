import {useEffect, useReducer} from 'react';
import {useApp} from '../../helpers/app';
import {useAppSelector} from '../../store/hooks';

/** Whole minutes left without ads, rounded up and kept current. */
export const useAdFreeMinutes = () => {
  const {clock} = useApp().platform;
  const until = useAppSelector(state => state.settings.adFreeUntil);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const leftMs = until
    ? Math.max(0, Date.parse(until) - clock.now().getTime())
    : 0;
  useEffect(() => {
    if (leftMs > 0) {
      const timer = setTimeout(tick, leftMs % 60_000 || 60_000);
      return () => clearTimeout(timer);
    }
  }, [leftMs]);
  return Math.ceil(leftMs / 60_000);
};
