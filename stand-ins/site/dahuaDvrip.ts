import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';
import {dahuaFraming} from '../../devices/readdress/dahuaSession';
import {joinBytes} from '../../domain/bytes';
import {buildFrame, frameReader} from '../../devices/readdress/frames';
import {challengeAnswer} from '../../devices/readdress/loginHashes';
import type {NetworkSettings} from '../../domain/networkChange';
import {dvripUnit, fragments, isWhole} from './dvripUnit';
import type {DvripDevice} from './dvripUnit';
import type {TcpListener} from './listeners';

const tablesOf = (device: DvripDevice) => ({
  Network: {
    DefaultInterface: 'eth0',
    Domain: 'dahua',
    Hostname: 'IPC',
    eth0: {
      DefaultGateway: device.gateway,
      DhcpEnable: device.dhcp,
      DnsServers: ['192.0.2.53', '0.0.0.0'],
      IPAddress: device.ip,
      MTU: 1500,
      PhysicalAddress: device.mac,
      SubnetMask: device.mask,
    },
  },
  Web: {Enable: true, Port: device.httpPort},
  DVRIP: {
    MaxConnections: 10,
    SSLPort: 37779,
    TCPPort: device.tcpPort,
    UDPPort: 37778,
  },
});

type Tables = ReturnType<typeof tablesOf>;

interface Call {
  id: number;
  session: number;
  method: string;
  params: {
    [Name in keyof Tables]: {name: Name; table: Tables[Name]};
  }[keyof Tables];
}

const settingsIn = (params: Call['params']): NetworkSettings => {
  switch (params.name) {
    case 'Web':
      return {httpPort: params.table.Port};
    case 'DVRIP':
      return {tcpPort: params.table.TCPPort};
    case 'Network': {
      const {
        IPAddress: ip,
        SubnetMask: mask,
        DefaultGateway: gateway,
        DhcpEnable: dhcp,
      } = params.table.eth0;
      return {ip, mask, gateway, dhcp};
    }
  }
};

const loginCodes = {
  done: 0x0008,
  wrongPassword: 0x0100,
  locked: 0x0104,
  notActivated: 0x0111,
};
const refusal = {result: false, error: {code: 268959743, message: ''}};
const writeAnswers = {
  done: {result: true, params: {options: null}},
  needsRestart: {result: true, params: {options: ['NeedReboot']}},
  refuses: refusal,
};

const loginFrame = (code: number, session: number, text = '') =>
  buildFrame(dahuaFraming, utf8fromString(text), header => {
    header.setUint8(0, 0xb0);
    header.setUint16(8, code);
    header.setUint32(16, session, true);
  });

/** An answer in several frames, behind a keep-alive that nobody asked for. */
const answerFrames = ({id, session}: Call, answer: object) => {
  const body = utf8fromString(
    `${JSON.stringify({id, ...answer, session})}\n\0`,
  );
  return joinBytes([
    buildFrame(dahuaFraming, new Uint8Array(), header =>
      header.setUint8(0, 0xb1),
    ),
    ...fragments(body).map(part =>
      buildFrame(dahuaFraming, part, header => {
        header.setUint8(0, 0xf6);
        header.setUint32(8, id, true);
        header.setUint32(16, body.length, true);
        header.setUint32(24, session, true);
      }),
    ),
  ]);
};

export const dahuaDvrip = (device: DvripDevice): TcpListener => {
  const unit = dvripUnit(device);
  const realm = `Login to ${device.serial}`;
  let connections = 0;
  return peer => {
    const read = frameReader(dahuaFraming);
    const random = `${1234567890 + connections++}`;
    let session = 0;

    const logIn = (text: string) => {
      if (text === '') {
        return loginFrame(
          0x010e,
          0,
          `Realm:${realm}\r\nRandom:${random}\r\n\r\n`,
        );
      }
      const result = unit.logIn(
        text === challengeAnswer(device.login, realm, random),
      );
      session = result === 'done' ? 0x12345677 + connections : 0;
      return loginFrame(loginCodes[result], session);
    };

    const answerTo = ({method, params}: Call) => {
      const table = tablesOf(device)[params.name];
      if (method === 'configManager.getConfig') {
        return {result: true, params: {table}};
      }
      const result = isWhole(params.table, table)
        ? unit.write(settingsIn(params), peer)
        : 'refuses';
      return result && writeAnswers[result];
    };

    return bytes =>
      read(bytes).forEach(({header, body}) => {
        if (header.getUint8(0) === 0xa0) {
          return peer.write(logIn(utf8toString(body)));
        }
        const call: Call = JSON.parse(utf8toString(body));
        const answer =
          session && call.session === session ? answerTo(call) : refusal;
        if (answer) {
          peer.write(answerFrames(call, answer));
        }
      });
  };
};
