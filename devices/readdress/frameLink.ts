import type {Tcp, TcpOptions} from '../../platform/tcp';
import {joinBytes} from '../../domain/bytes';
import {frameReader, maxMessageBytes} from './frames';
import type {Frame, Framing} from './frames';
import {Stop} from './stop';

/** A TCP connection read as frames, by one reader at a time. */
export interface FrameLink {
  /** Throws, sending nothing, once the link has ended. */
  send(bytes: Uint8Array): void;
  /** The next frame that is `wanted`; those before it are dropped. */
  next(wanted: (header: DataView) => boolean): Promise<Frame>;
  isOpen(): boolean;
  /** Whoever waits for a frame gets `timeout`. */
  close(): void;
}

/** The link ends when `signal` aborts. Rejects with a NetworkError if it never opens. */
export const openFrameLink = async (
  tcp: Tcp,
  framing: Framing,
  options: Pick<TcpOptions, 'host' | 'port' | 'timeoutMs'> & {
    signal: AbortSignal;
  },
): Promise<FrameLink> => {
  const read = frameReader(framing);
  const waiting: Frame[] = [];
  let received = 0;
  let ended: Stop | undefined;
  let wake = () => {};
  const end = (stop = new Stop('timeout')) => {
    ended ??= stop;
    wake();
  };

  const connection = await tcp.connect({
    ...options,
    onClose: () => end(),
    onData(bytes) {
      received += bytes.length;
      if (ended || received > 4 * maxMessageBytes) {
        return end(new Stop('unsupported'));
      }
      try {
        read(bytes).forEach(frame => waiting.push(frame));
        wake();
      } catch {
        end(new Stop('unsupported'));
      }
    },
  });
  const close = () => {
    options.signal.removeEventListener('abort', close);
    connection.close();
    end();
  };
  options.signal.addEventListener('abort', close);
  if (options.signal.aborted) {
    close();
  }

  return {
    close,
    isOpen: () => !ended,
    send(bytes) {
      if (ended) {
        throw ended;
      }
      connection.write(bytes);
    },
    async next(wanted) {
      for (;;) {
        const at = waiting.findIndex(({header}) => wanted(header));
        const frame = waiting[at];
        waiting.splice(0, frame ? at + 1 : Infinity);
        if (frame) {
          return frame;
        }
        if (ended) {
          throw ended;
        }
        await new Promise<void>(resolve => (wake = resolve));
      }
    },
  };
};

/** Joins the bodies of wanted frames, until `isLast` says that the message is whole. */
export const nextMessage = async (
  link: FrameLink,
  wanted: (header: DataView) => boolean,
  isLast: (header: DataView, sofar: {parts: number; bytes: number}) => boolean,
) => {
  const bodies: Uint8Array[] = [];
  let bytes = 0;
  for (;;) {
    const {header, body} = await link.next(wanted);
    bytes += body.length;
    if (isLast(header, {parts: bodies.push(body), bytes})) {
      return joinBytes(bodies);
    }
  }
};
