import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {createSite} from '../../stand-ins/site/site';
import type {SiteState} from '../../stand-ins/site/site';
import {scanSite, startScan} from '../../tests/support/siteScan';
import {udpNativeModule} from '../../tests/support/udpNativeModule';

// The library takes hold of its native module as it loads.
NativeModules.UdpSockets = {};
const {phoneUdp} = require('./udp');

jest.useFakeTimers();
// It logs every step in a development build.
jest.spyOn(console, 'log').mockImplementation(() => {});

const shopRows = 22;

describe.each(['android', 'ios'] as const)('react-native-udp on %s', os => {
  const phoneAt = (state?: Partial<SiteState>) => {
    Platform.OS = os;
    const site = createSite(state);
    const {methods, clients} = udpNativeModule(site.udp, os, (event, body) =>
      DeviceEventEmitter.emit(event, body),
    );
    Object.assign(NativeModules.UdpSockets, methods);
    return {...site, udp: phoneUdp, clients};
  };

  test('finds the whole shop and closes every native socket', async () => {
    const phone = phoneAt();
    expect(await scanSite(phone, {windowSeconds: 3})).toMatchObject({
      end: 'completed',
      notices: [],
      devices: {length: shopRows},
    });
    expect(phone.clients.size).toBe(0);
  });

  test('names a busy port, and closes the socket that failed to bind', async () => {
    const phone = phoneAt({busyPorts: [37810]});
    await expect(phoneUdp.open({port: 37810})).rejects.toMatchObject({
      fault: 'addressInUse',
    });
    expect((await scanSite(phone, {windowSeconds: 3})).notices).toEqual([
      {kind: 'portBusy', protocol: 'dhip'},
    ]);
    expect(phone.clients.size).toBe(0);
  });

  test('sweeps when the system refuses multicast', async () => {
    const phone = phoneAt({multicast: 'refused'});
    // Unicast reaches neither the other subnet nor the second device on one IP.
    expect(await scanSite(phone, {windowSeconds: 3})).toMatchObject({
      notices: [{kind: 'multicastRefused'}],
      devices: {length: shopRows - 2},
    });
    expect(phone.clients.size).toBe(0);
  });

  test('says when permission is denied', async () => {
    const phone = phoneAt({sendFault: 'denied'});
    expect((await scanSite(phone, {windowSeconds: 3})).end).toBe('denied');
    expect(phone.clients.size).toBe(0);
  });

  test('recovers when permission is granted after the first probes', async () => {
    const phone = phoneAt({sendFault: 'denied'});
    setTimeout(() => phone.change({sendFault: undefined}), 2000);
    expect((await scanSite(phone)).devices).toHaveLength(shopRows);
  });

  test('Stop, then Scan at once', async () => {
    const phone = phoneAt();
    const stop = new AbortController();
    const first = startScan(phone, {signal: stop.signal});
    await jest.advanceTimersByTimeAsync(30);
    stop.abort();
    expect((await scanSite(phone, {windowSeconds: 3})).devices).toHaveLength(
      shopRows,
    );
    expect((await first.result).end).toBe('stopped');
    expect(phone.clients.size).toBe(0);
  });

  test('hands on plain bytes, closes once, and fails a send that was still queued', async () => {
    phoneAt();
    const {bind} = NativeModules.UdpSockets;
    const native = Object.assign(NativeModules.UdpSockets, {
      bind: jest.fn(bind),
      send: jest.fn(),
      close: jest.fn(),
    });
    const onDatagram = jest.fn();
    const socket = await phoneUdp.open({port: 0, onDatagram});
    const [id, , , options] = native.bind.mock.calls[0];
    expect(options.reusePort).toBeUndefined();
    DeviceEventEmitter.emit(`udp-${id}-data`, {
      data: 'AQI=',
      address: '10.0.0.9',
      port: 1,
    });
    expect(onDatagram.mock.calls[0][0].bytes).toStrictEqual(
      Uint8Array.of(1, 2),
    );

    const sending = socket.send(
      Uint8Array.of(9, 1, 2).subarray(1),
      '10.0.0.9',
      1,
    );
    socket.close();
    socket.close();
    await expect(sending).rejects.toMatchObject({fault: 'cancelled'});
    expect(native.send.mock.calls[0][1]).toBe('AQI=');
    expect(native.close).toHaveBeenCalledTimes(1);
  });
});
