import {DeviceEventEmitter} from 'react-native';
import {replaceNativeModule} from '../../tests/support/nativeModules';

const emit = (name: string, event: object = {}) =>
  DeviceEventEmitter.emit(name, {
    id: native.connect.mock.lastCall[0],
    ...event,
  });

const native = replaceNativeModule('TcpSockets', {
  connect: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(id => setTimeout(() => emit('close', {id}))),
});
const {phoneTcp} = require('./tcp');

const target = {host: '192.168.1.64', port: 80, timeoutMs: 900};
const accept = () =>
  emit('connect', {connection: {remoteAddress: '192.168.1.64'}});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => {
  jest.runAllTimers();
  // However a connection ended, it left no listener.
  expect(DeviceEventEmitter.listenerCount('data')).toBe(0);
});

test('carries plain bytes, and sends what was written before it closes', async () => {
  const [onData, onClose] = [jest.fn(), jest.fn()];
  const connecting = phoneTcp.connect({
    ...target,
    host: 'camera',
    onData,
    onClose,
  });
  accept();
  const connection = await connecting;
  emit('data', {data: 'AP8='});
  connection.write(Uint8Array.of(1, 2, 3));
  connection.close();

  expect(connection.remoteAddress).toBe('192.168.1.64');
  expect(onData.mock.lastCall[0]).toStrictEqual(Uint8Array.of(0, 255));
  expect(native.write.mock.lastCall[1]).toBe('AQID');
  expect(native.destroy).not.toHaveBeenCalled();

  emit('written', {msgId: 0});
  connection.close();
  jest.runAllTimers();
  expect(native.destroy).toHaveBeenCalledTimes(1);
  expect(onClose).not.toHaveBeenCalled();
});

test.each([
  ['end', {}],
  ['close', {}],
  ['error', {error: 'Connection reset'}],
])('a peer that goes with "%s" is reported once', async (name, event) => {
  const onClose = jest.fn();
  const connecting = phoneTcp.connect({...target, onClose});
  accept();
  const connection = await connecting;
  emit(name, event);
  jest.runAllTimers();
  connection.write(Uint8Array.of(1));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(native.write).not.toHaveBeenCalled();
});

test('times out in under a second, which iOS itself cannot', async () => {
  const connecting = phoneTcp.connect(target);
  jest.advanceTimersByTime(899);
  expect(native.destroy).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);

  await expect(connecting).rejects.toMatchObject({fault: 'timeout'});
  expect(native.destroy).toHaveBeenCalledTimes(1);
  expect(native.connect.mock.lastCall[3].connectTimeout).toBe(2000);
});

test('an abort cancels, and after one nothing is sent', async () => {
  const abort = new AbortController();
  const options = {...target, signal: abort.signal};
  const connecting = phoneTcp.connect(options);
  abort.abort();

  await expect(connecting).rejects.toMatchObject({fault: 'cancelled'});
  await expect(phoneTcp.connect(options)).rejects.toMatchObject({
    fault: 'cancelled',
  });
  expect(native.connect).toHaveBeenCalledTimes(1);
});

test('a port that accepts and hangs up at once is open on iOS too', async () => {
  const connecting = phoneTcp.connect(target);
  emit('error', {
    error: 'Socket disconnected before connect could be reported',
  });
  expect(await connecting).toMatchObject({remoteAddress: target.host});
});

const android =
  'failed to connect to /192.168.1.64 (port 80) from /192.168.1.9 (port 40112) after 2000ms';

test.each([
  [
    `${android}: isConnected failed: ECONNREFUSED (Connection refused)`,
    'refused',
  ],
  [
    `${android}: isConnected failed: EHOSTUNREACH (No route to host)`,
    'unreachable',
  ],
  ['socket failed: EPERM (Operation not permitted)', 'denied'],
  [android, 'timeout'],
  [
    'Unable to resolve host "x.example": No address associated with hostname',
    'unknownHost',
  ],
  ['NSPOSIXErrorDomain 61: Bağlantı reddedildi', 'refused'],
  ['NSPOSIXErrorDomain 65: Нет маршрута', 'unreachable'],
  ['NSPOSIXErrorDomain 12: لا توجد ذاكرة', 'other'],
  ['GCDAsyncSocketErrorDomain 3: Tiempo agotado', 'timeout'],
  [
    'kCFStreamErrorDomainNetDB 8: nodename nor servname provided',
    'unknownHost',
  ],
  [null, 'other'],
])('"%s" is %s', async (error, fault) => {
  const connecting = phoneTcp.connect(target);
  emit('error', {error});
  await expect(connecting).rejects.toMatchObject({fault});
});
