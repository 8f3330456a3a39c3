import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {sha1} from '@noble/hashes/legacy.js';
import {concatBytes} from '@noble/hashes/utils.js';
import type {Login} from '../../platform/keychain';
import {escapeXml} from '../xml';

const wss = 'http://docs.oasis-open.org/wss/2004/01/oasis-200401-wss-';

/** The WS-Security header. The password goes only as a salted digest. */
export const usernameToken = (
  {username, password}: Login,
  nonce: Uint8Array,
  deviceTime: Date,
) => {
  const created = deviceTime.toISOString().replace(/\.\d+Z$/, 'Z');
  const digest = sha1(
    concatBytes(nonce, utf8fromStringLoose(created + password)),
  );
  return (
    `<Security s:mustUnderstand="1" xmlns="${wss}wssecurity-secext-1.0.xsd"><UsernameToken>` +
    `<Username>${escapeXml(username)}</Username>` +
    `<Password Type="${wss}username-token-profile-1.0#PasswordDigest">${toBase64(digest)}</Password>` +
    `<Nonce EncodingType="${wss}soap-message-security-1.0#Base64Binary">${toBase64(nonce)}</Nonce>` +
    `<Created xmlns="${wss}wssecurity-utility-1.0.xsd">${created}</Created>` +
    '</UsernameToken></Security>'
  );
};
