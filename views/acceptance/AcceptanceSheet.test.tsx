import {
  back,
  dontSee,
  press,
  see,
  swipeToDelete,
  type,
} from '../../tests/support/app';
import {linkedAt, openHandover} from '../../tests/support/handover';
import {buildJob} from '../../tests/support/jobs';

const linked = (parts = {}) =>
  buildJob(1, {
    handovers: [linkedAt(1, {deviceSerial: 'K00000001'})],
    ...parts,
  });

test('no outcome is preselected, and "accepted" beside a failure is pointed out and still saved', async () => {
  const {saved} = await openHandover(linked());
  await press('Checks and outcome');
  expect(saved().acceptance).toEqual({checks: {}, defects: []});
  await press('The customer’s decision: Accepted');
  dontSee(/may fit better/);

  await press('Recordings play back: Fail');
  await press('Add defect');
  await type('What is wrong', 'Playback stutters');
  await press('Save');
  see('Failed checks: 1 Open defects: 1');
  expect(saved().acceptance).toMatchObject({
    outcome: 'accepted',
    checks: {playback: 'fail'},
  });

  await press('The customer’s decision: Accepted with reservations');
  dontSee(/may fit better/);
  await press('Clear the outcome');
  expect(saved().acceptance.outcome).toBeUndefined();
});

test('a defect added at a position has its due date, and is edited and deleted with the others', async () => {
  const {saved} = await openHandover(linked());
  jest.setSystemTime(new Date(2027, 0, 6, 23, 50));
  await press('Position 1');
  await press('Add defect');
  await type('What is wrong', 'Glare at night');
  await press('To be fixed by: Choose a date');
  await press('2027-01-13');
  await press('Save');
  await back();

  await press('Checks and outcome');
  see('Position 1 · Due 2027-01-13');
  await press('Glare at night');
  await press('To be fixed by: Clear');
  await press('Save');
  expect(saved().acceptance.defects).toEqual([
    {id: expect.any(String), pointId: 'point-1', description: 'Glare at night'},
  ]);
  await swipeToDelete('Glare at night');
  await press('Delete');
  expect(saved().acceptance.defects).toEqual([]);
});

test('the picker opens on the stored day', async () => {
  const {saved} = await openHandover(
    linked({acceptance: {guaranteeStart: '2027-03-01'}}),
  );
  await press('Checks and outcome');
  await press('Guarantee start: 2027-03-01');
  await press('2027-03-08');
  expect(saved().acceptance.guaranteeStart).toBe('2027-03-08');
});
