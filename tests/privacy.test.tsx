/** One installer's day through the screens, with everything that the app emits written down. */
import {inspect} from 'node:util';
import {inflateSync} from 'node:zlib';
import {verifyRecord} from '../reports';
import {createMemoryFiles} from '../stand-ins/files';
import {labelOf, labelSecret} from '../stand-ins/labels';
import {makeDevice} from '../stand-ins/site/makeDevice';
import {createSite} from '../stand-ins/site/site';
import {
  back,
  holdUpCode,
  launch,
  pass,
  press,
  see,
  tab,
  type,
  until,
} from './support/app';
import {review} from './support/changeNetwork';
import {issue, openPreview, share, signOnScreen} from './support/signing';

// Thunks dispatch past `store.dispatch`, so actions are caught at the reducer.
const mockSteps: {action: unknown; state: unknown}[] = [];
jest.mock('@reduxjs/toolkit', () => {
  const toolkit = jest.requireActual('@reduxjs/toolkit');
  const configureStore = ({reducer, ...options}) =>
    toolkit.configureStore({
      ...options,
      reducer(before, action) {
        const state = reducer(before, action);
        mockSteps.push({action, state});
        return state;
      },
    });
  return {...toolkit, configureStore};
});

const login = {username: 'admin', password: 'Kx7pLm2Vq9'};
const axis = makeDevice('axis', '192.168.1.41', {login});
const dahua = makeDevice('dahua', '192.168.1.21', {login});
const hikvision = makeDevice('hikvision', '192.168.1.22');
const spare = makeDevice('dahua', '192.168.1.23');

const textOf = value =>
  value instanceof Uint8Array
    ? Buffer.from(value).toString('latin1')
    : inspect(value, {
        depth: null,
        maxArrayLength: null,
        maxStringLength: null,
      });

/** Spies on methods, and gives all that they were ever passed. */
const listenTo = (owner, ...methods) => {
  const spies = methods.map(method => jest.spyOn(owner, method));
  return () =>
    spies
      .flatMap(spy => spy.mock.calls.flat())
      .map(textOf)
      .join('\n');
};

const inflatedStreams = (pdf: Uint8Array) =>
  [...textOf(pdf).matchAll(/\nstream\n(\x78[^]*?)\nendstream/g)]
    .map(([, stream]) => textOf(inflateSync(Buffer.from(stream, 'latin1'))))
    .join('\n');

const workOnDevices = async () => {
  await press('Scan');
  await pass(9000);
  await press(axis.ip);
  await press('Sign in to read details');
  await type('Password', login.password);
  await press('Sign in');
  await until(axis.firmware);
  await press('Copy');
  await back();

  await press(dahua.ip);
  await press('Change network settings');
  await review({
    'IP address': '192.168.1.77',
    'Subnet mask': '255.255.255.0',
    Gateway: '192.168.1.1',
    Password: login.password,
  });
  await press('Confirm');
  await until('Settings changed');
  await press('Done');
  await press('Copy');
  await back();
  await press('Share CSV');
};

const lookUpWarranties = async () => {
  await tab('tools');
  await press('Warranty');
  await type('Serial number', labelOf(dahua));
  await press('Look up');
  await until('Under warranty');
  await press('Scan label');
  await holdUpCode(labelOf(hikvision));
  await until(/^(Under warranty|Warranty expired|Not found)$/);
};

const surveyJob = async () => {
  await tab('jobs');
  await press('New job');
  await type('Customer', 'Example Market');
  await type('Camera model', labelOf(dahua));
  await press('Save');
  see(/a whole label/);
  await type('Camera model', '');
  await press('Save');

  await press('Add point');
  await type('Different camera model', labelOf(hikvision));
  await press('Save');
  see(/a whole label/);
  await type('Different camera model', '');
  await press('Save and add next');
  await press('Save and add next');
  await press('Save');
};

const handOver = async () => {
  await press('Handover');
  await press('Scan label');
  await holdUpCode(`WIFI:S:Shop;P:${labelSecret};;`);
  see(/No serial was found/);
  await holdUpCode(labelOf(dahua));
  await press('Link');
  await press('Type');
  await type('Serial number', labelOf(hikvision).replace(/\r/g, ' '));
  await press('Link');
  await press('Network');
  await until('Scan again');
  await press(axis.ip);
  await press('Done');

  await press('Other equipment');
  await press('Add equipment');
  await press('Scan label');
  await holdUpCode(labelOf(spare));
  await press('Save');
  await back();
  await press('Check against the network');
  await until('Seen: 4');

  await press('Reports');
  await openPreview();
  await signOnScreen('Customer', 'Customer 1');
  await issue();
};

test('a password reaches the keychain only, and a label’s secret nothing at all', async () => {
  const files = createMemoryFiles();
  const written = listenTo(
    files,
    'writeText',
    'writeBytes',
    'appendBytes',
    'move',
    'copy',
  );
  const logged = listenTo(console, 'log', 'info', 'warn', 'error', 'debug');
  const launched = await launch({
    files,
    site: createSite({devices: [axis, dahua, hikvision, spare]}),
  });
  const {phone, app} = launched;
  const {platform} = app;
  const keyValues = listenTo(platform.keyValues, 'setItem');
  const copied = listenTo(platform.sharing, 'copyText');
  const askedOfWarranty = listenTo(app.services.warranty, 'find');

  await workOnDevices();
  await lookUpWarranties();
  await surveyJob();
  await handOver();
  const pdf = await share(launched);
  await back();
  await tab('settings');
  await press('Units: Feet');
  phone.backgroundListeners.forEach(listener => listener());
  await pass();

  // Verifying redraws the pages from the attachment, so they can say nothing that it lacks.
  await files.writeBytes('/received.pdf', pdf.bytes);
  const verifying = verifyRecord(platform, '/received.pdf');
  await pass(5000);
  const {content, pagesCompared} = await verifying;
  expect(pagesCompared).toBe(true);

  // Each place with something that it must hold, to show that it was listened to.
  const places = {
    state: [textOf(mockSteps.map(({state}) => state)), dahua.serial],
    actions: [textOf(mockSteps.map(({action}) => action)), dahua.serial],
    files: [written(), dahua.serial],
    keyValues: [keyValues(), 'feet'],
    clipboard: [copied(), dahua.serial],
    csv: [textOf(phone.exported[0].bytes), dahua.serial],
    warranty: [askedOfWarranty(), dahua.serial],
    console: [logged(), ''],
    pdf: [textOf(pdf.bytes) + inflatedStreams(pdf.bytes), 'beginbf'],
    attachment: [textOf(content), dahua.serial],
  };
  const secret = new RegExp(`${login.password}|${labelSecret}`, 'i');
  const where = holds =>
    Object.keys(places).filter(name => holds(...places[name]));
  expect(where((text, expected) => !text.includes(expected))).toEqual([]);
  expect(where(text => secret.test(text))).toEqual([]);
  expect([...phone.keychain.values()]).toEqual([login, login]);
}, 120_000);
