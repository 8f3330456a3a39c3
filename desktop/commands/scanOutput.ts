import type {Device} from '../../domain/device';

/** Every key is always there; unknown is null. */
export const deviceJson = (device: Device) => ({
  ip: device.ip,
  mac: device.mac ?? null,
  model: device.model ?? null,
  serial: device.serial ?? null,
  firmware: device.firmware ?? null,
  httpPort: device.httpPort ?? null,
  tcpPort: device.tcpPort ?? null,
  onvifPort: device.onvifPort ?? null,
  activated: device.activated ?? null,
  protocols: device.protocols,
  duplicateIp: device.duplicateIp !== undefined,
  firstSeenMs: device.firstSeenMs,
  macInferred: device.macInferred ?? false,
  maker: device.maker ?? null,
  kind: device.kind ?? null,
  mask: device.mask ?? null,
  gateway: device.gateway ?? null,
  dhcp: device.dhcp ?? null,
});

const duplicateWords = {
  certain: 'duplicate IP',
  probable: 'probably a duplicate IP',
};

const remarks = ({duplicateIp, activated, macInferred}: Device) =>
  [
    duplicateIp && duplicateWords[duplicateIp],
    activated === false && 'not activated',
    macInferred && 'MAC inferred',
  ]
    .filter(Boolean)
    .join(', ');

// The scan has already taken control characters out of what devices say.
const columns: Record<string, (device: Device) => string | number | undefined> =
  {
    IP: device => device.ip,
    MAC: device => device.mac,
    Maker: device => device.maker,
    Model: device => device.model,
    Serial: device => device.serial,
    Firmware: device => device.firmware,
    HTTP: device => device.httpPort,
    TCP: device => device.tcpPort,
    ONVIF: device => device.onvifPort,
    Protocols: device => device.protocols.join(','),
    Remarks: remarks,
  };

export const deviceTable = (devices: Device[]) => {
  if (devices.length === 0) {
    return "No devices answered. Cameras on a recorder's own PoE ports, or beyond a guest network, are out of reach.";
  }
  const lines = [
    Object.keys(columns),
    ...devices.map(device =>
      Object.values(columns).map(cell => String(cell(device) ?? '-')),
    ),
  ];
  const widths = lines[0].map((_, column) =>
    Math.max(...lines.map(cells => cells[column].length)),
  );
  return lines
    .map(cells =>
      cells
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
};
