import type {FC, PropsWithChildren} from 'react';
import {AppText} from '../../components/AppText';
import {Facts} from '../../components/Facts';
import type {Fact} from '../../components/Facts';
import {Block} from '../../components/layout';
import {valueOf} from '../../devices/list/fields';
import type {Field} from '../../devices/list/fields';
import type {Device} from '../../domain/device';
import {leftToRight} from '../../domain/language';
import {useRightToLeft, useTranslate} from '../../helpers/locale';
import {useDeviceWords} from '../scanner/useDeviceWords';
import {messages} from './messages';

const identity: Field[] = [
  'maker',
  'model',
  'name',
  'kind',
  'serial',
  'firmware',
  'mac',
  'activated',
];
const network: Field[] = [
  'ip',
  'mask',
  'gateway',
  'dhcp',
  'httpPort',
  'tcpPort',
  'onvifPort',
  'protocols',
];

/** Children go under the identity. */
export const DeviceFacts: FC<PropsWithChildren<{device: Device}>> = ({
  device,
  children,
}) => {
  const t = useTranslate();
  const rightToLeft = useRightToLeft();
  const {words} = useDeviceWords();
  // Selected text is copied with its direction marks, so only Arabic gets them.
  const fact = (label: string, value?: string): Fact => [
    label,
    value && rightToLeft ? leftToRight(value) : value,
  ];
  const factOf = (field: Field) =>
    fact(words[field], valueOf(device, field, words));
  const onvifFacts = [
    fact(t(messages.advertisedHost), device.advertisedHost),
    fact(t(messages.endpoint), device.onvifEndpoint),
  ].filter(([, value]) => value);
  return (
    <>
      <Block header={t(messages.identity)}>
        <Facts facts={identity.map(factOf)} />
        {device.macInferred && (
          <AppText kind="small" colour="muted">
            {t(messages.inferred)}
          </AppText>
        )}
        {children}
      </Block>
      <Block header={t(messages.network)}>
        <Facts facts={[...network.map(factOf), ...onvifFacts]} />
      </Block>
    </>
  );
};
