import {changeNetwork} from '../../devices/readdress/changeNetwork';
import {shortHash} from '../../devices/readdress/loginHashes';
import {makeDevice} from '../../stand-ins/site/makeDevice';
import {createSite} from '../../stand-ins/site/site';

const login = {username: 'admin', password: 'Şifre123'};

const change = async (make: 'dahua' | 'xiongmai', password: string) => {
  const unit = makeDevice(make, '192.168.1.21', {login, dhcp: true});
  const {ip, mac, mask, gateway, speaks} = unit;
  const {stop} = await changeNetwork(createSite({devices: [unit]}), {
    device: {key: mac, ip, mac, protocols: speaks, firstSeenMs: 0},
    wanted: {ip: '192.168.1.77', mask, gateway, dhcp: false, httpPort: 8080},
    login: {...login, password},
  });
  return stop?.reason ?? `${unit.ip}:${unit.httpPort}`;
};

/** Runs on Hermes. */
export const main = async () => [
  shortHash(login.password),
  await change('dahua', login.password),
  await change('xiongmai', login.password),
  await change('dahua', 'wrong'),
];
