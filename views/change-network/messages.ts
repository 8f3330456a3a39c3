import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('changeNetwork', {
  title: 'Network settings',
  review: 'Review',
  'setting.ip': 'IP address',
  'setting.mask': 'Subnet mask',
  'setting.gateway': 'Gateway',
  'setting.dhcp': 'DHCP',
  'setting.httpPort': 'HTTP port',
  'setting.tcpPort': 'TCP port',
  'ip.hint':
    'Choose one that the router does not hand out. Only scanned devices are checked for it.',
  'port.hint': 'Leave it empty to keep the device’s own.',
  login: 'Device login',
  'password.hint':
    'Sent once, after you confirm. Wrong passwords can lock the device for 30 minutes.',
  'password.refused':
    'The device refused this login. Type it again before another try.',
  'problem.brokenMask':
    'A mask has no gaps in its ones. The usual one is {example}.',
  'problem.maskSize':
    'This mask makes no usable subnet. The usual one is {example}.',
  'problem.reserved':
    'This address is reserved and cannot be given to a device.',
  'problem.network': 'This is the subnet’s network address.',
  'problem.broadcast': 'This is the subnet’s broadcast address.',
  'problem.gateway': 'This is the gateway’s address.',
  'problem.phone': 'This is the phone’s own address.',
  'problem.taken': 'Another device in the scan has this address.',
  'problem.outsideSubnet':
    'The gateway must be inside the subnet of the new address.',
  'problem.portInUse':
    'Another of the device’s services has this port. Choose a different one.',
  onlyXiongmai:
    'This device was not found over DHIP, so it can be changed here only if it runs Xiongmai firmware. That shows after you confirm.',
  sharedIp:
    'Another device also has {ip} and may answer in this one’s place. If so, nothing is changed: unplug the other one and try again.',
  before: 'Before',
  after: 'After',
  wanted: 'Wanted',
  now: 'Now',
  on: 'On',
  off: 'Off',
  kept: 'Unchanged',
  dhcpGoesOff:
    'DHCP will be off, so the device keeps this address until someone changes it.',
  dhcpUnknown:
    'The device did not say whether DHCP is on. Check in its web interface that it is off.',
  staysOnSubnet: 'The new address is on the phone’s subnet.',
  leavesSubnet:
    'The new address is outside the phone’s subnet ({subnet}). The phone may not reach the device again, nor undo this.',
  hiddenPort:
    'A scan does not show this device’s TCP port. After the next scan, only its web interface can change it again.',
  confirm: 'Confirm',
  sending: 'Sending to the device…',
  checking: 'Sent, not confirmed yet. Looking for the device…',
  stop: 'Stop',
  done: 'Done',
  close: 'Close',
  stillShared: 'Another device also answers at {ip}.',
  lookAgain: 'Look again',
  backToForm: 'Back to the form',
  openWeb: 'Open web interface',
  rightDevice: 'This is the right device',
  unchanged: 'Nothing was changed.',
  code: 'Code from the device: {code}',
  'verdict.applied': 'Settings changed',
  'verdictText.applied':
    'If a recorder uses this device, give it the new address and ports too.',
  'verdict.partlyApplied': 'Partly applied',
  'verdictText.partlyApplied':
    'The device took only some of the settings. The table shows what it has now.',
  'verdict.notApplied': 'Not applied',
  'verdictText.notApplied':
    'The device does not have the new settings. The table shows what it has now.',
  'verdict.unconfirmed': 'Sent, not confirmed',
  'verdictText.unconfirmed':
    'The device has not shown the new settings. It may be restarting, or on a subnet that the phone cannot hear. Treat both the old and the new address as taken.',
  'verdict.restartNeeded': 'Restart needed',
  'verdictText.restartNeeded':
    'Some settings take effect only after a restart. Switch the device off and on, then scan again.',
  'stop.otherMake': 'This make cannot be changed here',
  'stopText.otherMake':
    'Devices found over SADP do not speak DVRIP. Change the address in the device’s web interface.',
  'stop.notActivated': 'The device is not activated',
  'stopText.notActivated':
    'It has no password yet. Set one in its web interface, then scan again.',
  'stop.notOnWifi': 'Not on Wi-Fi',
  'stopText.notOnWifi': 'Join the same Wi-Fi as the equipment.',
  'stop.outOfReach': 'The device is out of reach',
  'stopText.outOfReach':
    'The phone cannot connect to {ip}. If that is on another subnet, give the phone a static address there in its Wi-Fi settings, then scan again.',
  'stop.portClosed': 'DVRIP is not available',
  'stopText.portClosed':
    'TCP port {detail} is closed, so no password was sent. Use the device’s web interface.',
  'stop.unsupported': 'This firmware is not supported',
  'stopText.unsupported':
    'The device answered in a way that the app does not understand. Use its web interface.',
  'stop.timeout': 'The device did not answer',
  'stopText.timeout':
    'The connection closed, or 10 seconds passed. Check the device’s power and cable.',
  'stop.wrongPassword': 'Wrong username or password',
  'stopText.wrongPassword':
    'It was tried once. A few more wrong tries can lock the device for 30 minutes.',
  'stop.locked': 'The account is locked',
  'stopText.locked':
    'There were too many wrong passwords. Wait 30 minutes: each try can make the lock last longer.',
  'stop.loginRefused': 'The login was refused',
  'stopText.loginRefused':
    'The device gave no known reason. Check the login in its web interface.',
  'stop.busy': 'This user is already logged in',
  'stopText.busy': 'Close other programs that use this login, then try again.',
  'stop.noPermission': 'This user may not change the network',
  'stopText.noPermission': 'Use an administrator’s login.',
  'stop.otherDevice': 'Another device answered',
  'stopText.otherDevice':
    'The unit at {ip} has MAC {detail}, which is not the one you chose. Unplug it, or scan again.',
  'stop.unidentified': 'Is this the right device?',
  'stopText.unidentified':
    'The scan gave no certain MAC. The unit at {ip} has {detail}. Compare that with the label before you go on.',
  'stop.portInUse': 'The port is in use',
  'stopText.portInUse':
    'Another of the device’s services has port {detail}. Choose a different one.',
  'stop.refused': 'The device refused the request',
  'stopText.refused':
    'Some firmware takes new ports only from 1025 up. Try other values, or use its web interface.',
  'stop.ignored': 'The device kept an old value',
  'stopText.ignored':
    'Nothing after that setting was sent. Try another value, or use its web interface.',
});
