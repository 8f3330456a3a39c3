import type {Device} from '../../domain/device';
import type {Platform} from '../../platform/platform';
import {askOpenly} from '../identity/askOpenly';
import type {Roster} from './roster';
import {noAddress} from './sighting';

const maxAtOnce = 4;

/**
 * Long enough after a device's first reply for its other protocols to be
 * heard, and for a second device on its IP to show.
 */
export const settleMs = 800;

const isWorthAsking = (device: Device) =>
  device.onvifPort !== undefined &&
  device.ip !== noAddress &&
  !device.duplicateIp &&
  (device.serial === undefined || device.firmware === undefined);

/** Asks ONVIF devices for what discovery leaves out: once each, with no login. */
export class OpenQuestions {
  private readonly asked = new Set<string>();
  private readonly waiting = new Set<string>();

  constructor(
    private readonly platform: Pick<Platform, 'http'>,
    private readonly roster: Roster,
    private readonly signal: AbortSignal,
  ) {}

  isWaitingFor(device: Device) {
    return this.waiting.has(device.ip);
  }

  /** Fills the free places from `devices`, and calls `onAnswer` as each comes free. */
  askAmong(devices: Device[], elapsedMs: number, onAnswer: () => void) {
    for (const device of devices) {
      if (this.waiting.size >= maxAtOnce || this.signal.aborted) {
        return;
      }
      const {ip, firstSeenMs} = device;
      if (
        !this.asked.has(ip) &&
        isWorthAsking(device) &&
        elapsedMs - firstSeenMs >= settleMs
      ) {
        this.asked.add(ip);
        this.waiting.add(ip);
        void askOpenly(this.platform, device, this.signal).then(details => {
          this.waiting.delete(ip);
          if (details) {
            this.roster.addDetails(ip, details);
          }
          // A timer, or questions that fail at once would hold the thread in one long run.
          setTimeout(onAnswer, 0);
        });
      }
    }
  }
}
