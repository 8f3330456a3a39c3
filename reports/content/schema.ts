/**
 * The content of a report: what its pages show, in the precision shown, and
 * nothing else. Pages are drawn from it alone.
 */
import * as v from 'valibot';
import {
  cameraChecks,
  checkResults,
  equipmentKinds,
  outcomes,
  recordingMethods,
  signingMethods,
  systemChecks,
} from '../../domain/job';
import {languages} from '../../domain/language';
import {unitSystems} from '../../domain/units';
import {timestampOfPrinted} from './printed';

export const recordFormat = 'camera-survey-record';

/** Raise it with any change to the bytes that given content yields. */
export const layoutVersion = 1;

export const tallyOrder = [
  'good',
  'fair',
  'poor',
  'noAnswer',
  'cabled',
  'notMeasured',
  'leftOut',
] as const;

const {strictObject: record, optional, array, picklist} = v;
const text = v.string();
const number = v.number();
const maybeText = optional(text);
const maybeNumber = optional(number);
const flag = optional(v.literal(true));
const checks = <Name extends string>(names: readonly Name[]) =>
  optional(record(v.entriesFromList(names, optional(picklist(checkResults)))));

const pictureEntries = {
  /** Of the JPEG as embedded. */
  sha256: text,
  width: number,
  height: number,
  grey: flag,
  /** As EXIF numbers them; absent for upright. */
  orientation: optional(picklist([2, 3, 4, 5, 6, 7, 8])),
};
const picture = record(pictureEntries);

const photo = record({
  ...pictureEntries,
  phase: picklist(['survey', 'installed']),
  takenAt: maybeText,
});

const positionEntries = {
  number,
  name: text,
  notes: maybeText,
  location: optional(
    record({
      lat: number,
      lon: number,
      accuracy: optional(record({value: number, unit: picklist(unitSystems)})),
    }),
  ),
  plannedModel: maybeText,
  leftOut: optional(record({reason: maybeText})),
  photos: array(photo),
};

const unit = record({
  model: maybeText,
  serial: maybeText,
  labelSerial: maybeText,
  firmware: maybeText,
  ip: maybeText,
  mac: maybeText,
  macInferred: flag,
  linked: optional(
    record({source: picklist(['label', 'scan', 'typed']), at: text}),
  ),
  networkCheck: optional(
    record({
      result: picklist(['seen', 'seenElsewhere', 'unconfirmed']),
      ip: maybeText,
      at: text,
    }),
  ),
});

const signature = record({
  name: maybeText,
  method: picklist(signingMethods),
  strokes: optional(array(array(number))),
  at: maybeText,
});

/** The same in every layout version. */
export const envelopeSchema = v.object({
  format: v.literal(recordFormat),
  layoutVersion: number,
  reportId: text,
  issuedAt: v.pipe(
    text,
    v.check(time => !Number.isNaN(Date.parse(timestampOfPrinted(time)))),
  ),
});

const commonEntries = {
  ...envelopeSchema.entries,
  language: picklist(languages),
  replaces: maybeText,
  company: record({
    name: maybeText,
    address: maybeText,
    phone: maybeText,
    email: maybeText,
    logo: optional(picture),
  }),
  job: record({
    customer: text,
    address: maybeText,
    phone: maybeText,
    technician: maybeText,
    signerName: maybeText,
    recordingMethod: picklist(recordingMethods),
    cameraModel: maybeText,
  }),
  includePhotos: v.boolean(),
  labelPhotosWithheld: maybeNumber,
  signatures: optional(record({customer: signature, technician: signature})),
};

const acceptancePosition = record({
  ...positionEntries,
  device: optional(unit),
  checks: checks(cameraChecks),
  replaced: array(
    record({
      model: maybeText,
      serial: maybeText,
      mac: maybeText,
      macInferred: flag,
      reason: maybeText,
      at: text,
    }),
  ),
});

const acceptance = record({
  ...commonEntries,
  type: v.literal('acceptance'),
  positions: array(acceptancePosition),
  equipment: array(
    record({kind: picklist(equipmentKinds), device: unit, notes: maybeText}),
  ),
  systemChecks: checks(systemChecks),
  defects: array(
    record({position: maybeNumber, description: text, dueDate: maybeText}),
  ),
  guaranteeStart: maybeText,
  outcome: optional(picklist(outcomes)),
  statements: record({
    notClaimed: array(text),
    integrity: text,
    declaration: text,
  }),
});

const surveyPosition = record({
  ...positionEntries,
  mainKbps: number,
  subKbps: number,
  verdict: picklist(tallyOrder),
  reading: optional(
    record({
      sent: number,
      answered: number,
      lossPct: number,
      latencyMs: maybeNumber,
      jitterMs: maybeNumber,
      rssiDbm: maybeNumber,
      channel: maybeNumber,
      linkMbps: maybeNumber,
      platform: picklist(['ios', 'android']),
      at: text,
      score: optional(
        record({
          min: number,
          max: number,
          missing: array(picklist(['signal', 'channel', 'linkRate'])),
        }),
      ),
    }),
  ),
});

const survey = record({
  ...commonEntries,
  type: v.literal('survey'),
  positions: array(surveyPosition),
  line: optional(
    record({
      downMbps: maybeNumber,
      upMbps: number,
      latencyMs: maybeNumber,
      jitterMs: maybeNumber,
      lossPct: maybeNumber,
      isp: maybeText,
      enteredByHand: flag,
      overMobileData: flag,
      at: text,
    }),
  ),
  upload: record({
    /** Only where recording leaves the site. */
    cameras: optional(
      record({count: number, headroomPct: number, mbps: number}),
    ),
    viewers: record({count: number, mbps: number}),
    requiredMbps: number,
    measured: optional(
      record({mbps: number, usablePct: number, usableMbps: number}),
    ),
    verdict: picklist(['pass', 'fail', 'notMeasured']),
  }),
  statements: record({
    conclusion: array(text),
    thresholds: array(text),
    method: array(text),
    integrity: text,
  }),
});

export const contentSchema = v.variant('type', [acceptance, survey]);

type Of<Schema extends v.GenericSchema> = v.InferOutput<Schema>;
export type Content = Of<typeof contentSchema>;
export type AcceptanceContent = Of<typeof acceptance>;
export type SurveyContent = Of<typeof survey>;
export type SurveyPosition = Of<typeof surveyPosition>;
export type Position = Of<typeof acceptancePosition> | SurveyPosition;
export type Picture = Of<typeof picture>;
export type Unit = Of<typeof unit>;
export type PrintedSignature = Of<typeof signature>;

/** What people sign. */
export type Unissued<Full extends Content = Content> = Full extends unknown
  ? Omit<Full, 'reportId' | 'issuedAt' | 'signatures'>
  : never;
