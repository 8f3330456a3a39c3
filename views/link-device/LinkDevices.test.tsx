import {labelOf, labelSecret} from '../../stand-ins/labels';
import {createPhoneState} from '../../stand-ins/phone';
import {makeDevice} from '../../stand-ins/site/makeDevice';
import {createSite} from '../../stand-ins/site/site';
import {
  dontSee,
  holdUpCode,
  pass,
  press,
  see,
  shown,
  type,
  until,
} from '../../tests/support/app';
import {linkedAt, openHandover} from '../../tests/support/handover';
import {buildJob} from '../../tests/support/jobs';

const cameras = (count: number) =>
  Array.from({length: count}, (_, n) =>
    makeDevice(n % 2 ? 'dahua' : 'hikvision', `192.168.1.${n + 11}`),
  );

const tapCounter = () => {
  const tap = name => {
    tap.count++;
    return press(name);
  };
  tap.count = 0;
  return tap;
};

test('16 cameras take one tap each by label, and no secret is stored', async () => {
  const devices = cameras(16);
  const {saved, store} = await openHandover(buildJob(16));
  const tap = tapCounter();
  await tap('Scan label');
  for (const [n, device] of devices.entries()) {
    await holdUpCode(labelOf(device));
    see(`Link to Position ${n + 1}?`);
    dontSee(new RegExp(labelSecret));
    await tap('Link');
    see(`Linked: Position ${n + 1}`);
  }
  await tap('Done');
  see('Positions done: 16 of 16');
  expect(tap.count).toBe(18);
  expect(saved().handovers).toMatchObject(
    devices.map(({serial, model}, n) => ({
      pointId: `point-${n + 1}`,
      deviceSerial: n % 2 ? serial : serial.slice(-9),
      model,
      source: 'label',
    })),
  );
  expect(JSON.stringify(store.getState())).not.toContain(labelSecret);
}, 60000);

test('16 cameras take one tap each from the network', async () => {
  const devices = cameras(16);
  const {saved} = await openHandover(buildJob(16), {
    site: createSite({devices}),
  });
  const tap = tapCounter();
  await tap('From network');
  await until('Scan again');
  for (const [n, {ip}] of devices.entries()) {
    // Only ten rows are drawn without a scroll, which a test cannot make.
    await type('Search IP, model, serial or MAC', n < 10 ? '' : ip);
    await tap(ip);
  }
  await tap('Done');
  expect(tap.count).toBe(18);
  expect(saved().handovers).toMatchObject(
    devices.map(({serial, mac, ip}, n) => ({
      pointId: `point-${n + 1}`,
      deviceSerial: serial,
      deviceMac: mac,
      deviceIp: ip,
      source: 'scan',
    })),
  );
}, 60000);

test('a device picked before it gave its serial is linked once the scan has said all it will', async () => {
  const camera = makeDevice('reolink', '192.168.1.31');
  const {saved} = await openHandover(buildJob(1), {
    site: createSite({devices: [camera]}),
  });
  await press('From network');
  await until(camera.ip);
  await press(camera.ip);
  see('Waiting for its serial…');
  expect(saved().handovers).toEqual([]);
  await until('Linked: Position 1');
  expect(saved().handovers).toMatchObject([{deviceMac: camera.mac}]);
});

test('typed text outlasts a look at the camera, and is not dropped without a question', async () => {
  await openHandover(buildJob(1));
  await press('Type');
  await type('Serial number', 'K1234');
  await press('Label');
  await press('Done');
  await press('Keep editing');
  expect(shown().getByLabelText('Serial number').props.value).toBe('K1234');
});

test('a label that stays in view is read once, and is a warning when it comes back', async () => {
  const {saved} = await openHandover(buildJob(3));
  await press('Scan label');
  await holdUpCode('K12345678');
  await press('Link');
  for (let frame = 0; frame < 8; frame++) {
    await pass(500);
    await holdUpCode('K12345678');
  }
  dontSee(/Link to/);

  await pass(3000);
  await holdUpCode('DS-2CD2143G2-I20240115AAWRK12345678');
  see(/already linked: Position 1/);
  await press('Cancel');
  await holdUpCode('DS-2CD2143G2-I20240115AAWRK12345678');
  dontSee(/Link to/);
  await pass(3000);
  await holdUpCode('K12345678');
  see(/already linked: Position 1/);
  expect(saved().handovers).toHaveLength(1);
});

