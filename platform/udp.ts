export interface Datagram {
  bytes: Uint8Array;
  address: string;
  port: number;
}

export interface UdpOptions {
  /** Bound on 0.0.0.0 with address reuse; 0 takes any free port. */
  port: number;
  /** The one multicast group to join. */
  group?: string;
  /** Our address on the network to use, where the host can choose. */
  localAddress?: string;
  onDatagram(datagram: Datagram): void;
  onError?(error: Error): void;
}

export interface UdpSocket {
  /** Broadcast is allowed. Rejects with a NetworkError. */
  send(bytes: Uint8Array, address: string, port: number): Promise<void>;
  /** Safe to call twice. */
  close(): void;
}

export interface Udp {
  /** Datagrams that the host can take in a second, if more than a phone can. */
  readsPerSecond?: number;
  /** Rejects with a NetworkError. */
  open(options: UdpOptions): Promise<UdpSocket>;
}
