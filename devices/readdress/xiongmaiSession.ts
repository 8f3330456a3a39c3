/** Xiongmai's DVRIP: JSON under a 20-byte header that numbers the kind of message. */
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import type {Login} from '../../platform/keychain';
import {textField, wholeField} from '../discovery/sighting';
import {nextMessage} from './frameLink';
import type {FrameLink} from './frameLink';
import {buildFrame, jsonBody} from './frames';
import type {Framing, Table} from './frames';
import {shortHash} from './loginHashes';
import {Stop} from './stop';
import type {StopReason} from './stop';

export const xiongmaiFraming: Framing = {
  headerLength: 20,
  lengthAt: 16,
  firstByte: 0xff,
};

/** Each is answered under the next number. */
const requests = {login: 1000, write: 1040, read: 1042};

const done = 100;
const doneAfterRestart = [150, 602, 603];
const refusals: Record<number, StopReason | undefined> = {
  104: 'busy',
  106: 'wrongPassword',
  107: 'noPermission',
  203: 'wrongPassword',
  204: 'wrongPassword',
  205: 'locked',
  206: 'locked',
  207: 'busy',
};

/** Logs in, and returns the means to read and write a table by its name. */
export const xiongmaiSession = async (
  link: FrameLink,
  {username, password}: Login,
) => {
  let sessionId = 0;
  let sequence = 0;

  const ask = async (kind: keyof typeof requests, message: Table) => {
    link.send(
      buildFrame(
        xiongmaiFraming,
        utf8fromStringLoose(`${JSON.stringify(message)}\n\0`),
        header => {
          header.setUint8(0, 0xff);
          header.setUint32(4, sessionId, true);
          header.setUint32(8, sequence++, true);
          header.setUint16(14, requests[kind], true);
        },
      ),
    );
    const answer = jsonBody(
      await nextMessage(
        link,
        header => header.getUint16(14, true) === requests[kind] + 1,
        (header, {parts}) => parts >= header.getUint8(12),
      ),
    );
    const code = wholeField(answer.Ret);
    if (code === undefined) {
      throw new Stop('unsupported');
    }
    const restartNeeded = kind === 'write' && doneAfterRestart.includes(code);
    if (code !== done && !restartNeeded) {
      throw new Stop(
        refusals[code] ?? (kind === 'login' ? 'loginRefused' : 'refused'),
        String(code),
      );
    }
    return {answer, restartNeeded};
  };

  const {answer: welcome} = await ask('login', {
    EncryptType: 'MD5',
    LoginType: 'DVRIP-Web',
    PassWord: shortHash(password),
    UserName: username,
  });
  const SessionID = textField(welcome.SessionID) ?? '';
  sessionId = parseInt(SessionID, 16);
  if (Number.isNaN(sessionId)) {
    throw new Stop('unsupported');
  }

  return {
    get: async (Name: string) =>
      (await ask('read', {Name, SessionID})).answer[Name],
    async set(Name: string, table: unknown) {
      const {restartNeeded} = await ask('write', {
        Name,
        SessionID,
        [Name]: table,
      });
      return {restartNeeded};
    },
  };
};
