import {createPhoneState} from '../../stand-ins/phone';
import {demoLogin, makeDevice} from '../../stand-ins/site/makeDevice';
import {createSite} from '../../stand-ins/site/site';
import {
  back,
  fact,
  launch,
  pass,
  press,
  see,
  type,
  until,
} from '../../tests/support/app';

const scanAndOpen = async ip => {
  await press('Scan');
  await until('Scan');
  await press(ip);
};

const openForm = async (unit, options = {}) => {
  const site = createSite({devices: [unit]});
  const requests = jest.spyOn(site.http, 'request');
  const app = await launch({site, ...options});
  await scanAndOpen(unit.ip);
  await press('Sign in to read details');
  const logins = () =>
    requests.mock.calls.filter(
      ([{headers, body}]) => headers.authorization || body.includes('Security'),
    ).length;
  return {...app, logins};
};

const submit = async password => {
  if (password !== undefined) {
    await type('Password', password);
  }
  await press('Sign in');
  await pass(500);
};

test.each(['axis', 'reolink'])(
  'signing in to %s fills in its details, and only the keychain has the password',
  async make => {
    const unit = makeDevice(make, '192.168.1.41', {httpPort: 8081});
    const {phone, store} = await openForm(unit);
    await submit(demoLogin.password);
    expect(['Serial number', 'Firmware', 'MAC', 'HTTP port'].map(fact)).toEqual(
      [unit.serial, unit.firmware, unit.mac, '8081'],
    );
    expect([...phone.keychain.values()]).toEqual([demoLogin]);
    await press('Copy');
    await pass(3000);
    expect(phone.clipboard).toContain(unit.serial);
    expect(
      JSON.stringify([store.getState(), phone.clipboard, [...phone.keyValues]]),
    ).not.toContain(demoLogin.password);

    // The firmware may have been updated by the next scan.
    await back();
    await scanAndOpen(unit.ip);
    expect(['Serial number', 'Firmware'].map(fact)).toEqual([
      unit.serial,
      'Unknown',
    ]);
  },
);

test('a wrong password is sent once, is not saved, and waits to be edited', async () => {
  const {phone, logins} = await openForm(makeDevice('axis', '192.168.1.41'));
  await submit('wrong');
  see(/refused this login/);
  await submit();
  await type('Password', 'wron');
  await submit('wrong');
  expect(logins()).toBe(1);
  expect(phone.keychain.size).toBe(0);
  await submit(demoLogin.password);
  see('Identity');
});

test('a saved password follows the device to a new address, and is sent only when asked', async () => {
  const unit = makeDevice('axis', '192.168.1.41');
  const {phone} = await openForm(unit);
  await submit(demoLogin.password);

  unit.ip = '192.168.1.42';
  const {logins} = await openForm(unit, {phone});
  see('The saved password is filled in.');
  expect(logins()).toBe(0);
  await submit();
  expect(fact('Serial number')).toBe(unit.serial);
});

test('a saved password that is refused is not offered again', async () => {
  const unit = makeDevice('reolink', '192.168.1.45');
  const phone = createPhoneState();
  phone.keychain.set(unit.mac, {username: 'admin', password: 'old'});
  const {logins} = await openForm(unit, {phone});
  await submit();
  see(/refused this login/);
  expect(logins()).toBe(1);
  expect(phone.keychain.size).toBe(0);
});

test('silence can be retried, and a keychain that fails is reported', async () => {
  const unit = makeDevice('axis', '192.168.1.41');
  const {site} = await openForm(unit, {
    adapt: ({platform}) =>
      jest
        .spyOn(platform.keychain, 'save')
        .mockRejectedValue(new Error('locked')),
  });
  site.state.devices = [];
  await submit(demoLogin.password);
  await until(/did not answer/);
  site.state.devices = [unit];
  await submit();
  see('Password not saved');
  await press('OK');
  expect(fact('Serial number')).toBe(unit.serial);
});

test('a pasted username works as a clean one does', async () => {
  const unit = makeDevice('axis', '192.168.1.41', {
    login: {...demoLogin, username: 'user2'},
  });
  await openForm(unit);
  await type('Username', '\u200f user٢ ');
  await submit(demoLogin.password);
  expect(fact('Serial number')).toBe(unit.serial);
});

test.each([
  ['on another network', '192.168.1.9', []],
  ['among units that share an endpoint', '192.168.1.150', ['192.168.1.42']],
])(
  '%s, a later unit does not inherit the details that were read',
  async (_, address, twins) => {
    const unit = makeDevice('axis', '192.168.1.41');
    const site = createSite({
      devices: [unit, ...twins.map(ip => ({...unit, ip}))],
    });
    await openForm(unit, {site});
    await submit(demoLogin.password);
    expect(fact('Serial number')).toBe(unit.serial);
    await back();
    unit.serial = 'ANOTHER0001';
    site.change({network: {...site.state.network, address}});
    await scanAndOpen(unit.ip);
    expect(fact('Serial number')).toBe('Unknown');
  },
);
