/** Probes to the whole network, by multicast and broadcast. */
import type {Protocol} from '../../domain/device';
import {broadcastAddress} from '../../domain/ipv4';
import {sleep} from '../../platform/clock';
import type {LocalNetwork} from '../../platform/wifi';
import type {ScanContext} from './scanContext';
import {Tally} from './scanSockets';
import type {ScanNotice} from './types';
import type {Probe} from './wireProtocol';
import {wireProtocols} from './wireProtocols';

/** A round is spread over this long, so that one burst of noise cannot take it all. */
const roundMs = 240;
const maxRestMs = 1500;

const openChannel = async (
  {sockets, tallies}: ScanContext,
  protocol: Protocol,
  network: LocalNetwork,
) => {
  const {port, group, answersToGroup} = wireProtocols[protocol];
  const localAddress = network.address;
  const joined = await sockets.open({port, group, localAddress});
  // ONVIF's joined socket only hears Hello: on a port that it may share with
  // another program, a reply meant for us could go to that program.
  const socket =
    (answersToGroup && joined) ||
    (await sockets.open({port: 0, localAddress}, tallies[protocol]));
  const portBusy = answersToGroup && !joined && socket !== undefined;
  return {protocol, network, socket, portBusy};
};

/** The first probe of every protocol, then the second of each, and so on. */
const interleave = (protocols: readonly Protocol[], nth: number) =>
  protocols
    .flatMap(protocol =>
      wireProtocols[protocol].round(nth).map((probe, turn) => ({
        protocol,
        probe,
        turn,
      })),
    )
    .sort((a, b) => a.turn - b.turn);

/** Sends rounds until the scan ends, then says what got in the way. */
export const probeInRounds = async (
  context: ScanContext,
): Promise<ScanNotice[]> => {
  const {protocols, networks, pace, inbox, sockets, signal, tallies} = context;
  const channels = await Promise.all(
    networks.flatMap(network =>
      protocols.map(protocol => openChannel(context, protocol, network)),
    ),
  );
  const toEveryone = new Tally();
  const isOver = () => signal.aborted || pace.elapsedMs() > context.lastProbeMs;

  const send = (protocol: Protocol, probe: Probe) => {
    const {group, port} = wireProtocols[protocol];
    for (const {socket, network, ...channel} of channels) {
      // Only the general broadcast reaches devices on another subnet; only the
      // subnet's own picks the interface on every host.
      const broadcast =
        pace.rounds % 2 === 0
          ? '255.255.255.255'
          : broadcastAddress(network.address, network.mask);
      if (socket && channel.protocol === protocol) {
        sockets.send(
          socket,
          probe.bytes(),
          {
            address: probe.broadcast ? broadcast : group,
            port: probe.port ?? port,
          },
          toEveryone,
          tallies[protocol],
        );
      }
    }
  };

  while (!isOver()) {
    const round = interleave(protocols, pace.rounds);
    for (const {protocol, probe, turn} of round) {
      if (!isOver()) {
        send(protocol, probe);
        // A protocol that was never asked may wake as many as any other has.
        const isFirst = pace.rounds === 0 && turn === 0;
        const expected = isFirst
          ? inbox.mostHeard()
          : inbox.addressesHeard(protocol);
        await pace.waitForTurn(roundMs / round.length, expected, signal);
      }
    }
    pace.rounds++;
    // Rounds thin out while they add nothing, but never stop: the device that
    // is still missing is the one behind the worst loss.
    if (!isOver()) {
      await sleep(Math.min(pace.quietMs() / 3, maxRestMs), signal);
    }
  }

  const busy = protocols.filter(protocol =>
    channels.some(channel => channel.protocol === protocol && channel.portBusy),
  );
  return [
    ...busy.map(protocol => ({kind: 'portBusy', protocol}) as const),
    ...(toEveryone.isDead ? [{kind: 'multicastRefused'} as const] : []),
  ];
};
