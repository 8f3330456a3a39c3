import {
  back,
  dontSee,
  launch,
  press,
  see,
  shown,
  tab,
  type,
  until,
} from '../../tests/support/app';
import {buildJob, openJob} from '../../tests/support/jobs';

const start = async (file = buildJob()) => {
  const app = await launch();
  await openJob(app, file);
  return {
    ...app,
    stored: () => app.store.getState().jobs.open[file.job.id],
    pictures: () => app.files.paths().filter(path => path.endsWith('.jpg')),
  };
};

const takePhoto = async () => {
  await press('Take photo');
  await press('Capture');
  await press('Done');
};

test('positions are added in a row, at one tap each', async () => {
  const {stored} = await start();
  await press('Add point');
  await type('Name', 'Entrance');
  await type('Notes', 'Above the door');
  for (let n = 0; n < 3; n++) {
    await press('Save and add next');
  }
  see('“Position 3” is saved.');
  await press('Cancel');
  see('Positions (3)');
  expect(stored().points.map(({name, notes}) => name + notes)).toEqual([
    'EntranceAbove the door',
    'Position 2',
    'Position 3',
  ]);
});

test('GPS gives its accuracy in the chosen units, and typing over it drops that', async () => {
  const {stored} = await start(buildJob(1));
  await tab('settings');
  await press('Units: Feet');
  await tab('jobs');
  await press('Position 1');
  await press('Use GPS');
  see('From GPS, to within 27 ft');
  await press('Save');
  expect(stored().points[0]).toMatchObject({
    lat: 38.4237,
    lon: 27.1428,
    gpsAccuracyM: 8,
  });

  await press('Position 1');
  await type('Latitude, longitude', '41,0082 28,9784');
  await press('Save');
  expect(stored().points[0]).toMatchObject({lat: 41.0082, lon: 28.9784});
  expect(stored().points[0]).not.toHaveProperty('gpsAccuracyM');
});

test('each denied permission says so and leaves a way on', async () => {
  const {phone, stored} = await start();
  ['location', 'camera', 'library'].forEach(name => phone.denied.add(name));
  await press('Add point');
  await press('Take photo');
  see(/may not use the camera/);
  await press('Done');
  await press('From library');
  see(/may not use the photo library/);
  phone.denied.delete('library');
  await press('Retry');
  await press('Photo 1');
  await press('Add photos (1)');
  await press('Use GPS');
  await press('Open phone settings');
  expect(phone.settingsOpened).toBe(1);
  await type('Latitude, longitude', '138.4, 27.1');
  await press('Save');
  see(/Enter latitude/);
  await type('Latitude, longitude', '38.4, 27.1');
  await press('Save');
  expect(stored()).toMatchObject({
    points: [{lat: 38.4}],
    photos: [{phase: 'survey'}],
  });
});

test('a photo is shrunk, can be marked, and reaches the library only when asked', async () => {
  const {app, phone, stored, pictures} = await start();
  const shrink = jest.spyOn(app.platform.pictures, 'shrink');
  await press('Add point');
  await takePhoto();
  expect(shrink.mock.calls[0][2].maxSide).toBe(1600);
  expect(phone.savedToLibrary).toEqual([]);
  await press('Photo 1');
  await press('Shows a device label');
  await press('Kind of photo: Installed');
  await press('Save to phone library');
  await back();
  await press('Save');
  expect(stored().photos).toMatchObject([
    {showsLabel: true, phase: 'installed', width: 64},
  ]);
  expect(phone.savedToLibrary).toEqual(pictures());
});

test('a discarded form keeps the saved photos and leaves no file of its own', async () => {
  const {pictures} = await start(buildJob(1));
  const deleteFirst = async () => {
    await press('Photo 1');
    await press('Delete photo');
    await press('Delete');
  };
  await press('Position 1');
  await takePhoto();
  await press('Save');
  const saved = pictures();

  await press('Position 1');
  await takePhoto();
  await deleteFirst();
  await press('Cancel');
  await press('Discard');
  expect(pictures()).toEqual(saved);

  await press('Position 1');
  await deleteFirst();
  await press('Save');
  expect(pictures()).toEqual([]);
});

test('a photo that does not fit on the disk is reported', async () => {
  const {files, pictures} = await start();
  await press('Add point');
  await press('From library');
  await press('Photo 1');
  files.setFull(true);
  await press('Add photos (1)');
  see('Photo not added');
  expect(pictures()).toEqual([]);
});

test('the 2,001st photo is refused', async () => {
  const photos = Array.from({length: 1999}, (_, n) => ({
    id: `f${n}`,
    pointId: 'point-1',
    fileUri: `photos/${n}.jpg`,
  }));
  await start(buildJob(1, {photos}));
  await press('Add point');
  await press('Take photo');
  await press('Capture');
  await press('Capture');
  see(/2,000 photos at most/);
});

test('an override carries its own bitrates, and a cabled position is not measured', async () => {
  const {stored} = await start(buildJob(1));
  await press('Position 1');
  dontSee('Main stream (kbps)');
  await type('Different camera model', 'CAM-800');
  await type('Main stream (kbps)', '8192');
  await press('Cabled');
  dontSee('Measure link');
  await press('Save');
  expect(stored().points[0]).toMatchObject({
    cameraOverride: 'CAM-800',
    mainKbps: 8192,
    cabled: true,
  });
  expect(stored().points[0]).not.toHaveProperty('subKbps');
});

test('Measure link saves the position first, and the form then shows the reading', async () => {
  const {stored} = await start();
  await press('Add point');
  await press('Measure link');
  expect(stored().points).toHaveLength(1);
  await until('Probes sent');
  await back();
  see('Wi-Fi link');
  expect(shown().getByLabelText('Name').props.value).toBe('Position 1');
  await press('Cancel');
  see('Positions (1)');
});
