import {
  back,
  dontSee,
  fact,
  holdUpCode,
  press,
  see,
  type,
} from '../../tests/support/app';
import {linkedAt, openHandover} from '../../tests/support/handover';
import {buildJob} from '../../tests/support/jobs';

const oneLinked = () =>
  buildJob(2, {
    handovers: [
      linkedAt(1, {
        deviceSerial: 'K00000001',
        model: 'CS-C6N',
        deviceMac: 'ec:71:db:00:00:01',
        macInferred: true,
      }),
    ],
  });

test('checks start as not checked, and can be set back', async () => {
  const {saved} = await openHandover(oneLinked());
  await press('Position 1');
  expect(fact('MAC address (inferred)')).toBe('ec:71:db:00:00:01');
  expect(saved().points[0].checks).toBeUndefined();
  await press('View: Pass');
  await press('Night image: Fail');
  await press('View: Pass');
  expect(saved().points[0].checks).toEqual({night: 'fail'});
  await back();
  see('Failed checks: 1');
});

test('a replacement keeps the old serial, the date and the reason, and not the checks', async () => {
  const {saved} = await openHandover(oneLinked());
  await press('Position 1');
  await press('View: Pass');
  await press('Replace');
  await press('Save');
  see('This is required.');
  await type('Reason', 'Water in the dome');
  await press('Save');
  see(/Water in the dome/);

  await press('Scan label');
  await holdUpCode('K00000001');
  see(/replaced earlier/);
  await press('Cancel');
  await holdUpCode('K00000002');
  await press('Link');
  await press('Done');
  expect(fact('Serial number')).toBe('K00000002');
  expect(saved().points[0].checks).toBeUndefined();
  expect(saved().replacements).toMatchObject([
    {
      pointId: 'point-1',
      oldSerial: 'K00000001',
      oldModel: 'CS-C6N',
      reason: 'Water in the dome',
      at: expect.stringMatching(/^\d{4}-/),
    },
  ]);
});

test('unlinking asks, then leaves no trace of the device or its checks', async () => {
  const {saved} = await openHandover(oneLinked());
  await press('Position 1');
  await press('Recording: Pass');
  await press('Unlink');
  await press('Unlink');
  see('No device is linked yet.');
  expect(saved()).toMatchObject({handovers: [], replacements: []});
  expect(saved().points[0].checks).toBeUndefined();
});

test('a position is left out with a reason, which completes the handover, and is put back', async () => {
  const {saved} = await openHandover(oneLinked());
  dontSee('Reports');
  await press('Position 1');
  await press('Next');
  await press('Leave out');
  await type('Reason', 'No power there');
  await press('Save');
  await back();
  see('Positions done: 2 of 2');
  see('Reports');

  await press('Position 2');
  await press('Put it back');
  see('Scan label');
  expect(saved().points[1].leftOutReason).toBeUndefined();
});

test('a replaced unit known only by an inferred MAC keeps it, as inferred', async () => {
  const mac = 'ec:71:db:00:00:01';
  const {saved} = await openHandover(
    buildJob(1, {
      handovers: [linkedAt(1, {deviceMac: mac, macInferred: true})],
    }),
  );
  await press('Position 1');
  await press('Replace');
  await type('Reason', 'Dead');
  await press('Save');
  see(`MAC address (inferred) ${mac}`);
  expect(saved().replacements).toMatchObject([
    {oldMac: mac, oldMacInferred: true},
  ]);
});
