import {sameSerial} from '../../domain/labels/serials';
import {sleep} from '../../platform/clock';
import type {Warranty, WarrantyRecord} from '../../services/warranty';
import type {StandInSite} from '../site/site';

const lookupMs = 400;

/** The maker of a site's device decides its record. The others are not found. */
const byMaker: Record<string, WarrantyRecord | undefined> = {
  Hikvision: {status: 'active', endDate: '2029-01-14'},
  Dahua: {status: 'active', endDate: '2028-06-30'},
  Uniview: {status: 'expired', endDate: '2025-11-02'},
};

export const createStandInWarranty = ({state}: StandInSite): Warranty => ({
  async find(serial, signal) {
    await sleep(lookupMs, signal);
    if (state.route === 'none') {
      return {kind: 'unavailable'};
    }
    const device = state.devices.find(unit => sameSerial(unit.serial, serial));
    const record = device && byMaker[device.maker];
    return record
      ? {kind: 'found', ...record, model: device.model}
      : {kind: 'notFound'};
  },
});
