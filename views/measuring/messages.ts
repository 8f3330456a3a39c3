import {scopedMessages} from '../../helpers/messages';

export const measuring = scopedMessages('measuring', {
  latency: 'Latency',
  jitter: 'Jitter',
  loss: 'Packet loss',
  notMeasured: 'Not measured',
  at: 'Time',
  again: 'Measure again',
  done: 'Done',
  saved: 'Saved to the job.',
  notSaved: 'This reading is not saved yet.',
  nothingSaved: 'Nothing was saved',
  'fault.offline': 'The phone is offline. Connect it and try again.',
  'fault.notOnWifi': 'Join the site’s Wi-Fi and try again.',
  'fault.noGateway':
    'This Wi-Fi gave the phone no router address. Check its DHCP or the phone’s IP settings.',
  'fault.networkChanged':
    'The phone lost or changed its network on the way. Try again.',
  'fault.backgrounded':
    'The app left the screen, which spoils the timing. Keep it open and try again.',
  'fault.scanStarted':
    'A scan was started, which spoils the timing. Try again when it has ended.',
  'fault.routerUnreachable':
    'The phone has no way to the router. Switch off any VPN, join the Wi-Fi again and retry.',
  'fault.denied':
    'The phone does not let the app reach this network. Allow local network access in its settings, and switch off any VPN.',
  'fault.unknownHost':
    'That host name was not found. Check its spelling and the internet connection.',
  'fault.unreachable':
    'There is no way to that host from this network. Check the address and try again.',
  'fault.timeout':
    'The server did not answer in time. Check the internet connection and try again.',
  'fault.refused':
    'The server refused the test. Check its address, or try again later.',
  'fault.uploadRefused':
    'The server refused the upload as too large. Its owner must allow requests of 8 MB.',
  'fault.notSpeedTest':
    'Something other than a speed test server answered. If this Wi-Fi has a sign-in page, sign in first. Otherwise check the server’s address.',
  'fault.needsHttps':
    'This phone does not allow plain HTTP to that server. Use its https address.',
  'fault.serverOnSite':
    'The server is on this same network, so it cannot measure the internet line. Use one outside the site.',
  'fault.noServer': 'No speed test server is set',
  'fault.routerSilent':
    'The router did not give its WAN IP. Try again, or type the address from its status page.',
  'fault.noPublicAddress':
    'The router says it has no public address. It is offline, or behind another router or the provider’s shared address, where forwarding on it alone cannot work.',
  'fault.failed':
    'The connection failed. Check the address, and whether this Wi-Fi has a sign-in page, then try again.',
});
