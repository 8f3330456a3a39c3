import type {Device} from '../../domain/device';
import {noAddress} from '../discovery/sighting';
import {ipOrder} from './reach';

/** A row's key changes when more is heard of its device, or in another scan. */
export const isSameUnit = (a: Device, b: Device) => {
  if (a.mac && b.mac && !a.macInferred && !b.macInferred) {
    return a.mac === b.mac;
  }
  // Cheap units share an endpoint, and so any MAC inferred from it.
  return (
    a.ip === b.ip &&
    ((!!a.mac && a.mac === b.mac) ||
      (!!a.onvifEndpoint && a.onvifEndpoint === b.onvifEndpoint))
  );
};

/** Whether `found` is another listed unit, which only shares an endpoint with `sought`. */
export const isTwin = (found: Device, sought: Device, rows: Device[]) =>
  rows.some(({key}) => key === sought.key) &&
  rows.some(row => row.key !== sought.key && isSameUnit(row, found));

const duplicateAmong = (row: Device, rows: Device[]): Device['duplicateIp'] => {
  const others = rows.filter(other => other !== row && other.ip === row.ip);
  if (others.length === 0 || row.ip === noAddress) {
    return undefined;
  }
  return row.mac && others.some(({mac}) => mac) ? 'certain' : 'probable';
};

/**
 * Puts `device` in place of its earlier row, or adds it. Duplicates are
 * judged again at the address that it left and at the one that it took.
 */
export const withRow = (rows: Device[], device: Device): Device[] => {
  const isReplaced = (row: Device) =>
    row.key === device.key || isSameUnit(row, device);
  const left = rows.find(isReplaced)?.ip;
  const all = [...rows.filter(row => !isReplaced(row)), device];
  const judged = (row: Device) => ({
    ...row,
    duplicateIp:
      duplicateAmong(row, all) ??
      // A rescan may have heard a rival that the list lacks.
      (row === device && row.ip === left ? row.duplicateIp : undefined),
  });
  return all
    .map(row => (row.ip === left || row.ip === device.ip ? judged(row) : row))
    .map(row => ({row, order: ipOrder(row.ip)}))
    .sort((a, b) => a.order - b.order || (a.row.key < b.row.key ? -1 : 1))
    .map(({row}) => row);
};
