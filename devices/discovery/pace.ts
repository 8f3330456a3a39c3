/** Replies a second that a phone can read and stay responsive. */
const repliesPerSecond = 1000;
/** Once nothing is new, repeats are worth far less of its time. */
const quietRepliesPerSecond = 200;
const quietAfterMs = 1000;
const allowedBacklogMs = 40;
const maxBacklogMs = 1500;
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

  private lastNewsMs = 0;
  private paidUntilMs = 0;

  /** `elapsedMs` gives the time since the scan began. */
  constructor(readonly elapsedMs: () => number) {}

  /** How long it is since a reply told us anything. */
  quietMs() {
    return this.elapsedMs() - this.lastNewsMs;
  }

  countReply(isNews: boolean) {
    const now = this.elapsedMs();
    if (isNews) {
      this.lastNewsMs = now;
    }
    // A device may answer only the last form of probe, so one round is never slowed.
    const isQuiet = this.rounds > 0 && now - this.lastNewsMs > quietAfterMs;
    const costMs = 1000 / (isQuiet ? quietRepliesPerSecond : repliesPerSecond);
    this.paidUntilMs = Math.min(
      Math.max(this.paidUntilMs, now) + costMs,
      now + maxBacklogMs,
    );
  }

  /** How long a probe to the group must still wait. */
  backlogMs() {
    return Math.max(0, this.paidUntilMs - this.elapsedMs() - allowedBacklogMs);
  }

  /** How many packets the sweep may send now. */
  packetAllowance() {
    return (this.elapsedMs() * packetsPerSecond) / 1000 - this.packets;
  }
}
