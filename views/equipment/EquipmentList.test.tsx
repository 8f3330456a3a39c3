import {labelOf} from '../../stand-ins/labels';
import {shopDevices} from '../../stand-ins/site/shop';
import {
  dontSee,
  holdUpCode,
  press,
  see,
  swipeToDelete,
  type,
  until,
} from '../../tests/support/app';
import {openHandover} from '../../tests/support/handover';
import {buildJob} from '../../tests/support/jobs';

const [recorder] = shopDevices();

const openEquipment = async () => {
  const app = await openHandover(buildJob(1));
  await press('Other equipment');
  await press('Add equipment');
  return app;
};

test('a recorder is picked from the network, keeps its firmware through an edit, and is known by its label', async () => {
  const {saved} = await openEquipment();
  await press('From network');
  await until('Scan again');
  await press(recorder.ip);
  await press('Save');
  await press('Recorder');
  await type('Notes', 'In the office');
  await press('Save');
  expect(saved().equipment).toMatchObject([
    {
      kind: 'recorder',
      deviceSerial: recorder.serial,
      deviceMac: recorder.mac,
      firmware: recorder.firmware,
      notes: 'In the office',
    },
  ]);

  await press('Add equipment');
  await press('Scan label');
  await holdUpCode(labelOf(recorder));
  await press('Save');
  see(/already linked: Recorder/);
});

test('a disk needs no more than its model, and is removed after a question', async () => {
  const {saved} = await openEquipment();
  await press('Kind: Disk');
  await press('Save');
  see('Enter the serial number, the model or the MAC address.');
  await type('Model', 'WD43PURZ');
  await press('Save');
  expect(saved().equipment).toEqual([
    {id: expect.any(String), kind: 'disk', model: 'WD43PURZ'},
  ]);
  await swipeToDelete('Disk');
  await press('Delete');
  see('No equipment listed');
});

test('a doubtful code is confirmed once, at the camera', async () => {
  const {saved} = await openEquipment();
  await press('Scan label');
  await holdUpCode('311315987');
  see('Is this the serial?');
  await press('Use this serial');
  await press('Save');
  expect(saved().equipment[0].deviceSerial).toBe('311315987');
});

test('what turns out to be a disk drops its network check', async () => {
  const networkCheck = {result: 'unconfirmed', at: '2027-01-06T10:00:00Z'};
  await openHandover(
    buildJob(1, {
      equipment: [
        {id: 'e', kind: 'recorder', deviceSerial: 'K00000001', networkCheck},
      ],
    }),
  );
  await press('Other equipment');
  await press('Recorder');
  await press('Kind: Disk');
  await press('Save');
  see('Disk');
  dontSee('Could not be confirmed');
});
