import {act} from '@testing-library/react-native';
import {sleep} from '../../platform/clock';
import {verifyRecord} from '../../reports';
import {bytesOfDataUri, plainDarkroom} from '../../stand-ins/pictures';
import {editJob, jobFolder} from '../../store/jobs';
import {
  back,
  dontSee,
  pass,
  press,
  see,
  shown,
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
  issue,
  openPreview,
  share,
  signOnScreen,
} from '../../tests/support/signing';

const enlargePhoto = async (files, bytes: number) => {
  const path = `${jobFolder(files, jobId)}/${photo.fileUri}`;
  const small = await files.readBytes(path);
  const large = new Uint8Array(bytes);
  large.set(small.subarray(0, -2));
  large.set(small.subarray(-2), bytes - 2);
  await files.writeBytes(path, large);
};

const verified = async ({app, files}, bytes) => {
  await files.writeBytes('/received.pdf', bytes);
  let result;
  verifyRecord(app.platform, '/received.pdf').then(
    verification => (result = verification),
    error => (result = error),
  );
  while (!result) {
    await pass();
  }
  return result;
};

test('a record signed on the screen is issued, shared, and verifies', async () => {
  const launched = await openReports({photos: [photo]});
  see(/1 position has no device yet. No outcome is chosen/);
  await openPreview();
  dontSee('Hide ads');
  await signOnScreen('Customer', 'Customer 1');
  await press('Technician: Sign');
  await press('Signature: Absent');
  await press('Save');
  await until('Technician: Absent');
  await issue();
  see('Signed');
  see('Never shared');

  const {name, bytes} = await share(launched);
  dontSee('Never shared');
  const {reportId, fingerprint, content, pagesCompared} = await verified(
    launched,
    bytes,
  );
  expect(reportId).toMatch(/^3FA91C-\d{8}-01$/);
  expect(name).toBe(`${reportId}.pdf`);
  expect(pagesCompared).toBe(true);
  expect(content.signatures).toMatchObject({
    customer: {
      name: 'Customer 1',
      method: 'screen',
      strokes: [expect.arrayContaining([200, 80])],
    },
    technician: {name: 'Technician 1', method: 'absent'},
  });
  expect(stored(launched).records).toMatchObject([
    {fingerprint, bytes: bytes.length},
  ]);
  expect(stored(launched).signing).toBeUndefined();
});

test('an empty box is not a signature', async () => {
  await openReports();
  await openPreview();
  await press('Customer: Sign');
  await press('Save');
  see('This is required.');
  see(/Draw the signature in the box/);
});

test('a change to what was signed clears the signatures, and a stray option does not', async () => {
  const launched = await openReports();
  await openPreview();
  await signOnScreen('Customer', 'Customer 1');
  await back();

  await press('Report language: Türkçe');
  await until(/given with other options/);
  await press('Use the options that were signed');
  await openPreview();
  see('Customer: On screen');
  await back();
  await back();

  await act(() =>
    launched.store.dispatch(
      editJob(jobId, file => void (file.points[0].notes = 'Moved.')),
    ),
  );
  await press('Reports');
  await until(/the signatures were cleared/);
  await openPreview();
  see('Customer: Sign');
});

test('a later record names the one it replaces, which stays as it was', async () => {
  const launched = await openReports({photos: [photo]});
  await openPreview();
  await issue();
  const first = await share(launched);
  await back();
  await act(() =>
    launched.store.dispatch(editJob(jobId, file => void (file.photos = []))),
  );
  await type('Signer name', 'Customer 2');
  await openPreview();
  await issue();
  const second = await verified(launched, (await share(launched)).bytes);
  const firstId = first.name.replace('.pdf', '');
  expect(second.reportId).toMatch(/-02$/);
  expect(second.content.replaces).toBe(firstId);

  await back();
  await press(firstId);
  see('Replaced');
  expect((await share(launched)).bytes).toEqual(first.bytes);

  await back();
  await back();
  see(second.reportId);
  dontSee(firstId);
  see('Earlier revisions, under Reports: 1. Of those, never shared: 0.');
});

test('the overview lists a record that was never shared, and opens it', async () => {
  const launched = await openReports();
  await openPreview();
  await issue();
  await back();
  await back();
  see(/^Acceptance record · English · \d+ kB$/);
  await press('Never shared');
  expect((await share(launched)).name).toMatch(/-01.pdf$/);
});

test('a kept PDF that was cut short is not sent', async () => {
  const launched = await openReports();
  await openPreview();
  await issue();
  const [{fileUri}] = stored(launched).records;
  await launched.files.writeText(
    `${jobFolder(launched.files, jobId)}/${fileUri}`,
    '%PDF',
  );
  expect(await share(launched)).toBeUndefined();
  see(/stored PDF is missing or damaged/);
  see('Never shared');
});

