/** Bodies go between socket and file in native code; JavaScript only counts. */
import {toBase64} from '@exodus/bytes/base64.js';
import {randomBytes} from '@noble/hashes/utils.js';
import BlobUtil from 'react-native-blob-util';
import {refuseIfCancelled} from '../deadline';
import {NetworkError} from '../networkError';
import {smallestUploadBytes} from '../transfer';
import type {Transfer, TransferRequest, TransferResult} from '../transfer';
import {socketFault} from './socketFault';

const {fs} = BlobUtil;
const pollMs = 200;

const remove = (path: string) => fs.unlink(path).catch(() => {});

/** Holds the files of transfers that overlap in time. */
interface Scratch {
  folder: string;
  users: number;
  payloads: Map<number, Promise<string>>;
}

let scratch: Scratch | undefined;
let cleared: Promise<unknown> | undefined;
let names = 0;

const inScratch = async <Result>(work: (own: Scratch) => Promise<Result>) => {
  const root = `${fs.dirs.CacheDir}/speed-test`;
  // An app that was killed during a test has left its files behind.
  await (cleared ??= remove(root));
  const own = (scratch ??= {
    folder: `${root}/${names++}`,
    users: 0,
    payloads: new Map(),
  });
  own.users++;
  try {
    return await work(own);
  } finally {
    if (--own.users === 0) {
      scratch = undefined;
      await remove(own.folder);
    }
  }
};

/** A file of that size: a random seed, doubled from file to file. */
const payload = (own: Scratch, bytes: number): Promise<string> => {
  const write = async () => {
    const path = `${own.folder}/up-${bytes}`;
    if (bytes <= smallestUploadBytes) {
      await fs.writeFile(path, toBase64(randomBytes(bytes)), 'base64');
    } else {
      const half = await payload(own, bytes / 2);
      await fs.cp(half, path);
      await fs.appendFile(path, half, 'uri');
    }
    // iOS hides a full disk, and a short file would pass for a fast line.
    if (Number((await fs.stat(path)).size) !== bytes) {
      throw new Error(`${path} was not written whole`);
    }
    return path;
  };
  const file = own.payloads.get(bytes) ?? write();
  own.payloads.set(bytes, file);
  return file;
};

const exchange = async (
  {url, signal}: TransferRequest,
  {from, into}: {from?: string; into: string},
): Promise<TransferResult> => {
  refuseIfCancelled(signal);
  const task = BlobUtil.config({path: into, followRedirect: false}).fetch(
    from ? 'POST' : 'GET',
    url,
    {
      // A pooled connection may belong to a network that we have left.
      connection: 'close',
      'accept-encoding': 'identity',
      ...(from ? {'content-type': 'application/octet-stream'} : {}),
    },
    from ? BlobUtil.wrap(from) : '',
  );
  const cancel = () => void task.cancel();
  signal.addEventListener('abort', cancel);
  try {
    const {status, headers = {}} = (await task).info();
    const typeName = Object.keys(headers).find(
      name => name.toLowerCase() === 'content-type',
    );
    return {status, contentType: typeName && headers[typeName]};
  } catch (error) {
    throw signal.aborted
      ? new NetworkError('cancelled')
      : socketFault((error as Error).message);
  } finally {
    signal.removeEventListener('abort', cancel);
  }
};

export const phoneTransfer: Transfer = {
  download: request =>
    inScratch(async ({folder}) => {
      const into = `${folder}/${names++}`;
      let counted = 0;
      // blob-util's own progress stays at 0 for a chunked body, as LibreSpeed's is.
      const count = async () => {
        const size = Number((await fs.stat(into).catch(() => null))?.size);
        if (size > counted && !request.signal.aborted) {
          request.onProgress((counted = size));
        }
      };
      const poll = setInterval(count, pollMs);
      try {
        const result = await exchange(request, {into});
        await count();
        return result;
      } finally {
        clearInterval(poll);
        await remove(into);
      }
    }),

  upload: (request, bytes) =>
    inScratch(async own => {
      const from = await payload(own, bytes);
      const into = `${own.folder}/${names++}`;
      const result = await exchange(request, {from, into});
      request.onProgress(bytes);
      return result;
    }),
};
