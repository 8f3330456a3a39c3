import type {Clock} from './clock';
import type {Files, KeyValues} from './files';
import type {FontLoader} from './fonts';
import type {Http} from './http';
import type {Keychain} from './keychain';
import type {Locator} from './location';
import type {Pictures} from './pictures';
import type {Sharing} from './sharing';
import type {PhoneSystem} from './system';
import type {Tcp} from './tcp';
import type {Transfer} from './transfer';
import type {Udp} from './udp';
import type {Wifi} from './wifi';

/** All that the app asks of its host. A module takes a `Pick` of what it uses. */
export interface Platform {
  udp: Udp;
  tcp: Tcp;
  http: Http;
  transfer: Transfer;
  wifi: Wifi;
  clock: Clock;
  files: Files;
  loadFont: FontLoader;
  keyValues: KeyValues;
  keychain: Keychain;
  pictures: Pictures;
  locator: Locator;
  sharing: Sharing;
  system: PhoneSystem;
}
