import {isPrivate} from '../../domain/ipv4';
import {sleep, systemClock} from '../../platform/clock';
import {refuseIfCancelled} from '../../platform/deadline';
import {NetworkError} from '../../platform/networkError';
import type {Tcp} from '../../platform/tcp';
import {createPortProbe} from '../../services/portProbe';
import type {StandInSite} from '../site/site';

const forwarded = [443, 554, 8000, 37777];

/** Every host on the internet: a few open ports, then even ones closed and odd ones silent. */
const internet: Tcp = {
  async connect({host, port, timeoutMs, signal}) {
    if (host.endsWith('.invalid')) {
      throw new NetworkError('unknownHost');
    }
    const open = forwarded.includes(port);
    const silent = !open && port % 2 === 1;
    await sleep(silent ? timeoutMs : 24 + (port % 7), signal);
    refuseIfCancelled(signal);
    if (!open) {
      throw new NetworkError(silent ? 'timeout' : 'refused');
    }
    return {remoteAddress: '203.0.113.7', write() {}, close() {}};
  },
};

/** The real probe, over the site's devices and a scripted internet. */
export const createStandInPortProbe = (site: StandInSite) =>
  createPortProbe({
    wifi: site.wifi,
    clock: systemClock,
    tcp: {
      connect: options =>
        (isPrivate(options.host) ? site.tcp : internet).connect(options),
    },
  });
