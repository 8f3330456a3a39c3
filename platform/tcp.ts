export interface TcpOptions {
  host: string;
  port: number;
  /** Bounds the handshake only. */
  timeoutMs: number;
  signal?: AbortSignal;
  onData?(bytes: Uint8Array): void;
  /** The peer closed or reset an open connection. Not called after `close`. */
  onClose?(): void;
}

export interface TcpConnection {
  /** The address that `host` resolved to. */
  remoteAddress: string;
  write(bytes: Uint8Array): void;
  /** Safe to call twice. */
  close(): void;
}

export interface Tcp {
  /** Resolves once the handshake is done. Rejects with a NetworkError. */
  connect(options: TcpOptions): Promise<TcpConnection>;
}
