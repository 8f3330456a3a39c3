/**
 * Puts stand-in devices on real sockets, inside a namespace that has their
 * addresses. Takes the path of a `SocketSite` as JSON; prints "ready".
 */
import {createSocket} from 'node:dgram';
import type {RemoteInfo} from 'node:dgram';
import {once} from 'node:events';
import {readFileSync} from 'node:fs';
import {answersTo, discoveryGroups} from '../../stand-ins/site/probeAnswers';
import {seededRandom} from '../../stand-ins/site/siteState';
import type {SocketSite} from './siteOnSockets';

const site: SocketSite = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const random = seededRandom(site.seed ?? 1);
const survives = () => random() >= (site.loss ?? 0);

const bound = async (port: number, address?: string) => {
  const socket = createSocket({type: 'udp4', reuseAddr: true});
  await once(socket.bind(port, address), 'listening');
  return socket;
};

const serve = async (port: number, group: string | undefined) => {
  const units = await Promise.all(
    site.devices.map(async device => {
      const socket = await bound(port, device.ip);
      socket.setMulticastInterface(device.ip);
      socket.setMulticastLoopback(false);
      return {device, socket};
    }),
  );
  const answer =
    (hearers: typeof units) => (probe: Buffer, from: RemoteInfo) => {
      const answersOf = answersTo(probe, port);
      for (const {device, socket} of hearers.filter(survives)) {
        for (const {bytes, to} of answersOf(device).filter(survives)) {
          const target = to === 'group' ? {address: group, port} : from;
          // With no route to the asker the send fails, as on a real device.
          setTimeout(
            () => socket.send(bytes, target.port, target.address, () => {}),
            device.replyDelayMs ?? random() * (site.replySpreadMs ?? 100),
          );
        }
      }
    };
  units.forEach(unit => unit.socket.on('message', answer([unit])));
  const everyone = await bound(port);
  if (group) {
    everyone.addMembership(group, site.devices[0].ip);
  }
  everyone.on('message', answer(units));
};

void Promise.all(
  Object.entries(discoveryGroups).map(([port, group]) =>
    serve(Number(port), group),
  ),
).then(() => console.log('ready'));
