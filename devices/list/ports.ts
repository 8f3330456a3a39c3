import type {Device} from '../../domain/device';

/** Where Foscam, TP-Link, Reolink and Xiongmai serve ONVIF and no web page. */
const onvifOnlyPorts = [888, 2020, 8000, 8899];
const rtspPort = 554;

const webPort = ({httpPort, onvifPort}: Device) =>
  httpPort ??
  (onvifPort && !onvifOnlyPorts.includes(onvifPort) ? onvifPort : 80);

/** The likeliest address of the web interface, then port 80 where that was a guess. */
export const webAddressesOf = (device: Device) => {
  const ports = new Set([webPort(device), device.httpPort ?? 80]);
  return [...ports].map(port => {
    const tls = port === 443 || (device.onvifTls && port === device.onvifPort);
    return `${tls ? 'https' : 'http'}://${device.ip}:${port}`;
  });
};

/** The ports that the device named, and the one that video is served on. */
export const portsToCheck = (device: Device) =>
  [...new Set([webPort(device), device.tcpPort, device.onvifPort, rtspPort])]
    .filter((port): port is number => port !== undefined)
    .sort((a, b) => a - b);
