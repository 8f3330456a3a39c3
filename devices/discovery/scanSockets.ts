import {faultOf} from '../../platform/networkError';
import type {NetworkFault} from '../../platform/networkError';
import {PermissionError} from '../../platform/permissionError';
import type {Datagram, Udp, UdpOptions, UdpSocket} from '../../platform/udp';
import type {Pace} from './pace';

/** What became of the attempts of one kind to open or send. */
export class Tally {
  sent = 0;
  readonly faults = new Set<NetworkFault>();

  readonly fail = (error: unknown) =>
    void this.faults.add(
      error instanceof PermissionError ? 'denied' : faultOf(error),
    );

  /** Something was tried and nothing left. */
  get isDead() {
    return this.sent === 0 && this.faults.size > 0;
  }
}

/** A scan's sockets. All feed one reader, and all close when `signal` aborts. */
export class ScanSockets {
  readonly total = new Tally();

  private readonly sockets: UdpSocket[] = [];

  constructor(
    private readonly udp: Udp,
    private readonly pace: Pace,
    private readonly receive: (datagram: Datagram) => void,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () =>
      this.sockets.forEach(socket => socket.close()),
    );
  }

  /** Undefined if it failed, or the scan ended meanwhile. */
  async open(options: Omit<UdpOptions, 'onDatagram'>, ...tallies: Tally[]) {
    try {
      const socket = await this.udp.open({
        ...options,
        onDatagram: datagram => this.signal.aborted || this.receive(datagram),
      });
      if (!this.signal.aborted) {
        this.sockets.push(socket);
        return socket;
      }
      socket.close();
    } catch (error) {
      [this.total, ...tallies].forEach(tally => tally.fail(error));
    }
    return undefined;
  }

  /** Nothing waits for a send: one that is stuck must hold up no other. */
  send(
    socket: UdpSocket,
    bytes: Uint8Array,
    {address, port}: {address: string; port: number},
    ...tallies: Tally[]
  ) {
    const all = [this.total, ...tallies];
    this.pace.packets++;
    socket.send(bytes, address, port).then(
      () => all.forEach(tally => tally.sent++),
      error => this.signal.aborted || all.forEach(tally => tally.fail(error)),
    );
  }
}
