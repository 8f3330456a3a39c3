import {createPhoneState} from '../../stand-ins/phone';
import {
  dontSee,
  fact,
  launch,
  pass,
  press,
  see,
  tab,
  type,
} from '../../tests/support/app';

test('the app follows the phone’s language until another is chosen', async () => {
  await launch({locale: 'tr-TR'});
  await tab('settings');
  see('Dil');
  await press('Dil: العربية');
  see('اللغة');
  see('المشاريع');
  await press('اللغة: English');
  see('Language');
});

test('a phone language that the app lacks gives English', async () => {
  await launch({locale: 'de-DE'});
  see('Jobs');
});

test('a service address is checked, tidied, and not lost without a question', async () => {
  const {store} = await launch();
  await tab('settings');
  await press('Service addresses');
  await type('Speed test server', 'ftp://example.com');
  await press('Save');
  see(/Enter a web address/);

  await press('Cancel');
  see('Discard your changes?');
  await press('Keep editing');

  await type('Speed test server', ' Speed.Example.com:٨٠٨٠/backend/ ');
  await press('Save');
  see('Display');
  expect(store.getState().settings.speedTestAddress).toBe(
    'https://speed.example.com:8080/backend',
  );
});

test('saved device passwords can be forgotten', async () => {
  const phone = createPhoneState();
  phone.keychain.set('44:47:cc:00:00:31', {username: 'admin', password: 'x'});
  await launch({phone});
  await tab('settings');
  see(/1 is saved/);
  await press('Forget all passwords');
  await press('Forget all passwords');
  expect(phone.keychain.size).toBe(0);
  dontSee('Forget all passwords');
});

test('a video hides the ads for 30 minutes', async () => {
  await launch();
  await press('Hide ads');
  await press('30 minutes without ads');
  await pass(7000);
  dontSee('Hide ads');
  await tab('settings');
  expect(fact('Ad-free time left')).toBe('30 min');

  await pass(29 * 60_000);
  expect(fact('Ad-free time left')).toBe('1 min');
  await pass(60_000);
  await tab('scanner');
  see('Hide ads');
});
