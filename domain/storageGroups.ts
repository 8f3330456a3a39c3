/** Cameras that record alike, and the bitrate that is typical for them. */
import * as v from 'valibot';

export const videoStandards = ['PAL', 'NTSC'] as const;
export const codecs = [
  'H264',
  'H264plus',
  'H265',
  'H265plus',
  'MJPEG',
] as const;
export const resolutions = [
  '2MP',
  '3MP',
  '4MP',
  '5MP',
  '6MP',
  '8MP',
  '12MP',
] as const;
export const motionLevels = ['low', 'medium', 'high'] as const;

export const fullFrameRate = {PAL: 25, NTSC: 30} as const;
export const maxChannels = 1024;
export const bitrateRange = {min: 32, max: 500000} as const;

const count = v.pipe(v.number(), v.integer(), v.minValue(1));

export const cameraGroupSchema = v.object({
  id: v.string(),
  name: v.string(),
  channels: count,
  standard: v.picklist(videoStandards),
  codec: v.picklist(codecs),
  resolution: v.picklist(resolutions),
  fps: count,
  motion: v.picklist(motionLevels),
  suggestedKbps: count,
  overrideKbps: v.optional(count),
});

export type CameraGroup = v.InferOutput<typeof cameraGroupSchema>;
export type MotionLevel = CameraGroup['motion'];

export const codecName = (codec: CameraGroup['codec']) =>
  codec.replace('H', 'H.').replace('plus', '+');

/** At the full frame rate. */
const h264Kbps: Record<CameraGroup['resolution'], number> = {
  '2MP': 4096,
  '3MP': 6144,
  '4MP': 8192,
  '5MP': 9216,
  '6MP': 10240,
  '8MP': 16384,
  '12MP': 20480,
};

const smartShare = 0.6;
const shareOfH264: Record<CameraGroup['codec'], number> = {
  H264: 1,
  H264plus: smartShare,
  H265: 0.5,
  H265plus: 0.5 * smartShare,
  MJPEG: 10,
};

/** Fewer frames differ more from each other, so the bitrate falls more slowly than the rate. */
const frameRateSteps = [
  {upTo: 10, share: 0.375},
  {upTo: 15, share: 0.5},
  {upTo: 20, share: 0.75},
];

export const suggestedKbps = ({
  codec,
  resolution,
  fps,
}: Pick<CameraGroup, 'codec' | 'resolution' | 'fps'>) => {
  // Every MJPEG frame is a whole picture.
  const rateShare =
    codec === 'MJPEG'
      ? fps / fullFrameRate.PAL
      : (frameRateSteps.find(({upTo}) => fps <= upTo)?.share ?? 1);
  return Math.round(h264Kbps[resolution] * shareOfH264[codec] * rateShare);
};
