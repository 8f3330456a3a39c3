import {memo} from 'react';
import type {PropsWithChildren} from 'react';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Inline} from '../../components/layout';
import {ListRow} from '../../components/ListRow';
import {protocolName} from '../../devices/list/fields';
import {flagsOf} from '../../devices/list/flags';
import type {Device} from '../../domain/device';
import {leftToRight} from '../../domain/language';
import {useTranslate} from '../../helpers/locale';
import {useAppSelector} from '../../store/hooks';
import {selectReach} from '../../store/scanner';
import {messages} from './messages';
import {makeAndModel, toneOf} from './wording';

interface DeviceRowProps {
  device: Device;
  /** Pass the same function on every render, so that the row is drawn once. */
  onPress?(device: Device): void;
  /** One more badge, such as "New". */
  note?: string;
}

/** Children go under the badges. */
export const DeviceRow = memo<PropsWithChildren<DeviceRowProps>>(
  ({device, onPress, note, children}) => {
    const t = useTranslate();
    const reach = useAppSelector(selectReach);
    const model = makeAndModel(device);
    return (
      <ListRow
        title={leftToRight(device.ip)}
        detail={model ? leftToRight(model) : t(messages.unknownModel)}
        alarming={device.duplicateIp !== undefined}
        onPress={onPress && (() => onPress(device))}>
        {device.duplicateIp && device.mac && (
          // Two units of one model would look alike without it.
          <AppText kind="small" colour="muted">
            {leftToRight(device.mac)}
          </AppText>
        )}
        <Inline>
          {device.protocols.map(protocol => (
            <Badge key={protocol} label={protocolName(protocol)} />
          ))}
          {flagsOf(device, reach).map(flag => (
            <Badge
              key={flag}
              tone={toneOf(flag)}
              label={t(messages[`flag.${flag}`])}
            />
          ))}
          {note !== undefined && <Badge label={note} />}
        </Inline>
        {children}
      </ListRow>
    );
  },
);
