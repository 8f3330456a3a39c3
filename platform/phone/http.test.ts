import {DeviceEventEmitter} from 'react-native';
import {replaceNativeModule} from '../../tests/support/nativeModules';
import {maxResponseBytes} from '../http';

const native = replaceNativeModule('ReactNativeBlobUtil', {
  getConstants: () => ({}),
  fetchBlob: jest.fn(),
  fetchBlobForm: jest.fn(),
  cancelRequest: jest.fn(),
});
const {phoneHttp} = require('./http');

const request = {
  url: 'http://192.168.1.64/onvif',
  method: 'GET',
  timeoutMs: 3000,
};
const answer = (...result: unknown[]) =>
  native.fetchBlob.mock.lastCall[6](...result);

test('follows no redirect, sends text as text and leaves no listener', async () => {
  const asking = phoneHttp.request({...request, method: 'POST', body: '<a/>'});
  const [settings, , method, url, headers, body] =
    native.fetchBlob.mock.lastCall;
  answer(null, 'utf8', 'Вход', {status: 302, headers: {Location: '/next'}});

  expect(await asking).toEqual({
    status: 302,
    headers: {location: '/next'},
    text: 'Вход',
  });
  expect(settings).toEqual({
    followRedirect: false,
    timeout: 3000,
    maxResponseBytes,
  });
  expect([method, url, body]).toEqual(['POST', request.url, '<a/>']);
  expect(headers['content-type']).toBe('text/plain');
  expect(DeviceEventEmitter.listenerCount('ReactNativeBlobUtilProgress')).toBe(
    0,
  );
});

test("keeps the caller's content type, and reads a body that is not UTF-8", async () => {
  const asking = phoneHttp.request({
    ...request,
    method: 'POST',
    body: '<a/>',
    headers: {'Content-Type': 'application/soap+xml'},
  });
  answer(null, 'base64', btoa('caf\xe9'), {status: 200, headers: {}});

  expect((await asking).text).toBe('caf\ufffd');
  expect(native.fetchBlob.mock.lastCall[4]).toEqual({
    connection: 'close',
    'content-type': 'application/soap+xml',
  });
});

test('the timeout bounds the whole exchange and cancels the request', async () => {
  jest.useFakeTimers();
  const asking = phoneHttp.request(request);
  jest.advanceTimersByTime(3000);
  jest.useRealTimers();

  await expect(asking).rejects.toMatchObject({fault: 'timeout'});
  expect(native.cancelRequest.mock.lastCall[0]).toBe(
    native.fetchBlob.mock.lastCall[1],
  );
});

test.each([
  [
    'java.net.ConnectException: Failed to connect to /192.168.1.64:80: java.net.ConnectException: isConnected failed: ECONNREFUSED (Connection refused)',
    'refused',
  ],
  ['The request timed out.', 'timeout'],
  ['NSURLErrorDomain -1004: Sunucuya bağlanılamadı.', 'refused'],
  ['NSURLErrorDomain -1009: Нет соединения с интернетом.', 'unreachable'],
  ['The response is too long.', 'other'],
])('"%s" is %s', async (message, fault) => {
  const asking = phoneHttp.request(request);
  answer(message, null, null);
  await expect(asking).rejects.toMatchObject({fault});
});
