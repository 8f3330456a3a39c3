/** Runs the whole app on the stand-in host, under fake timers, and works it as a user does. */
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {
  ApplicationMock,
  VISIBLE_SCREEN_TEST_ID,
} from 'react-native-navigation/Mock';
import {fontFiles} from '../../platform/fonts';
import {createMemoryFiles} from '../../stand-ins/files';
import {createStandInHost} from '../../stand-ins/host';
import {createPhoneState} from '../../stand-ins/phone';
import {plainDarkroom} from '../../stand-ins/pictures';
import {createSite} from '../../stand-ins/site/site';
import {startApp} from '../../views/startApp';

let running;
afterEach(() => {
  running = undefined;
});

/** Lets `ms` of the app's time go by. */
export const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

/**
 * Pass an earlier launch's `files` and `phone` to restart the app on the same
 * phone. `adapt` may change the host before the app starts.
 */
export const launch = async ({
  os = 'android',
  locale = 'en-GB',
  phone = {...createPhoneState(), os, locale},
  site = createSite(os === 'ios' ? {radio: {}} : {}),
  files = createMemoryFiles(),
  adapt = _host => {},
} = {}) => {
  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  const host = createStandInHost({
    site,
    phone,
    files,
    darkroom: plainDarkroom(files),
    loadFont: async face =>
      new Uint8Array(readFileSync(`node_modules/${fontFiles[face]}`)),
  });
  adapt(host);
  if (running) {
    running.unmount();
  }
  const started = startApp(host);
  await pass();
  running = render(<ApplicationMock entryPoint={() => {}} />);
  await pass();
  return {...started, site, phone, files};
};

/** Queries on the dialog if one is open, else on the screen on top. */
export const shown = () => {
  const top = within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
  const dialog = top.queryByTestId('dialog');
  return dialog ? within(dialog) : top;
};

/** Direction marks and no-break spaces are left out of every comparison. */
const normalizer = text =>
  text
    .replace(/[\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();

export const allText = text => shown().queryAllByText(text, {normalizer});

const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');

const missing = what =>
  new Error(`${what} is not among: ${allText(/./).map(textOf).join(' | ')}`);

export const see = text => {
  if (allText(text).length === 0) {
    throw missing(text);
  }
};

export const dontSee = text => expect(allText(text)).toHaveLength(0);

/** The value beside a label in a list of facts. */
export const fact = label =>
  normalizer(textOf(shown().getByTestId(`fact ${label}`))).slice(label.length);

/** Waits, in the app's time, for some text to show. */
export const until = async (text, withinMs = 60000) => {
  for (let ms = 0; ms < withinMs && allText(text).length === 0; ms += 250) {
    await pass(250);
  }
  see(text);
};

const fire = async (element, event, ...data) => {
  fireEvent(element, event, ...data);
  await pass();
};

const control = name => {
  const found =
    shown().queryAllByRole(/button|radio|checkbox|switch/, {name})[0] ??
    allText(name)[0];
  if (!found) {
    throw missing(name);
  }
  return found;
};

export const press = name => fire(control(name), 'press');

export const type = (label, text) =>
  fire(shown().getByLabelText(label), 'changeText', text);

export const tab = id => fire(shown().getByTestId(`tab ${id}`), 'press');

export const back = () => fire(shown().getByTestId('back'), 'press');

export const swipeToDelete = name =>
  fire(control(name), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });

export const holdUpCode = (payload, productBarcode = false) =>
  fire(shown().getByTestId('code scanner'), 'codes', [
    {payload, productBarcode},
  ]);
