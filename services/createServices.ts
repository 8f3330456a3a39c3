import type {Platform} from '../platform/platform';
import {createLocalAds} from './ads';
import {createPortProbe} from './portProbe';
import type {ServiceAddresses} from './presetAddresses';
import {createSpeedTest} from './speedTest';
import {createWanIp} from './wanIp';
import {createWarranty} from './warranty';

/** All that may leave the site's network. */
export const createServices = (
  platform: Platform,
  addresses: () => ServiceAddresses,
) => ({
  speedTest: createSpeedTest(platform, () => addresses().speedTest),
  wanIp: createWanIp(platform, () => addresses().speedTest),
  portProbe: createPortProbe(platform),
  warranty: createWarranty(platform, () => addresses().warranty),
  ads: createLocalAds(),
});

export type Services = ReturnType<typeof createServices>;
