import {rowsAfter} from '../support/datagrams';

/** The rows that each datagram gives by itself. */
export const main = (datagrams: {sender: string; bytes: number[]}[]) =>
  datagrams.map(({sender, bytes}) =>
    rowsAfter([[sender, Uint8Array.from(bytes)]]),
  );
