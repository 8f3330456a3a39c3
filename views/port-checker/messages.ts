import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('ports', {
  title: 'Port checker',
  host: 'Host',
  'host.hint': 'A host name, an IP address or a pasted link.',
  'host.wrong':
    'Enter a host name in Latin letters or an IPv4 address, such as {example}.',
  useWanIp: 'Use my WAN IP',
  'wanIp.failed': 'WAN IP not found',
  'wanIp.private':
    'The router’s WAN address, {address}, is private: another router stands before it. Forward the ports on that one too, or put it in bridge mode.',
  'wanIp.carrierGrade':
    'The router’s WAN address, {address}, is carrier-grade: the provider shares one public address among its customers. Forwarding cannot work until the provider gives the site its own.',
  presets: 'Presets',
  common: 'Common',
  ports: 'Ports',
  'ports.hint': 'Such as {example}. {max} TCP ports at most.',
  'ports.empty': 'Enter a port or pick a preset.',
  'ports.notPort': '“{part}” is not a port or range from 1 to 65535.',
  'ports.backwards': '“{part}” runs backwards. Put the lower port first.',
  'ports.tooMany': 'Check {max} ports at most at a time.',
  run: 'Run',
  progress: 'Checked {done} of {total}',
  failed: 'The ports were not checked',
  'over.wifi': 'Checked from this phone over Wi-Fi.',
  'over.cellular': 'Checked from this phone over mobile data.',
  'over.other': 'Checked from this phone over a cable or VPN.',
  ownAddress:
    'This is the site’s own WAN IP. From inside, the result proves nothing about access from the internet. Switch Wi-Fi off and run it again.',
  maybeOwnAddress:
    'If this is the site’s own address, a check from inside proves nothing. Switch Wi-Fi off and run it again.',
  allBlocked:
    'No port answered. The host may be off or behind a firewall, or this network may not reach it.',
  port: 'Port',
  state: 'State',
  time: 'Time',
  'state.open': 'Open',
  'state.closed': 'Closed',
  'state.blocked': 'Blocked',
  legend:
    'Closed: the host refused the connection. Blocked: no reply from it within 3 seconds.',
});
