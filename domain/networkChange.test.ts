import {
  isOnPhoneSubnet,
  settingProblems,
  wantedSettings,
} from './networkChange';

const phone = {
  address: '192.168.1.150',
  mask: '255.255.255.0',
  gateway: '192.168.1.1',
};
const device = {
  ip: '192.168.1.21',
  httpPort: 80,
  tcpPort: 37777,
  onvifPort: 8899,
};
const surroundings = {device, phone, others: [{ip: '192.168.1.22'}]};
const valid = {
  ip: '192.168.1.77',
  mask: '255.255.255.0',
  gateway: '192.168.1.1',
  httpPort: 80,
  tcpPort: 37777,
};

test.each([
  [{}, {}],
  [{ip: device.ip}, {}],
  [{ip: '10.0.1.0', mask: '255.255.0.0', gateway: '10.0.0.255'}, {}],
  [{httpPort: undefined, tcpPort: undefined}, {}],
  [{ip: '192.168.1.300', gateway: undefined}, {}],
  [{ip: '192.168.1.0'}, {ip: 'network'}],
  [{ip: '192.168.1.255'}, {ip: 'broadcast'}],
  [{ip: '192.168.1.127', mask: '255.255.255.128'}, {ip: 'broadcast'}],
  [{ip: '192.168.1.255', mask: '255.255.0.0'}, {ip: 'broadcast'}],
  [{ip: '192.168.1.9', gateway: '192.168.1.9'}, {ip: 'gateway'}],
  [{ip: '192.168.1.1', gateway: '192.168.1.254'}, {ip: 'gateway'}],
  [{ip: phone.address}, {ip: 'phone'}],
  [{ip: '192.168.1.22'}, {ip: 'taken'}],
  [{ip: '127.0.0.2', gateway: '127.0.0.1'}, {ip: 'reserved'}],
  [{ip: '239.1.1.2', gateway: '239.1.1.1'}, {ip: 'reserved'}],
  [{mask: '255.0.255.0'}, {mask: 'brokenMask'}],
  [{mask: '0.0.0.0'}, {mask: 'maskSize'}],
  [{mask: '255.255.255.255'}, {mask: 'maskSize'}],
  [{gateway: '192.168.2.1'}, {gateway: 'outsideSubnet'}],
  [{gateway: '192.168.1.255'}, {gateway: 'broadcast'}],
  [{httpPort: 9000, tcpPort: 9000}, {tcpPort: 'portInUse'}],
  [{httpPort: 37777}, {httpPort: 'portInUse'}],
  [{httpPort: 37777, tcpPort: 40000}, {httpPort: 'portInUse'}],
  [{httpPort: 8899}, {httpPort: 'portInUse'}],
])('%j has the problems %j', (typed, problems) => {
  expect(settingProblems({...valid, ...typed}, surroundings)).toEqual(problems);
});

test('only a port that the user changed is wanted', () => {
  expect(wantedSettings(device, {...valid, httpPort: 8080})).toEqual({
    ...valid,
    dhcp: false,
    httpPort: 8080,
    tcpPort: undefined,
  });
});

test('a narrow mask cuts a device off even from an address that the phone counts as near', () => {
  expect(isOnPhoneSubnet(valid, phone)).toBe(true);
  expect(isOnPhoneSubnet({...valid, mask: '255.255.255.128'}, phone)).toBe(
    false,
  );
  expect(isOnPhoneSubnet({ip: '192.168.2.7', mask: '255.255.0.0'}, phone)).toBe(
    false,
  );
});
