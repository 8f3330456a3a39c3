import {deviceOnLoopback, freePort} from '../../tests/support/dvripOnLoopback';

const newIp = '127.0.0.77';
const otherMac = '02:00:00:00:00:99';

describe.each([
  {make: 'dahua', login: /admin&&/g, write: /setConfig/g},
  {make: 'xiongmai', login: /PassWord/g, write: /"NetWork\.\w+":/g},
])('$make on real TCP', ({make, login, write}) => {
  const start = async ({writeQuirks = {}, ...changes} = {}) => {
    const started = await deviceOnLoopback(make, {
      writeQuirks: {ip: 'drops', ...writeQuirks},
      ...changes,
    });
    const count = pattern => started.said().match(pattern)?.length ?? 0;
    return {...started, logins: () => count(login), writes: () => count(write)};
  };

  test('changes everything on one login, the address last, and sends no password in clear', async () => {
    const {unit, change, logins, said, received} = await start({dhcp: true});
    const wanted = {
      ip: newIp,
      mask: '255.255.0.0',
      gateway: '127.0.1.1',
      httpPort: 8080,
      tcpPort: await freePort(),
    };
    const attempt = await change(wanted);

    expect(attempt.stop).toBeUndefined();
    expect(unit).toMatchObject({...wanted, dhcp: false});
    expect(attempt.before).toMatchObject({
      ip: '127.0.0.1',
      dhcp: true,
      httpPort: 80,
    });
    expect(attempt.now).toMatchObject({
      ip: undefined,
      httpPort: 8080,
      tcpPort: wanted.tcpPort,
    });
    expect(
      received.findIndex(bytes => /127\.0\.0\.77|0x4D00007F/.test(bytes)),
    ).toBe(received.length - 1);
    expect(logins()).toBe(1);
    expect(said()).not.toContain(unit.login.password);
  });

  test('writes nothing when the device already has the settings', async () => {
    const {change, writes} = await start();
    expect(await change({httpPort: 80})).toMatchObject({
      writes: 0,
      now: {ip: '127.0.0.1'},
    });
    expect(writes()).toBe(0);
  });

  test('leaves ports that were not given as the device has them', async () => {
    const {unit, change, writes} = await start({httpPort: 8181});
    const {tcpPort} = unit;
    await change({ip: newIp});
    expect(unit).toMatchObject({ip: newIp, httpPort: 8181, tcpPort});
    expect(writes()).toBe(1);
  });

  test('sends a wrong password once, and names the lock that five of them cause', async () => {
    const {change, logins} = await start();
    for (let tries = 1; tries <= 5; tries++) {
      const attempt = await change(
        {ip: newIp},
        {login: {username: 'admin', password: 'wrong'}},
      );
      expect([attempt.stop.reason, attempt.before, logins()]).toEqual([
        'wrongPassword',
        undefined,
        tries,
      ]);
    }
    expect((await change({ip: newIp})).stop.reason).toBe('locked');
  });

  test.each([
    ['another MAC', {mac: otherMac}, 'otherDevice'],
    [
      'a MAC inferred wrongly',
      {mac: otherMac, macInferred: true},
      'unidentified',
    ],
    ['no MAC', {mac: undefined}, 'unidentified'],
  ])('writes nothing for a row with %s', async (_, device, reason) => {
    const {unit, change, writes} = await start();
    const attempt = await change({ip: newIp, httpPort: 8080}, {device});
    expect(attempt.stop).toMatchObject({reason, detail: unit.mac});
    expect([attempt.before, writes()]).toEqual([undefined, 0]);
  });

  test('holds the unit to a MAC that the user checked', async () => {
    const {unit, change} = await start();
    const device = {mac: undefined};
    expect(
      (await change({ip: newIp}, {device, checkedMac: otherMac})).stop.reason,
    ).toBe('otherDevice');
    await change({ip: newIp}, {device, checkedMac: unit.mac});
    expect(unit.ip).toBe(newIp);
  });

  test('refuses a port that only the device knew was taken', async () => {
    const {change, writes} = await start({httpPort: 8181});
    expect((await change({tcpPort: 8181})).stop).toMatchObject({
      reason: 'portInUse',
      detail: '8181',
    });
    expect(writes()).toBe(0);
  });

  test('follows a port write that drops the link to the new port', async () => {
    const {unit, change, logins} = await start({
      writeQuirks: {tcpPort: 'drops'},
    });
    const wanted = {ip: newIp, tcpPort: await freePort()};
    expect((await change(wanted)).stop).toBeUndefined();
    expect(unit).toMatchObject(wanted);
    expect(logins()).toBe(2);
  });

  test.each([
    ['refuses', 'refused', 0],
    ['ignores', 'ignored', 1],
  ])('keeps its address if it %s a port', async (quirk, reason, writes) => {
    const {unit, change} = await start({writeQuirks: {httpPort: quirk}});
    expect(await change({ip: newIp, httpPort: 8080})).toMatchObject({
      stop: {reason},
      writes,
      now: {httpPort: 80},
    });
    expect(unit.ip).toBe('127.0.0.1');
  });

  test('notes that a restart is needed, and does not write the old port back', async () => {
    const {change, received} = await start({
      writeQuirks: {httpPort: 'needsRestart'},
    });
    const attempt = await change({ip: newIp, httpPort: 8080});
    expect([attempt.restartNeeded, attempt.stop, attempt.writes]).toEqual([
      true,
      undefined,
      2,
    ]);
    expect(String(received.at(-1))).not.toMatch(/Port":80\b/);
  });

  test('sends nothing to a closed port', async () => {
    const {change, received} = await start();
    const tcpPort = await freePort();
    expect((await change({ip: newIp}, {device: {tcpPort}})).stop).toMatchObject(
      {reason: 'portClosed', detail: String(tcpPort)},
    );
    expect(received).toEqual([]);
  });
});
