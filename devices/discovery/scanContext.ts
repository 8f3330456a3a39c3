import type {Protocol} from '../../domain/device';
import type {LocalNetwork} from '../../platform/wifi';
import type {Inbox} from './inbox';
import type {Pace} from './pace';
import type {ScanSockets, Tally} from './scanSockets';

/** What the two kinds of probing share during one scan. */
export interface ScanContext {
  protocols: readonly Protocol[];
  networks: readonly LocalNetwork[];
  /** No probe leaves after this: its replies would come too late. */
  lastProbeMs: number;
  /** Aborts when the scan ends, for whatever reason. */
  signal: AbortSignal;
  pace: Pace;
  inbox: Inbox;
  sockets: ScanSockets;
  tallies: Record<Protocol, Tally>;
}