test('what is not a serial is refused with the reason, and never shown', async () => {
  await openHandover(buildJob(1));
  await press('Scan label');
  await holdUpCode('2001234567893', true);
  see(/names the product/);
  await holdUpCode('95270000ABCD1234');
  see(/cloud ID/);
  await holdUpCode('WIFI:S:Shop;P:hunter2;;');
  see(/No serial was found/);
  dontSee(/hunter2/i);
  await holdUpCode('311315987');
  see(/material code/);
});

test('a short serial is filled in from the scan, and the plan and the address are checked', async () => {
  const [camera] = cameras(1);
  const site = createSite({devices: [camera, makeDevice('dahua', camera.ip)]});
  const {saved} = await openHandover(
    buildJob(2, {job: {cameraModel: 'DS-2CD1043G2-I'}}),
    {site},
  );
  await press('From network');
  await until('Scan again');
  await press('Label');
  await holdUpCode(labelOf(camera));
  see(/Another device on the network has this IP address/);
  see(/The planned model is DS-2CD1043G2-I/);
  await press('Link anyway');
  expect(saved().handovers[0]).toMatchObject({
    deviceSerial: camera.serial,
    labelSerial: camera.serial.slice(-9),
    deviceMac: camera.mac,
    deviceIp: camera.ip,
  });
});

test('skipping wraps round past done positions, and a link can be undone', async () => {
  const {saved} = await openHandover(
    buildJob(3, {handovers: [linkedAt(2, {deviceSerial: 'K00000002'})]}),
  );
  await press('Scan label');
  await press('Skip');
  await holdUpCode('K00000003');
  see('Link to Position 3?');
  await press('Link');
  see('Position 1');
  await press('Undo');
  see('Position 3');
  expect(saved().handovers).toHaveLength(1);
});

test('a denied camera leads to typing, where a pasted payload loses its secret at once', async () => {
  const phone = createPhoneState();
  phone.denied.add('camera');
  const {saved} = await openHandover(buildJob(3), {phone});
  await press('Scan label');
  see(/may not use the camera/);
  await press('Link');
  see('Enter the serial number or the MAC address.');

  const serialField = () => shown().getByLabelText('Serial number').props.value;
  await type('Serial number', 'user admin, password hunter2');
  see(/No serial was found/);
  expect(serialField()).toBe('');
  await type('Serial number', '{SN:7A01B2CPAZ3D4E5,DT:IPC-C22EP,SC:L2ABCDEF}');
  expect(serialField()).toBe('7A01B2CPAZ3D4E5');
  await type('Model', '{SN:7A01B2CPAZ3D4E5,SC:L2ABCDEF}');
  await press('Link');
  see(/a whole label/);
  await type('Model', 'IPC-C22EP');
  await type('IP address', '١٩٢.١٦٨.١.٢٠');
  await press('Link');

  expect(serialField()).toBe('');
  await type('Serial number', '2001234567893');
  await type('IP address', '192.168.1.20');
  await press('Link');
  see(/could be a product barcode.*already in use: Position 1/);
  await press('Link anyway');

  await type('Serial number', 'b8a44f 123456');
  await press('Link');
  expect(saved().handovers).toMatchObject([
    {
      deviceSerial: '7A01B2CPAZ3D4E5',
      model: 'IPC-C22EP',
      deviceIp: '192.168.1.20',
      source: 'typed',
    },
    {deviceSerial: '2001234567893'},
    {deviceSerial: 'B8A44F123456', deviceMac: 'b8:a4:4f:12:34:56'},
  ]);
});

test('a link that cannot be stored says so, and stays at its position', async () => {
  const {saved, files} = await openHandover(buildJob(2));
  await press('Scan label');
  await holdUpCode('K12345678');
  jest.spyOn(files, 'writeText').mockRejectedValue(new Error('disk full'));
  await press('Link');
  see('Not saved');
  await press('OK');
  see('Position 1');
  dontSee(/Linked/);
  expect(saved().handovers).toEqual([]);
});

test('off Wi-Fi the network offers nothing, and says why', async () => {
  await openHandover(buildJob(1), {site: createSite({network: undefined})});
  await press('From network');
  see('Join the same Wi-Fi as the equipment');
  dontSee('No devices answered');
});
