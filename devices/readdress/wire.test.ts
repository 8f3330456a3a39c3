/** The bytes on the wire, against scripts that share no code with the client. */
import {deviceOnLoopback} from '../../tests/support/dvripOnLoopback';
import {shortHash} from './loginHashes';

const login = {username: 'admin', password: 'Survey#2027'};
const mac = '3c:ef:8c:00:00:21';
const hex = text => Buffer.from(text.replace(/ /g, ''), 'hex');

const frame = (length, lengthAt, start, text) => {
  const header = Buffer.concat([hex(start)], length);
  header.writeUInt32LE(Buffer.byteLength(text), lengthAt);
  return Buffer.concat([header, Buffer.from(text)]);
};
const dahuaLogin = (status, text = '') =>
  frame(32, 4, `b0000000 00000000 ${status}`, text);
const challenge = dahuaLogin(
  '010e',
  'Realm:Login to 0123456789ABCDEF\r\nRandom:1234567890\r\n\r\n',
);
const welcome = dahuaLogin('00080000 00000000 78563412');
const dahuaJson = message => {
  const bytes = frame(32, 4, 'f6', JSON.stringify(message));
  bytes.writeUInt32LE(bytes.length - 32, 16);
  return bytes;
};
const table = (id, content) =>
  dahuaJson({id, result: true, params: {table: content}});
const refusal = (id, code) => dahuaJson({id, result: false, error: {code}});
const xiongmaiJson = (id, message) => {
  const bytes = frame(20, 16, 'ff01', `${JSON.stringify(message)}\n\0`);
  bytes.writeUInt16LE(id, 14);
  return bytes;
};

/** Gives the answers in turn, and hangs up when it has no more. */
const talk = async (make, answers, wanted = {}) => {
  const script = peer => () =>
    answers.length > 0 ? peer.write(answers.shift()) : peer.close();
  const {change, received} = await deviceOnLoopback(make, {mac}, script);
  return {...(await change({ip: '127.0.0.77', ...wanted}, {login})), received};
};

const jsonIn = (bytes, headerLength) =>
  JSON.parse(bytes.subarray(headerLength).toString().replace('\0', ''));

test('the short hash takes the password as UTF-8', () => {
  expect(['Survey#2027', 'Şifre123', ''].map(shortHash)).toEqual([
    '9qK4ClrZ',
    'MTMK4a1P',
    'tlJwpbo6',
  ]);
});

describe('Dahua', () => {
  test('the login and the first call are these bytes', async () => {
    const {received} = await talk('dahua', [challenge, welcome]);
    expect(received).toEqual([
      hex(
        'a0050060 00000000 00000000 00000000 00000000 00000000 05020001 0000a1aa',
      ),
      Buffer.concat([
        hex(
          'a0050060 47000000 00000000 00000000 00000000 00000000 05020008 0000a1aa',
        ),
        Buffer.from(
          'admin&&7B408253E9E724ADF8769E1AE08165C504B626F5C2C400FF697F7093613165BF',
        ),
      ]),
      Buffer.concat([
        hex(
          'f6000000 5b000000 01000000 00000000 5b000000 00000000 78563412 00000000',
        ),
        Buffer.from(
          '{"method":"configManager.getConfig","params":{"name":"Network"},"id":1,"session":305419896}',
        ),
      ]),
    ]);
  });

  test.each([
    ['0100', 'wrongPassword'],
    ['0101', 'wrongPassword'],
    ['0104', 'locked'],
    ['0111', 'notActivated'],
    ['0303', 'busy'],
    ['0177', 'loginRefused'],
    ['0008', 'loginRefused'],
  ])(
    'login status %s with no session is %s, and nothing follows',
    async (status, reason) => {
      const {stop, received} = await talk('dahua', [
        challenge,
        dahuaLogin(status),
      ]);
      expect(stop).toMatchObject({reason, detail: status});
      expect(received).toHaveLength(2);
    },
  );

  test.each([
    ['firmware with no challenge', dahuaLogin('0100')],
    [
      'a web server',
      Buffer.from('HTTP/1.1 400 Bad Request\r\nContent-Length: 0\r\n\r\n'),
    ],
  ])('%s is unsupported, and gets no password', async (_, answer) => {
    const {stop, received} = await talk('dahua', [answer]);
    expect(stop.reason).toBe('unsupported');
    expect(received).toHaveLength(1);
  });

  test('an answer that announces a huge total is not collected', async () => {
    const answer = table(1, {});
    answer.writeUInt32LE(2 ** 31, 16);
    expect(
      (await talk('dahua', [challenge, welcome, answer])).stop.reason,
    ).toBe('unsupported');
  });

  test('a user without the right is told so', async () => {
    const {stop} = await talk('dahua', [
      challenge,
      welcome,
      refusal(1, 268894210),
    ]);
    expect(stop.reason).toBe('noPermission');
  });

  const cable = {
    IPAddress: '192.168.1.108',
    PhysicalAddress: mac.toUpperCase(),
    DhcpEnable: false,
  };
  const wireless = {
    IPAddress: '127.0.0.1',
    PhysicalAddress: '3c:ef:8c:00:00:22',
    DhcpEnable: true,
    MTU: 1500,
  };
  const network = {
    DefaultInterface: 'eth0',
    Hostname: 'Şube',
    eth0: cable,
    eth2: wireless,
  };
  const withoutWeb = () => [
    challenge,
    welcome,
    Buffer.concat([
      dahuaJson({method: 'client.notifyEventStream'}),
      table(1, network),
    ]),
    refusal(2, 268959743),
    table(3, {TCPPort: 37777}),
  ];

  test('only the interface that was reached is edited, and the table goes back whole', async () => {
    const {received, stop} = await talk('dahua', withoutWeb());
    expect(stop).toBeUndefined();
    expect(jsonIn(received.at(-1), 32).params).toEqual({
      name: 'Network',
      options: [],
      table: {
        ...network,
        eth2: {
          ...wireless,
          IPAddress: '127.0.0.77',
          SubnetMask: '255.255.255.0',
          DefaultGateway: '127.0.0.254',
          DhcpEnable: false,
        },
      },
    });
  });

  test('a port whose table is missing stops the change before any write', async () => {
    expect(await talk('dahua', withoutWeb(), {httpPort: 8080})).toMatchObject({
      stop: {reason: 'unsupported'},
      writes: 0,
    });
  });
});

