import {sleep} from '../../platform/clock';

/** Replies a second that a phone can read and stay responsive. */
const phoneReadsPerSecond = 1000;
/**
 * The share of its reads that may be news. More means a large site whose
 * replies are still arriving, and another probe would pile onto them.
 */
const newsShare = 0.5;
/** Once nothing is new, repeats are worth far less of its time. */
const quietSlowdown = 4;
const quietAfterMs = 1000;
const allowedBacklogMs = 10;
const maxBacklogMs = 1500;
/** Timers follow the screen's frames, so this much is no sign of load. */
const maxLateMs = 25;
/**
 * Until the first reply, nothing says how many devices each probe wakes. So
 * probes slow down through the first second, in which most replies are due.
 */
const blindGapMs = (elapsedMs: number) =>
  elapsedMs < 1000 ? 60 + elapsedMs / 2 : 80;
/** However busy the network, the next probe leaves within this. */
const maxWaitMs = 1000;
/** For all probes together: this is a customer's network. */
const packetsPerSecond = 470;

/**
 * Decides when the next probe may leave. One probe to the group brings a reply
 * from every device, so probes wait until the replies so far are paid for. Few
 * devices, or heavy loss, leave room for many probes; a large site gets few.
 */
export class Pace {
  /** Handed to a socket, whether or not they then left. */
  packets = 0;
  /** Whole rounds of probes sent to the group. */
  rounds = 0;

  private lastNewsMs: number | undefined;
  private paidUntilMs = 0;
  private newsPaidUntilMs = 0;

  /** `elapsedMs` gives the time since the scan began. */
  constructor(
    readonly elapsedMs: () => number,
    private readonly readsPerSecond = phoneReadsPerSecond,
  ) {}

  /** How long it is since a reply told us anything; 0 until the first does. */
  quietMs() {
    return this.elapsedMs() - (this.lastNewsMs ?? this.elapsedMs());
  }

  countReply(isNews: boolean) {
    const now = this.elapsedMs();
    if (isNews) {
      this.lastNewsMs = now;
      this.newsPaidUntilMs += 1000 / (newsShare * this.readsPerSecond);
    }
    // A device may answer only the last form of probe, so one round is never slowed.
    const isQuiet = this.rounds > 0 && this.quietMs() > quietAfterMs;
    const costMs = ((isQuiet ? quietSlowdown : 1) * 1000) / this.readsPerSecond;
    this.paidUntilMs = Math.min(
      Math.max(this.paidUntilMs, now) + costMs,
      now + maxBacklogMs,
    );
  }

  /**
   * Resolves when the next probe to the group may leave. Replies can lag far
   * behind the last probe, so those that it is `expected` to draw count already.
   */
  async waitForTurn(gapMs: number, expected: number, signal: AbortSignal) {
    const deadline = this.elapsedMs() + maxWaitMs;
    const blindUntilMs = this.elapsedMs() + blindGapMs(this.elapsedMs());
    let waitMs = Math.max(gapMs, (1000 * expected) / this.readsPerSecond);
    let isBusy = true;
    while (isBusy && this.elapsedMs() < deadline && !signal.aborted) {
      const dueMs = this.elapsedMs() + waitMs;
      await sleep(Math.min(waitMs, maxWaitMs), signal);
      waitMs = gapMs;
      const now = this.elapsedMs();
      isBusy =
        Math.max(this.paidUntilMs, this.newsPaidUntilMs) >
          now + allowedBacklogMs ||
        (this.lastNewsMs === undefined && now < blindUntilMs) ||
        // On a phone, timers queue behind unread replies, so a late one shows
        // a backlog that has not been counted yet.
        now > dueMs + maxLateMs;
    }
  }

  /** How many packets the sweep may send now. */
  packetAllowance() {
    return (this.elapsedMs() * packetsPerSecond) / 1000 - this.packets;
  }
}
