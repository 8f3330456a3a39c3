import {runOnHermes} from '../support/hermes';

test('both DVRIPs change a stand-in device on Hermes', async () => {
  const printed = await runOnHermes('tests/system/readdress.entry.ts');
  expect(JSON.parse(printed)).toEqual([
    'MTMK4a1P',
    '192.168.1.77:8080',
    '192.168.1.77:8080',
    'wrongPassword',
  ]);
}, 600000);
