import {randomBytes} from 'node:crypto';
import * as http from 'node:http';
import * as https from 'node:https';
import {finished} from 'node:stream/promises';
import {NetworkError} from '../../platform/networkError';
import type {Transfer, TransferRequest} from '../../platform/transfer';
import {toNetworkError} from './nodeFault';

const exchange = async (
  {url, signal}: TransferRequest,
  {body, onChunk}: {body?: Buffer; onChunk(chunk: Buffer): void},
) => {
  const {request} = /^https:/i.test(url) ? https : http;
  const options = {method: body ? 'POST' : 'GET', signal, agent: false};
  try {
    const response = await new Promise<http.IncomingMessage>(
      (resolve, reject) =>
        request(url, options, resolve).on('error', reject).end(body),
    );
    await finished(response.on('data', onChunk));
    return {
      status: response.statusCode ?? 0,
      contentType: response.headers['content-type'],
    };
  } catch (error) {
    throw signal.aborted
      ? new NetworkError('cancelled')
      : toNetworkError(error as Error);
  }
};

export const nodeTransfer: Transfer = {
  download(request) {
    let bytes = 0;
    return exchange(request, {
      onChunk: chunk => request.onProgress((bytes += chunk.length)),
    });
  },
  async upload(request, bytes) {
    const body = Buffer.alloc(bytes, randomBytes(4096));
    const result = await exchange(request, {body, onChunk() {}});
    request.onProgress(bytes);
    return result;
  },
};