describe('Xiongmai', () => {
  test('the login is these bytes', async () => {
    const {received} = await talk('xiongmai', []);
    expect(received).toEqual([
      Buffer.concat([
        hex('ff000000 00000000 00000000 0000 e803 58000000'),
        Buffer.from(
          '{"EncryptType":"MD5","LoginType":"DVRIP-Web","PassWord":"9qK4ClrZ","UserName":"admin"}\n\0',
        ),
      ]),
    ]);
  });

  test.each([
    [106, 'wrongPassword'],
    [203, 'wrongPassword'],
    [204, 'wrongPassword'],
    [205, 'locked'],
    [207, 'busy'],
    [124, 'loginRefused'],
  ])('login code %d is %s, and nothing follows', async (Ret, reason) => {
    const {stop, received} = await talk('xiongmai', [
      xiongmaiJson(1001, {Ret}),
    ]);
    expect(stop).toMatchObject({reason, detail: String(Ret)});
    expect(received).toHaveLength(1);
  });

  test('an encrypted answer is unsupported, not a wrong password', async () => {
    const answer = frame(
      20,
      16,
      'ff010000 00000000 00000000 0000 e903',
      'bm90IEpTT04=',
    );
    expect((await talk('xiongmai', [answer])).stop.reason).toBe('unsupported');
  });

  const common = {
    HostIP: '0x0100007f',
    Submask: '0x000000ff',
    GateWay: '0x00000000',
    HttpPort: 81,
    TCPPort: 34567,
    MAC: mac,
    MonMode: 'TCP',
  };
  const holding = content => [
    xiongmaiJson(1001, {Ret: 100, SessionID: '0x00000057'}),
    xiongmaiJson(1043, {Ret: 100, 'NetWork.NetCommon': content}),
    xiongmaiJson(1043, {Ret: 607}),
  ];

  test('the table goes back whole with its own ports, also where there is no DHCP table', async () => {
    const {received, now} = await talk('xiongmai', holding(common));
    expect(received).toHaveLength(4);
    expect(received[3].subarray(0, 16)).toEqual(
      hex('ff000000 57000000 03000000 0000 1004'),
    );
    expect(jsonIn(received[3], 20)).toEqual({
      Name: 'NetWork.NetCommon',
      SessionID: '0x00000057',
      'NetWork.NetCommon': {
        ...common,
        HostIP: '0x4D00007F',
        Submask: '0x00FFFFFF',
        GateWay: '0xFE00007F',
      },
    });
    expect(now).toEqual({httpPort: 81, tcpPort: 34567});
  });

  test('a device that gives no MAC is not written to', async () => {
    expect(
      await talk('xiongmai', holding({...common, MAC: undefined})),
    ).toMatchObject({stop: {reason: 'unsupported'}, writes: 0});
  });
});
