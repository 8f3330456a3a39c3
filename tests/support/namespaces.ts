/**
 * Private networks for tests that send real packets. A namespace is joined
 * only to others of its lab, so nothing can leave. Needs root and iproute2.
 */
import {execFileSync, spawn} from 'node:child_process';
import type {ChildProcess} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {createRequire} from 'node:module';
import {tmpdir} from 'node:os';
import {basename, join} from 'node:path';

// Loaded from the project's root at run time, since benchmarks bundle this file.
const {buildForNode} = createRequire(join(process.cwd(), 'package.json'))(
  './desktop/build',
);

export interface Finished {
  status: number | null;
  stdout: string;
  stderr: string;
}

export interface Running {
  child: ChildProcess;
  finished: Promise<Finished>;
  /** Resolves once stdout or stderr holds `text`; rejects if the process ends first. */
  printed(text: string): Promise<void>;
}

export interface Namespace {
  name: string;
  /** Runs `ip` here with the words of `command`, such as `route add default via 10.0.0.1`. */
  ip(command: string): void;
  /** Loads nftables rules, written as in a rules file. */
  nft(rules: string): void;
  /** Starts a program here. The lab's `close` ends it. */
  start(program: string, ...args: string[]): Running;
  run(program: string, ...args: string[]): Promise<Finished>;
  /** Bundles a TypeScript file, given from the project's root, and starts it here. */
  startEntry(entry: string, ...args: string[]): Promise<Running>;
}

export interface Lan {
  /** Where the bridge lives, for `table bridge` rules. */
  switch: Namespace;
  /** Plugs `host` in with addresses such as `10.0.0.5/24`; gives its interface's name. */
  plug(host: Namespace, ...addresses: string[]): string;
}

const ip = (...args: string[]) => execFileSync('ip', args, {stdio: 'pipe'});

const watch = (child: ChildProcess): Running => {
  const output = {stdout: '', stderr: ''};
  const streams = ['stdout', 'stderr'] as const;
  for (const stream of streams) {
    child[stream]?.setEncoding('utf8').on('data', text => {
      output[stream] += text;
    });
  }
  const finished = new Promise<Finished>((resolve, reject) =>
    child
      .on('error', reject)
      .on('close', status => resolve({status, ...output})),
  );
  const printed = (text: string) =>
    new Promise<void>((resolve, reject) => {
      const check = () =>
        streams.some(stream => output[stream].includes(text)) && resolve();
      streams.forEach(stream => child[stream]?.on('data', check));
      check();
      finished.then(
        ({stderr}) => reject(new Error(`Ended before "${text}": ${stderr}`)),
        reject,
      );
    });
  return {child, finished, printed};
};

export const createLab = () => {
  const id = `survey-${randomBytes(4).toString('hex')}`;
  const folder = mkdtempSync(join(tmpdir(), id));
  const names: string[] = [];
  const processes: Running[] = [];
  const bundles = new Map<string, Promise<string>>();
  let cables = 0;

  /** The path of `entry` bundled for Node. */
  const bundle = (entry: string) => {
    const file = join(folder, `${bundles.size}-${basename(entry, '.ts')}.js`);
    const built: Promise<string> =
      bundles.get(entry) ?? buildForNode(entry, file).then(() => file);
    bundles.set(entry, built);
    return built;
  };

  /** A namespace with only loopback. */
  const host = (): Namespace => {
    const name = `${id}-${names.length}`;
    const inside = ['netns', 'exec', name];
    ip('netns', 'add', name);
    names.push(name);
    ip('-n', name, 'link', 'set', 'lo', 'up');
    const start = (...command: string[]) => {
      const running = watch(spawn('ip', [...inside, ...command]));
      processes.push(running);
      return running;
    };
    return {
      name,
      ip: command => void ip('-n', name, ...command.split(' ')),
      nft: input =>
        void execFileSync('ip', [...inside, 'nft', '-f', '-'], {input}),
      start,
      run: (...command) => start(...command).finished,
      startEntry: async (entry, ...args) =>
        start(process.execPath, await bundle(entry), ...args),
    };
  };

  /** A switch. Hosts plugged into it get no route beyond their own subnets. */
  const lan = (): Lan => {
    const hub = host();
    hub.ip('link add br0 up type bridge mcast_snooping 0');
    return {
      switch: hub,
      plug(guest, ...addresses) {
        const cable = `eth${cables++}`;
        hub.ip(`link add ${cable} type veth peer ${cable} netns ${guest.name}`);
        hub.ip(`link set ${cable} master br0 up`);
        execFileSync('ip', ['-n', guest.name, '-batch', '-'], {
          input: [
            ...addresses.map(address => `addr add ${address} dev ${cable}\n`),
            `link set ${cable} up\n`,
          ].join(''),
        });
        // The kernel reports the carrier up to a second later.
        const deadline = Date.now() + 3000;
        const isUp = ({name}: Namespace) =>
          ip('-n', name, 'link', 'show', cable).includes('state UP');
        while (!(isUp(guest) && isUp(hub)) && Date.now() < deadline) {
          execFileSync('sleep', ['0.02']);
        }
        return cable;
      },
    };
  };

  /** Ends the lab's processes and removes its namespaces and files. */
  const close = async () => {
    processes.forEach(({child}) => child.kill('SIGKILL'));
    await Promise.allSettled(processes.map(({finished}) => finished));
    names.splice(0).forEach(name => ip('netns', 'delete', name));
    rmSync(folder, {recursive: true, force: true});
  };

  return {host, lan, bundle, close};
};

export type Lab = ReturnType<typeof createLab>;
