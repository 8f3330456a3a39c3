import {useEffect, useRef, useState} from 'react';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import type {ScanResult} from '../../devices/discovery/types';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import {useAppDispatch} from '../../store/hooks';
import {rescanDevice} from '../../store/scanner';
import {ScanOutcome} from '../scanner/ScanOutcome';
import {messages} from './messages';

const Result: FC<ScanResult> = ({devices: [found], end, notices}) => {
  const t = useTranslate();
  if (found) {
    return (
      <Notice tone="good" text={t(messages['rescan.found'], {ip: found.ip})} />
    );
  }
  return (
    <>
      {end === 'completed' && (
        <Notice tone="warning" text={t(messages['rescan.silent'])} />
      )}
      <ScanOutcome end={end} notices={notices} />
    </>
  );
};

export const RescanDevice: FC<{device: Device}> = ({device}) => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<ScanResult | 'waiting'>();
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  const rescan = async () => {
    running.current = new AbortController();
    setResult('waiting');
    const {signal} = running.current;
    setResult(await dispatch(rescanDevice(device, {signal})));
  };
  // "Answered at" would mislead once the device has been given another address.
  const current =
    typeof result === 'object' &&
    result.devices.every(({ip}) => ip === device.ip);
  return (
    <>
      {current && <Result {...result} />}
      <Button
        icon="reload"
        label={t(messages.rescan)}
        busy={result === 'waiting'}
        onPress={rescan}
      />
    </>
  );
};
