import {sleep} from '../platform/clock';
import {ReportError} from './reportError';
import type {Work} from './types';

const sliceMs = 50;

/** Progress, cancelling and turn-taking for one long call. */
export class Pace {
  private restedAt = Date.now();
  private reported = -1;

  constructor(private readonly work: Work = {}) {}

  /** Cheap enough to ask after every line of text. */
  get due() {
    return Date.now() - this.restedAt > sliceMs || !!this.work.signal?.aborted;
  }

  /** Lets the screen draw if it is time to, and throws if cancelled. */
  async step(fraction?: number) {
    if (fraction !== undefined) {
      this.report(fraction);
    }
    if (this.due) {
      await sleep(0);
      this.restedAt = Date.now();
    }
    if (this.work.signal?.aborted) {
      throw new ReportError('cancelled', 'cancelled');
    }
  }

  report(fraction: number) {
    const percent = Math.floor(100 * Math.min(1, fraction));
    if (percent > this.reported) {
      this.reported = percent;
      this.work.onProgress?.(percent / 100);
    }
  }
}
