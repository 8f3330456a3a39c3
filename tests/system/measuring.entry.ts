/** Runs one measurement inside a test's namespace, and prints the outcome as JSON. */
import {createServer} from 'node:net';
import {nodeWifi} from '../../desktop/node/wifi';
import {measureLink} from '../../services/linkProbe';
import {measuringFault} from '../../services/measuring/fault';
import {createPortProbe} from '../../services/portProbe';
import {createSpeedTest} from '../../services/speedTest';
import {createWanIp} from '../../services/wanIp';
import {startLibreSpeed} from '../support/libreSpeedServer';
import {measuringHost} from '../support/measuringHost';

const host = measuringHost(nodeWifi);

const jobs: Record<string, (...args: string[]) => Promise<unknown>> = {
  link: () => measureLink(host),
  ports: (target, ...ports) =>
    createPortProbe(host).check(target, ports.map(Number)),
  wanIp: () => createWanIp(host, () => '').get(),
  speed: server => createSpeedTest(host, () => server).run(),
  serveSpeed: async address => (await startLibreSpeed({host: address})).address,
  listen: port =>
    new Promise(resolve =>
      createServer(socket => socket.on('error', () => {})).listen(
        Number(port),
        () => resolve('listening'),
      ),
    ),
};

const [job, ...args] = process.argv.slice(2);
const start = performance.now();
jobs[job](...args)
  .then(
    result => ({result}),
    error => ({fault: measuringFault(error)}),
  )
  .then(outcome =>
    console.log(JSON.stringify({...outcome, ms: performance.now() - start})),
  );
