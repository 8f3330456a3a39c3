import AsyncStorage from '@react-native-async-storage/async-storage';
import {systemClock} from '../clock';
import type {Platform} from '../platform';
import {createPhoneFiles} from './files';
import {createFontLoader} from './fonts';
import {phoneHttp} from './http';
import {phoneKeychain} from './keychain';
import {phoneLocator} from './locator';
import {createPhonePictures} from './pictures';
import {createPhoneSharing} from './sharing';
import {phoneSystem} from './system';
import {phoneTcp} from './tcp';
import {phoneTransfer} from './transfer';
import {phoneUdp} from './udp';
import {phoneWifi} from './wifi';

export const createPhonePlatform = (): Platform => {
  const files = createPhoneFiles();
  return {
    udp: phoneUdp,
    tcp: phoneTcp,
    http: phoneHttp,
    transfer: phoneTransfer,
    wifi: phoneWifi,
    clock: systemClock,
    files,
    loadFont: createFontLoader(files),
    // The default store is the one that keeps itself out of iOS backups.
    keyValues: AsyncStorage,
    keychain: phoneKeychain,
    pictures: createPhonePictures(files),
    locator: phoneLocator,
    sharing: createPhoneSharing(files),
    system: phoneSystem,
  };
};
