import {replaceNativeModule, runAs} from '../../tests/support/nativeModules';

const joined = {
  address: '192.168.1.9',
  prefixLength: 22,
  gateway: '192.168.0.1',
};
let link: object = joined;

const native = replaceNativeModule('NativeWifiLink', {
  read: async () => link,
  setBound: jest.fn(async (bound: boolean) => bound && 'address' in link),
});
replaceNativeModule('RNCNetInfo', {
  configure() {},
  getCurrentState: async () => ({type: 'cellular', isConnected: true}),
});
const fetched = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());
const {phoneWifi} = require('./wifi');

beforeEach(() => {
  jest.useFakeTimers();
  runAs('android');
  link = joined;
});

test('Wi-Fi without internet counts as joined, and nothing is polled outside', async () => {
  expect(await phoneWifi.localNetwork()).toEqual({
    address: '192.168.1.9',
    mask: '255.255.252.0',
    gateway: '192.168.0.1',
  });
  expect(await phoneWifi.internetRoute()).toBe('cellular');
  link = {};
  expect(await phoneWifi.localNetwork()).toBeUndefined();

  await jest.advanceTimersByTimeAsync(120000);
  expect(fetched).not.toHaveBeenCalled();
});

test.each([
  [
    {rssiDbm: -58, frequencyMhz: 2437, linkMbps: 144},
    {rssiDbm: -58, channel: 6, linkMbps: 144},
  ],
  [{frequencyMhz: 2484}, {channel: 14}],
  [{frequencyMhz: 5180}, {channel: 36}],
  [{frequencyMhz: 5975}, {channel: 5}],
  [{rssiDbm: -127, frequencyMhz: -1, linkMbps: -1}, {}],
  [joined, {}],
])('the radio state %j reads as %j', async (state, reading) => {
  link = state;
  expect(await phoneWifi.radio()).toEqual(reading);
});

test('stays bound until the last holder lets go', async () => {
  const [first, second] = [await phoneWifi.hold(), await phoneWifi.hold()];
  first();
  first();
  expect(native.setBound).toHaveBeenLastCalledWith(true);
  expect(await phoneWifi.internetRoute()).toBe('wifi');

  second();
  await jest.advanceTimersByTimeAsync(5000);
  expect(native.setBound).toHaveBeenLastCalledWith(false);
  expect(await phoneWifi.internetRoute()).toBe('cellular');
  expect(jest.getTimerCount()).toBe(0);
});

test('losing a Wi-Fi that is not the default network is noticed, and unbinds', async () => {
  const listener = jest.fn();
  const stops = [phoneWifi.onChange(listener), await phoneWifi.hold()];
  await jest.advanceTimersByTimeAsync(5000);
  listener.mockClear();
  link = {};
  await jest.advanceTimersByTimeAsync(5000);

  expect(listener).toHaveBeenCalledTimes(1);
  expect(await phoneWifi.internetRoute()).toBe('cellular');
  stops.forEach(stop => stop());
});
