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

/**
 * What still holds in the next scan, by the rows' keys. Nothing does for a row
 * that another unit could take over: one whose endpoint other units have too.
 */
export const detailsToKeep = (
  details: Record<string, DeviceDetails>,
  rows: Device[],
) => {
  const sharesEndpoint = (key: string) => {
    const endpoint = rows.find(row => row.key === key)?.onvifEndpoint;
    return (
      !!endpoint &&
      rows.some(row => row.key !== key && row.onvifEndpoint === endpoint)
    );
  };
  return Object.fromEntries(
    Object.entries(details)
      .filter(([key]) => !sharesEndpoint(key))
      .map(([key, said]) => [key, unchanging(said)]),
  );
};
