import type {HttpRequest, HttpResponse} from '../../platform/http';

/** The device's end of a TCP connection. */
export interface Peer {
  write(bytes: Uint8Array): void;
  close(): void;
}

/** Accepts one connection, and returns what receives the client's bytes. */
export type TcpListener = (peer: Peer) => (bytes: Uint8Array) => void;

export type HttpListener = (request: HttpRequest) => HttpResponse;
