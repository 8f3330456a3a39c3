import {toHex} from '@exodus/bytes/hex.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {md5} from '@noble/hashes/legacy.js';
import {sha256} from '@noble/hashes/sha2.js';
import type {Login} from '../../platform/keychain';

interface DigestChallenge {
  realm: string;
  nonce: string;
  /** As the device spelled it; MD5 where it named none. */
  algorithm?: string;
  opaque?: string;
  /** False for a device from before `qop`. */
  counted: boolean;
}

const maxHeaderLength = 4096;
const knownAlgorithm = /^(MD5|SHA-256)(-sess)?$/i;
/** What may go back in a header. */
const printable = /^[ -~]*$/;
/** A scheme's name alone, or a parameter with its value. */
const piece = /([\w-]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;

/** The parameters of each Digest challenge, among those of any scheme. */
const digestOffers = (header: string) => {
  const offers: Map<string, string>[] = [];
  let current = new Map<string, string>();
  for (const [, name, inQuotes, bare] of header.matchAll(piece)) {
    const value = inQuotes?.replace(/\\(.)/g, '$1') ?? bare;
    if (value !== undefined) {
      current.set(name.toLowerCase(), value);
    } else {
      current = new Map();
      if (name.toLowerCase() === 'digest') {
        offers.push(current);
      }
    }
  }
  return offers;
};

/** The first challenge in a WWW-Authenticate header that we can answer. */
export const readChallenge = (header = ''): DigestChallenge | undefined => {
  for (const offer of digestOffers(header.slice(0, maxHeaderLength))) {
    const [realm = '', nonce, algorithm, opaque, qop] = [
      'realm',
      'nonce',
      'algorithm',
      'opaque',
      'qop',
    ].map(name => offer.get(name));
    if (
      nonce &&
      printable.test(`${realm}${nonce}${opaque}`) &&
      knownAlgorithm.test(algorithm ?? 'MD5') &&
      (!qop || /(^|,)\s*auth\s*(,|$)/i.test(qop))
    ) {
      return {realm, nonce, algorithm, opaque, counted: !!qop};
    }
  }
  return undefined;
};

const quoted = (text: string) => `"${text.replace(/["\\]/g, '\\$&')}"`;

const usernameField = (username: string) =>
  printable.test(username)
    ? `username=${quoted(username)}`
    : `username*=UTF-8''${toHex(utf8fromStringLoose(username)).replace(/../g, '%$&')}`;

/** The Authorization header for the first POST under this challenge. */
export const digestAuthorization = (
  {realm, nonce, algorithm, opaque, counted}: DigestChallenge,
  {username, password}: Login,
  path: string,
  cnonce: string,
) => {
  const [, name, session] = knownAlgorithm.exec(algorithm ?? '') ?? [];
  const digest = name?.toUpperCase() === 'SHA-256' ? sha256 : md5;
  const hash = (...parts: string[]) =>
    toHex(digest(utf8fromStringLoose(parts.join(':'))));
  const count = '00000001';
  const secret = hash(username, realm, password);
  const response = hash(
    session ? hash(secret, nonce, cnonce) : secret,
    nonce,
    ...(counted ? [count, cnonce, 'auth'] : []),
    hash('POST', path),
  );
  const fields = [
    usernameField(username),
    `realm=${quoted(realm)}`,
    `nonce=${quoted(nonce)}`,
    `uri=${quoted(path)}`,
    `response="${response}"`,
    algorithm && `algorithm=${algorithm}`,
    counted && `qop=auth, nc=${count}, cnonce="${cnonce}"`,
    opaque !== undefined && `opaque=${quoted(opaque)}`,
  ];
  return `Digest ${fields.filter(Boolean).join(', ')}`;
};
