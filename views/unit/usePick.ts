import {useCallback, useEffect, useRef, useState} from 'react';
import type {Device} from '../../domain/device';

/**
 * One protocol can list a device seconds before another gives its serial, so
 * such a pick waits for the serial or for the end of the scan. `pick` never changes.
 */
export const usePick = (
  devices: readonly Device[],
  scanning: boolean,
  onPick: (device: Device) => void,
) => {
  const [waitingKey, setWaitingKey] = useState<string>();
  const latest = useRef({scanning, onPick});
  latest.current = {scanning, onPick};

  const pick = useCallback((device: Device) => {
    const waits = latest.current.scanning && !device.serial;
    setWaitingKey(waits ? device.key : undefined);
    if (!waits) {
      latest.current.onPick(device);
    }
  }, []);

  const waiting = waitingKey && devices.find(({key}) => key === waitingKey);
  useEffect(() => {
    if (waiting) {
      pick(waiting);
    } else {
      setWaitingKey(undefined);
    }
  }, [waiting, scanning, pick]);

  return {pick, waitingKey};
};
