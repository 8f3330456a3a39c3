import {systemClock} from '../platform/clock';
import type {Files} from '../platform/files';
import type {FontLoader} from '../platform/fonts';
import {NetworkError} from '../platform/networkError';
import {createLocalAds} from '../services/ads';
import type {Host} from '../views/startApp';
import {createStandInPhone} from './phone';
import type {PhoneState} from './phone';
import type {Darkroom} from './pictures';
import {createStandInPortProbe} from './services/portProbe';
import {createStandInSpeedTest} from './services/speedTest';
import {createStandInWanIp} from './services/wanIp';
import {createStandInWarranty} from './services/warranty';
import type {StandInSite} from './site/site';
import {createStandInViews} from './views/standInViews';

interface Parts {
  site: StandInSite;
  phone: PhoneState;
  files: Files;
  darkroom: Darkroom;
  loadFont: FontLoader;
}

const noInternet = () => Promise.reject(new NetworkError('unreachable'));

/** A phone on the stand-in site, for the screen tests and the demo. */
export const createStandInHost = ({
  site,
  phone,
  files,
  darkroom,
  loadFont,
}: Parts): Host => ({
  platform: {
    ...createStandInPhone(phone, files, darkroom),
    udp: site.udp,
    tcp: site.tcp,
    http: site.http,
    wifi: site.wifi,
    transfer: {download: noInternet, upload: noInternet},
    clock: systemClock,
    files,
    loadFont,
  },
  views: createStandInViews(phone, site, files, darkroom),
  createServices: () => ({
    speedTest: createStandInSpeedTest(site),
    wanIp: createStandInWanIp(site),
    portProbe: createStandInPortProbe(site),
    warranty: createStandInWarranty(site),
    ads: createLocalAds(),
  }),
});
