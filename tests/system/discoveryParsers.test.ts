import {makeDevice} from '../../stand-ins/site/makeDevice';
import {shopDevices} from '../../stand-ins/site/shop';
import {legacyDahuaReply} from '../../stand-ins/site/vendorReplies';
import {bytesOf, repliesOf} from '../support/datagrams';
import type {Received} from '../support/datagrams';
import {runOnHermes} from '../support/hermes';
import {publishedReplies} from '../support/replies';
import {main} from './discoveryParsers.entry';

test('the parsers give on Hermes what they give on Node', async () => {
  const foreign = makeDevice('dahua', '10.0.0.9', {
    model: 'Вход كاميرا 門 😀',
    speaks: ['dhip', 'onvif', 'sadp'],
  });
  const [[, dhip]] = repliesOf(foreign);
  const received: Received[] = [
    ...repliesOf(foreign),
    ...shopDevices().flatMap(repliesOf),
    ...publishedReplies.map(({sender, bytes}) => [sender, bytes] as const),
    [foreign.ip, legacyDahuaReply(foreign)],
    // Not UTF-8.
    [foreign.ip, bytesOf(dhip).map(byte => (byte === 0xd0 ? 0xff : byte))],
    [foreign.ip, `<ProbeMatch>${'<a>'.repeat(20000)}`],
    [
      foreign.ip,
      `${' \0\0\0DHIP'.padEnd(32, '\0')}{"notifyDevInfo":${'['.repeat(30000)}${']'.repeat(30000)}}`,
    ],
  ];
  const input = received.map(([sender, data]) => ({
    sender,
    bytes: [...bytesOf(data)],
  }));
  const rows = JSON.parse(
    await runOnHermes('tests/system/discoveryParsers.entry.ts', input),
  );
  expect(rows).toEqual(main(input));
  expect(rows.slice(0, 3).map(([row]) => row.model)).toEqual(
    Array(3).fill(foreign.model),
  );
});
