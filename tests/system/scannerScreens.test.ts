import {startDemo} from '../support/browser';

let demo;
beforeAll(async () => {
  demo = await startDemo();
});
afterAll(() => demo?.close());

describe.each(['ios', 'android'])('in Chromium as %s', os => {
  test('acceptance check 2: on mobile data only, Scan gives the Wi-Fi notice and no scan starts', async () => {
    const {press, see, shown, errors} = await demo.open({
      query: `os=${os}&wifi=off`,
    });
    await press('Scan');
    await see('Join the same Wi-Fi as the equipment');
    expect(await shown.getByRole('progressbar').count()).toBe(0);
    expect(errors).toEqual([]);
  });

  test('acceptance check 3: two devices on one IP are both flagged, under a banner', async () => {
    const {press, see, type, shown, errors} = await demo.open({
      query: `os=${os}`,
    });
    await press('Scan');
    await see('Devices share an IP address');
    await type('Search', '192.168.1.64');
    await see('2 of 22 shown');
    expect(await shown.getByText('Duplicate IP', {exact: true}).count()).toBe(
      2,
    );
    expect(errors).toEqual([]);
  });
});

test('the slider is dragged from end to end, and moves after a step', async () => {
  const {page, press, tab, shown, errors} = await demo.open();
  const slider = shown.getByRole('slider');
  const seconds = async () => {
    await page.waitForTimeout(400);
    return Number(await slider.getAttribute('aria-valuenow'));
  };
  const {x, y, width, height} = await slider.boundingBox();
  const xAt = value => x + 12 + ((width - 24) * (value - 3)) / 27;
  const drag = async to => {
    await page.mouse.move(xAt(await seconds()), y + height / 2);
    await page.mouse.down();
    await page.mouse.move(xAt(to), y + height / 2, {steps: 20});
    await page.mouse.up();
    return seconds();
  };
  expect(await seconds()).toBe(8);
  expect(await drag(36)).toBe(30);
  expect(await drag(-3)).toBe(3);
  await press('Longer scan window');
  expect(await seconds()).toBe(4);
  const dragged = await drag(20);
  expect(dragged).toBeGreaterThan(15);
  await page.setViewportSize({width: 320, height: 700});
  await tab('settings');
  await page.waitForTimeout(400);
  await tab('scanner');
  expect(await seconds()).toBe(dragged);
  expect(errors).toEqual([]);
});

test('a sign-in fills in a camera’s details', async () => {
  const {press, see, type, shown, errors} = await demo.open();
  await press('Scan');
  await type('Search', 'axis');
  await shown.getByText('192.168.1.41').click();
  await press('Sign in to read details');
  await type('Password', 'demo1234');
  await shown.getByRole('button', {name: 'Sign in', exact: true}).click();
  await see('11.11.73');
  expect(errors).toEqual([]);
});
