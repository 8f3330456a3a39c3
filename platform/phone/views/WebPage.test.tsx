import {act, render, screen} from '@testing-library/react-native';
import {replaceNativeModule} from '../../../tests/support/nativeModules';

const link = replaceNativeModule('NativeWifiLink', {
  setBound: jest.fn(async bound => bound),
});
replaceNativeModule('RNCNetInfo', {
  configure() {},
  getCurrentState: async () => ({type: 'cellular'}),
});
replaceNativeModule('RNCWebViewModule', {});
const {WebPage} = require('./WebPage');

test('a page loads only once Wi-Fi is held, keeps nothing, and lets go on closing', async () => {
  render(
    <WebPage
      url="http://192.168.1.64"
      onLoad={jest.fn()}
      onError={jest.fn()}
    />,
  );
  expect(screen.toJSON()).toBeNull();

  await act(async () => {});
  expect(link.setBound).toHaveBeenLastCalledWith(true);
  expect(screen.toJSON().children[0].props).toMatchObject({
    incognito: true,
    newSource: {uri: 'http://192.168.1.64'},
  });

  screen.unmount();
  await act(async () => {});
  expect(link.setBound).toHaveBeenLastCalledWith(false);
});
