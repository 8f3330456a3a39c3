import {act, fireEvent} from '@testing-library/react-native';
import {makeDevice} from '../../stand-ins/site/makeDevice';
import {createSite} from '../../stand-ins/site/site';
import {startScan} from '../../store/scanner';
import {
  back,
  dontSee,
  fact,
  launch,
  pass,
  press,
  see,
  shown,
  until,
} from '../../tests/support/app';

const open = async (devices, options = {}) => {
  const app = await launch({site: createSite({devices}), ...options});
  await act(async () => void app.store.dispatch(startScan({windowSeconds: 3})));
  await pass(3500);
  await press(new RegExp(devices[0].model));
  return app;
};
const webPage = () => shown().queryByTestId('web page');

test('every field is shown, and what is unknown says so', async () => {
  const unit = makeDevice('dahua', '192.168.1.21', {gateway: '192.168.0.1'});
  await open([unit, makeDevice('reolink', '192.168.1.45')]);
  expect(
    [
      'IP address',
      'MAC',
      'Model',
      'Serial number',
      'Firmware',
      'HTTP port',
      'TCP port',
      'Found over',
      'DHCP',
    ].map(fact),
  ).toEqual([
    unit.ip,
    unit.mac,
    unit.model,
    unit.serial,
    unit.firmware,
    '80',
    '37777',
    'ONVIF, DHIP',
    'No',
  ]);
  see(/Set its gateway to the router’s address/);
  dontSee('Sign in to read details');

  await back();
  await press('192.168.1.45');
  expect(fact('MAC')).toMatch(/^ec:71:db:\S+ \(inferred\)$/);
  expect(['Serial number', 'TCP port', 'DHCP'].map(fact)).toEqual([
    'Unknown',
    'Unknown',
    'Unknown',
  ]);
});

test('Copy gives plain text with no direction marks, in Arabic too', async () => {
  const unit = makeDevice('hikvision', '192.168.1.11');
  const {phone} = await open([unit], {locale: 'ar'});
  await press('نسخ');
  see('تم النسخ');
  expect(phone.clipboard.split('\n')).toEqual(
    expect.arrayContaining(['عنوان IP: 192.168.1.11', `MAC: ${unit.mac}`]),
  );
  expect(phone.clipboard).not.toMatch(/\p{Cf}/u);
});

test('the web interface opens on the web port, and a failure offers another', async () => {
  await open([makeDevice('axis', '192.168.1.41', {onvifPort: 8080})]);
  await press('Open web interface');
  expect(webPage().props.url).toBe('http://192.168.1.41:8080');
  fireEvent(webPage(), 'error');
  see(/did not open/);
  await press('Try http://192.168.1.41:80');
  expect(webPage().props.url).toBe('http://192.168.1.41:80');
  dontSee(/did not open/);
});

test('on a duplicate IP the page opens only after a warning, and no sign-in is offered', async () => {
  await open([
    makeDevice('axis', '192.168.1.64'),
    makeDevice('hikvision', '192.168.1.64'),
  ]);
  dontSee('Sign in to read details');
  see(/cannot be read while another device/);
  await press('Open web interface');
  see(/may be the other one’s/);
  expect(webPage()).toBeNull();
  await press('Open anyway');
  expect(webPage().props.url).toBe('http://192.168.1.64:80');
});

test('another subnet is explained, until the phone joins it', async () => {
  const {site} = await open([makeDevice('hikvision', '192.168.0.64')]);
  await press('Open web interface');
  see(/on another subnet/);
  site.change({network: undefined});
  await press('Reload');
  see('Join the same Wi-Fi as the equipment');
  site.change({network: {address: '192.168.0.9', mask: '255.255.255.0'}});
  await press('Reload');
  expect(webPage().props.url).toBe('http://192.168.0.64:80');
});

test('the port check starts from the device’s address and ports', async () => {
  await open([makeDevice('dahua', '192.168.1.21')]);
  await press('Port check');
  shown().getByDisplayValue('192.168.1.21');
  expect(shown().getByDisplayValue(/^80, ?554, ?37777$/)).toBeTruthy();
});

test('a rescan follows the device to its new address and clears the duplicate', async () => {
  const unit = makeDevice('dahua', '192.168.1.64');
  await open([unit, makeDevice('hikvision', '192.168.1.64')]);
  see('Duplicate IP');
  unit.ip = '192.168.1.70';
  await press('Rescan this device');
  await until('The device answered at 192.168.1.70.');
  expect(fact('IP address')).toBe('192.168.1.70');
  await back();
  see(/^2 devices/);
  dontSee('Duplicate IP');
  dontSee(/share an IP address/);
});

test('a device with no MAC is followed too, and a silent one keeps its details', async () => {
  const unit = makeDevice('axis', '192.168.1.41');
  const {site, store} = await open([unit]);
  unit.ip = '192.168.1.42';
  await press('Rescan this device');
  await until('The device answered at 192.168.1.42.');
  const scanAll = async () => {
    await act(async () => void store.dispatch(startScan({windowSeconds: 3})));
    await pass(3500);
  };
  await scanAll();
  dontSee(/did not list this device/);

  site.state.devices = [];
  await press('Rescan this device');
  await until(/did not answer/);
  await scanAll();
  see(/did not list this device/);
  expect(fact('IP address')).toBe('192.168.1.42');
});

test('a rescan does not take another unit with the same endpoint for a silent one', async () => {
  const first = makeDevice('axis', '192.168.1.41');
  const twin = {...first, ip: '192.168.1.42'};
  const {site} = await open([first, twin]);
  site.state.devices = [twin];
  await press('Rescan this device');
  await until(/did not answer/);
  await back();
  see(/^2 devices/);
});

test('a rescan cannot cut a running scan short', async () => {
  await launch({
    site: createSite({devices: [makeDevice('axis', '192.168.1.41')]}),
  });
  await press('Scan');
  await until('192.168.1.41');
  await press('192.168.1.41');
  await press('Rescan this device');
  await pass(9000);
  await back();
  dontSee(/stopped early/);
});
