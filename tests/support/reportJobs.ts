/** A job for the reports' tests and benchmark. */
import * as v from 'valibot';
import {jobFileSchema, type JobFile} from '../../domain/job';
import type {Language} from '../../domain/language';

export const issuedAt = '2027-01-06T14:30:00+03:00';

const latin = {
  customer: 'Example Market',
  address: '12 Sample Street\nİzmir',
  names: [
    'Entrance',
    'Till',
    'Stock room',
    'Loading bay and back gate',
    'Çıkış',
    'Склад №2',
    'Car park',
    'Office',
  ],
  notes: [
    'Above the door, facing in. Signal was -67 dBm at 192.168.1.108.',
    '',
    'Steel shelving stands between here and the router. The customer asked for the lens to be turned away from the staff lockers, and agreed the view on the monitor.',
    'الكاميرا فوق الباب (بجانب اللافتة).',
  ],
  reason: 'The landlord refused drilling.',
  defect: 'Glare from the street lamp at night; fit a hood.',
};

const arabic = {
  customer: 'سوق المثال',
  address: '12 شارع النموذج\nالرياض',
  names: [
    'المدخل الرئيسي',
    'صندوق الدفع',
    'المستودع',
    'رصيف التحميل (البوابة الخلفية)',
    'Gate 4',
    'موقف السيارات',
    'المكتب',
    'السَّلَالِم',
  ],
  notes: [
    'تم تركيب الكاميرا DS-2CD2143G2-I على العنوان 192.168.1.108 (الإشارة -67 dBm) ولا توجد ملاحظات أخرى، إلا الإضاءة.',
    '',
    'Hikvision هي الشركة المصنّعة، والعنوان 3c:ef:8c:12:ab:09 مسجّل. شُكْرًا جَزِيلًا: الكابل بطول ٣٥ مترًا [الفقد 2.5%]، والطراز 4MP-X (انظر 2-3). اتصل على +90 555 000 00 00 بخصوص Camera 12 غدًا.',
    '¿Señal débil? Moved to the north wall (2 m).',
  ],
  reason: 'رفض المالك الثقب في الواجهة.',
  defect: 'وهج من مصباح الشارع ليلًا، يلزم تركيب غطاء.',
};

const scribble = (phase: number) => [
  Array.from({length: 90}, (_, step) => [
    120 + step * 7 + ((step * 37 + phase) % 9) * 9,
    120 + Math.abs(((step * 23 + phase) % 180) - 90) * 2,
  ]).flat(),
  [150, 330, 820, 300],
];

