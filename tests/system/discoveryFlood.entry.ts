/** Sends junk to the discovery ports of the lab host that it is given. */
import {randomBytes} from 'node:crypto';
import {createSocket} from 'node:dgram';

const junk = [
  randomBytes(1400),
  randomBytes(60000),
  `<ProbeMatch>${'<a>'.repeat(20000)}`,
  `<Envelope><Body><ProbeMatch>${'<a/>'.repeat(15000)}`,
  `${' \0\0\0DHIP'.padEnd(32, '\0')}{"notifyDevInfo":${'['.repeat(60000)}}`,
];
const socket = createSocket('udp4');

setInterval(() => {
  for (const port of [3702, 37020, 37810]) {
    junk.forEach(data => socket.send(data, port, process.argv[2], () => {}));
  }
}, 5);
console.log('ready');
