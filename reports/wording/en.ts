export const en = {
  decimalMark: '.',
  listSeparator: ', ',
  unknown: 'Unknown',
  'unit.mbps': '{n}\u00a0Mbps',
  'unit.kbps': '{n}\u00a0kbps',
  'unit.ms': '{n}\u00a0ms',
  'unit.dbm': '{n}\u00a0dBm',
  'unit.percent': '{n}%',
  'unit.metres': '{n}\u00a0m',
  'unit.feet': '{n}\u00a0ft',

  'title.acceptance': 'Acceptance record',
  'title.survey': 'Survey report',
  'title.surveySubject':
    'Camera positions, their network links and the internet line',
  'footer.fingerprint': 'Fingerprint (SHA-256)',
  'footer.page': 'Page {page} of {pages}',
  'stamp.draftWord': 'DRAFT',
  'stamp.draft':
    'DRAFT: not issued. The number, time and fingerprint are provisional.',
  'stamp.watermark': 'Made with {product}',

  'fact.reportId': 'Number',
  'fact.issuedAt': 'Issued',
  'fact.replaces': 'Replaces',
  'fact.customer': 'Customer',
  'fact.address': 'Site',
  'fact.phone': 'Phone',
  'fact.signer': 'For the customer',
  'fact.technician': 'Technician',
  'fact.recording': 'Recording',
  'fact.plannedModel': 'Planned model',
  'fact.guaranteeStart': 'Guarantee starts',
  'fact.time': 'Time',
  'recording.nvr': 'Network video recorder (NVR)',
  'recording.dvr': 'Digital video recorder (DVR)',
  'recording.sdCard': 'SD card in each camera',
  'recording.cloud': 'Cloud',

  'position.title': '{number}. {name}',
  'position.reference': '#{number}',
  'position.streams': 'Main stream {main}, sub stream {sub}',
  'position.location': 'Location',
  'position.notes': 'Notes',
  'photos.title': 'Photos',
  'photos.leftOut': 'Not included in this document',
  'photos.withheld': 'Withheld because they show a device label: {count}',
  'photo.survey': 'Survey',
  'photo.installed': 'As installed',

  'column.number': '#',
  'column.position': 'Position',
  'column.device': 'Model and serial number',
  'column.address': 'IP and MAC',
  'column.networkCheck': 'Network check',
  'column.equipment': 'Equipment',
  'column.reason': 'Reason',
  'column.removedDevice': 'Device removed',
  'column.reasonAndDate': 'Reason and date',
  'column.check': 'Check',
  'column.result': 'Result',
  'column.defect': 'Defect',
  'column.dueDate': 'To be fixed by',
  'column.notes': 'Notes and location',
  'column.item': 'Item',
  'column.link': 'Link',

  'section.devices': 'Installed devices',
  'section.equipment': 'Other equipment',
  'section.withoutDevice': 'Positions with no device',
  'section.replaced': 'Replaced devices',
  'section.cameraChecks': 'Camera checks',
  'section.systemChecks': 'System checks',
  'section.defects': 'Defects',
  'section.notes': 'Notes by position',
  'section.tally': 'Positions: {count}',
  'section.line': 'Internet line',
  'section.upload': 'Upload needed',
  'section.summary': 'Summary',
  'section.positions': 'Positions',
  'section.conclusion': 'Conclusion',
  'section.thresholds': 'Thresholds and sources',
  'section.method': 'Method and limits',

  'outcome.title': 'Outcome',
  'outcome.accepted': 'Accepted',
  'outcome.withReservations': 'Accepted with reservations',
  'outcome.notAccepted': 'Not accepted',
  'outcome.open': 'Not recorded',
  'outcome.byHand': 'To be ticked by hand, above the signatures',
  'tally.positions': 'Positions',
  'tally.installed': 'Installed',
  'tally.leftOut': 'Left out',
  'tally.noDevice': 'No device recorded',
  'tally.failedChecks': 'Checks failed',
  'tally.defects': 'Defects recorded',

  'device.noModel': 'Model unknown',
  'device.noSerial': 'Serial number unknown',
  'device.noIp': 'IP unknown',
  'device.noMac': 'MAC unknown',
  'device.labelSerial': 'On the label: {value}',
  'device.firmware': 'Firmware: {value}',
  'device.planned': 'Planned: {value}',
  'device.macInferred': 'MAC inferred',
  'device.macInferredNote':
    'An inferred MAC was worked out from the device’s ONVIF identifier. The device did not state it.',
  'source.label': 'From its label',
  'source.scan': 'From a network scan',
  'source.typed': 'Typed in',
  'equipment.recorder': 'Recorder',
  'equipment.disk': 'Disk',
  'equipment.switch': 'Switch',
  'equipment.other': 'Other',
  'network.seen': 'Seen',
  'network.seenElsewhere': 'Seen at another address',
  'network.unconfirmed': 'Could not be confirmed',
  'network.silence':
    '“Could not be confirmed” is not a fault. A camera behind a recorder, or on another network, does not answer a scan.',

  'check.pass': 'Pass',
  'check.fail': 'Fail',
  'check.notApplicable': 'Not applicable',
  'check.notChecked': 'Not checked',
  'check.view': 'View',
  'check.recording': 'Recording',
  'check.night': 'Night image',
  'check.clock': 'Date and time are correct',
  'check.playback': 'Recordings play back',
  'check.remoteView': 'Remote view works',
  'check.passwords': 'Passwords handed over',
  'check.training': 'Customer trained',
  'defect.system': 'General',
  'defect.noDate': 'No date set',

  'notClaimed.title': 'What this record does not claim',
  'notClaimed.later':
    'It describes the installation at the times given. It says nothing of its later state, of coverage beyond the photos, or of how long recordings are kept.',
  'notClaimed.checks':
    'Only the checks listed with a result were made. A device that was seen on the network is not thereby shown to record or to give a usable picture.',
  'notClaimed.identity':
    'Models, serial numbers and addresses are as the labels, the devices or the technician gave them. They were not checked with the makers.',
  'notClaimed.standards':
    'It is not a certificate of compliance with any standard or law, including those on privacy, electrical safety and network security.',
  'notClaimed.contract':
    'It does not change the contract or the terms of any guarantee, and it does not promise that the system prevents loss.',
  'integrity.title': 'The fingerprint',
  'integrity.text':
    'The fingerprint at the foot of every page is the SHA-256 of this document’s content, which is attached to the PDF as record.json. It shows that the content is unchanged. It proves neither who signed nor when, and it does not cover what is added by hand on paper. A document that was issued again with other content shows only against the other party’s copy, so each party should keep this file.',
  'integrity.undrawn':
    'The mark \ufffd stands for a character that this document’s fonts lack. The text is whole in record.json.',

  'signing.title': 'Signatures',
  'signing.declaration':
    'Those who sign below have read this record, and confirm that it states what was installed, what was checked and what remains open.',
  'signing.received':
    'The customer’s signature confirms only that this report was received.',
  'signing.customer': 'For the customer',
  'signing.technician': 'For the installer',
  'signing.name': 'Name:',
  'signing.screen': 'Signed on the screen',
  'signing.paper': 'Signature and date',
  'signing.absent': 'Was not present',
  'signing.declined': 'Declined to sign',
  'signing.unsigned': 'Not signed',

  'verdict.good': 'Good',
  'verdict.fair': 'Fair',
  'verdict.poor': 'Poor',
  'verdict.noAnswer': 'Router did not answer',
  'verdict.cabled': 'Cabled',
  'verdict.notMeasured': 'Not measured',
  'verdict.leftOut': 'Left out',
  'figure.download': 'Download',
  'figure.upload': 'Upload',
  'figure.latency': 'Latency',
  'figure.jitter': 'Jitter',
  'figure.loss': 'Packet loss',
  'figure.signal': 'Signal',
  'figure.channel': 'Channel',
  'figure.linkRate': 'Link rate',
  'figure.score': 'Score',
  'reading.missing': 'Not measured: {list}',
  'reading.blank':
    'A dash marks what was not measured or scored. A score is given as a range where the signal was not measured.',
  'reading.probes': 'Probes',
  'reading.answers': '{sent} sent, {answered} answered',

  'line.notMeasured': 'The internet line was not measured.',
  'line.isp': 'Provider',
  'line.source': 'Source',
  'line.tested': 'A speed test from the technician’s phone.',
  'line.enteredByHand':
    'The line’s figures were entered by hand, not measured by the app.',
  'line.overMobileData':
    'The test ran over mobile data, so it says nothing of the site’s own line.',
  'upload.cameras':
    'Cameras ({count}): main and sub streams, plus {headroom} headroom',
  'upload.viewers': 'Remote viewers ({count})',
  'upload.required': 'Required',
  'upload.measured': 'The line’s upload',
  'upload.usable': 'Usable: {share} of the line',
  'upload.offSite':
    'Recording is off the site, so every camera’s streams use the line. Each remote viewer takes one sub stream.',
  'upload.onSite':
    'Recording stays on the site, so only remote viewers use the line. Each takes one main stream.',

  'conclusion.upload.pass':
    'The line is sufficient: {required} required, {usable} usable.',
  'conclusion.upload.fail':
    'The line is not sufficient: {required} required, {usable} usable. It needs a faster upload or lower bitrates.',
  'conclusion.upload.notMeasured':
    'An upload of {required} is required. The line was not measured, so it is not judged.',
  'conclusion.good': 'Positions with a good Wi-Fi link: {list}.',
  'conclusion.fair':
    'Positions with a fair link, where video may stall at times: {list}.',
  'conclusion.poor':
    'Positions with a poor link, which need a cable or a nearer access point: {list}.',
  'conclusion.noAnswer':
    'Positions where the router did not answer, so the link is not judged: {list}.',
  'conclusion.notMeasured': 'Positions that were not measured: {list}.',
  'conclusion.cabled':
    'Positions to be cabled, which get no Wi-Fi verdict: {list}.',
  'conclusion.range':
    'Positions where the signal was not measured, so the link may be worse than its grade: {list}.',
  'thresholds.score':
    'A link starts at 100 points. It loses 1 for every {latencyStep} of latency over {latency}, {pointsPerJitterMs} for every millisecond of jitter over {jitter}, and {pointsPerLossPct} for every percent of packet loss.',
  'thresholds.signal':
    'Each decibel of signal below {floor} costs {pointsPerDb} points, {signalPoints} at most. Where the phone gives no signal value, as on iOS, the score is a range reaching {signalPoints} points lower, and is graded by its top.',
  'thresholds.grades':
    'A link is Good from {goodFrom} points, Fair from {fairFrom}, and Poor below that.',
  'thresholds.upload':
    'The line is sufficient if the required upload is at most {usable} of the line’s upload. Figures are compared before they are rounded.',
  'thresholds.sources':
    'These thresholds are the app’s own. No standard sets them; {floor} follows common practice for video over Wi-Fi.',
  'method.probes':
    'A position is measured from a phone held there. A probe is one timed TCP handshake with the router; a refusal counts as an answer. A probe is given up before it would be sent again, within one second, and then counts as lost.',
  'method.jitter':
    'Latency is the mean round trip. Jitter is the mean absolute difference between consecutive round trips. Loss cannot be shown more finely than one probe.',
  'method.line':
    'A speed test runs from the phone to one server, so the Wi-Fi and that server can limit it. Its latency, jitter and loss come from the same kind of probe, sent to that server.',
  'method.upload':
    'The required upload is calculated from the planned bitrates. A real camera’s bitrate varies with the scene and the light.',
  'method.limits':
    'Each reading holds for its moment only, and a phone’s antenna is not a camera’s. This report is not a guarantee of performance, nor a certificate under any standard.',
};

export type Phrases = typeof en;
