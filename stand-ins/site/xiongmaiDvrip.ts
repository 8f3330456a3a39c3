import {utf8fromString} from '@exodus/bytes/utf8.js';
import {joinBytes} from '../../domain/bytes';
import {
  asTable,
  buildFrame,
  frameReader,
  jsonBody,
} from '../../devices/readdress/frames';
import type {Table} from '../../devices/readdress/frames';
import {shortHash} from '../../devices/readdress/loginHashes';
import {fromReversedHex, toReversedHex} from '../../devices/readdress/xiongmai';
import {xiongmaiFraming} from '../../devices/readdress/xiongmaiSession';
import type {NetworkSettings} from '../../domain/networkChange';
import {dvripUnit, fragments, isWhole} from './dvripUnit';
import type {DvripDevice} from './dvripUnit';
import type {TcpListener} from './listeners';

const tablesOf = (device: DvripDevice): Table => ({
  'NetWork.NetCommon': {
    GateWay: toReversedHex(device.gateway),
    HostIP: toReversedHex(device.ip),
    HostName: device.model,
    HttpPort: device.httpPort,
    MAC: device.mac,
    MonMode: 'TCP',
    SSLPort: 8443,
    Submask: toReversedHex(device.mask),
    TCPMaxConn: 10,
    TCPPort: device.tcpPort,
    UDPPort: 34568,
  },
  'NetWork.NetDHCP': [
    {Enable: device.dhcp, Interface: 'eth0'},
    {Enable: true, Interface: 'eth2'},
  ],
});

const settingsIn = (written: unknown): NetworkSettings => {
  if (Array.isArray(written)) {
    return {dhcp: written[0].Enable};
  }
  const table = asTable(written);
  return {
    ip: fromReversedHex(table.HostIP),
    mask: fromReversedHex(table.Submask),
    gateway: fromReversedHex(table.GateWay),
    httpPort: Number(table.HttpPort),
    tcpPort: Number(table.TCPPort),
  };
};

const codes = {
  done: 100,
  notLoggedIn: 105,
  wrongPassword: 203,
  notActivated: 203,
  locked: 205,
  needsRestart: 603,
  refuses: 606,
};

const sessionId = 0x57;
const SessionID = '0x00000057';

const framesOf = (messageId: number, message: Table) =>
  fragments(
    utf8fromString(`${JSON.stringify({...message, SessionID})}\n\0`),
  ).map((part, nth, parts) =>
    buildFrame(xiongmaiFraming, part, header => {
      header.setUint16(0, 0xff01);
      header.setUint32(4, sessionId, true);
      header.setUint8(12, parts.length > 1 ? parts.length : 0);
      header.setUint8(13, nth);
      header.setUint16(14, messageId, true);
    }),
  );

export const xiongmaiDvrip = (device: DvripDevice): TcpListener => {
  const unit = dvripUnit(device);
  return peer => {
    const read = frameReader(xiongmaiFraming);
    let loggedIn = false;

    const answerTo = (messageId: number, request: Table) => {
      if (messageId === 1000) {
        const {username, password} = device.login;
        const result = unit.logIn(
          request.UserName === username &&
            request.PassWord === shortHash(password),
        );
        loggedIn = result === 'done';
        return {AliveInterval: 20, 'DeviceType ': 'IPC', Ret: codes[result]};
      }
      if (!loggedIn || request.SessionID !== SessionID) {
        return {Ret: codes.notLoggedIn};
      }
      const Name = String(request.Name);
      const table = tablesOf(device)[Name];
      if (messageId === 1042) {
        return {Name, [Name]: table, Ret: codes.done};
      }
      const result = isWhole(request[Name], table)
        ? unit.write(settingsIn(request[Name]), peer)
        : 'refuses';
      return result && {Name, Ret: codes[result]};
    };

    return bytes =>
      read(bytes).forEach(({header, body}) => {
        const messageId = header.getUint16(14, true);
        const answer = answerTo(messageId, jsonBody(body));
        if (answer) {
          // An alarm report, which nobody asked for, comes first.
          const alarm =
            loggedIn && messageId !== 1000
              ? framesOf(1504, {Name: 'AlarmInfo'})
              : [];
          peer.write(joinBytes([...alarm, ...framesOf(messageId + 1, answer)]));
        }
      });
  };
};
