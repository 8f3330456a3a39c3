import {useEffect, useReducer} from 'react';
import type {FC} from 'react';
import {Meter} from '../../components/Meter';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useAppSelector} from '../../store/hooks';
import {selectScanStatus} from '../../store/scanner';
import {messages} from './messages';

const tickMs = 250;

const Running: FC<{startedMs: number; windowMs: number}> = ({
  startedMs,
  windowMs,
}) => {
  const t = useTranslate();
  const {clock} = useApp().platform;
  const count = useAppSelector(state => state.scanner.rows.length);
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, tickMs);
    return () => clearInterval(timer);
  }, []);
  const elapsedMs = clock.monotonicMs() - startedMs;
  const seconds = Math.max(0, Math.ceil((windowMs - elapsedMs) / 1000));
  return (
    <Meter
      label={t(messages.progress, {count, seconds})}
      fraction={elapsedMs / windowMs}
    />
  );
};

/** Shows only while a scan runs. */
export const ScanProgress: FC = () => {
  const status = useAppSelector(selectScanStatus);
  return status.phase === 'scanning' ? <Running {...status} /> : null;
};
