/** Works the demo in any language, by message id, and checks each screen that it stops at. */
import {mkdirSync} from 'node:fs';
import {IntlMessageFormat} from 'intl-messageformat';
import {ar} from '../../i18n/ar';
import {en} from '../../i18n/en';
import {es} from '../../i18n/es';
import {ru} from '../../i18n/ru';
import {tr} from '../../i18n/tr';

const catalogues = {en, tr, ru, ar, es};

/** Runs in the page: text that is cut off, or lies outside the window. */
const clippedText = () =>
  [
    ...document.querySelectorAll(
      'main:not([hidden]) [dir=auto], main:not([hidden]) h1, [data-testid=dialog] [dir=auto], nav button',
    ),
  ]
    .filter(
      element =>
        !element.closest('[aria-hidden=true]') && element.clientWidth > 0,
    )
    .filter(element => {
      const {left, right} = element.getBoundingClientRect();
      return (
        element.scrollWidth > element.clientWidth + 1 ||
        left < -1 ||
        right > innerWidth + 1
      );
    })
    .map(element => element.textContent);

export const startTour = async (demo, options) => {
  const {locale, colorScheme, width} = options;
  const app = await demo.open(options);
  const say = (id, values = {}) =>
    new IntlMessageFormat(catalogues[locale][id], locale).format(values);
  const folder = `build/screens/${locale}-${colorScheme}-${width}`;
  mkdirSync(folder, {recursive: true});
  const clipped = [];
  let stops = 0;
  return {
    ...app,
    say,
    clipped,
    tap: id => app.press(say(id)),
    fill: (id, text) => app.type(say(id), text),
    choose: (id, option) => app.press(`${say(id)}: ${say(option)}`),
    wait: id => app.see(say(id)),
    /** Leaves a picture in build/screens, and notes any clipped text. */
    async look(name) {
      await app.page.waitForTimeout(250);
      await app.page.screenshot({
        path: `${folder}/${String(++stops).padStart(2, '0')}-${name}.png`,
      });
      clipped.push(
        ...(await app.page.evaluate(clippedText)).map(
          text => `${name}: ${text}`,
        ),
      );
    },
  };
};
