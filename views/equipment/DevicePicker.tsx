import {useRef} from 'react';
import type {FC} from 'react';
import {Screen} from '../../components/Screen';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {unitMessages} from '../unit/messages';
import {NetworkDevices} from '../unit/NetworkDevices';

export const DevicePicker: FC<{
  jobId: string;
  onPick(device: Device): void;
}> = ({jobId, onPick}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const picked = useRef(false);
  return (
    <Screen fixed title={t(unitMessages['picker.title'])}>
      <NetworkDevices
        jobId={jobId}
        onPick={device => {
          if (!picked.current) {
            picked.current = true;
            onPick(device);
            void navigation.back();
          }
        }}
      />
    </Screen>
  );
};
