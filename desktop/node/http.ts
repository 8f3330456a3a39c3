import * as http from 'node:http';
import * as https from 'node:https';
import {refuseIfCancelled, watchDeadline} from '../../platform/deadline';
import {
  maxResponseBytes,
  type Http,
  type HttpResponse,
} from '../../platform/http';
import {NetworkError} from '../../platform/networkError';
import {toNetworkError} from './nodeFault';

const read = async (response: http.IncomingMessage): Promise<HttpResponse> => {
  const chunks: Buffer[] = [];
  let length = 0;
  for await (const chunk of response) {
    length += chunk.length;
    if (length > maxResponseBytes) {
      throw new NetworkError('other', 'the response is too long');
    }
    chunks.push(chunk);
  }
  return {
    status: response.statusCode ?? 0,
    headers: Object.fromEntries(
      Object.entries(response.headersDistinct).map(([name, values = []]) => [
        name,
        values.join(', '),
      ]),
    ),
    text: Buffer.concat(chunks).toString(),
  };
};

export const nodeHttp: Http = {
  request(options) {
    const {url, method, headers, body, signal} = options;
    let stopWatching: (() => void) | undefined;
    return new Promise<HttpResponse>((resolve, reject) => {
      refuseIfCancelled(signal);
      const {request} = /^https:/i.test(url) ? https : http;
      const outgoing = request(url, {method, headers, agent: false}, response =>
        read(response).then(resolve, reject),
      );
      stopWatching = watchDeadline(options, error => {
        reject(error);
        outgoing.destroy();
      });
      outgoing.on('error', reject).end(body);
    })
      .catch(error => Promise.reject(toNetworkError(error)))
      .finally(() => stopWatching?.());
  },
};
