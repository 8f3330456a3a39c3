import {useEffect, useState} from 'react';
import type {FC} from 'react';
import {Meter} from '../../components/Meter';

const tickMs = 250;

/** Fills over the longest that the work may take. */
export const Working: FC<{label: string; atMostMs: number}> = ({
  label,
  atMostMs,
}) => {
  const [ticks, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks(count => count + 1), tickMs);
    return () => clearInterval(timer);
  }, []);
  return <Meter label={label} fraction={(ticks * tickMs) / atMostMs} />;
};
