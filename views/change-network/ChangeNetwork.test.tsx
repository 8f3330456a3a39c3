import {createPhoneState} from '../../stand-ins/phone';
import {demoLogin, makeDevice} from '../../stand-ins/site/makeDevice';
import {createSite} from '../../stand-ins/site/site';
import {
  back,
  dontSee,
  launch,
  pass,
  press,
  see,
  shown,
  type,
  until,
} from '../../tests/support/app';
import {openNetworkSettings, review} from '../../tests/support/changeNetwork';
import {tableRow} from '../../tests/support/tables';

const oldIp = '192.168.1.21';
const newIp = '192.168.1.77';
const fields = {
  'IP address': newIp,
  'Subnet mask': '255.255.255.0',
  Gateway: '192.168.1.1',
  Password: demoLogin.password,
};

const send = async (more = {}) => {
  await review({...fields, ...more});
  await press('Confirm');
};

const connections = ({sent}) => sent.filter(({over}) => over === 'tcp').length;

test.each(['dahua', 'xiongmai'])(
  '%s is changed, found again and listed anew, with its login in the keychain only',
  async make => {
    const unit = makeDevice(make, oldIp);
    const {phone, store} = await openNetworkSettings([unit], oldIp);
    await send({'HTTP port': '8080', Username: ' admin '});
    await until('Settings changed');
    expect(unit).toMatchObject({ip: newIp, httpPort: 8080});
    expect([tableRow('IP address')[1], tableRow('HTTP port')[1]]).toEqual([
      newIp,
      '8080',
    ]);
    expect([...phone.keychain.values()]).toEqual([demoLogin]);
    expect(
      JSON.stringify([store.getState(), ...phone.keyValues]),
    ).not.toContain(demoLogin.password);

    await press('Done');
    await back();
    see(newIp);
    dontSee(oldIp);
    await press('Scan');
    await pass(9000);
    await press(newIp);
    await press('Change network settings');
    expect(shown().getByLabelText('Password').props.value).toBe(
      demoLogin.password,
    );
  },
);

test('a refused password is dropped from the keychain, and not sent again until it is edited', async () => {
  const unit = makeDevice('dahua', oldIp);
  const phone = createPhoneState();
  phone.keychain.set(unit.mac, {username: 'admin', password: 'stale'});
  const {site} = await openNetworkSettings([unit], oldIp, {phone});
  await review({'IP address': newIp});
  await press('Confirm');
  await until('Wrong username or password');
  dontSee('Retry');
  expect(phone.keychain.size).toBe(0);

  await press('Back to the form');
  await review({'IP address': '192.168.1.78'});
  see(/The device refused this login/);
  expect(connections(site)).toBe(1);
  await send();
  await until('Settings changed');
});

test('on a shared IP the other unit is left alone, and unplugging it clears the way', async () => {
  const rival = makeDevice('dahua', oldIp, {
    model: 'IPC-HFW2441S-S',
    mac: '3c:ef:8c:00:00:01',
  });
  const unit = makeDevice('dahua', oldIp);
  const {site, phone, store} = await openNetworkSettings(
    [rival, unit],
    /HDW2441T/,
  );
  await review(fields);
  see(/Another device also has 192\.168\.1\.21/);
  await press('Confirm');
  await until('Another device answered');
  see(new RegExp(rival.mac));
  expect([rival.ip, unit.ip, phone.keychain.size]).toEqual([oldIp, oldIp, 0]);

  site.change({devices: [unit]});
  await press('Retry');
  await until('Settings changed');
  expect(
    store.getState().scanner.rows.map(({ip, duplicateIp}) => [ip, duplicateIp]),
  ).toEqual([
    [oldIp, undefined],
    [newIp, undefined],
  ]);
});

test('a device with no MAC in the scan is changed only once the user has checked the one that answers', async () => {
  const unit = makeDevice('xiongmai', oldIp, {
    onvifMacIn: undefined,
    onvifAuth: 'token',
    login: {username: 'admin', password: ''},
  });
  await openNetworkSettings([unit], oldIp);
  await send({Password: ''});
  await until('Is this the right device?');
  see(new RegExp(unit.mac));
  expect(unit.ip).toBe(oldIp);
  await press('This is the right device');
  await until('Settings changed');
  expect(unit.ip).toBe(newIp);
});

test.each([
  [{ip: 'refuses'}, 'Partly applied', oldIp],
  [{httpPort: 'ignores'}, 'Not applied', oldIp],
  [{httpPort: 'needsRestart'}, 'Restart needed', newIp],
])(
  'a device that takes writes as %j is reported as “%s”',
  async (writeQuirks, verdict, ip) => {
    await openNetworkSettings(
      [makeDevice('dahua', oldIp, {writeQuirks})],
      oldIp,
    );
    await send({'HTTP port': '8080'});
    await until(verdict);
    dontSee('Settings changed');
    expect(tableRow('IP address')).toEqual([newIp, ip]);
  },
);

test('a device that is not heard again is “sent, not confirmed” until it is', async () => {
  const unit = makeDevice('dahua', oldIp);
  const {site} = await openNetworkSettings([unit], oldIp);
  await send();
  await pass(500);
  site.change({devices: []});
  await until(/Looking for the device/);
  await press('Stop');
  await until('Sent, not confirmed', 1000);
  expect(tableRow('IP address')).toEqual([newIp, 'Unknown']);

  site.change({devices: [unit]});
  await press('Look again');
  await until('Settings changed');
  expect(connections(site)).toBe(1);
});

test('a silent device times out, and what was typed is kept', async () => {
  const {site} = await openNetworkSettings([makeDevice('dahua', oldIp)], oldIp);
  site.change({devices: []});
  await send();
  await press('Cancel');
  see('Sending to the device…');
  await until('The device did not answer', 10250);
  see('Nothing was changed.');
  await press('Back to the form');
  await type('HTTP port', '8080');
  await press('Review');
  expect(tableRow('IP address')).toEqual([oldIp, newIp]);
});

test('a unit with the same endpoint is not taken for a changed one that fell silent', async () => {
  const unit = makeDevice('xiongmai', oldIp, {onvifAuth: 'token'});
  const twin = {...unit, ip: '192.168.1.22'};
  const {site, store} = await openNetworkSettings([unit, twin], oldIp);
  await send();
  await until('Is this the right device?');
  await press('This is the right device');
  await pass(500);
  site.change({devices: [twin]});
  await until('Sent, not confirmed');
  expect(store.getState().scanner.rows.map(({ip}) => ip)).toEqual([
    oldIp,
    twin.ip,
  ]);
});

test('a form opened in mid-scan uses what the scan goes on to hear', async () => {
  const unit = makeDevice('dahua', oldIp, {speaks: ['onvif']});
  await launch({site: createSite({devices: [unit]})});
  await press('Scan');
  await until(oldIp);
  await press(oldIp);
  await press('Change network settings');
  see(/not found over DHIP/);
  unit.speaks = ['onvif', 'dhip'];
  await pass(9000);
  dontSee(/not found over DHIP/);
  await send({'IP address': oldIp, 'HTTP port': '8080'});
  await until('Settings changed');
  expect(unit.httpPort).toBe(8080);
});
