import {useState} from 'react';
import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useRunningWork} from '../../components/useRunningWork';
import type {ScanResult} from '../../devices/discovery/types';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {rescanDevice} from '../../store/rescan';
import {selectIsScanning} from '../../store/scanner';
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
  const scanning = useAppSelector(selectIsScanning);
  const running = useRunningWork();

  const rescan = () =>
    running.runAlone(async signal => {
      setResult('waiting');
      setResult(await dispatch(rescanDevice(device, signal)));
    });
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
        // A rescan would cut the running scan short, and that hears this device too.
        busy={result === 'waiting' || scanning}
        onPress={rescan}
      />
    </>
  );
};
