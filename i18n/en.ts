// Written by `npm run messages`. Edit the messages.ts beside the screen.
export const en = {
  'ads.banner': 'Ad · Camera Survey is free, with ads.',
  'ads.choose.text': 'Choose what you get for it.',
  'ads.choose.title': 'Watch one short video',
  'ads.failed.text': 'Nothing was earned. You can try again at any time.',
  'ads.failed.title': 'The video did not finish',
  'ads.hide': 'Hide ads',
  'ads.reward.adFree': '{minutes} minutes without ads',
  'ads.reward.cleanExport': 'One PDF without the watermark',
  'app.back': 'Back',
  'app.crash.text': 'Everything that you saved is still on the phone.',
  'app.crash.title': 'This screen hit a fault',
  'app.tab.jobs': 'Jobs',
  'app.tab.scanner': 'Scanner',
  'app.tab.settings': 'Settings',
  'app.tab.tools': 'Tools',
  'common.cancel': 'Cancel',
  'common.delete': 'Delete',
  'common.edit': 'Edit',
  'common.notSaved.text':
    'The phone could not store this change. Free some space and try again. What was saved before is unchanged.',
  'common.notSaved.title': 'Not saved',
  'common.ok': 'OK',
  'common.openSettings': 'Open phone settings',
  'common.retry': 'Retry',
  'common.save': 'Save',
  'common.unknown': 'Unknown',
  'forms.discard.confirm': 'Discard',
  'forms.discard.keep': 'Keep editing',
  'forms.discard.title': 'Discard your changes?',
  'forms.notIp': 'Enter four numbers from 0 to 255, such as {example}.',
  'forms.notMac':
    'Enter the 12 hex digits of a MAC address, such as {example}.',
  'forms.notNumber': 'Enter a number.',
  'forms.notWhole': 'Enter a whole number.',
  'forms.outOfRange': 'Enter a value from {min} to {max}.',
  'forms.required': 'This is required.',
  'forms.tooLong': 'Use {max, number} characters at most.',
  'houseClip.left': 'Your reward comes in {seconds} s',
  'houseClip.slide.file-protect': 'Leave the site with a signed record.',
  'houseClip.slide.qrcode': 'Scan each label, and the next position comes up.',
  'houseClip.slide.wifi': 'One scan finds cameras of every make.',
  'houseClip.title': 'Ad',
  'issuedRecord.by.save': 'Save a copy',
  'issuedRecord.by.share': 'Share',
  'issuedRecord.exporting': 'Making the copy',
  'issuedRecord.remove': 'Remove it',
  'issuedRecord.shared': 'Last exported {time}.',
  'issuedRecord.useCredit': 'Without the watermark ({count} left)',
  'issuedRecord.watermarked': 'Exports carry a watermark.',
  'labels.aim':
    'Point the camera at the QR code or the serial barcode on the device.',
  'labels.camera.denied':
    'The app may not use the camera. Type the serial, or allow the camera in the phone’s settings.',
  'labels.camera.unavailable':
    'The camera is not available. Type the serial instead.',
  'labels.doubt.checkDigit':
    'These digits could be a product barcode, which every unit of the model shares. Compare them with the serial on the device.',
  'labels.doubt.confirm': 'Use this serial',
  'labels.doubt.macAddress':
    'This could be the MAC address. Compare it with the serial on the device.',
  'labels.doubt.materialCode':
    'Nine digits may be the material code on the box, which every unit of the model shares. Compare it with the serial on the device.',
  'labels.doubt.short':
    'This is short for a serial. Make sure that it is not the verification code or a password.',
  'labels.doubt.title': 'Is this the serial?',
  'labels.refused.appLink':
    'That is a link to an app or a web page. Use the code marked SN.',
  'labels.refused.cloudId':
    'That is a cloud ID. It gives remote access to the camera, so it is not kept. Link this device from the network or by its MAC address.',
  'labels.refused.macAddress': 'That is a MAC address. Use the code marked SN.',
  'labels.refused.productBarcode':
    'That barcode names the product, not this unit. Use the code marked SN.',
  'labels.refused.registerCode':
    'That is a cloud register code. It binds the device to an account, so it is not kept. Use the code marked SN.',
  'labels.refused.secret':
    'That seems to hold a verification code, which is a password and is not kept. Use the serial alone.',
  'labels.refused.severalLabels':
    'More than one serial is in view. Move closer, or cover the others.',
  'labels.refused.unrecognised':
    'No serial was found in that. Use the letters and digits marked SN on the label.',
  'labels.title': 'Scan label',
  'labels.torch': 'Torch',
  'labels.typeInstead': 'Type the serial',
  'line.byHand': 'Entered by hand',
  'line.download': 'Download',
  'line.form.downMbps': 'Download (Mbps)',
  'line.form.intro': 'Reports will mark these figures as entered by hand.',
  'line.form.jitterMs': 'Jitter (ms)',
  'line.form.latencyMs': 'Latency (ms)',
  'line.form.lossPct': 'Packet loss (%)',
  'line.form.title': 'Line figures',
  'line.form.upMbps': 'Upload (Mbps)',
  'line.intro':
    'Stand near the router, on the site’s Wi-Fi. The test fills the line for about 25 seconds.',
  'line.isp': 'Provider',
  'line.last': 'Last reading',
  'line.noServer':
    'Set the address of a LibreSpeed server, or run another speed test and type its figures.',
  'line.onMobile.text':
    'A test now measures the mobile network, not the site’s line, and can use several hundred megabytes.',
  'line.onMobile.title': 'The phone is on mobile data',
  'line.overMobile': 'Measured over mobile data',
  'line.setServer': 'Set a server',
  'line.stage.download': 'Measuring download…',
  'line.stage.latency': 'Measuring latency…',
  'line.stage.upload': 'Measuring upload…',
  'line.start': 'Start test',
  'line.title': 'Site measurement',
  'line.type': 'Type the figures',
  'line.upload': 'Upload',
  'link.answered': 'Answered',
  'link.channel': 'Channel',
  'link.finding': 'Looking for the router…',
  'link.hold': 'Hold the phone still, where the camera will be.',
  'link.iosNotice':
    'iPhone and iPad do not show apps the Wi-Fi signal, channel, link rate or nearby networks. The score rests on latency, jitter and loss, so it is a range. Full scoring needs Android.',
  'link.item.channel': 'channel',
  'link.item.linkRate': 'link rate',
  'link.item.signal': 'signal',
  'link.linkRate': 'Link rate',
  'link.missing': 'Not measured: {items}',
  'link.noAnswer':
    'There is no score. Either the link is dead here, or the router ignores probes. Measure beside the router to tell which.',
  'link.outOf': '{score} of 100',
  'link.probing': 'Probe {done} of {total}',
  'link.score': 'Score',
  'link.sent': 'Probes sent',
  'link.separator': '{first}, {second}',
  'link.signal': 'Signal',
  'link.stopped': 'Stopped. Nothing was saved.',
  'link.title': 'Link measurement',
  'link.verdict.cabled': 'Cabled',
  'link.verdict.fair': 'Fair',
  'link.verdict.good': 'Good',
  'link.verdict.noAnswer': 'Router did not answer',
  'link.verdict.notMeasured': 'Not measured',
  'link.verdict.poor': 'Poor',
  'measuring.again': 'Measure again',
  'measuring.at': 'Time',
  'measuring.done': 'Done',
  'measuring.fault.backgrounded':
    'The app left the screen, which spoils the timing. Keep it open and try again.',
  'measuring.fault.denied':
    'The phone does not let the app reach this network. Allow local network access in its settings, and switch off any VPN.',
  'measuring.fault.failed':
    'The connection failed. Check the network and the address, and try again.',
  'measuring.fault.networkChanged':
    'The phone lost or changed its network on the way. Try again.',
  'measuring.fault.noGateway':
    'This Wi-Fi gave the phone no router address. Check its DHCP or the phone’s IP settings.',
  'measuring.fault.noPublicAddress':
    'The router says it has no public address. It is offline, or behind another router or the provider’s shared address, where forwarding on it alone cannot work.',
  'measuring.fault.noServer': 'No speed test server is set.',
  'measuring.fault.notOnWifi': 'Join the site’s Wi-Fi and try again.',
  'measuring.fault.notSpeedTest':
    'Something other than a speed test server answered. If this Wi-Fi has a sign-in page, sign in first. Otherwise check the server’s address.',
  'measuring.fault.offline': 'The phone is offline. Connect it and try again.',
  'measuring.fault.refused':
    'The server refused the test. Check its address, or try again later.',
  'measuring.fault.routerSilent':
    'The router did not give its WAN IP. Try again, or type the address from its status page.',
  'measuring.fault.serverOnSite':
    'The server is on this same network, so it cannot measure the internet line. Use one outside the site.',
  'measuring.fault.timeout':
    'The server did not answer in time. Check the internet connection and try again.',
  'measuring.fault.unknownHost':
    'That host name was not found. Check its spelling and the internet connection.',
  'measuring.fault.unreachable':
    'There is no way to that host from this network. Check the address and try again.',
  'measuring.fault.uploadRefused':
    'The server refused the upload as too large. Its owner must allow requests of 8 MB.',
  'measuring.jitter': 'Jitter',
  'measuring.latency': 'Latency',
  'measuring.loss': 'Packet loss',
  'measuring.notMeasured': 'Not measured',
  'measuring.notSaved': 'This reading is not saved yet.',
  'measuring.nothingSaved': 'Nothing was saved',
  'measuring.saved': 'Saved to the job.',
  'reportPreview.confirm.paper':
    'Whoever has not signed here gets a line to sign on paper.',
  'reportPreview.confirm.text':
    'It gets its id and fingerprint, and can no longer be changed. A later edit makes a new revision.',
  'reportPreview.confirm.title': 'Issue this document?',
  'reportPreview.drawing': 'Drawing the pages',
  'reportPreview.issue': 'Issue',
  'reportPreview.issuing': 'Issuing',
  'reportPreview.title': 'Draft',
  'reportPreview.unreadable': 'The pages could not be shown.',
  'reports.fault.kept':
    'The stored PDF is missing or damaged. Issue a new revision.',
  'reports.fault.logo':
    'Your logo is missing or damaged. Choose it again in the company details.',
  'reports.fault.other':
    'The PDF could not be made. Free some space on the phone and try again.',
  'reports.fault.otherLayout':
    'An earlier version of the app laid this record out, so it can only be exported as it is.',
  'reports.fault.overLimit':
    'This job is past the limit for positions, photos or the length of a note.',
  'reports.fault.photo':
    'A photo of “{position}” is missing or damaged. Remove it from that position, or leave photos out.',
  'reports.fault.signed':
    'The document is no longer the one that was signed. Go back and preview it again.',
  'reports.gap.company':
    'Your company’s name is not set, so the document has no letterhead.',
  'reports.gap.company.fix': 'Enter company details',
  'reports.gap.open':
    '{count, plural, one {# position has no device yet.} other {# positions have no device yet.}}',
  'reports.gap.outcome': 'No outcome is chosen in the handover.',
  'reports.issued.header': 'Issued',
  'reports.issued.neverShared': 'Never shared',
  'reports.issued.replaced': 'Replaced',
  'reports.issued.signed': 'Signed',
  'reports.language': 'Report language',
  'reports.photos': 'Include photos',
  'reports.preparing': 'Preparing the document',
  'reports.preview': 'Preview',
  'reports.replaces': 'This will be a new revision that replaces {id}.',
  'reports.signed.clear': 'Clear the signatures',
  'reports.signed.cleared':
    'The job changed after it was signed, so the signatures were cleared. Ask for them again.',
  'reports.signed.otherOptions':
    'The signatures were given with other options, and do not cover this document.',
  'reports.signed.restore': 'Use the options that were signed',
  'reports.signer': 'Signer name',
  'reports.signer.hint': 'Who signs for the customer.',
  'reports.size': 'Expected size: {size}',
  'reports.smallPhotos': 'Smaller photos',
  'reports.smallPhotos.hint': 'Many mail servers refuse a file over {size}.',
  'reports.title': 'Reports',
  'reports.type': 'Document',
  'reports.type.acceptance': 'Acceptance record',
  'reports.type.survey': 'Survey report',
  'scanner.advice.duplicate':
    'Another device has this address. Unplug one, give the other a free address, then scan again.',
  'scanner.advice.gatewayOutside':
    'It cannot reach the internet or other subnets. Set its gateway to the router’s address.',
  'scanner.advice.linkLocal':
    'It got no address from DHCP and made one up. Check the router’s DHCP, then restart the device.',
  'scanner.advice.noAddress':
    'It is waiting for an address. Check the router’s DHCP, or set one with the maker’s tool.',
  'scanner.advice.notActivated':
    'It has no password yet. Open its web interface and set one.',
  'scanner.advice.otherSubnet':
    'It is outside the phone’s subnet, often on its factory address. Give the phone a static address in the device’s subnet, then change the device’s address.',
  'scanner.advice.probableDuplicate':
    'Two devices seem to answer from this address, but not both gave a MAC. Unplug one and scan again to be sure.',
  'scanner.again': 'Scan again',
  'scanner.changes.added': 'New',
  'scanner.changes.gone': 'Gone since the last scan',
  'scanner.changes.moved': 'Moved from {ip}',
  'scanner.changes.summary':
    'Since the last scan: {added, number} new, {moved, number} moved, {gone, number} gone',
  'scanner.count.all': '{count, plural, one {# device} other {# devices}}',
  'scanner.count.camera': '{count, plural, one {# camera} other {# cameras}}',
  'scanner.count.other': '{count, number} other',
  'scanner.count.recorder':
    '{count, plural, one {# recorder} other {# recorders}}',
  'scanner.count.unknown': '{count, number} of unknown kind',
  'scanner.csv.failed':
    'The list could not be shared. Free some space and try again.',
  'scanner.csv.share': 'Share CSV',
  'scanner.duplicates.certain': 'Devices share an IP address: {addresses}',
  'scanner.duplicates.probable':
    'Devices probably share an IP address: {addresses}',
  'scanner.empty.title': 'No devices answered',
  'scanner.end.backgrounded':
    'The scan ended when the app left the screen, so devices may be missing.',
  'scanner.end.denied':
    'The phone does not let this app use the local network. Allow it in the phone’s settings.',
  'scanner.end.failed':
    'The scan could not use the network. Turn off any VPN and join the Wi-Fi again.',
  'scanner.end.notOnWifi':
    'A scan cannot run over mobile data. The Wi-Fi needs no internet.',
  'scanner.end.notOnWifi.title': 'Join the same Wi-Fi as the equipment',
  'scanner.end.stopped': 'Scan stopped early, so devices may be missing.',
  'scanner.end.wifiLost':
    'Wi-Fi dropped during the scan, so devices may be missing. Join it again.',
  'scanner.filter.all': 'All',
  'scanner.filter.label': 'Show: {choice}',
  'scanner.filter.none': 'No device matches',
  'scanner.filter.reset': 'Show all devices',
  'scanner.filter.shown': '{shown, number} of {total, number} shown',
  'scanner.flag.duplicate': 'Duplicate IP',
  'scanner.flag.gatewayOutside': 'Gateway outside its subnet',
  'scanner.flag.linkLocal': 'Link-local address',
  'scanner.flag.noAddress': 'No IP address',
  'scanner.flag.notActivated': 'Not activated',
  'scanner.flag.otherSubnet': 'Other subnet',
  'scanner.flag.probableDuplicate': 'Probably a duplicate IP',
  'scanner.notice.deviceLimit':
    'The list stops at {max, number} devices. Scan one protocol at a time to see others.',
  'scanner.notice.multicastRefused':
    'The phone refused multicast, so each address was asked in turn. Devices on other subnets are missing unless you enter them under “Extra addresses”.',
  'scanner.notice.partlySwept':
    'This network is large, so only {range} was asked address by address. If a device is missing, enter it under “Extra addresses”.',
  'scanner.notice.portBusy':
    'Another app holds the {protocol} port, so devices on other subnets may be missing. Close other camera apps.',
  'scanner.notice.protocolFailed':
    '{protocol} could not run, so its devices may be missing. Close other camera apps and turn off any VPN.',
  'scanner.notice.sweepUnfinished':
    'Only {swept, number} of {total, number} addresses were asked in time. Choose a longer scan window.',
  'scanner.options.lastProtocol': 'At least one protocol stays on.',
  'scanner.options.protocols': 'Protocols',
  'scanner.options.seconds': '{seconds, number} s',
  'scanner.options.title': 'Scan options',
  'scanner.options.window': 'Scan window',
  'scanner.progress':
    'Scanning: {count, number} found, {seconds, number} s left',
  'scanner.range.hint':
    'For cameras on a routed VLAN: one address, {block} or {span}.',
  'scanner.range.label': 'Extra addresses',
  'scanner.range.notAnAddress': 'Enter one address, {block} or {span}.',
  'scanner.range.notPrivate':
    'Only private addresses can be scanned, such as {block}.',
  'scanner.range.tooLarge': 'Enter {max, number} addresses at most (a /22).',
  'scanner.ready.text': 'Join the site’s Wi-Fi, then tap Scan.',
  'scanner.ready.title': 'Find cameras and recorders',
  'scanner.scan': 'Scan',
  'scanner.search': 'Search IP, model, serial or MAC',
  'scanner.search.clear': 'Clear search',
  'scanner.stop': 'Stop',
  'scanner.tip.guest':
    'Guest Wi-Fi cannot reach the equipment. Join the main network.',
  'scanner.tip.ios':
    'In the phone’s settings, check that Local Network is allowed for this app.',
  'scanner.tip.onvif':
    'Hikvision ships with ONVIF off, and so do some other makes. Keep SADP on, or switch ONVIF on in the camera.',
  'scanner.tip.poe':
    'Cameras on a recorder’s own PoE ports are out of reach. Plug them into the switch.',
  'scanner.tip.power':
    'Check power and cables. A camera takes about a minute to start.',
  'scanner.tip.protocols': 'Switch on all three protocols.',
  'scanner.tip.vlan':
    'For cameras on another VLAN, enter their addresses under “Extra addresses”.',
  'scanner.title': 'Scanner',
  'scanner.unknownModel': 'Unknown model',
  'settings.about.affiliation':
    'This app is not affiliated with or endorsed by ONVIF, Dahua, Hikvision, Xiongmai or any other maker or protocol owner. Their names belong to them.',
  'settings.about.credits':
    'Reports are set in IBM Plex, © IBM Corp., under the SIL Open Font License 1.1. Icons are from Ant Design, under the MIT License. Translations are model-written.',
  'settings.about.header': 'About',
  'settings.about.version': 'Camera Survey {version} on {model}',
  'settings.ads.credits': 'PDFs without the watermark',
  'settings.ads.header': 'Ads',
  'settings.ads.minutes': '{minutes} min',
  'settings.ads.timeLeft': 'Ad-free time left',
  'settings.ads.watch': 'Watch a video',
  'settings.company.title': 'Company details',
  'settings.company.unset': 'Printed at the head of your reports',
  'settings.data.header': 'Your data',
  'settings.data.kept':
    'Jobs, photos, customer details and device passwords stay on this phone. There is no account and no server copy, and they are left out of backups. A PDF that you share is the only copy: if the phone is lost or the app removed, the rest is gone.',
  'settings.data.network':
    'The internet is used only for the speed test, the WAN IP lookup, the port check and the warranty lookup, each when you start it.',
  'settings.display.header': 'Display',
  'settings.language': 'Language',
  'settings.logins.confirm':
    'You will be asked for each one again. The devices keep their passwords.',
  'settings.logins.count':
    '{count, plural, =0 {None is saved.} one {# is saved in this phone’s keychain.} other {# are saved in this phone’s keychain.}}',
  'settings.logins.forget': 'Forget all passwords',
  'settings.logins.header': 'Device passwords',
  'settings.logins.unreadable': 'The keychain could not be read.',
  'settings.services.detail': 'Speed test and warranty lookup',
  'settings.services.intro':
    'The app comes with no server of its own. It contacts these only when you start a test or a lookup.',
  'settings.services.notAddress':
    'Enter a web address with no login or query, such as {example}.',
  'settings.services.speedTest': 'Speed test server',
  'settings.services.speedTest.hint':
    'The backend folder of a LibreSpeed server. It also gives your WAN IP and provider.',
  'settings.services.title': 'Service addresses',
  'settings.services.warranty': 'Warranty service',
  'settings.services.warranty.hint':
    'Ask your distributor for the address. It receives the serial number and nothing else.',
  'settings.system': 'System',
  'settings.theme': 'Theme',
  'settings.theme.dark': 'Dark',
  'settings.theme.light': 'Light',
  'settings.title': 'Settings',
  'settings.units': 'Units',
  'settings.units.feet': 'Feet',
  'settings.units.metres': 'Metres',
  'signature.clear': 'Start again',
  'signature.method': 'Signature',
  'signature.method.absent': 'Absent',
  'signature.method.declined': 'Declines',
  'signature.method.paper': 'On paper',
  'signature.method.screen': 'On screen',
  'signature.name': 'Name',
  'signature.pad': 'Sign here',
  'signature.pad.empty':
    'Draw the signature in the box, or choose another way.',
  'signature.pad.hint':
    'You sign the document that you have just read. Any change to it clears your signature.',
  'signature.party.customer': 'Customer',
  'signature.party.technician': 'Technician',
  'signature.unsigned': 'Sign',
  'tools.PortChecker': 'Port checker',
  'tools.PortChecker.detail': 'See which ports of a site or device are open',
  'tools.StorageCalculator': 'Storage calculator',
  'tools.StorageCalculator.detail':
    'The disk for so many days, or the days on a disk',
  'tools.WarrantyLookup': 'Warranty',
  'tools.WarrantyLookup.detail': 'Look up a serial number, typed or scanned',
  'tools.title': 'Tools',
};

export type Catalogue = Record<keyof typeof en, string>;
