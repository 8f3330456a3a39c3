import {toHex} from '@exodus/bytes/hex.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {md5} from '@noble/hashes/legacy.js';
import type {Login} from '../../platform/keychain';

const digest = (text: string) => md5(utf8fromStringLoose(text));
const hexDigest = (text: string) => toHex(digest(text)).toUpperCase();

const alphabet =
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz';

/** Unsalted, so it is as secret as the password. */
export const shortHash = (password: string) => {
  const bytes = digest(password);
  return Array.from(
    {length: 8},
    (_, at) => alphabet[(bytes[2 * at] + bytes[2 * at + 1]) % alphabet.length],
  ).join('');
};

/** The answer to Dahua's challenge: one hash for newer firmware, then one for older. */
export const challengeAnswer = (
  {username, password}: Login,
  realm: string,
  random: string,
) => {
  const salted = (secret: string) =>
    hexDigest(`${username}:${random}:${secret}`);
  return `${username}&&${salted(hexDigest(`${username}:${realm}:${password}`))}${salted(shortHash(password))}`;
};
