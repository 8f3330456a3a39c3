import {launch, press, see, tab, type} from '../../tests/support/app';

const logos = files => files.paths().filter(path => path.includes('/logos/'));
const chooseLogo = async () => {
  await press('Choose logo');
  await press('Photo 1');
};

test('the details and one logo file are kept, and a new logo gets a new name', async () => {
  const {files, phone} = await launch();
  await tab('settings');
  await press('Company details');
  await type('Company name', 'Example Security ');
  await type('Email', 'office');
  await chooseLogo();
  await press('Save');
  see(/Enter an email address/);
  await type('Email', 'office@example.com');
  await press('Save');
  const [first] = logos(files);

  await press('Company details');
  await chooseLogo();
  await press('Cancel');
  await press('Discard');
  expect(logos(files)).toEqual([first]);

  await press('Company details');
  await chooseLogo();
  await press('Save');
  const {company} = (await launch({files, phone})).store.getState().settings;
  expect(company).toMatchObject({
    name: 'Example Security',
    email: 'office@example.com',
  });
  expect(logos(files)).toEqual([`/data/${company.logoUri}`]);
  expect(logos(files)).not.toEqual([first]);
});

test('if the phone cannot store new details, the earlier ones and their logo stay', async () => {
  const {app, files, phone} = await launch();
  await tab('settings');
  await press('Company details');
  await chooseLogo();
  await press('Save');

  app.platform.keyValues.setItem = () => Promise.reject(new Error('full'));
  await press('Company details');
  await press('Remove logo');
  await press('Save');
  see('Not saved');
  await press('OK');
  await press('Cancel');
  await press('Discard');
  const {company} = (await launch({files, phone})).store.getState().settings;
  expect(logos(files)).toEqual([`/data/${company.logoUri}`]);
});
