import type {Lab, Namespace} from './namespaces';

const entry = 'tests/system/measuring.entry.ts';

/** A phone, its router and a server beyond it, each in a namespace of the lab. */
export const routedSite = async (lab: Lab, wanPrefix = '203.0.113') => {
  const [phone, router, server] = [lab.host(), lab.host(), lab.host()];
  const [inside, outside] = [lab.lan(), lab.lan()];
  inside.plug(phone, '192.168.7.50/24');
  const lanPort = inside.plug(router, '192.168.7.1/24');
  const wanPort = outside.plug(router, `${wanPrefix}.7/24`);
  outside.plug(server, `${wanPrefix}.20/24`);
  phone.ip('route add default via 192.168.7.1');
  server.ip(`route add 192.168.7.0/24 via ${wanPrefix}.7`);
  await router.run('sh', '-c', 'echo 1 > /proc/sys/net/ipv4/ip_forward');

  return {
    phone,
    router,
    server,
    lanPort,
    wanPort,
    /** Starts a job that keeps running, and gives its first result. */
    async serve(where: Namespace, ...args: string[]): Promise<string> {
      const {child, printed} = await where.startEntry(entry, ...args);
      let output = '';
      child.stdout?.on('data', text => (output += text));
      await printed('\n');
      return JSON.parse(output).result;
    },
    /** Runs a job on the phone: `{result, ms}` or `{fault, ms}`. */
    async measure(...args: string[]) {
      const {finished} = await phone.startEntry(entry, ...args);
      return JSON.parse((await finished).stdout);
    },
  };
};
