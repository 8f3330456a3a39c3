import type {LocalNetwork} from '../../platform/wifi';
import {makeDevice} from './makeDevice';
import type {StandInDevice} from './standInDevice';

export const shopNetwork: LocalNetwork = {
  address: '192.168.1.150',
  mask: '255.255.255.0',
  gateway: '192.168.1.1',
};

const at = (host: number) => `192.168.1.${host}`;

/** A small supermarket half way through an upgrade. Every call gives new objects. */
export const shopDevices = (): StandInDevice[] => [
  makeDevice('hikvision', at(10), {
    model: 'DS-7616NI-K2',
    kind: 'recorder',
    serial: 'DS-7616NI-K21620240308CCRRL20417753WCVU',
    firmware: 'V4.74.205build 231208',
  }),
  makeDevice('hikvision', at(11)),
  makeDevice('hikvision', at(12)),
  makeDevice('hikvision', at(13)),
  makeDevice('hikvision', at(14), {model: 'DS-2CD2T47G2-L'}),
  // ONVIF is off, as Hikvision ships it.
  ...[15, 16].map(host =>
    makeDevice('hikvision', at(host), {
      model: 'DS-2CD1043G2-I',
      speaks: ['sadp'],
      onvifPort: undefined,
    }),
  ),
  makeDevice('dahua', at(21)),
  makeDevice('dahua', at(22)),
  makeDevice('dahua', at(23)),
  makeDevice('dahua', at(24), {model: 'IPC-HFW2441S-S'}),
  makeDevice('dahua', at(25), {model: 'IPC-HFW2441S-S', dhcp: true}),
  makeDevice('uniview', at(31)),
  makeDevice('uniview', at(32)),
  makeDevice('uniview', at(33), {model: 'IPC2124LE-ADF40KM'}),
  makeDevice('axis', at(41), {dhcp: true}),
  makeDevice('reolink', at(45), {dhcp: true}),
  makeDevice('xiongmai', at(51)),
  // One was left on its factory address, and the other was given it by hand.
  makeDevice('hikvision', at(64)),
  makeDevice('dahua', at(64)),
  // Fresh from the box, with no password yet.
  makeDevice('dahua', at(108), {
    activated: false,
    speaks: ['dhip'],
    onvifPort: undefined,
  }),
  // An old unit, reset to a factory address on another subnet.
  makeDevice('hikvision', '192.0.0.64', {
    model: 'DS-2CD2032-I',
    serial: 'DS-2CD2032-I20150312CCWR508214467',
    firmware: 'V5.2.5build 141201',
  }),
  makeDevice('printer', at(200)),
];
