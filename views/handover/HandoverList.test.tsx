import {makeDevice} from '../../stand-ins/site/makeDevice';
import {createSite} from '../../stand-ins/site/site';
import {
  allText,
  back,
  dontSee,
  pass,
  press,
  see,
  until,
} from '../../tests/support/app';
import {linkedAt, openHandover} from '../../tests/support/handover';
import {buildJob} from '../../tests/support/jobs';

const start = 'Check against the network';
const stayed = makeDevice('hikvision', '192.168.1.11');
const moved = makeDevice('dahua', '192.168.1.21');

const openChecked = () =>
  openHandover(
    buildJob(3, {
      handovers: [
        linkedAt(1, {deviceSerial: stayed.serial.slice(-9)}),
        linkedAt(2, {deviceMac: moved.mac, deviceIp: '192.168.1.99'}),
        linkedAt(3, {deviceSerial: 'K00000003', deviceIp: stayed.ip}),
      ],
    }),
    {site: createSite({devices: [stayed, moved]})},
  );

const results = file => file.handovers.map(unit => unit.networkCheck?.result);

test('one scan records seen, seen elsewhere and could not be confirmed', async () => {
  const {saved} = await openChecked();
  await press(start);
  await until(/Last checked/);
  see('Seen: 1');
  see('Seen at another address: 1');
  see(/is not a fault/);
  expect(results(saved())).toEqual(['seen', 'seenElsewhere', 'unconfirmed']);
  expect(saved().handovers[0]).toMatchObject({
    deviceSerial: stayed.serial,
    deviceMac: stayed.mac,
  });

  await press('Position 2');
  see(/answered from 192.168.1.21/);
  await press('Use the new address');
  expect(saved().handovers[1]).toMatchObject({
    deviceIp: moved.ip,
    networkCheck: {result: 'seen'},
  });
});

test.each([
  ['stopped', () => press('Stop')],
  ['cut off from Wi-Fi', site => site.change({network: undefined})],
])('a scan that is %s records nothing', async (_, interrupt) => {
  const {saved, site} = await openChecked();
  await press(start);
  await pass(1500);
  await interrupt(site);
  await until(/nothing was recorded/);
  expect(results(saved())).toEqual([undefined, undefined, undefined]);
});

test('leaving stops the scan, and records nothing', async () => {
  const {saved, site} = await openChecked();
  await press(start);
  await back();
  await pass(500);
  expect(site.inUse()).toEqual({udpSockets: 0, wifiHolds: 0});
  await pass(10000);
  expect(results(saved())).toEqual([undefined, undefined, undefined]);
});

test('a check on the wrong network asks before it replaces what was seen', async () => {
  const {saved, site} = await openChecked();
  await press(start);
  await until(/Last checked/);
  site.change({devices: []});
  await press(start);
  await until('None of the linked devices answered');
  await press('Keep the earlier results');
  expect(results(saved())).toEqual(['seen', 'seenElsewhere', 'unconfirmed']);
});

test('a job with no positions says what to do', async () => {
  await openHandover(buildJob(0));
  see('No positions yet');
  dontSee('Scan label');
});

test('of 512 positions only the first few are drawn', async () => {
  await openHandover(buildJob(512));
  see('Positions done: 0 of 512');
  expect(allText(/^Position \d+$/).length).toBeLessThan(30);
});