test('a photo is hashed once for all options, and a closed preview leaves no file', async () => {
  const {files} = await openReports(
    {photos: [photo]},
    {adapt: ({platform}) => jest.spyOn(platform.files, 'sha256')},
  );
  await enlargePhoto(files, 10_000);
  await until(/^Expected size/);
  await type('Signer name', 'Customer 1');
  await until(/^Expected size/);
  await press('Report language: Türkçe');
  await openPreview();
  expect(
    files.sha256.mock.calls.filter(([path]) => path.endsWith('.jpg')),
  ).toHaveLength(1);
  await back();
  expect(files.paths().filter(path => path.startsWith('/cache'))).toEqual([]);
});

test('typing while smaller photos are being made is no fault', async () => {
  const options = {
    type: 'acceptance',
    language: 'en',
    includePhotos: true,
    smallPhotos: true,
  };
  await openReports(
    {photos: [photo], signing: {options}},
    {
      adapt({platform: {pictures}}) {
        const {shrink} = pictures;
        pictures.shrink = (...request) =>
          sleep(1000).then(() => shrink(...request));
      },
    },
  );
  await pass(500);
  await type('Signer name', 'Customer 1');
  await until(/^Expected size/);
});

test('a full disk issues nothing and keeps the signatures', async () => {
  const launched = await openReports();
  await openPreview();
  await signOnScreen('Customer', 'Customer 1');
  launched.files.setFull(true);
  await press('Issue');
  await press('Issue');
  await until(/The PDF could not be made/);
  expect(stored(launched)).toMatchObject({records: [], reportCounter: 0});
  expect(
    launched.files.paths().filter(path => path.includes('/records/')),
  ).toEqual([]);

  launched.files.setFull(false);
  await issue();
  see('Signed');
});

test('going back while the record is being listed leaves it issued, once', async () => {
  const launched = await openReports();
  await openPreview();
  const {writeText} = launched.files;
  const saving = jest
    .spyOn(launched.files, 'writeText')
    .mockImplementation((...write) =>
      sleep(5000).then(() => writeText(...write)),
    );
  await press('Issue');
  await press('Issue');
  while (saving.mock.calls.length === 0) {
    await pass();
  }
  await back();
  await until('Never shared');
  see('Signer name');
  expect(stored(launched).records).toHaveLength(1);
});

test('a missing photo is named, and leaving photos out is a way on', async () => {
  await openReports({photos: [{...photo, fileUri: 'photos/gone.jpg'}]});
  await until(/A photo of “Position 1” is missing/);
  await press('Include photos');
  await openPreview();
  expect(shown().getByTestId('pdf').props.path).toMatch(/\.pdf$/);
});

test('smaller photos are offered only where the file would pass 20 MB', async () => {
  const small = bytesOfDataUri(plainDarkroom().scene(0));
  const launched = await openReports(
    {photos: [photo]},
    {
      adapt({platform}) {
        platform.pictures.shrink = (_source, target) =>
          platform.files.writeBytes(target, small);
        platform.files.sha256 = async path =>
          String(await platform.files.size(path)).padStart(64, '0');
      },
    },
  );
  await until(/^Expected size: \d+ kB/);
  dontSee('Smaller photos');

  await enlargePhoto(launched.files, 21e6);
  await type('Signer name', 'Customer 1');
  await until('Expected size: 21 MB');
  await press('Smaller photos');
  await until(/^Expected size: \d+ kB/);

  const copies = () =>
    launched.files.paths().filter(path => path.includes('/small/'));
  expect(copies()).toHaveLength(1);
  await act(() =>
    launched.store.dispatch(editJob(jobId, file => void (file.photos = []))),
  );
  expect(copies()).toEqual([]);
});

describe('the watermark', () => {
  const hasWatermark = ({bytes}) =>
    Buffer.from(bytes).includes('/Stamp /Watermark');
  const watchVideo = async () => {
    await press('Remove it');
    await press('One PDF without the watermark');
  };
  const issued = async options => {
    const launched = await openReports({}, options);
    await openPreview();
    await issue();
    return launched;
  };

  test('acceptance check 11: an export is watermarked, but for the one after a video', async () => {
    const launched = await issued();
    const marked = await share(launched);
    await watchVideo();
    await until('Without the watermark (1 left)');
    const clean = await share(launched);
    const again = await share(launched);
    expect([marked, clean, again].map(hasWatermark)).toEqual([
      true,
      false,
      true,
    ]);

    const {reportId, fingerprint} = await verified(launched, marked.bytes);
    expect(await verified(launched, clean.bytes)).toMatchObject({
      reportId,
      fingerprint,
    });
  });

  test('a share that the user backs out of spends no credit', async () => {
    const launched = await issued();
    await watchVideo();
    await until('Without the watermark (1 left)');
    launched.phone.completesSharing = false;
    await share(launched);
    see('Without the watermark (1 left)');
    see('Never shared');
  });

  test('a video that is closed early, fails or hangs earns nothing', async () => {
    const launched = await issued();
    const earnsNothing = async () => {
      await until('The video did not finish', 130_000);
      await press('OK');
      see('Exports carry a watermark.');
    };
    await watchVideo();
    await back();
    await earnsNothing();
    for (const video of [async () => 'failed', () => new Promise(() => {})]) {
      launched.app.services.ads.showRewarded = video;
      await watchVideo();
      await earnsNothing();
    }
  });
});
