/** The client for the contract in docs/warranty-service.md. */
import * as v from 'valibot';
import {limits} from '../domain/limits';
import type {HttpResponse} from '../platform/http';
import type {Platform} from '../platform/platform';

const warrantyTimeoutMs = 10000;

const answerSchema = v.variant('found', [
  v.object({serial: v.string(), found: v.literal(false)}),
  v.object({
    serial: v.string(),
    found: v.literal(true),
    status: v.picklist(['active', 'expired', 'void']),
    endDate: v.nullish(v.pipe(v.string(), v.isoDate())),
    model: v.nullish(
      v.pipe(v.string(), v.trim(), v.maxLength(limits.lineLength)),
    ),
  }),
]);

export interface WarrantyRecord {
  status: 'active' | 'expired' | 'void';
  /** The last covered day: `2028-01-31`. */
  endDate?: string;
  model?: string;
}

export type WarrantyAnswer =
  | ({kind: 'found'} & WarrantyRecord)
  | {kind: 'notFound'}
  | {kind: 'noService'}
  /** Offline, refused, too slow or out of order. */
  | {kind: 'unavailable'}
  /** Something answered, but not by the contract: a Wi-Fi portal, a wrong address. */
  | {kind: 'notUnderstood'};

export interface Warranty {
  /** Never rejects. */
  find(serial: string, signal?: AbortSignal): Promise<WarrantyAnswer>;
}

const readAnswer = (
  {status, text}: HttpResponse,
  serial: string,
): WarrantyAnswer => {
  if (status >= 500 || status === 429) {
    return {kind: 'unavailable'};
  }
  const {success, output} = v.safeParse(
    v.pipe(v.string(), v.trim(), v.parseJson(), answerSchema),
    text,
  );
  if (
    status !== 200 ||
    !success ||
    output.serial.toUpperCase() !== serial.toUpperCase()
  ) {
    return {kind: 'notUnderstood'};
  }
  return output.found
    ? {
        kind: 'found',
        status: output.status,
        endDate: output.endDate ?? undefined,
        model: output.model || undefined,
      }
    : {kind: 'notFound'};
};

export const createWarranty = (
  {http}: Pick<Platform, 'http'>,
  address: () => string,
): Warranty => ({
  async find(serial, signal) {
    if (!address()) {
      return {kind: 'noService'};
    }
    try {
      const response = await http.request({
        url: `${address()}/warranty?serial=${encodeURIComponent(serial)}`,
        method: 'GET',
        headers: {accept: 'application/json'},
        timeoutMs: warrantyTimeoutMs,
        signal,
      });
      return readAnswer(response, serial);
    } catch {
      return {kind: 'unavailable'};
    }
  },
});
