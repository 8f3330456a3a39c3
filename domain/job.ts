/**
 * A job and all that belongs to it, as the app stores it and as
 * `camera-survey report` reads it. Each schema is both the type and its check.
 */
import * as v from 'valibot';
import {languages} from './language';
import {limits} from './limits';

const id = v.pipe(v.string(), v.nonEmpty());
const line = v.pipe(v.string(), v.maxLength(limits.lineLength));
const note = v.pipe(v.string(), v.maxLength(limits.noteLength));
const amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const count = v.pipe(amount, v.integer());
const between = (min: number, max: number) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const moment = v.pipe(v.string(), v.isoTimestamp());
const day = v.pipe(v.string(), v.isoDate());
const list = <Item extends v.GenericSchema>(item: Item, most = Infinity) =>
  v.optional(v.pipe(v.array(item), v.maxLength(most)), () => []);

export const recordingMethods = ['nvr', 'dvr', 'sdCard', 'cloud'] as const;
export const cameraChecks = ['view', 'recording', 'night'] as const;
export const systemChecks = [
  'clock',
  'playback',
  'remoteView',
  'passwords',
  'training',
] as const;
/** A check with no result was not checked. */
export const checkResults = ['pass', 'fail', 'notApplicable'] as const;
export const outcomes = [
  'accepted',
  'withReservations',
  'notAccepted',
] as const;
export const equipmentKinds = ['recorder', 'disk', 'switch', 'other'] as const;
export const reportTypes = ['acceptance', 'survey'] as const;
export const signingMethods = [
  'screen',
  'paper',
  'absent',
  'declined',
] as const;
/** The box that a drawn signature's whole-number coordinates lie in. */
export const signatureBox = {width: 1000, height: 400} as const;

const checks = <Name extends string>(names: readonly Name[]) =>
  v.object(v.entriesFromList(names, v.optional(v.picklist(checkResults))));

const jobSchema = v.object({
  id,
  customer: line,
  address: v.optional(note, ''),
  phone: v.optional(line, ''),
  technician: v.optional(line, ''),
  recordingMethod: v.picklist(recordingMethods),
  cameraModel: v.optional(line, ''),
  mainKbps: count,
  subKbps: count,
  headroomPct: count,
  remoteViewers: count,
  createdAt: moment,
});

const pointSchema = v.object({
  id,
  name: line,
  notes: v.optional(note, ''),
  order: v.number(),
  cameraOverride: v.optional(line),
  /** The override's own bitrates. */
  mainKbps: v.optional(count),
  subKbps: v.optional(count),
  cabled: v.optional(v.boolean()),
  lat: v.optional(between(-90, 90)),
  lon: v.optional(between(-180, 180)),
  gpsAccuracyM: v.optional(amount),
  /** Set when the position was left out of the installation. */
  leftOutReason: v.optional(note),
  checks: v.optional(checks(cameraChecks)),
});

const photoSchema = v.object({
  id,
  pointId: id,
  /** Relative to the job's folder. */
  fileUri: id,
  width: v.optional(count),
  height: v.optional(count),
  takenAt: v.optional(moment),
  phase: v.optional(v.picklist(['survey', 'installed']), 'survey'),
  /** A label can show a password, so the photo stays out of every PDF. */
  showsLabel: v.optional(v.boolean()),
});

/** The score is not stored: `linkScore` derives it from these figures. */
const linkReadingSchema = v.object({
  id,
  pointId: id,
  sent: v.pipe(count, v.minValue(1)),
  answered: count,
  /** Latency needs one answer, jitter two. */
  latencyMs: v.optional(amount),
  jitterMs: v.optional(amount),
  rssiDbm: v.optional(v.number()),
  channel: v.optional(count),
  linkMbps: v.optional(amount),
  platform: v.picklist(['ios', 'android']),
  at: moment,
});

const siteReadingSchema = v.object({
  id,
  downMbps: v.optional(amount),
  upMbps: amount,
  latencyMs: v.optional(amount),
  jitterMs: v.optional(amount),
  lossPct: v.optional(between(0, 100)),
  isp: v.optional(line),
  enteredByHand: v.optional(v.boolean()),
  overMobileData: v.optional(v.boolean()),
  at: moment,
});

const networkCheckSchema = v.object({
  result: v.picklist(['seen', 'seenElsewhere', 'unconfirmed']),
  /** Where it was seen. */
  ip: v.optional(line),
  at: moment,
});

