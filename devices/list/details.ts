/** What a device said after a sign-in, laid over its row. */
import type {Device, DeviceDetails} from '../../domain/device';

/** Fills what the row lacks. A MAC that the device states replaces an inferred one. */
export const withDetails = (
  device: Device,
  details: DeviceDetails,
): Device => ({
  ...device,
  maker: device.maker ?? details.maker,
  model: device.model ?? details.model,
  serial: device.serial ?? details.serial,
  firmware: device.firmware ?? details.firmware,
  httpPort: device.httpPort ?? details.httpPort,
  ...(details.mac &&
    (!device.mac || device.macInferred) && {
      mac: details.mac,
      macInferred: undefined,
    }),
});

/** Firmware and ports may have changed by the next scan; the rest cannot. */
export const unchanging = ({
  maker,
  model,
  serial,
  mac,
}: DeviceDetails): DeviceDetails => ({maker, model, serial, mac});

/** Cheap units share an endpoint, or have none, so that only the address names their row. */
const mayPassToAnother = (row: Device, rows: Device[]) =>
  (!row.mac || !!row.macInferred) &&
  (!row.onvifEndpoint ||
    rows.some(
      other => other !== row && other.onvifEndpoint === row.onvifEndpoint,
    ));

/** What still holds in the next scan, by the rows' keys. */
export const detailsToKeep = (
  details: Record<string, DeviceDetails>,
  rows: Device[],
) =>
  Object.fromEntries(
    Object.entries(details)
      .filter(
        ([key]) =>
          !rows.some(row => row.key === key && mayPassToAnother(row, rows)),
      )
      .map(([key, said]) => [key, unchanging(said)]),
  );
