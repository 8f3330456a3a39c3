import {utf8fromString} from '@exodus/bytes/utf8.js';
import canonicalize from 'canonicalize';
import type {Signature} from '../../domain/job';
import type {Files} from '../../platform/files';
import {hashBytes} from '../hashBytes';
import type {IssueDetails} from '../types';
import {ifKnown, printedTime, textIfAny} from './printed';
import {reportIdOf} from './reportId';
import type {Content, Picture, PrintedSignature, Unissued} from './schema';

export interface Frozen<Value> {
  content: Value;
  /** Canonical JSON (RFC 8785) in UTF-8. */
  json: Uint8Array;
  /** SHA-256 of `json`. */
  fingerprint: string;
}

/** The content is read back from its JSON, so it is exactly what a verifier will see. */
export const freeze = async <Value extends Unissued>(
  files: Files,
  content: Value,
): Promise<Frozen<Value>> => {
  const text = String(canonicalize(content));
  const json = utf8fromString(text);
  return {
    content: JSON.parse(text),
    json,
    fingerprint: await hashBytes(files, json),
  };
};

const signatureOf = (
  given: Signature | undefined,
  expectedName?: string,
): PrintedSignature => {
  const name = textIfAny(given?.name) ?? expectedName;
  const strokes = given?.strokes?.filter(stroke => stroke.length > 1) ?? [];
  const method = given?.method ?? 'paper';
  if (method === 'paper' || (method === 'screen' && strokes.length === 0)) {
    return {name, method: 'paper'};
  }
  return {
    name,
    method,
    strokes: method === 'screen' ? strokes : undefined,
    at: ifKnown(given?.at, printedTime),
  };
};

/** A survey report has lines to sign only when it names a signer. */
export const issuedContent = (
  jobId: string,
  content: Unissued,
  details: IssueDetails,
): Content => {
  const {signerName, technician} = content.job;
  const signing = content.type === 'acceptance' ? details.signing : undefined;
  return {
    ...content,
    reportId: reportIdOf(jobId, details),
    issuedAt: printedTime(details.issuedAt),
    signatures:
      content.type === 'acceptance' || signerName
        ? {
            customer: signatureOf(signing?.customer, signerName),
            technician: signatureOf(signing?.technician, technician),
          }
        : undefined,
  };
};

/** Each distinct picture, in the order that the PDF holds them. */
export const picturesOf = ({company, positions}: Unissued): Picture[] => {
  const all = [
    ...(company.logo ? [company.logo] : []),
    ...positions.flatMap(position => position.photos),
  ];
  return [...new Map(all.map(picture => [picture.sha256, picture])).values()];
};
