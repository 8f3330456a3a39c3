import {createServices} from '../../services/createServices';
import {labelOf, labelSecret} from '../../stand-ins/labels';
import {
  dontSee,
  fact,
  holdUpCode,
  launch,
  press,
  see,
  shown,
  tab,
  type,
  until,
} from '../../tests/support/app';

const open = async options => {
  const started = await launch(options);
  await tab('tools');
  await press('Warranty');
  const unit = maker =>
    started.site.state.devices.find(
      device => device.maker === maker && device.kind === 'camera',
    );
  return {
    ...started,
    unit,
    find: jest.spyOn(started.app.services.warranty, 'find'),
  };
};

const lookUp = async text => {
  await type('Serial number', text);
  await press('Look up');
};

test('a typed serial is found, however it is spelled', async () => {
  const {unit, find} = await open();
  const {serial, model} = unit('Dahua');
  await lookUp(` ${serial.toLowerCase().replace('9', '٩')} `);
  await until('Under warranty');
  expect([fact('End date'), fact('Model')]).toEqual(['2028-06-30', model]);
  expect(find.mock.calls[0][0]).toBe(serial);

  await type('Serial number', 'K');
  dontSee('Under warranty');
  await lookUp('K00000001');
  await until('Not found');
  dontSee('Retry');
});

test('a scanned label is looked up at once', async () => {
  const {unit} = await open();
  await press('Scan label');
  await holdUpCode(labelOf(unit('Uniview')));
  await until('Warranty expired');
});

test.each([
  ['Dahua', label => label],
  ['Hikvision', label => label],
  ['Hikvision', label => label.replace(/\r/g, ' ')],
])(
  'of a pasted %s label only the serial is sent and kept',
  async (maker, paste) => {
    const {unit, find} = await open();
    await lookUp(paste(labelOf(unit(maker))));
    await until('Under warranty');
    const [[sent]] = find.mock.calls;
    expect(unit(maker).serial).toContain(sent);
    expect(shown().getByLabelText('Serial number').props.value).toBe(sent);
  },
);

test('what may be a password is not sent unasked', async () => {
  const {find} = await open();
  await lookUp(' ');
  see('This is required.');
  await lookUp(`K12345678 ${labelSecret}`);
  see(/verification code/);
  await lookUp('AB12CD3');
  see('Is this the serial?');
  await press('Cancel');
  expect(find).not.toHaveBeenCalled();
});

test('offline gives a retry, never “not found”', async () => {
  const {site, unit} = await open();
  site.change({route: 'none'});
  await lookUp(unit('Dahua').serial);
  await until('The warranty service is not answering');
  site.change({route: 'wifi'});
  await press('Retry');
  await until('Under warranty');
});

test('with no service set, the real client says so and leads to the address', async () => {
  const request = jest.fn(async () => ({
    status: 404,
    headers: {},
    text: 'Not found',
  }));
  await open({
    adapt(host) {
      host.platform.http = {request};
      host.createServices = createServices;
    },
  });
  await lookUp('K12345678');
  await until('No warranty service is set');
  expect(request).not.toHaveBeenCalled();

  await press('Set the service address');
  await type('Warranty service', 'warranty.example.com');
  await press('Save');
  await press('Look up');
  await until('The answer was not understood');
  expect(request.mock.calls[0][0].url).toBe(
    'https://warranty.example.com/warranty?serial=K12345678',
  );
});
