import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {prefixLength} from '../../domain/ipv4';
import type {SiteState} from '../../stand-ins/site/siteState';
import type {Lab, Lan} from './namespaces';

export type SocketSite = Pick<
  SiteState,
  'devices' | 'loss' | 'replySpreadMs' | 'seed'
>;

/** Plugs in one namespace whose devices answer discovery, each from its own address. */
export const plugDevices = async (lab: Lab, lan: Lan, site: SocketSite) => {
  const host = lab.host();
  lan.plug(
    host,
    ...site.devices.map(({ip, mask}) => `${ip}/${prefixLength(mask)}`),
  );
  const folder = mkdtempSync(join(tmpdir(), 'site-'));
  try {
    const file = join(folder, 'site.json');
    writeFileSync(file, JSON.stringify(site));
    const running = await host.startEntry(
      'tests/support/siteOnSockets.entry.ts',
      file,
    );
    await running.printed('ready');
  } finally {
    rmSync(folder, {recursive: true});
  }
  return host;
};
