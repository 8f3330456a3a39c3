import {useCallback, useEffect, useRef, useState} from 'react';
import {scanWindow} from '../../devices/discovery/types';
import type {ScanResult} from '../../devices/discovery/types';
import {protocols} from '../../domain/device';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {startScan, stopScan} from '../../store/scanner';

/** Scans over every protocol, whatever the Scanner tab is set to. Leaving stops it. */
export const useFullScan = () => {
  const dispatch = useAppDispatch();
  const chosenWindow = useAppSelector(state => state.scanOptions.windowSeconds);
  const [state, setState] = useState<{running?: boolean; result?: ScanResult}>(
    {},
  );
  const options = useRef({protocols, windowSeconds: chosenWindow});
  options.current.windowSeconds = Math.max(chosenWindow, scanWindow.default);
  const runs = useRef(0);

  const scan = useCallback(async () => {
    runs.current++;
    setState({running: true});
    const result = await dispatch(startScan(options.current));
    if (--runs.current === 0) {
      setState({result});
    }
    return result;
  }, [dispatch]);

  const stop = useCallback(() => {
    // Another screen's scan is not ours to stop.
    if (runs.current > 0) {
      dispatch(stopScan());
    }
  }, [dispatch]);
  useEffect(() => stop, [stop]);

  return {...state, scan, stop};
};
