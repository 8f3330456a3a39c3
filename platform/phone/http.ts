import {fromBase64} from '@exodus/bytes/base64.js';
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import BlobUtil, {type FetchBlobResponse} from 'react-native-blob-util';
import {refuseIfCancelled, watchDeadline} from '../deadline';
import {maxResponseBytes, type Http, type HttpResponse} from '../http';
import {socketFault} from './socketFault';

const inLowerCase = (headers: Record<string, string> = {}) =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]),
  );

const toResponse = (response: FetchBlobResponse): HttpResponse => ({
  status: response.info().status,
  headers: inLowerCase(response.info().headers),
  // A body that is not valid UTF-8 arrives as base64.
  text:
    response.type === 'base64'
      ? utf8toStringLoose(fromBase64(response.data))
      : (response.data ?? ''),
});

/** On blob-util, because React Native's own `fetch` always follows redirects. */
export const phoneHttp: Http = {
  request: request =>
    new Promise((resolve, reject) => {
      const {url, method, headers, body, timeoutMs, signal} = request;
      refuseIfCancelled(signal);
      const settings = {
        followRedirect: false,
        timeout: Math.ceil(timeoutMs),
        // Added by our patch.
        maxResponseBytes,
      };
      const task = BlobUtil.config(settings).fetch(
        method,
        url,
        {
          // A pooled connection may belong to a network that we have left.
          connection: 'close',
          // With no type, iOS would decode the body as base64.
          ...(body ? {'content-type': 'text/plain'} : {}),
          ...inLowerCase(headers),
        },
        body ?? '',
      );
      const stopWatching = watchDeadline(request, error => {
        reject(error);
        task.cancel();
      });
      task
        .then(toResponse)
        .then(resolve, (error: Error) => reject(socketFault(error.message)))
        .finally(stopWatching);
    }),
};
