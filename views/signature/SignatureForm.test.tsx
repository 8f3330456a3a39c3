import {act} from '@testing-library/react-native';
import {importLogo, saveCompany} from '../../store/company';
import {editJob} from '../../store/jobs';
import {plainDarkroom} from '../../stand-ins/pictures';
import {settingsChanged} from '../../store/settings';
import {
  back,
  dontSee,
  launch,
  pass,
  press,
  see,
  tab,
  type,
  until,
} from '../../tests/support/app';
import {
  jobId,
  openReports,
  photo,
  stored,
} from '../../tests/support/reportsScreen';
import {
  drawSignature,
  openPreview,
  signOnScreen,
} from '../../tests/support/signing';

const company = {name: 'Example Security', address: '', phone: '', email: ''};
const edit = change => editJob(jobId, change);

const signed = async () => {
  const launched = await openReports({photos: [photo]});
  const dispatch = action => act(async () => launched.store.dispatch(action));
  await dispatch(settingsChanged({company}));
  await dispatch(
    edit(file =>
      Object.assign(file.points[0], {lat: 38, lon: 27, gpsAccuracyM: 8}),
    ),
  );
  await openPreview();
  await signOnScreen('Customer', 'Customer 1');
  return {...launched, dispatch};
};

const cleared = /the signatures were cleared/;

test.each(
  Object.entries({
    'a removed photo': edit(file => file.photos.pop()),
    'a photo marked as a label': edit(
      file => (file.photos[0].showsLabel = true),
    ),
    'a camera check': edit(file => (file.points[0].checks = {view: 'fail'})),
    'a system check': edit(file => (file.acceptance.checks.clock = 'pass')),
    'another serial': edit(
      file => (file.handovers[0].deviceSerial = 'K00000002'),
    ),
    equipment: edit(file => file.equipment.push({id: 'e', kind: 'disk'})),
    'the outcome': edit(file => (file.acceptance.outcome = 'accepted')),
    'the company': settingsChanged({company: {...company, phone: '1'}}),
    'a logo': async dispatch =>
      dispatch(
        saveCompany({
          ...company,
          logoUri: await dispatch(importLogo(plainDarkroom().scene(0))),
        }),
      ),
    'feet for metres': settingsChanged({units: 'feet'}),
  }),
)('%s clears the signatures', async (_, change) => {
  const launched = await signed();
  await back();
  await launched.dispatch(change);
  await until(cleared);
  expect(stored(launched).signing).toBeUndefined();
});

test('signatures outlast a restart, even one that cannot read the settings at first', async () => {
  const {files, phone} = await signed();
  await launch({
    files,
    phone,
    adapt: ({platform}) =>
      jest
        .spyOn(platform.keyValues, 'getItem')
        .mockRejectedValueOnce(new Error('busy')),
  });
  await tab('jobs');
  await press('Example Market');
  await press('Reports');
  await until(/^Expected size/);
  dontSee(cleared);
  await press('Retry');
  await openPreview();
  see('Customer: On screen');
});

test('signatures that a full disk kept from being cleared are not shown as given', async () => {
  const {files, dispatch} = await signed();
  await back();
  await dispatch(edit(file => (file.acceptance.outcome = 'accepted')));
  jest.spyOn(files, 'writeText').mockRejectedValueOnce(new Error('disk full'));
  await until(cleared);
  await press('Preview');
  await press('Clear the signatures');
  await until('Customer: Sign');
});

test('a drawn signature keeps its time and cannot be given another name', async () => {
  const launched = await signed();
  const {customer} = stored(launched).signing;
  await pass(120_000);
  await press('Customer: On screen');
  await press('Save');
  await press('Customer: On screen');
  await type('Name', 'Customer 2');
  await press('Save');
  see(/signed under another name/);
  expect(stored(launched).signing.customer).toEqual(customer);

  await press('Start again');
  await drawSignature(120);
  await press('Save');
  expect(stored(launched).signing.customer.name).toBe('Customer 2');
});
