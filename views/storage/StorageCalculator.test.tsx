import {
  dontSee,
  launch,
  pass,
  press,
  see,
  shown,
  swipeToDelete,
  tab,
  type,
} from '../../tests/support/app';
import {tableRow} from '../../tests/support/tables';

const open = async options => {
  const app = await launch(options);
  await tab('tools');
  await press('Storage calculator');
  return app;
};

const addGroup = async (fields, ...choices) => {
  await press('Add group');
  for (const choice of choices) {
    await press(choice);
  }
  for (const [label, text] of Object.entries(fields)) {
    await type(label, text);
  }
  await press('Save');
};

test('acceptance check 8: 8 channels of H.265 at 4096 kbps and high motion take 10.6 TB in 30 days', async () => {
  await open();
  see('Add your first group');
  await addGroup(
    {Channels: '8', 'Own bitrate (kbps)': '4096'},
    /Codec: .H\.265.$/,
    'Motion: High',
  );
  await type('Days to keep', '30');
  expect(tableRow('Recordings')).toEqual(['10.6 TB', '10.6 TB']);
  expect(tableRow('Disk size')).toEqual(['11 TB', '11 TB']);
});

test('both modes show each group, and the all-motion case beside the estimate', async () => {
  await open();
  await addGroup({Name: 'Yard', Channels: '4'}, 'Motion: Low');
  await addGroup(
    {Name: 'Tills', Channels: '2', 'Frame rate (fps)': '15'},
    'Resolution: 8MP',
  );
  expect(tableRow('Yard')).toEqual(['70.8 GB', '2.1 TB']);
  expect(tableRow('Tills')).toEqual(['88.5 GB', '2.7 TB']);
  expect(tableRow('Disk size')).toEqual(['5 TB', '8 TB']);
  see(/typical figures/);

  await press('Work out: Retention');
  await type('Disk size (TB)', '2');
  expect(tableRow('Retention')).toEqual(['12 days', '7 days']);
  await type('Disk size (TB)', '0.128');
  see('Less than a day');
});

test('a smart codec lowers the suggested bitrate and never an entered one', async () => {
  await open();
  await press('Add group');
  see('4,096 kbps');
  await press(/Codec: .H\.265\+/);
  see('2,458 kbps');
  await type('Channels', '1');
  await type('Own bitrate (kbps)', '3000');
  await press('Save');
  see('1 × 4MP · H.265+ · 25 fps · 3000 kbps');

  await press(/3000/);
  await type('Own bitrate (kbps)', '');
  await press('Save');
  see('1 × 4MP · H.265+ · 25 fps · 2458 kbps');
  dontSee(/3000/);
});

test('the frame rate follows the video standard', async () => {
  await open();
  await addGroup({Channels: '1', 'Frame rate (fps)': '30'});
  see('Enter a value from 1 to 25.');
  await type('Frame rate (fps)', '25');
  await press('Video standard: NTSC');
  await press('Save');
  see(/30 fps/);
});

test('numbers may be typed in Arabic digits, with spaces and commas; a bad one shows no result', async () => {
  await open();
  await addGroup({
    Channels: ' ٨ ',
    'Frame rate (fps)': '۲۵',
    'Own bitrate (kbps)': '4.096',
  });
  await type('Days to keep', '٣٠ ');
  see('10.6 TB');
  for (const [text, message] of [
    ['', 'This is required.'],
    ['0', 'Enter a value from 1 to 3650.'],
    ['a month', 'Enter a whole number.'],
  ]) {
    await type('Days to keep', text);
    see(message);
    dontSee('Disk needed');
  }
  await press('Work out: Retention');
  await type('Disk size (TB)', ' ١٠,٧');
  expect(tableRow('Retention')[0]).toBe('30 days');
});

test('groups, mode and inputs outlast a restart, and a group is deleted after a question', async () => {
  const {phone, files} = await open();
  await addGroup({Name: 'Yard', Channels: '4'});
  await addGroup({Name: 'Tills', Channels: '2'});
  await press('Work out: Retention');
  await type('Disk size (TB)', '6');
  await pass(2000);

  await open({phone, files});
  expect(shown().getByLabelText('Disk size (TB)').props.value).toBe('6');
  await swipeToDelete(/Yard/);
  await press('Cancel');
  see('Yard');
  await swipeToDelete(/Yard/);
  await press('Delete');
  dontSee('Yard');
  await press(/Tills/);
  await press('Delete group');
  await press('Delete');
  see('Add your first group');
});
