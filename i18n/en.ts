// Written by `npm run messages`. Edit the messages.ts beside the screen.
export const en = {
  'acceptance.against.defects': 'Open defects: {count, number}',
  'acceptance.against.failed': 'Failed checks: {count, number}',
  'acceptance.against.open': 'Open positions: {count, number}',
  'acceptance.against.title': '“Accepted with reservations” may fit better',
  'acceptance.check.clock': 'Date and time are correct',
  'acceptance.check.night': 'Night image',
  'acceptance.check.passwords': 'Passwords handed over',
  'acceptance.check.playback': 'Recordings play back',
  'acceptance.check.recording': 'Recording',
  'acceptance.check.remoteView': 'Remote view works',
  'acceptance.check.training': 'Customer trained',
  'acceptance.check.view': 'View',
  'acceptance.checksHint':
    'With no result, the record says “Not checked”. Tap a result again to clear it.',
  'acceptance.decision': 'The customer’s decision',
  'acceptance.decision.clear': 'Clear the outcome',
  'acceptance.defect.add': 'Add defect',
  'acceptance.defect.delete': 'Delete this defect?',
  'acceptance.defect.description': 'What is wrong',
  'acceptance.defect.due': 'Due {day}',
  'acceptance.defect.dueDate': 'To be fixed by',
  'acceptance.defect.general':
    'Concerns the whole system. To tie a defect to one camera, add it from that position.',
  'acceptance.defect.position': 'Position: {position}',
  'acceptance.defect.title': 'Defect',
  'acceptance.defects': 'Defects',
  'acceptance.guarantee': 'Guarantee',
  'acceptance.guaranteeStart': 'Guarantee start',
  'acceptance.outcome': 'Outcome',
  'acceptance.outcome.accepted': 'Accepted',
  'acceptance.outcome.notAccepted': 'Not accepted',
  'acceptance.outcome.withReservations': 'Accepted with reservations',
  'acceptance.result.fail': 'Fail',
  'acceptance.result.notApplicable': 'Not applicable',
  'acceptance.result.pass': 'Pass',
  'acceptance.systemChecks': 'System checks',
  'acceptance.title': 'Checks and outcome',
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
  'changeNetwork.after': 'After',
  'changeNetwork.backToForm': 'Back to the form',
  'changeNetwork.before': 'Before',
  'changeNetwork.checking': 'Sent, not confirmed yet. Looking for the device…',
  'changeNetwork.close': 'Close',
  'changeNetwork.code': 'Code from the device: {code}',
  'changeNetwork.confirm': 'Confirm',
  'changeNetwork.dhcpGoesOff':
    'DHCP will be off, so the device keeps this address until someone changes it.',
  'changeNetwork.dhcpUnknown':
    'The device did not say whether DHCP is on. Check in its web interface that it is off.',
  'changeNetwork.done': 'Done',
  'changeNetwork.hiddenPort':
    'A scan does not show this device’s TCP port. After the next scan, only its web interface can change it again.',
  'changeNetwork.ip.hint':
    'Choose one that the router does not hand out. Only scanned devices are checked for it.',
  'changeNetwork.kept': 'Unchanged',
  'changeNetwork.leavesSubnet':
    'The new address is outside the phone’s subnet ({subnet}). The phone may not reach the device again, nor undo this.',
  'changeNetwork.login': 'Device login',
  'changeNetwork.lookAgain': 'Look again',
  'changeNetwork.now': 'Now',
  'changeNetwork.off': 'Off',
  'changeNetwork.on': 'On',
  'changeNetwork.onlyXiongmai':
    'This device was not found over DHIP, so it can be changed here only if it runs Xiongmai firmware. That shows after you confirm.',
  'changeNetwork.openWeb': 'Open web interface',
  'changeNetwork.password.hint':
    'Sent once, after you confirm. Wrong passwords can lock the device for 30 minutes.',
  'changeNetwork.password.refused':
    'The device refused this login. Type it again before another try.',
  'changeNetwork.port.hint': 'Leave it empty to keep the device’s own.',
  'changeNetwork.problem.broadcast': 'This is the subnet’s broadcast address.',
  'changeNetwork.problem.brokenMask':
    'A mask has no gaps in its ones. The usual one is {example}.',
  'changeNetwork.problem.gateway': 'This is the gateway’s address.',
  'changeNetwork.problem.maskSize':
    'This mask makes no usable subnet. The usual one is {example}.',
  'changeNetwork.problem.network': 'This is the subnet’s network address.',
  'changeNetwork.problem.outsideSubnet':
    'The gateway must be inside the subnet of the new address.',
  'changeNetwork.problem.phone': 'This is the phone’s own address.',
  'changeNetwork.problem.portInUse':
    'Another of the device’s services has this port. Choose a different one.',
  'changeNetwork.problem.reserved':
    'This address is reserved and cannot be given to a device.',
  'changeNetwork.problem.taken': 'Another device in the scan has this address.',
  'changeNetwork.review': 'Review',
  'changeNetwork.rightDevice': 'This is the right device',
  'changeNetwork.sending': 'Sending to the device…',
  'changeNetwork.setting.dhcp': 'DHCP',
  'changeNetwork.setting.gateway': 'Gateway',
  'changeNetwork.setting.httpPort': 'HTTP port',
  'changeNetwork.setting.ip': 'IP address',
  'changeNetwork.setting.mask': 'Subnet mask',
  'changeNetwork.setting.tcpPort': 'TCP port',
  'changeNetwork.sharedIp':
    'Another device also has {ip} and may answer in this one’s place. If so, nothing is changed: unplug the other one and try again.',
  'changeNetwork.staysOnSubnet': 'The new address is on the phone’s subnet.',
  'changeNetwork.stillShared': 'Another device also answers at {ip}.',
  'changeNetwork.stop': 'Stop',
  'changeNetwork.stop.busy': 'This user is already logged in',
  'changeNetwork.stop.ignored': 'The device kept an old value',
  'changeNetwork.stop.locked': 'The account is locked',
  'changeNetwork.stop.loginRefused': 'The login was refused',
  'changeNetwork.stop.noPermission': 'This user may not change the network',
  'changeNetwork.stop.notActivated': 'The device is not activated',
  'changeNetwork.stop.notOnWifi': 'Not on Wi-Fi',
  'changeNetwork.stop.otherDevice': 'Another device answered',
  'changeNetwork.stop.otherMake': 'This make cannot be changed here',
  'changeNetwork.stop.outOfReach': 'The device is out of reach',
  'changeNetwork.stop.portClosed': 'DVRIP is not available',
  'changeNetwork.stop.portInUse': 'The port is in use',
  'changeNetwork.stop.refused': 'The device refused the request',
  'changeNetwork.stop.timeout': 'The device did not answer',
  'changeNetwork.stop.unidentified': 'Is this the right device?',
  'changeNetwork.stop.unsupported': 'This firmware is not supported',
  'changeNetwork.stop.wrongPassword': 'Wrong username or password',
  'changeNetwork.stopText.busy':
    'Close other programs that use this login, then try again.',
  'changeNetwork.stopText.ignored':
    'Nothing after that setting was sent. Try another value, or use its web interface.',
  'changeNetwork.stopText.locked':
    'There were too many wrong passwords. Wait 30 minutes: each try can make the lock last longer.',
  'changeNetwork.stopText.loginRefused':
    'The device gave no known reason. Check the login in its web interface.',
  'changeNetwork.stopText.noPermission': 'Use an administrator’s login.',
  'changeNetwork.stopText.notActivated':
    'It has no password yet. Set one in its web interface, then scan again.',
  'changeNetwork.stopText.notOnWifi': 'Join the same Wi-Fi as the equipment.',
  'changeNetwork.stopText.otherDevice':
    'The unit at {ip} has MAC {detail}, which is not the one you chose. Unplug it, or scan again.',
  'changeNetwork.stopText.otherMake':
    'Devices found over SADP do not speak DVRIP. Change the address in the device’s web interface.',
  'changeNetwork.stopText.outOfReach':
    'The phone cannot connect to {ip}. If that is on another subnet, give the phone a static address there in its Wi-Fi settings, then scan again.',
  'changeNetwork.stopText.portClosed':
    'TCP port {detail} is closed, so no password was sent. Use the device’s web interface.',
  'changeNetwork.stopText.portInUse':
    'Another of the device’s services has port {detail}. Choose a different one.',
  'changeNetwork.stopText.refused':
    'Some firmware takes new ports only from 1025 up. Try other values, or use its web interface.',
  'changeNetwork.stopText.timeout':
    'The connection closed, or 10 seconds passed. Check the device’s power and cable.',
  'changeNetwork.stopText.unidentified':
    'The scan gave no certain MAC. The unit at {ip} has {detail}. Compare that with the label before you go on.',
  'changeNetwork.stopText.unsupported':
    'The device answered in a way that the app does not understand. Use its web interface.',
  'changeNetwork.stopText.wrongPassword':
    'It was tried once. A few more wrong tries can lock the device for 30 minutes.',
  'changeNetwork.title': 'Network settings',
  'changeNetwork.unchanged': 'Nothing was changed.',
  'changeNetwork.verdict.applied': 'Settings changed',
  'changeNetwork.verdict.notApplied': 'Not applied',
  'changeNetwork.verdict.partlyApplied': 'Partly applied',
  'changeNetwork.verdict.restartNeeded': 'Restart needed',
  'changeNetwork.verdict.unconfirmed': 'Sent, not confirmed',
  'changeNetwork.verdictText.applied':
    'If a recorder uses this device, give it the new address and ports too.',
  'changeNetwork.verdictText.notApplied':
    'The device does not have the new settings. The table shows what it has now.',
  'changeNetwork.verdictText.partlyApplied':
    'The device took only some of the settings. The table shows what it has now.',
  'changeNetwork.verdictText.restartNeeded':
    'Some settings take effect only after a restart. Switch the device off and on, then scan again.',
  'changeNetwork.verdictText.unconfirmed':
    'The device has not shown the new settings. It may be restarting, or on a subnet that the phone cannot hear. Treat both the old and the new address as taken.',
  'changeNetwork.wanted': 'Wanted',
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
  'company.address': 'Address',
  'company.email': 'Email',
  'company.email.wrong': 'Enter an email address, such as {example}.',
  'company.intro':
    'These are printed at the head of every report that you issue from now on.',
  'company.logo': 'Logo',
  'company.logo.choose': 'Choose logo',
  'company.logo.remove': 'Remove logo',
  'company.name': 'Company name',
  'company.phone': 'Phone',
  'company.title': 'Company details',
  'date.choose': 'Choose a date',
  'date.clear': 'Clear',
  'device.advertisedHost': 'Advertised address',
  'device.changeNetwork': 'Change network settings',
  'device.copied': 'Copied',
  'device.copy': 'Copy',
  'device.endpoint': 'ONVIF endpoint',
  'device.identity': 'Identity',
  'device.inferred':
    'The MAC was worked out from the ONVIF endpoint. Check it against the label.',
  'device.network': 'Network',
  'device.portCheck': 'Port check',
  'device.rescan': 'Rescan this device',
  'device.rescan.found': 'The device answered at {ip}.',
  'device.rescan.silent':
    'The device did not answer. Check its power and cable. The details here are from before.',
  'device.signIn': 'Sign in to read details',
  'device.signIn.duplicate':
    'Details cannot be read while another device has this address.',
  'device.signIn.unreachable':
    'Details can be read once the phone and the device are on one subnet.',
  'device.unlisted':
    'The latest scan did not list this device. The details here are from before.',
  'device.web': 'Open web interface',
  'equipment.add': 'Add equipment',
  'equipment.delete': 'Remove this from the list?',
  'equipment.empty.text':
    'Add the recorder, its disks and the switches, so that the record lists them.',
  'equipment.empty.title': 'No equipment listed',
  'equipment.form': 'Equipment',
  'equipment.kind': 'Kind',
  'equipment.notes': 'Notes',
  'equipment.question': 'Save this equipment?',
  'equipment.saveAnyway': 'Save anyway',
  'equipment.title': 'Other equipment',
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
  'handover.check.at': 'Last checked {at}',
  'handover.check.noneSeen.keep': 'Keep the earlier results',
  'handover.check.noneSeen.record': 'Record it',
  'handover.check.noneSeen.text':
    'Some were seen last time. Is the phone on the site’s Wi-Fi? Recording this replaces the earlier results.',
  'handover.check.noneSeen.title': 'None of the linked devices answered',
  'handover.check.notRecorded':
    'The scan did not run in full, so nothing was recorded.',
  'handover.check.start': 'Check against the network',
  'handover.check.stop': 'Stop',
  'handover.checked': 'Checked: {done, number} of {total, number}',
  'handover.empty.text':
    'Go back and add a point for each camera. Then link the installed devices here.',
  'handover.empty.title': 'No positions yet',
  'handover.equipmentCount': 'Listed: {count, number}',
  'handover.equipmentHint': 'Recorder, disks, switches',
  'handover.noOutcome': 'No outcome yet',
  'handover.positions': 'Positions',
  'handover.progress': 'Positions done: {done, number} of {total, number}',
  'handover.reports': 'Reports',
  'handover.status.installed': 'Installed',
  'handover.status.leftOut': 'Left out',
  'handover.status.open': 'Open',
  'handover.title': 'Handover',
  'handover.type': 'Type',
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
  'jobEditor.address': 'Address',
  'jobEditor.cameraModel': 'Camera model',
  'jobEditor.cameraModel.hint': 'Any position can have a different one.',
  'jobEditor.customer': 'Customer',
  'jobEditor.headroomPct.hint': 'Extra for busy scenes, rain and night noise.',
  'jobEditor.method.cloud': 'Cloud',
  'jobEditor.method.dvr': 'DVR',
  'jobEditor.method.nvr': 'NVR',
  'jobEditor.method.sdCard': 'SD card',
  'jobEditor.phone': 'Phone',
  'jobEditor.profile': 'Bitrate profile',
  'jobEditor.profile.headroomPct': 'Scene headroom (%)',
  'jobEditor.profile.mainKbps': 'Main stream (kbps)',
  'jobEditor.profile.remoteViewers': 'Remote viewers',
  'jobEditor.profile.subKbps': 'Sub stream (kbps)',
  'jobEditor.recordingMethod': 'Recording method',
  'jobEditor.remoteViewers.hint':
    'People watching from outside the site at the same time.',
  'jobEditor.system': 'Planned system',
  'jobEditor.technician': 'Technician',
  'jobEditor.title.edit': 'Edit job',
  'jobEditor.title.new': 'New job',
  'jobs.delete.failed.text':
    'Restart the app. If the job is still listed, delete it again.',
  'jobs.delete.failed.title': 'Not everything was deleted',
  'jobs.delete.issued': 'These issued documents go with it:',
  'jobs.delete.onlyCopy': 'Never shared: this is the only copy',
  'jobs.delete.text':
    'Its positions, photos, readings and reports are removed from this phone. This cannot be undone.',
  'jobs.delete.title': 'Delete “{customer}”?',
  'jobs.delete.unknown': 'It cannot be read, so it may hold signed records.',
  'jobs.empty.text':
    'A job holds one site: its camera positions, measurements, handover and reports.',
  'jobs.empty.title': 'Create your first job',
  'jobs.failed':
    'The phone could not read your jobs. Nothing has been changed.',
  'jobs.loading': 'Reading your jobs…',
  'jobs.new': 'New job',
  'jobs.noMatch': 'No job matches. Check the spelling, or clear the search.',
  'jobs.problem.damaged': 'Damaged',
  'jobs.problem.newer': 'Needs a newer app',
  'jobs.problem.unreadable': 'Could not be read',
  'jobs.search': 'Search by customer or address',
  'jobs.status.draft': 'Draft',
  'jobs.status.installed': 'Installed',
  'jobs.status.surveyed': 'Surveyed',
  'jobs.title': 'Jobs',
  'jobs.unnamed': 'Job {code}',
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
  'line.changeServer': 'Change the server',
  'line.download': 'Download',
  'line.form.downMbps': 'Download (Mbps)',
  'line.form.intro': 'Reports will mark these figures as entered by hand.',
  'line.form.jitterMs': 'Jitter (ms)',
  'line.form.latencyMs': 'Latency (ms)',
  'line.form.lossPct': 'Packet loss (%)',
  'line.form.replaces': 'Saving replaces the reading measured on {at}.',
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
  'link.comma': ',',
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
  'link.signal': 'Signal',
  'link.stopped': 'Stopped. Nothing was saved.',
  'link.title': 'Link measurement',
  'link.verdict.cabled': 'Cabled',
  'link.verdict.fair': 'Fair',
  'link.verdict.good': 'Good',
  'link.verdict.noAnswer': 'Router did not answer',
  'link.verdict.notMeasured': 'Not measured',
  'link.verdict.poor': 'Poor',
  'linking.done': 'Done',
  'linking.finished': 'No position is open',
  'linking.link': 'Link',
  'linking.linkAnyway': 'Link anyway',
  'linking.linked': 'Linked: {position}',
  'linking.method.label': 'Label',
  'linking.method.scan': 'Network',
  'linking.method.typed': 'Type',
  'linking.planned': 'Planned: {model}',
  'linking.question': 'Link to {position}?',
  'linking.remaining':
    '{count, plural, one {# position open} other {# positions open}}',
  'linking.skip': 'Skip',
  'linking.title': 'Link devices',
  'linking.undo': 'Undo',
  'measuring.again': 'Measure again',
  'measuring.at': 'Time',
  'measuring.done': 'Done',
  'measuring.fault.backgrounded':
    'The app left the screen, which spoils the timing. Keep it open and try again.',
  'measuring.fault.denied':
    'The phone does not let the app reach this network. Allow local network access in its settings, and switch off any VPN.',
  'measuring.fault.failed':
    'The connection failed. Check the address, and whether this Wi-Fi has a sign-in page, then try again.',
  'measuring.fault.needsHttps':
    'This phone does not allow plain HTTP to that server. Use its https address.',
  'measuring.fault.networkChanged':
    'The phone lost or changed its network on the way. Try again.',
  'measuring.fault.noGateway':
    'This Wi-Fi gave the phone no router address. Check its DHCP or the phone’s IP settings.',
  'measuring.fault.noPublicAddress':
    'The router says it has no public address. It is offline, or behind another router or the provider’s shared address, where forwarding on it alone cannot work.',
  'measuring.fault.noServer': 'No speed test server is set',
  'measuring.fault.notOnWifi': 'Join the site’s Wi-Fi and try again.',
  'measuring.fault.notSpeedTest':
    'Something other than a speed test server answered. If this Wi-Fi has a sign-in page, sign in first. Otherwise check the server’s address.',
  'measuring.fault.offline': 'The phone is offline. Connect it and try again.',
  'measuring.fault.refused':
    'The server refused the test. Check its address, or try again later.',
  'measuring.fault.routerSilent':
    'The router did not give its WAN IP. Try again, or type the address from its status page.',
  'measuring.fault.routerUnreachable':
    'The phone has no way to the router. Switch off any VPN, join the Wi-Fi again and retry.',
  'measuring.fault.scanStarted':
    'A scan was started, which spoils the timing. Try again when it has ended.',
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
  'overview.addPoint': 'Add point',
  'overview.delete.defects': 'Its defects stay on the job, without a position.',
  'overview.delete.device': 'The link to the installed device {device}',
  'overview.delete.photos': 'Photos: {count}',
  'overview.delete.readings': 'Link readings: {count}',
  'overview.delete.replacements': 'Replaced devices: {count}',
  'overview.delete.text': 'This cannot be undone.',
  'overview.delete.title': 'Delete “{name}”?',
  'overview.delete.with': 'These go with it:',
  'overview.handover': 'Handover',
  'overview.measureSite': 'Measure site',
  'overview.noPositions': 'Add a point for each place where a camera will go.',
  'overview.opening': 'Opening the job…',
  'overview.photos': '{count, plural, one {# photo} other {# photos}}',
  'overview.positions': 'Positions ({count})',
  'overview.problem.damaged':
    'The last save of this job is damaged. The copy from just before it may be whole: it lacks only the last change.',
  'overview.problem.newer':
    'A newer version of the app saved this job. Update the app to open it. Nothing has been changed.',
  'overview.problem.unreadable':
    'The phone could not read this job. Nothing has been changed.',
  'overview.reports': 'Reports',
  'overview.restore': 'Open the earlier copy',
  'overview.restore.failed.text':
    'The job’s files are unchanged. If the phone is full, free some space and try again.',
  'overview.restore.failed.title': 'No earlier copy could be opened',
  'overview.site': 'Internet line',
  'overview.site.none': 'Not measured yet. Use Measure site, near the router.',
  'overview.title': 'Job',
  'overview.upload': 'Upload needed',
  'overview.upload.cloud':
    'Cloud recording. Cameras: {cameras}. Remote viewers: {viewers}.',
  'overview.upload.fail': 'Fail',
  'overview.upload.local':
    'Recording stays on site, so only remote viewers count: {viewers}.',
  'overview.upload.measured': 'Measured',
  'overview.upload.notMeasured': 'Not measured',
  'overview.upload.pass': 'Pass',
  'overview.upload.required': 'Required',
  'overview.upload.usable': 'Usable ({percent})',
  'photos.camera.denied':
    'The app may not use the camera. Allow it in the phone’s settings, or go back and add a photo from the library.',
  'photos.camera.done': 'Done',
  'photos.camera.shutter': 'Capture',
  'photos.camera.taken': 'Photos taken: {count}',
  'photos.camera.title': 'Camera',
  'photos.camera.torch': 'Torch',
  'photos.camera.unavailable':
    'The camera could not be started. Close any other app that uses it.',
  'photos.damaged': 'Damaged',
  'photos.failed.text':
    'The picture could not be read or stored. If the phone is full, free some space and try again.',
  'photos.failed.title': 'Photo not added',
  'photos.full.text':
    'A job holds {most, number} photos at most. Delete some, or continue in a second job.',
  'photos.full.title': 'No room for more photos',
  'photos.label': 'Label',
  'photos.labelHint':
    'A device label can show a password. Open such a photo and mark it, to keep it out of reports.',
  'photos.library.add': 'Add photos ({count})',
  'photos.library.adding': 'Adding photo {number} of {total}…',
  'photos.library.denied':
    'The app may not use the photo library. Allow it in the phone’s settings.',
  'photos.library.empty': 'No photos to show',
  'photos.library.emptyText':
    'If you allowed only some photos, choose more in the phone’s settings.',
  'photos.library.failed': 'The photo library could not be read.',
  'photos.library.loading': 'Reading the library…',
  'photos.library.title': 'Photo library',
  'photos.phase.installed': 'Installed',
  'photos.phase.survey': 'Survey',
  'photos.photo': 'Photo {number}',
  'photos.pick': 'From library',
  'photos.take': 'Take photo',
  'photos.viewer.delete': 'Delete photo',
  'photos.viewer.deleteQuestion': 'Delete this photo?',
  'photos.viewer.export': 'Save to phone library',
  'photos.viewer.exportFailed':
    'The copy could not be saved. If the phone is full, free some space and try again.',
  'photos.viewer.exported':
    'A copy is in the phone’s library. Your backups may include it.',
  'photos.viewer.phase': 'Kind of photo',
  'photos.viewer.showsLabel': 'Shows a device label',
  'photos.viewer.showsLabel.hint':
    'It stays out of every report, since a label can show a password.',
  'photos.viewer.title': 'Photo',
  'point.accuracy': 'From GPS, to within {distance}',
  'point.bitrate.hint': 'Leave blank for the job’s bitrate.',
  'point.cabled': 'Cabled',
  'point.cabled.hint': 'A cabled camera gets no Wi-Fi verdict.',
  'point.camera': 'Camera',
  'point.coordinates': 'Latitude, longitude',
  'point.coordinates.wrong':
    'Enter latitude (−90 to 90), then longitude (−180 to 180), such as {example}.',
  'point.full.text':
    'A job holds {most, number} positions at most. Continue in a second job.',
  'point.full.title': 'No room for more positions',
  'point.link': 'Wi-Fi link',
  'point.locate': 'Use GPS',
  'point.locate.denied':
    'The app may not use your location. Type or paste the coordinates, or allow it in the phone’s settings.',
  'point.locate.failed':
    'No GPS fix. Check that location is on and try nearer the open sky, or type or paste the coordinates.',
  'point.location': 'Location',
  'point.measure': 'Measure link',
  'point.name': 'Name',
  'point.next': 'Save and add next',
  'point.notes': 'Notes',
  'point.numbered': 'Position {number}',
  'point.override': 'Different camera model',
  'point.override.hint': 'Leave blank for the job’s camera.',
  'point.photos': 'Photos',
  'point.saved': '“{name}” is saved.',
  'point.title.edit': 'Position',
  'point.title.new': 'New position',
  'ports.allBlocked':
    'No port answered. The host may be off or behind a firewall, or this network may not reach it.',
  'ports.common': 'Common',
  'ports.failed': 'The ports were not checked',
  'ports.host': 'Host',
  'ports.host.hint': 'A host name, an IP address or a pasted link.',
  'ports.host.wrong':
    'Enter a host name in Latin letters or an IPv4 address, such as {example}.',
  'ports.legend':
    'Closed: the host refused the connection. Blocked: no reply from it within 3 seconds.',
  'ports.maybeOwnAddress':
    'If this is the site’s own address, a check from inside proves nothing. Switch Wi-Fi off and run it again.',
  'ports.over.cellular': 'Checked from this phone over mobile data.',
  'ports.over.other': 'Checked from this phone over a cable or VPN.',
  'ports.over.wifi': 'Checked from this phone over Wi-Fi.',
  'ports.ownAddress':
    'This is the site’s own WAN IP. From inside, the result proves nothing about access from the internet. Switch Wi-Fi off and run it again.',
  'ports.port': 'Port',
  'ports.ports': 'Ports',
  'ports.ports.backwards': '“{part}” runs backwards. Put the lower port first.',
  'ports.ports.empty': 'Enter a port or pick a preset.',
  'ports.ports.hint': 'Such as {example}. {max} TCP ports at most.',
  'ports.ports.notPort': '“{part}” is not a port or range from 1 to 65535.',
  'ports.ports.tooMany': 'Check {max} ports at most at a time.',
  'ports.presets': 'Presets',
  'ports.progress': 'Checked {done} of {total}',
  'ports.run': 'Run',
  'ports.state': 'State',
  'ports.state.blocked': 'Blocked',
  'ports.state.closed': 'Closed',
  'ports.state.open': 'Open',
  'ports.time': 'Time',
  'ports.title': 'Port checker',
  'ports.useWanIp': 'Use my WAN IP',
  'ports.wanIp.carrierGrade':
    'The router’s WAN address, {address}, is carrier-grade: the provider shares one public address among its customers. Forwarding cannot work until the provider gives the site its own.',
  'ports.wanIp.failed': 'WAN IP not found',
  'ports.wanIp.private':
    'The router’s WAN address, {address}, is private: another router stands before it. Forward the ports on that one too, or put it in bridge mode.',
  'positionHandover.checks': 'Checks',
  'positionHandover.device': 'Installed device',
  'positionHandover.leaveOut': 'Leave out',
  'positionHandover.leaveOut.intro':
    'The record lists this position as not installed, with the reason.',
  'positionHandover.leaveOut.title': 'Leave out',
  'positionHandover.leaveOut.undo': 'Put it back',
  'positionHandover.linkedAt': 'Linked',
  'positionHandover.next': 'Next',
  'positionHandover.open': 'No device is linked yet.',
  'positionHandover.photos': 'Photos as installed',
  'positionHandover.planned': 'Planned model',
  'positionHandover.reason': 'Reason',
  'positionHandover.replace': 'Replace',
  'positionHandover.replace.intro':
    'The record keeps the old device with today’s date and the reason. Its checks are cleared. Then link the new device, and renew any photos of the old one.',
  'positionHandover.replace.title': 'Replace device',
  'positionHandover.replaced': 'Replaced devices',
  'positionHandover.replaced.delete': 'Delete this entry from the record?',
  'positionHandover.unlink': 'Unlink',
  'positionHandover.unlink.text':
    'Its checks are cleared, and the record will not mention it. If it was swapped for another, use Replace.',
  'positionHandover.unlink.title': 'Unlink this device?',
  'reportPreview.confirm.paper':
    'Whoever has not signed here gets a line to sign on paper.',
  'reportPreview.confirm.text':
    'It gets its number and fingerprint, and can no longer be changed. A later edit makes a new revision.',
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
  'reports.issued.earlier':
    'Earlier revisions, under Reports: {count}. Of those, never shared: {unshared}.',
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
  'reports.signed.uncovered':
    'The signatures were given for a different document. To go on with this one, clear them and ask for them again.',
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
    'Two devices seem to answer from this address, but at least one gave no MAC. Unplug one and scan again to be sure.',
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
  'scanner.empty.hindered': 'What else to check',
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
  'scanner.field.activated': 'Activated',
  'scanner.field.dhcp': 'DHCP',
  'scanner.field.firmware': 'Firmware',
  'scanner.field.gateway': 'Gateway',
  'scanner.field.httpPort': 'HTTP port',
  'scanner.field.ip': 'IP address',
  'scanner.field.kind': 'Kind',
  'scanner.field.mac': 'MAC',
  'scanner.field.maker': 'Maker',
  'scanner.field.mask': 'Subnet mask',
  'scanner.field.model': 'Model',
  'scanner.field.name': 'Name',
  'scanner.field.onvifPort': 'ONVIF port',
  'scanner.field.protocols': 'Found over',
  'scanner.field.serial': 'Serial number',
  'scanner.field.tcpPort': 'TCP port',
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
  'scanner.listening': 'Listening for devices',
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
  'scanner.notice.stillArriving':
    'New devices were still answering at the end, so some may be missing. Choose a longer scan window.',
  'scanner.notice.sweepUnfinished':
    'Only {swept, number} of {total, number} addresses were asked in time. Choose a longer scan window.',
  'scanner.options.lastProtocol': 'At least one protocol stays on.',
  'scanner.options.longer': 'Longer scan window',
  'scanner.options.protocol': 'Scan over {protocol}',
  'scanner.options.protocols': 'Protocols',
  'scanner.options.seconds': '{seconds, number} s',
  'scanner.options.short': 'Options',
  'scanner.options.shorter': 'Shorter scan window',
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
  'scanner.search': 'Search',
  'scanner.search.clear': 'Clear search',
  'scanner.search.hint': 'IP, model, serial or MAC',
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
  'scanner.word.camera': 'Camera',
  'scanner.word.inferred': 'inferred',
  'scanner.word.no': 'No',
  'scanner.word.notes': 'Notes',
  'scanner.word.other': 'Other',
  'scanner.word.recorder': 'Recorder',
  'scanner.word.yes': 'Yes',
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
    'Jobs, photos, customer details and device passwords stay on this phone. There is no account and no server copy, and they are left out of backups. A PDF that you share is the only copy: if the phone is lost or the app removed, your jobs are gone.',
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
  'signIn.failure.certificate':
    'The device offers ONVIF over HTTPS only, and no secure connection could be made. Read the details in its web interface.',
  'signIn.failure.duplicateIp':
    'Another device has this address, so nothing was sent.',
  'signIn.failure.noAnswer':
    'The device did not answer. Check its power and cable, then try again.',
  'signIn.failure.noService':
    'The device offers no ONVIF service. Switch ONVIF on in its web interface, then rescan it.',
  'signIn.failure.notOnWifi':
    'Join the same Wi-Fi as the equipment, then try again.',
  'signIn.failure.notUnderstood':
    'The device did not give its details over ONVIF. Read them in its web interface.',
  'signIn.failure.otherDevice':
    'A different device now answers at this address, so nothing was kept. Scan again.',
  'signIn.failure.refused':
    'The device refused this login. Correct it before you try again: a few wrong tries lock a camera for up to 30 minutes. Hikvision keeps separate ONVIF users.',
  'signIn.intro':
    'Enter the ONVIF login of {ip}. It is tried once, and kept on this phone only if it works.',
  'signIn.notSaved.text':
    'The details were read, but the phone would not store the password. You will be asked for it next time.',
  'signIn.notSaved.title': 'Password not saved',
  'signIn.password': 'Password',
  'signIn.saved': 'The saved password is filled in.',
  'signIn.submit': 'Sign in',
  'signIn.title': 'Read details',
  'signIn.username': 'Username',
  'signIn.waiting': 'Asking the device',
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
  'signature.pad.renamed':
    'This was signed under another name. Start again, or put the name back.',
  'signature.party.customer': 'Customer',
  'signature.party.technician': 'Technician',
  'signature.unsigned': 'Sign',
  'storage.add': 'Add group',
  'storage.channels': 'Channels',
  'storage.codec': 'Codec',
  'storage.codec.hint':
    'The smart codecs, marked +, lower the suggested bitrate by 40%.',
  'storage.dayCount':
    '{count, plural, =0 {Less than a day} one {# day} other {# days}}',
  'storage.defaultName': 'Group {number}',
  'storage.delete.button': 'Delete group',
  'storage.delete.title': 'Delete “{name}”?',
  'storage.empty.text':
    'A group is any number of cameras that record with the same settings.',
  'storage.empty.title': 'Add your first group',
  'storage.estimate': 'Estimate',
  'storage.form.edit': 'Edit group',
  'storage.form.new': 'New group',
  'storage.fps': 'Frame rate (fps)',
  'storage.fps.hint': '{standard} allows up to {max}.',
  'storage.given.days': 'Days to keep',
  'storage.given.diskTb': 'Disk size (TB)',
  'storage.group': 'Group',
  'storage.groups': 'Camera groups',
  'storage.mode': 'Work out',
  'storage.mode.days': 'Retention',
  'storage.mode.disk': 'Disk size',
  'storage.motion': 'Motion',
  'storage.motion.high': 'High',
  'storage.motion.hint':
    'Counts {percent}% of the bitrate. Choose High for a constant bitrate.',
  'storage.motion.low': 'Low',
  'storage.motion.medium': 'Medium',
  'storage.name': 'Name',
  'storage.override': 'Own bitrate (kbps)',
  'storage.override.hint':
    'Per camera. Leave it empty to use the suggested one.',
  'storage.perDay': 'Per day',
  'storage.recordings': 'Recordings',
  'storage.resolution': 'Resolution',
  'storage.result.days': 'The disk keeps',
  'storage.result.disk': 'Disk needed',
  'storage.rounding':
    'Disks are rounded up and days down. 1 TB is 1,000 GB, as disks are sold; a recorder shows about 9% less for the same disk.',
  'storage.standard': 'Video standard',
  'storage.suggested': 'Suggested bitrate',
  'storage.title': 'Storage calculator',
  'storage.typical':
    'Suggested bitrates are typical figures, not a maker’s. Enter the camera’s own for a firm result.',
  'storage.worst': 'All motion',
  'storageNotice.afresh': 'Start with new settings',
  'storageNotice.afresh.text':
    'You will need to enter your company details, service addresses and camera groups again. Jobs are not affected.',
  'storageNotice.problem.damaged':
    'Your settings are damaged. They are left as they are, and changes to them are not saved.',
  'storageNotice.problem.newer':
    'A newer version of the app saved your settings. Update the app; until then, changes to them are not saved.',
  'storageNotice.problem.notSaved':
    'Your last change to the settings is not saved. Free some space and try again.',
  'storageNotice.problem.slow':
    'Your settings are still being read. They will replace any that you change now.',
  'storageNotice.problem.unreadable':
    'The phone could not read your settings. They are left as they are, and changes to them are not saved.',
  'tools.detail.PortChecker': 'See which ports of a site or device are open',
  'tools.detail.StorageCalculator':
    'The disk for so many days, or the days on a disk',
  'tools.detail.WarrantyLookup': 'Look up a serial number, typed or scanned',
  'tools.name.PortChecker': 'Port checker',
  'tools.name.StorageCalculator': 'Storage calculator',
  'tools.name.WarrantyLookup': 'Warranty',
  'tools.title': 'Tools',
  'unit.firmware': 'Firmware',
  'unit.fromNetwork': 'From network',
  'unit.ip': 'IP address',
  'unit.kind.disk': 'Disk',
  'unit.kind.other': 'Other',
  'unit.kind.recorder': 'Recorder',
  'unit.kind.switch': 'Switch',
  'unit.labelSerial': 'Serial on the label',
  'unit.mac': 'MAC address',
  'unit.macInferred': 'MAC address (inferred)',
  'unit.model': 'Model',
  'unit.needsAnything':
    'Enter the serial number, the model or the MAC address.',
  'unit.needsIdentity': 'Enter the serial number or the MAC address.',
  'unit.network.adopt': 'Use the new address',
  'unit.network.moved': 'On {at} it answered from {ip}.',
  'unit.network.seen': 'Seen',
  'unit.network.seenElsewhere': 'Seen at another address',
  'unit.network.unconfirmed': 'Could not be confirmed',
  'unit.picker.again': 'Scan again',
  'unit.picker.empty': 'No devices answered',
  'unit.picker.empty.text':
    'Cameras on a recorder’s own ports do not answer a scan. Scan their labels, or type their serials.',
  'unit.picker.linked': 'Linked: {place}',
  'unit.picker.noMatch': 'No device matches',
  'unit.picker.search': 'Search IP, model, serial or MAC',
  'unit.picker.title': 'Pick a device',
  'unit.picker.waiting': 'Waiting for its serial…',
  'unit.scanLabel': 'Scan label',
  'unit.serial': 'Serial number',
  'unit.silence':
    '“Could not be confirmed” is not a fault. A camera behind a recorder, or on another network, does not answer a scan.',
  'unit.warning.addressTaken': 'This IP address is already in use: {place}.',
  'unit.warning.alreadyLinked':
    'This serial or MAC is already linked: {place}.',
  'unit.warning.duplicateIp':
    'Another device on the network has this IP address.',
  'unit.warning.nameless':
    'It gave no serial or MAC, so it cannot be confirmed later. Scan its label, or sign in to it from the Scanner tab.',
  'unit.warning.otherModel': 'The planned model is {planned}.',
  'unit.warning.probableDuplicateIp':
    'Another device on the network probably has this IP address.',
  'unit.warning.takenOut': 'This unit was replaced earlier in this job.',
  'unit.wholeLabel':
    'That is a whole label, which may hold a password. Enter the model alone.',
  'warranty.endDate': 'End date',
  'warranty.lookUp': 'Look up',
  'warranty.model': 'Model',
  'warranty.serial': 'Serial number',
  'warranty.serial.hint': 'Only the serial number is sent.',
  'warranty.setAddress': 'Set the service address',
  'warranty.status.active': 'Under warranty',
  'warranty.status.expired': 'Warranty expired',
  'warranty.status.void': 'Warranty void',
  'warranty.text.noService':
    'Nothing was looked up. Ask your distributor for the address of their service.',
  'warranty.text.notFound':
    'The service has no record of {serial}. Compare it with the label, or ask the seller.',
  'warranty.text.notUnderstood':
    'The service address may be wrong, or this Wi-Fi may want you to sign in first.',
  'warranty.text.unavailable':
    'Check the phone’s internet connection and try again.',
  'warranty.title': 'Warranty',
  'warranty.title.noService': 'No warranty service is set',
  'warranty.title.notFound': 'Not found',
  'warranty.title.notUnderstood': 'The answer was not understood',
  'warranty.title.unavailable': 'The warranty service is not answering',
  'web.failed':
    '{address} did not open. The device may be off, use another port, or need HTTPS with a certificate that the phone does not trust.',
  'web.loading': 'Opening {address}',
  'web.obstacle.duplicate':
    'Another device has this address, so the page may be the other one’s. Unplug one of them before you sign in or change anything.',
  'web.obstacle.noAddress':
    'The device has no IP address yet, so it has no page to open. Check the router’s DHCP, then rescan the device.',
  'web.obstacle.outOfReach':
    'The device is on another subnet, so its page will probably not open. In the phone’s Wi-Fi settings, set a static address in the subnet of {ip}, then rescan the device.',
  'web.openAnyway': 'Open anyway',
  'web.reload': 'Reload',
  'web.tryOther': 'Try {address}',
};

export type Catalogue = Record<keyof typeof en, string>;
