import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('scanner', {
  title: 'Scanner',
  scan: 'Scan',
  stop: 'Stop',
  again: 'Scan again',
  progress: 'Scanning: {count, number} found, {seconds, number} s left',
  listening: 'Listening for devices',
  unknownModel: 'Unknown model',

  'options.protocols': 'Protocols',
  'options.lastProtocol': 'At least one protocol stays on.',
  'options.window': 'Scan window',
  'options.seconds': '{seconds, number} s',
  'options.shorter': 'Shorter scan window',
  'options.longer': 'Longer scan window',
  'options.short': 'Options',
  'options.protocol': 'Scan over {protocol}',
  'range.label': 'Extra addresses',
  'range.hint': 'For cameras on a routed VLAN: one address, {block} or {span}.',
  'range.notAnAddress': 'Enter one address, {block} or {span}.',
  'range.notPrivate': 'Only private addresses can be scanned, such as {block}.',
  'range.tooLarge': 'Enter {max, number} addresses at most (a /22).',

  'ready.title': 'Find cameras and recorders',
  'ready.text': 'Join the site’s Wi-Fi, then tap Scan.',
  'empty.title': 'No devices answered',
  'empty.hindered': 'What else to check',
  'tip.protocols': 'Switch on all three protocols.',
  'tip.power':
    'Check power and cables. A camera takes about a minute to start.',
  'tip.guest': 'Guest Wi-Fi cannot reach the equipment. Join the main network.',
  'tip.poe':
    'Cameras on a recorder’s own PoE ports are out of reach. Plug them into the switch.',
  'tip.onvif':
    'Hikvision ships with ONVIF off, and so do some other makes. Keep SADP on, or switch ONVIF on in the camera.',
  'tip.vlan':
    'For cameras on another VLAN, enter their addresses under “Extra addresses”.',
  'tip.ios':
    'In the phone’s settings, check that Local Network is allowed for this app.',

  search: 'Search',
  'search.hint': 'IP, model, serial or MAC',
  'search.clear': 'Clear search',
  'filter.all': 'All',
  'filter.label': 'Show: {choice}',
  'filter.none': 'No device matches',
  'filter.reset': 'Show all devices',
  'filter.shown': '{shown, number} of {total, number} shown',

  'count.all': '{count, plural, one {# device} other {# devices}}',
  'count.camera': '{count, plural, one {# camera} other {# cameras}}',
  'count.recorder': '{count, plural, one {# recorder} other {# recorders}}',
  'count.other': '{count, number} other',
  'count.unknown': '{count, number} of unknown kind',

  'duplicates.certain': 'Devices share an IP address: {addresses}',
  'duplicates.probable': 'Devices probably share an IP address: {addresses}',

  'changes.summary':
    'Since the last scan: {added, number} new, {moved, number} moved, {gone, number} gone',
  'changes.added': 'New',
  'changes.moved': 'Moved from {ip}',
  'changes.gone': 'Gone since the last scan',

  'csv.share': 'Share CSV',
  'csv.failed': 'The list could not be shared. Free some space and try again.',

  'end.stopped': 'Scan stopped early, so devices may be missing.',
  'end.notOnWifi.title': 'Join the same Wi-Fi as the equipment',
  'end.notOnWifi':
    'A scan cannot run over mobile data. The Wi-Fi needs no internet.',
  'end.wifiLost':
    'Wi-Fi dropped during the scan, so devices may be missing. Join it again.',
  'end.backgrounded':
    'The scan ended when the app left the screen, so devices may be missing.',
  'end.denied':
    'The phone does not let this app use the local network. Allow it in the phone’s settings.',
  'end.failed':
    'The scan could not use the network. Turn off any VPN and join the Wi-Fi again.',
  'notice.portBusy':
    'Another app holds the {protocol} port, so devices on other subnets may be missing. Close other camera apps.',
  'notice.protocolFailed':
    '{protocol} could not run, so its devices may be missing. Close other camera apps and turn off any VPN.',
  'notice.multicastRefused':
    'The phone refused multicast, so each address was asked in turn. Devices on other subnets are missing unless you enter them under “Extra addresses”.',
  'notice.partlySwept':
    'This network is large, so only {range} was asked address by address. If a device is missing, enter it under “Extra addresses”.',
  'notice.sweepUnfinished':
    'Only {swept, number} of {total, number} addresses were asked in time. Choose a longer scan window.',
  'notice.stillArriving':
    'New devices were still answering at the end, so some may be missing. Choose a longer scan window.',
  'notice.deviceLimit':
    'The list stops at {max, number} devices. Scan one protocol at a time to see others.',

  'field.ip': 'IP address',
  'field.mac': 'MAC',
  'field.maker': 'Maker',
  'field.model': 'Model',
  'field.name': 'Name',
  'field.kind': 'Kind',
  'field.serial': 'Serial number',
  'field.firmware': 'Firmware',
  'field.httpPort': 'HTTP port',
  'field.tcpPort': 'TCP port',
  'field.onvifPort': 'ONVIF port',
  'field.protocols': 'Found over',
  'field.mask': 'Subnet mask',
  'field.gateway': 'Gateway',
  'field.dhcp': 'DHCP',
  'field.activated': 'Activated',
  'word.camera': 'Camera',
  'word.recorder': 'Recorder',
  'word.other': 'Other',
  'word.yes': 'Yes',
  'word.no': 'No',
  'word.inferred': 'inferred',
  'word.notes': 'Notes',

  'flag.duplicate': 'Duplicate IP',
  'flag.probableDuplicate': 'Probably a duplicate IP',
  'flag.notActivated': 'Not activated',
  'flag.noAddress': 'No IP address',
  'flag.linkLocal': 'Link-local address',
  'flag.otherSubnet': 'Other subnet',
  'flag.gatewayOutside': 'Gateway outside its subnet',
  'advice.duplicate':
    'Another device has this address. Unplug one, give the other a free address, then scan again.',
  'advice.probableDuplicate':
    'Two devices seem to answer from this address, but at least one gave no MAC. Unplug one and scan again to be sure.',
  'advice.notActivated':
    'It has no password yet. Open its web interface and set one.',
  'advice.noAddress':
    'It is waiting for an address. Check the router’s DHCP, or set one with the maker’s tool.',
  'advice.linkLocal':
    'It got no address from DHCP and made one up. Check the router’s DHCP, then restart the device.',
  'advice.otherSubnet':
    'It is outside the phone’s subnet, often on its factory address. Give the phone a static address in the device’s subnet, then change the device’s address.',
  'advice.gatewayOutside':
    'It cannot reach the internet or other subnets. Set its gateway to the router’s address.',
});
