const {execFileSync, spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const {chromium} = require('playwright-core');

const bin = path.join(__dirname, '../../desktop/bin.js');

/** Serves the demo on a free loopback port, and starts Chromium for it. */
const startDemo = async () => {
  const server = spawn(process.execPath, [bin, 'demo', '--port', '0'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [printed] = await Promise.race([
    once(server.stdout, 'data'),
    once(server, 'exit'),
  ]);
  const url = /http\S+/.exec(printed)?.[0];
  if (!url) {
    throw new Error('The demo did not start.');
  }
  process.once('exit', () => server.kill());
  const browser = await chromium.launch({
    executablePath:
      process.env.CHROMIUM ??
      execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim(),
    args: [
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });

  /** Opens the app as on a new phone. `query` may be `os=ios` or `wifi=off`. */
  const open = async ({
    locale = 'en',
    colorScheme = 'light',
    width = 390,
    height = 800,
    query = '',
  } = {}) => {
    const page = await browser.newPage({
      locale,
      colorScheme,
      viewport: {width, height},
    });
    page.setDefaultTimeout(30000);
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await page.goto(`${url}?${query}`);
    const shown = page
      .locator('main:not([hidden]), [data-testid=dialog]')
      .last();
    return {
      page,
      errors,
      /** The dialog if one is open, else the screen on top. */
      shown,
      tab: id => page.getByTestId(`tab ${id}`).click(),
      back: () => shown.getByTestId('back').click(),
      press: name =>
        shown
          .getByLabel(name, {exact: true})
          .or(shown.getByText(name, {exact: true}))
          .and(shown.locator('button, button *, [tabindex], [tabindex] *'))
          .first()
          .click(),
      type: (label, text) => shown.getByLabel(label, {exact: true}).fill(text),
      see: text => shown.getByText(text).first().waitFor(),
    };
  };

  const close = async () => {
    await browser.close();
    server.kill();
  };
  return {open, close};
};

module.exports = {startDemo};