/** A job that uses every field. Its photos are `photos/0.jpg` and on. */
export const fullJob = ({
  positions = 16,
  photos = 0,
  language = 'en',
}: {
  positions?: number;
  photos?: number;
  language?: Language;
} = {}): JobFile => {
  const text = language === 'ar' ? arabic : latin;
  const indices = [...Array(positions).keys()];
  const at = (minute: number) =>
    `2027-01-06T13:${String(minute % 60).padStart(2, '0')}:00+03:00`;
  const installed = indices.filter(index => index % 16 < 14);
  const byte = (index: number) => (index % 256).toString(16).padStart(2, '0');
  return v.parse(jobFileSchema, {
    job: {
      id: '3fa91c2e-7b1d-4c55-9a60-0d2f6e8b4a17',
      customer: text.customer,
      address: text.address,
      phone: '+90 555 000 00 00',
      technician: 'Technician 1',
      recordingMethod: 'cloud',
      cameraModel: 'DS-2CD2143G2-I',
      mainKbps: 4096,
      subKbps: 512,
      headroomPct: 20,
      remoteViewers: 1,
      createdAt: at(0),
    },
    points: indices.map(index => ({
      id: `p${index}`,
      name: text.names[index % 8],
      notes: text.notes[index % 7] ?? '',
      order: index,
      ...(index % 5 === 0 && {lat: 38.4237, lon: -27.1428, gpsAccuracyM: 8}),
      ...(index % 16 === 3 && {cameraOverride: 'IPC-HFW2431S', mainKbps: 2048}),
      ...(index % 16 === 6 && {cabled: true}),
      ...(index % 16 === 15 && {leftOutReason: text.reason}),
      ...(index % 16 < 12 && {
        checks: {
          view: 'pass',
          recording: index % 6 === 5 ? 'notApplicable' : 'pass',
          night: [undefined, 'pass', 'fail', 'pass'][index % 4],
        },
      }),
    })),
    photos: [...Array(photos).keys()].map(index => ({
      id: `f${index}`,
      pointId: `p${index % positions}`,
      fileUri: `photos/${index}.jpg`,
      takenAt: at(index),
      phase: index % 3 === 0 ? 'survey' : 'installed',
    })),
    linkReadings: indices
      .filter(index => index % 16 < 5)
      .map(index => ({
        id: `l${index}`,
        pointId: `p${index}`,
        sent: 50,
        at: at(index),
        ...[
          {
            answered: 50,
            latencyMs: 6.2,
            jitterMs: 1.8,
            rssiDbm: -54,
            channel: 6,
            linkMbps: 144,
            platform: 'android',
          },
          {answered: 49, latencyMs: 30, jitterMs: 12, platform: 'ios'},
          {
            answered: 47,
            latencyMs: 64,
            jitterMs: 21,
            rssiDbm: -81,
            channel: 11,
            linkMbps: 6,
            platform: 'android',
          },
          {answered: 0, platform: 'ios'},
          {answered: 50, latencyMs: 9, jitterMs: 2, platform: 'ios'},
        ][index % 16],
      })),
    siteReadings: [
      {
        id: 's1',
        downMbps: 294,
        upMbps: 120,
        latencyMs: 14,
        jitterMs: 2.1,
        lossPct: 0,
        isp: 'Example Net',
        at: at(30),
      },
    ],
    handovers: installed.map(index => ({
      id: `h${index}`,
      pointId: `p${index}`,
      at: at(index),
      ...(index % 4 === 1
        ? {
            source: index % 8 === 1 ? 'label' : 'typed',
            deviceSerial: `K${12345600 + index}`,
            model: index % 8 === 1 ? 'DS-2CD2143G2-I' : undefined,
            networkCheck: {result: 'unconfirmed', at: at(50)},
          }
        : {
            source: 'scan',
            model: index % 16 === 2 ? 'DS-2CD2387G2-LU' : 'DS-2CD2143G2-I',
            deviceSerial: `DS-2CD2143G2-I20240115AAWRK${12345600 + index}`,
            labelSerial: index % 16 === 4 ? `K${12345600 + index}` : undefined,
            firmware: index % 16 === 0 ? 'V5.7.3 build 220112' : undefined,
            deviceMac: `44:47:cc:00:${byte(index >> 8)}:${byte(index)}`,
            macInferred: index % 16 === 6,
            deviceIp: `192.168.${1 + (index >> 7)}.${100 + (index % 128)}`,
            networkCheck:
              index % 16 === 7
                ? {result: 'seenElsewhere', ip: '192.168.1.250', at: at(50)}
                : {result: 'seen', at: at(50)},
          }),
    })),
    replacements: [
      {
        id: 'r1',
        pointId: 'p0',
        oldSerial: 'K99999999',
        oldModel: 'DS-2CD2143G2-I',
        oldMac: '44:47:cc:00:09:09',
        reason: text.defect,
        at: at(5),
      },
    ],
    equipment: [
      {
        id: 'e1',
        kind: 'recorder',
        model: 'DS-7616NI-K2',
        deviceSerial: 'DS-7616NI-K21620240115CCRRK12345678WCVU',
        deviceIp: '192.168.1.10',
        deviceMac: '44:47:cc:00:10:10',
        notes: text.names[6],
        networkCheck: {result: 'seen', at: at(50)},
      },
      {id: 'e2', kind: 'disk', model: 'WD84PURZ', deviceSerial: 'WX00EXAMPLE1'},
    ],
    acceptance: {
      checks: {
        clock: 'pass',
        playback: 'pass',
        remoteView: 'fail',
        passwords: 'notApplicable',
      },
      defects: [
        {
          id: 'd1',
          pointId: 'p0',
          description: text.defect,
          dueDate: '2027-01-20',
        },
        {id: 'd2', description: text.reason},
      ],
      guaranteeStart: '2027-01-06',
      outcome: 'withReservations',
    },
    signing: {
      customer: {
        name: 'Manager 1',
        method: 'screen',
        strokes: scribble(0),
        at: at(58),
      },
      technician: {
        name: 'Technician 1',
        method: 'screen',
        strokes: scribble(40),
        at: at(59),
      },
    },
  });
};

export const company = {
  name: 'Example Security',
  address: '1 Example Road, İzmir',
  phone: '+90 555 000 00 01',
  email: 'office@example.com',
};
