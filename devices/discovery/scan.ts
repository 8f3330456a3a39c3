import {protocols as allProtocols} from '../../domain/device';
import {sleep} from '../../platform/clock';
import type {LocalNetwork} from '../../platform/wifi';
import type {DevicePlatform} from '../deviceLink';
import {Inbox} from './inbox';
import {keepListing, listed} from './listing';
import {Pace} from './pace';
import {Roster} from './roster';
import {probeInRounds} from './rounds';
import type {ScanContext} from './scanContext';
import {ScanSockets, Tally} from './scanSockets';
import {noAddress} from './sighting';
import {sweep} from './sweep';
import {scanWindow} from './types';
import type {ScanEnd, ScanNotice, ScanOptions, ScanResult} from './types';
import {watchForEnd} from './watchForEnd';

/** Devices take up to half a second to answer; most take far less. */
const replyTimeMs = 350;

/** A device first heard after this share of the window was nearly missed. */
const lateShare = 0.875;

const windowMsOf = ({windowSeconds}: ScanOptions) =>
  1000 *
  (Number.isNaN(windowSeconds)
    ? scanWindow.default
    : Math.min(Math.max(windowSeconds, scanWindow.min), scanWindow.max));

const sweptRanges = ({only, extraRange}: ScanOptions) => [
  ...(only && only.ip !== noAddress ? [{first: only.ip, last: only.ip}] : []),
  ...(extraRange ? [extraRange] : []),
];

const scanNetwork = async (
  platform: DevicePlatform,
  options: ScanOptions,
  network: LocalNetwork,
): Promise<ScanResult> => {
  const windowMs = windowMsOf(options);
  const protocols = allProtocols.filter(name =>
    options.protocols.includes(name),
  );
  const {signal, end, checkWifi, reason} = watchForEnd(
    platform,
    network,
    options.signal,
  );
  const startMs = platform.clock.monotonicMs();
  const pace = new Pace(
    () => platform.clock.monotonicMs() - startMs,
    platform.udp.readsPerSecond,
  );
  const roster = new Roster();
  const inbox = new Inbox(protocols, roster, pace);
  const sockets = new ScanSockets(
    platform.udp,
    pace,
    datagram => inbox.receive(datagram),
    signal,
  );
  const context: ScanContext = {
    protocols,
    networks: [network, ...(options.otherNetworks ?? [])],
    lastProbeMs: windowMs - replyTimeMs,
    signal,
    pace,
    inbox,
    sockets,
    tallies: {onvif: new Tally(), dhip: new Tally(), sadp: new Tally()},
  };

  const probing = Promise.all([
    probeInRounds(context),
    sweep(context, sweptRanges(options)),
  ]);
  try {
    await Promise.race([
      sleep(windowMs, signal),
      keepListing(platform, options, {roster, pace, signal}),
      // It ends before the window does, so only its failure counts here.
      probing.then(() => sleep(windowMs, signal)),
    ]);
    // Not every host reports a lost network.
    await checkWifi();
  } finally {
    end('completed');
  }

  const result = {
    devices: listed(roster, options),
    network,
    packetsSent: sockets.total.sent,
  };
  const ended = reason() ?? 'completed';
  if (ended === 'completed' && sockets.total.isDead) {
    const denied = sockets.total.faults.has('denied');
    return {...result, end: denied ? 'denied' : 'failed', notices: []};
  }
  const stillArriving =
    !options.only &&
    result.devices.some(({firstSeenMs}) => firstSeenMs > lateShare * windowMs);
  const notices: ScanNotice[] = [
    ...(await probing).flat(),
    ...protocols
      .filter(protocol => context.tallies[protocol].isDead)
      .map(protocol => ({kind: 'protocolFailed', protocol}) as const),
    ...(stillArriving ? [{kind: 'stillArriving'} as const] : []),
    ...(roster.overflowed ? [{kind: 'deviceLimit'} as const] : []),
  ];
  return {...result, end: ended, notices};
};

const neverRan = (end: ScanEnd): ScanResult => ({
  end,
  devices: [],
  notices: [],
  packetsSent: 0,
});

/** Finds cameras and recorders. Trouble with the network is in the result, not thrown. */
export const scan = async (
  platform: DevicePlatform,
  options: ScanOptions,
): Promise<ScanResult> => {
  if (options.protocols.length === 0) {
    throw new RangeError('A scan needs at least one protocol.');
  }
  const network = await platform.wifi.localNetwork();
  if (!network) {
    return neverRan('notOnWifi');
  }
  const release = await platform.wifi.hold();
  try {
    return options.signal?.aborted
      ? neverRan('stopped')
      : await scanNetwork(platform, options, network);
  } finally {
    release();
  }
};
