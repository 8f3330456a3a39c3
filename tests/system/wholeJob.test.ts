/** A 16-camera job in Chromium, from an empty app to a PDF that verifies. */
import {execFileSync} from 'node:child_process';
import {labelSecret} from '../../stand-ins/labels';
import {shopDevices} from '../../stand-ins/site/shop';
import {startDemo} from '../support/browser';
import {startTour} from '../support/tour';

const cameras = shopDevices()
  .filter(({kind}) => kind === 'camera')
  .slice(0, 16);

let demo;
beforeAll(async () => {
  demo = await startDemo();
}, 300_000);
afterAll(() => demo.close());

const scan = async app => {
  await app.wait('scanner.ready.title');
  await app.look('scanner-ready');
  await app.tap('scanner.scan');
  await app.see('192.168.1.21');
  await app.look('scanning');
  await app.shown.getByRole('progressbar').waitFor({state: 'detached'});
  await app.look('scanned');
  await app.shown.getByText('192.168.1.21').click();
  await app.look('device');
  await app.tap('device.changeNetwork');
  await app.look('change-network');
  await app.tap('common.cancel');
  await app.back();
};

const setUpCompany = async app => {
  await app.tab('settings');
  await app.look('settings');
  await app.tap('settings.company.title');
  await app.fill('company.name', 'Example Security');
  await app.fill('company.email', 'office@example.com');
  await app.look('company');
  await app.tap('common.save');
  await app.see('Example Security');
};

const survey = async app => {
  await app.tab('jobs');
  await app.wait('jobs.empty.title');
  await app.look('jobs-empty');
  await app.tap('jobs.new');
  await app.fill('jobEditor.customer', 'Example Market');
  await app.fill('jobEditor.address', '12 Sample Street');
  await app.fill('jobEditor.technician', 'Technician 1');
  await app.look('job-editor');
  await app.tap('common.save');

  await app.tap('overview.addPoint');
  await app.fill('point.name', 'Entrance');
  await app.fill('point.notes', 'Above the door, facing in.');
  await app.tap('point.locate');
  await app.look('position');
  await app.tap('photos.take');
  await app.tap('photos.camera.shutter');
  await app.look('camera');
  await app.tap('photos.camera.done');
  await app.tap('point.measure');
  await app.wait('measuring.saved');
  await app.look('link');
  await app.tap('measuring.done');
  await app.look('position-measured');
  for (let number = 2; number <= 16; number++) {
    await app.tap('point.next');
    await app.shown
      .getByPlaceholder(app.say('point.numbered', {number}))
      .waitFor();
  }
  await app.tap('common.save');

  await app.tap('overview.measureSite');
  await app.tap('line.start');
  await app.wait('measuring.saved');
  await app.look('site');
  await app.tap('measuring.done');
  await app.look('overview');
};

const handOver = async app => {
  await app.tap('overview.handover');
  await app.look('handover-open');
  await app.tap('unit.scanLabel');
  for (let left = 16; left > 0; left--) {
    await app.see(app.say('linking.remaining', {count: left}));
    if (left === 12) {
      await app.look('linking');
    }
    await app.press('Demo: hold up the next label');
    await app.tap('linking.link');
  }
  await app.wait('linking.finished');
  await app.tap('linking.done');
  await app.tap('handover.check.start');
  await app.wait('unit.network.seen');
  await app.look('handover-checked');
  await app.press('Entrance');
  await app.look('handover-position');
  await app.back();
  await app.tap('acceptance.title');
  await app.choose('acceptance.check.clock', 'acceptance.result.pass');
  await app.choose('acceptance.decision', 'acceptance.outcome.accepted');
  await app.look('outcome');
  await app.back();
};

const sign = async (app, party) => {
  await app.choose(`signature.party.${party}`, 'signature.unsigned');
  const pad = app.shown.getByLabel(app.say('signature.pad'), {exact: true});
  await pad.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await pad.boundingBox();
  const {mouse} = app.page;
  await mouse.move(x + width * 0.15, y + height * 0.5);
  await mouse.down();
  for (let step = 0; step <= 24; step++) {
    await mouse.move(
      x + width * (0.15 + step / 36 + Math.sin(step) / 16),
      y + height * (0.5 + Math.cos(step * 1.1) / 4),
    );
  }
  await mouse.up();
  await app.look(`sign-${party}`);
  await app.tap('common.save');
};

const issue = async app => {
  await app.tap('handover.reports');
  await app.fill('reports.signer', 'Customer 1');
  await app.see(app.say('reports.size', {size: ''}));
  await app.look('reports');
  await app.tap('reports.preview');
  await sign(app, 'customer');
  await sign(app, 'technician');
  await app.shown.locator('canvas').first().waitFor();
  await app.look('preview');
  await app.tap('reportPreview.issue');
  await app.look('issue');
  await app.tap('reportPreview.issue');
  await app.wait('reports.issued.neverShared');
  await app.shown.locator('canvas').first().waitFor();
  await app.look('issued');
  const download = app.page.waitForEvent('download');
  await app.tap('issuedRecord.by.share');
  return download;
};

const useTools = async app => {
  await app.tab('tools');
  await app.look('tools');
  await app.tap('tools.name.PortChecker');
  await app.fill('ports.host', 'example.com');
  await app.fill('ports.ports', '80,554,8000-8002');
  await app.tap('ports.run');
  await app.wait('ports.legend');
  await app.shown.getByText(app.say('ports.legend')).scrollIntoViewIfNeeded();
  await app.look('ports');
  await app.back();
  await app.tap('tools.name.StorageCalculator');
  await app.tap('storage.add');
  await app.fill('storage.channels', '8');
  await app.look('storage-group');
  await app.tap('common.save');
  await app.wait('storage.result.disk');
  await app.look('storage');
  await app.back();
  await app.tap('tools.name.WarrantyLookup');
  await app.fill('warranty.serial', 'K12345678');
  await app.tap('warranty.lookUp');
  await app.look('warranty');
};

test.each([
  {locale: 'en', colorScheme: 'light', width: 390, query: ''},
  {locale: 'ar', colorScheme: 'dark', width: 320, query: 'os=ios'},
  {locale: 'ru', colorScheme: 'light', width: 320, query: ''},
  {locale: 'tr', colorScheme: 'dark', width: 320, query: 'os=ios'},
  {locale: 'es', colorScheme: 'light', width: 320, query: ''},
  {locale: 'ar', colorScheme: 'light', width: 820, query: ''},
])(
  'a whole job in $locale, $colorScheme, at $width px',
  async options => {
    const app = await startTour(demo, options);
    await scan(app);
    await setUpCompany(app);
    await survey(app);
    await handOver(app);
    const download = await issue(app);
    const pdf = `build/screens/${options.locale}.pdf`;
    await download.saveAs(pdf);

    await app.page.waitForTimeout(500);
    await app.page.reload();
    await app.tab('jobs');
    await app.wait('jobs.status.installed');
    await app.look('jobs');
    await useTools(app);
    await app.page.close();

    const printed = execFileSync(
      process.execPath,
      ['desktop/bin.js', 'verify', pdf],
      {encoding: 'utf8'},
    );
    expect(printed).toContain(download.suggestedFilename().replace('.pdf', ''));
    const text = execFileSync('pdftotext', [pdf, '-'], {encoding: 'utf8'});
    for (const camera of cameras) {
      expect(text).toContain(camera.serial);
    }
    expect(text).not.toContain(labelSecret);
    expect(app.errors).toEqual([]);
    expect(app.clipped).toEqual([]);
  },
  400_000,
);
