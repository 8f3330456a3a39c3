/** The three requests of a LibreSpeed backend. */
import * as v from 'valibot';
import {newId} from '../../domain/ids';
import {limits} from '../../domain/limits';
import type {Http} from '../../platform/http';
import {faultOf} from '../../platform/networkError';
import type {Platform} from '../../platform/platform';
import {smallestUploadBytes} from '../../platform/transfer';
import type {Transfer} from '../../platform/transfer';
import {MeasuringError} from './fault';
import type {Stream} from './throughput';

const callerTimeoutMs = 10000;
const downloadMiB = 50;
/** PHP's default limit on a request's body. */
const largestUploadBytes = 8 * 1024 * 1024;
/** Long enough that setting up a request costs little, short enough to end soon. */
const uploadRequestMs = 1500;

/** The fresh `r` keeps any cache on the way from answering. */
const urlOf = (server: string, script: string, query = '') =>
  `${server}/${script}.php?${query}r=${newId()}`;

const expectOk = (status: number) => {
  if (status === 413) {
    throw new MeasuringError('uploadRefused');
  }
  if (status !== 200) {
    // A sign-in page redirects or says 511; a wrong folder gives 404.
    const elsewhere = status < 400 || status === 404 || status === 511;
    throw new MeasuringError(elsewhere ? 'notSpeedTest' : 'refused');
  }
};

const name = v.fallback(v.optional(v.string()), undefined);

const callerSchema = v.pipe(
  v.string(),
  v.trim(),
  v.parseJson(),
  v.object({
    processedString: v.string(),
    rawIspInfo: v.fallback(
      v.object({
        org: name,
        as_name: name,
        asn: v.fallback(v.optional(v.object({name})), undefined),
      }),
      {},
    ),
  }),
);

/** `address - provider, country (distance)`, or a remark in the provider's place. */
const summary = /^(\S+)(?: - (.*?)(?:, [^,]*)?)?$/s;
const remark =
  /^unknown isp|^(private|localhost|link-local|cgnat|ula)\b.* access/i;

/** The phone's address and provider, as the server sees them. */
export const askCaller = async (
  http: Http,
  server: string,
  signal?: AbortSignal,
) => {
  const {status, text} = await http
    .request({
      url: urlOf(server, 'getIP', 'isp=true&'),
      method: 'GET',
      timeoutMs: callerTimeoutMs,
      signal,
    })
    .catch(error => {
      // iOS bars plain HTTP to a named host on the internet.
      const barred = faultOf(error) === 'denied' && server.startsWith('http:');
      throw barred ? new MeasuringError('needsHttps') : error;
    });
  expectOk(status);
  const reply = v.safeParse(callerSchema, text);
  if (!reply.success) {
    throw new MeasuringError('notSpeedTest');
  }
  const {processedString, rawIspInfo: info} = reply.output;
  const [, address = '', said = ''] =
    summary.exec(processedString.slice(0, 1000).trim()) ?? [];
  const isp = (info.org || info.asn?.name || info.as_name || said)
    .replace(/^AS\d+ /, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, limits.lineLength);
  return {address, isp: isp && !remark.test(isp) ? isp : undefined};
};

export const downloadStream =
  (transfer: Transfer, server: string): Stream =>
  async (moved, signal) => {
    while (!signal.aborted) {
      let received = 0;
      const {status, contentType = ''} = await transfer.download({
        url: urlOf(server, 'garbage', `ckSize=${downloadMiB}&`),
        signal,
        onProgress(bytes) {
          moved(bytes - received);
          received = bytes;
        },
      });
      expectOk(status);
      if (received === 0 || /html/i.test(contentType)) {
        throw new MeasuringError('notSpeedTest');
      }
    }
  };

/** Only an answered request counts, so requests grow to suit the line. */
export const uploadStream =
  (
    {transfer, clock}: Pick<Platform, 'transfer' | 'clock'>,
    server: string,
  ): Stream =>
  async (moved, signal) => {
    let bytes = smallestUploadBytes;
    while (!signal.aborted) {
      const start = clock.monotonicMs();
      const {status} = await transfer.upload(
        {url: urlOf(server, 'empty'), signal, onProgress: moved},
        bytes,
      );
      expectOk(status);
      const spare = uploadRequestMs / (clock.monotonicMs() - start);
      // At most fourfold, since a line may let a first burst through at once.
      const growth =
        2 ** Math.min(2, Math.max(-1, Math.trunc(Math.log2(spare))));
      bytes = Math.min(
        largestUploadBytes,
        Math.max(smallestUploadBytes, bytes * growth),
      );
    }
  };