const unitEntries = {
  deviceSerial: v.optional(line),
  /** The label's short serial, where the network gave a longer one. */
  labelSerial: v.optional(line),
  deviceMac: v.optional(line),
  macInferred: v.optional(v.boolean()),
  deviceIp: v.optional(line),
  model: v.optional(line),
  firmware: v.optional(line),
  networkCheck: v.optional(networkCheckSchema),
};

const handoverSchema = v.object({
  id,
  pointId: id,
  ...unitEntries,
  source: v.picklist(['label', 'scan', 'typed']),
  at: moment,
});

const replacementSchema = v.object({
  id,
  pointId: id,
  oldSerial: v.optional(line),
  oldMac: v.optional(line),
  oldMacInferred: v.optional(v.boolean()),
  oldModel: v.optional(line),
  reason: note,
  at: moment,
});

const equipmentSchema = v.object({
  id,
  kind: v.picklist(equipmentKinds),
  ...unitEntries,
  notes: v.optional(note),
});

const defectSchema = v.object({
  id,
  pointId: v.optional(id),
  description: note,
  dueDate: v.optional(day),
});

const acceptanceSchema = v.object({
  checks: v.optional(checks(systemChecks), () => ({})),
  defects: list(defectSchema),
  guaranteeStart: v.optional(day),
  outcome: v.optional(v.picklist(outcomes)),
});

const signatureSchema = v.object({
  name: line,
  method: v.picklist(signingMethods),
  /** Each stroke is `[x0, y0, x1, y1, …]` within `signatureBox`. */
  strokes: v.optional(v.array(v.array(count))),
  at: v.optional(moment),
});

const reportOptionsSchema = v.object({
  type: v.picklist(reportTypes),
  language: v.picklist(languages),
  includePhotos: v.boolean(),
  smallPhotos: v.optional(v.boolean()),
  signerName: v.optional(line),
});

const signingSchema = v.object({
  /** SHA-256 of the content that was signed, and the options that gave it. */
  digest: v.optional(line),
  options: v.optional(reportOptionsSchema),
  customer: v.optional(signatureSchema),
  technician: v.optional(signatureSchema),
});

const issuedRecordSchema = v.object({
  reportId: id,
  type: v.picklist(reportTypes),
  language: v.picklist(languages),
  includePhotos: v.boolean(),
  fingerprint: line,
  createdAt: moment,
  watermarked: v.boolean(),
  signed: v.boolean(),
  /** The kept PDF, relative to the job's folder. */
  fileUri: id,
  bytes: count,
  replaces: v.optional(id),
  sharedAt: v.optional(moment),
});

export const jobFileSchema = v.object({
  job: jobSchema,
  points: list(pointSchema, limits.pointsPerJob),
  photos: list(photoSchema, limits.photosPerJob),
  linkReadings: list(linkReadingSchema),
  siteReadings: list(siteReadingSchema),
  handovers: list(handoverSchema),
  replacements: list(replacementSchema),
  equipment: list(equipmentSchema),
  acceptance: v.optional(acceptanceSchema, () => ({})),
  signing: v.optional(signingSchema),
  records: list(issuedRecordSchema),
  /** The last counter given to a report id. */
  reportCounter: v.optional(count, 0),
});

export const emptyJobFile = (job: Job) => v.parse(jobFileSchema, {job});

/** The installer, as printed at the head of a report. */
export const companySchema = v.object({
  name: v.optional(line, ''),
  address: v.optional(note, ''),
  phone: v.optional(line, ''),
  email: v.optional(line, ''),
  /** A JPEG, relative to the data folder, or to the job file that names it. */
  logoUri: v.optional(id),
});

type Of<Schema extends v.GenericSchema> = v.InferOutput<Schema>;
export type JobFile = Of<typeof jobFileSchema>;
export type Job = Of<typeof jobSchema>;
export type Point = Of<typeof pointSchema>;
export type Photo = Of<typeof photoSchema>;
export type LinkReading = Of<typeof linkReadingSchema>;
export type SiteReading = Of<typeof siteReadingSchema>;
export type NetworkCheck = Of<typeof networkCheckSchema>;
export type Handover = Of<typeof handoverSchema>;
export type Replacement = Of<typeof replacementSchema>;
export type Equipment = Of<typeof equipmentSchema>;
export type Defect = Of<typeof defectSchema>;
export type Acceptance = Of<typeof acceptanceSchema>;
export type Signature = Of<typeof signatureSchema>;
export type Signing = Of<typeof signingSchema>;
export type ReportOptions = Of<typeof reportOptionsSchema>;
export type IssuedRecord = Of<typeof issuedRecordSchema>;
export type Company = Of<typeof companySchema>;
export type CheckResult = (typeof checkResults)[number];
