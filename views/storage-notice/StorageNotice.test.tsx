import {createPhoneState} from '../../stand-ins/phone';
import {dontSee, launch, pass, press, see, tab} from '../../tests/support/app';

const key = 'persist:preferences';
const unitsOf = ({store}) => store.getState().settings.units;

const chooseUnits = async name => {
  await tab('settings');
  await press(`Units: ${name}`);
  await tab('jobs');
};

const phoneInFeet = async () => {
  const {phone} = await launch();
  await chooseUnits('Feet');
  return phone;
};

/** Launches with one of the key-value calls held up or failing, until `mend` is called. */
const launchFaulty = async (phone, call, fault) => {
  let mend;
  let mended = false;
  const mending = new Promise(resolve => (mend = resolve)).then(
    () => (mended = true),
  );
  const adapt = ({platform: {keyValues}}) => {
    const real = keyValues[call];
    // The tabs show only once start-up has stopped waiting.
    queueMicrotask(() => fault === 'hangs' && jest.advanceTimersByTime(3000));
    keyValues[call] = async (...args) => {
      if (!mended && fault === 'fails') {
        throw new Error('broken');
      }
      await mending;
      return real(...args);
    };
  };
  return {...(await launch({phone, adapt})), mend};
};

test('settings outlast a restart', async () => {
  expect(unitsOf(await launch({phone: await phoneInFeet()}))).toBe('feet');
});

test('settings that cannot be read are left alone until a retry reads them', async () => {
  const phone = await phoneInFeet();
  const stored = phone.keyValues.get(key);
  const app = await launchFaulty(phone, 'getItem', 'fails');
  await tab('settings');
  await press('Theme: Dark');
  await tab('jobs');
  see(/could not read your settings/);
  expect(phone.keyValues.get(key)).toBe(stored);

  app.mend();
  await press('Retry');
  dontSee(/could not read your settings/);
  expect(unitsOf(app)).toBe('feet');
});

test('settings that are slow to read are not replaced by the defaults', async () => {
  const phone = await phoneInFeet();
  const stored = phone.keyValues.get(key);
  const app = await launchFaulty(phone, 'getItem', 'hangs');
  await pass(60000);
  await tab('jobs');
  see(/still being read/);
  expect(phone.keyValues.get(key)).toBe(stored);

  app.mend();
  await pass();
  dontSee(/still being read/);
  expect(unitsOf(app)).toBe('feet');
});

test.each([
  ['{"settings":', /settings are damaged/],
  ['', /settings are damaged/],
  [
    '{"settings":"{\\"units\\":7}","_persist":"{\\"version\\":1}"}',
    /settings are damaged/,
  ],
  ['{"_persist":"{\\"version\\":2}"}', /newer version/],
])(
  'the stored value %j is kept, even when the user starts afresh',
  async (stored, words) => {
    const phone = createPhoneState();
    phone.keyValues.set(key, stored);
    await launch({phone});
    await chooseUnits('Feet');
    see(words);
    expect(phone.keyValues.get(key)).toBe(stored);

    await press('Start with new settings');
    await press('Start with new settings');
    dontSee(words);
    expect(phone.keyValues.get(`${key}:set-aside`)).toBe(stored);
    expect(unitsOf(await launch({phone}))).toBe('feet');
  },
);

test('a write that failed is reported, and can be made again', async () => {
  const phone = createPhoneState();
  const app = await launchFaulty(phone, 'setItem', 'fails');
  await chooseUnits('Feet');
  see(/is not saved/);
  app.mend();
  await press('Retry');
  dontSee(/is not saved/);
  expect(unitsOf(await launch({phone}))).toBe('feet');
});
