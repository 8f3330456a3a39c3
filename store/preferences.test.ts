import {createPhoneState} from '../stand-ins/phone';
import {startStore} from '../tests/support/store';
import {retryPreferences} from './preferencesSlice';
import {settingsChanged} from './settings';

test.each([
  ['could not be read back', {watermarkCredits: NaN}],
  ['are too large for Android', {speedTestAddress: 'x'.repeat(400000)}],
])('preferences that %s do not replace the stored ones', async (_, change) => {
  const phone = createPhoneState();
  const store = await startStore(undefined, phone);
  for (const changed of [{units: 'feet'}, change]) {
    store.dispatch(settingsChanged(changed));
    await store.dispatch(retryPreferences());
  }
  expect(store.getState().preferences.problem).toBe('notSaved');
  expect(
    (await startStore(undefined, phone)).getState().settings,
  ).toMatchObject({units: 'feet', watermarkCredits: 0, speedTestAddress: ''});
});
