/** Probes to one address at a time, for networks that pass no multicast. */
import {sleep} from '../../platform/clock';
import type {ScanContext} from './scanContext';
import {planSweep} from './sweepPlan';
import type {AddressRange, ScanNotice} from './types';
import {wireProtocols} from './wireProtocols';

const tickMs = 20;
const maxPacketsPerTick = 30;
/** Every empty address also costs the network three ARP broadcasts. */
const addressesPerTick = 5;
/** The least rest after a pass. On a small site it grows by as much with each. */
const restMs = 150;
/**
 * Past this many devices, probes to the group are few and the sweep must find
 * the stragglers, so it asks only addresses that have said nothing at all.
 */
const largeSite = 128;

// A datagram to an empty address stays in its socket's send buffer for the
// 3 s that ARP takes to give up, and a full buffer blocks. So the addresses
// are dealt over several sockets, none of which carries multicast probes.
const addressesPerSocket = 32;
const maxSockets = 16;

/** Sweeps until the scan ends, then says what was left out. */
export const sweep = async (
  context: ScanContext,
  ranges: AddressRange[],
): Promise<ScanNotice[]> => {
  const {protocols, networks, pace, inbox, sockets, signal, tallies} = context;
  const {addresses, notices} = planSweep(networks, ranges);
  const wanted = Math.ceil(addresses.length / addressesPerSocket);
  const opened = await Promise.all(
    Array.from({length: Math.min(wanted, maxSockets)}, () =>
      sockets.open({port: 0}),
    ),
  );
  const lanes = opened.filter(socket => socket !== undefined);
  const isOver = () =>
    signal.aborted ||
    lanes.length === 0 ||
    pace.elapsedMs() > context.lastProbeMs;
  const isLargeSite = () => inbox.mostHeard() > largeSite;

  /** Gives the number of addresses that it got through. */
  const sweepOnce = async (pass: number) => {
    const probes = protocols.map(protocol => {
      const {unicast, port} = wireProtocols[protocol];
      return {protocol, port, bytes: unicast[pass % unicast.length].bytes()};
    });
    let next = 0;
    let ticks = 1;
    while (next < addresses.length && !isOver()) {
      const packetLimit =
        pace.packets + Math.min(pace.packetAllowance(), maxPacketsPerTick);
      const leastUnanswered = isLargeSite() ? probes.length : 1;
      let asked = 0;
      while (
        next < addresses.length &&
        asked < ticks * addressesPerTick &&
        pace.packets < packetLimit
      ) {
        const lane = lanes[(next + pass) % lanes.length];
        const address = addresses[next++];
        const unanswered = probes.filter(
          ({protocol}) => !inbox.hasAnswered(protocol, address),
        );
        if (unanswered.length >= leastUnanswered) {
          asked++;
          unanswered.forEach(({protocol, port, bytes}) =>
            sockets.send(lane, bytes, {address, port}, tallies[protocol]),
          );
        }
      }
      const sleptAtMs = pace.elapsedMs();
      await sleep(tickMs, signal);
      // Timers queue behind unread replies, so a late tick makes up for those lost.
      ticks = Math.max(1, Math.floor((pace.elapsedMs() - sleptAtMs) / tickMs));
    }
    return next;
  };

  const swept = await sweepOnce(0);
  if (swept < addresses.length && !signal.aborted) {
    notices.push({kind: 'sweepUnfinished', swept, total: addresses.length});
  }
  for (let pass = 1; !isOver(); pass++) {
    const leastMs = isLargeSite() ? restMs : pass * restMs;
    await sleep(Math.max(pace.quietMs() / 2, leastMs), signal);
    await sweepOnce(pass);
  }
  return notices;
};
