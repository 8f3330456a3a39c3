/** Dahua's DVRIP: a challenge login, then JSON calls, each under a 32-byte header. */
import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';
import type {Login} from '../../platform/keychain';
import {objectField, textField} from '../discovery/sighting';
import {nextMessage} from './frameLink';
import type {FrameLink} from './frameLink';
import {buildFrame, jsonBody, maxMessageBytes} from './frames';
import type {Framing, Table} from './frames';
import {challengeAnswer} from './loginHashes';
import {Stop} from './stop';
import type {StopReason} from './stop';

export const dahuaFraming: Framing = {headerLength: 32, lengthAt: 4};

const loginAnswer = 0xb0;
const jsonCommand = 0xf6;

/** By bytes 8 and 9 of the answer. */
const loginRefusals: Record<string, StopReason | undefined> = {
  '0100': 'wrongPassword',
  '0101': 'wrongPassword',
  '0104': 'locked',
  '0111': 'notActivated',
  '0303': 'busy',
};

const callRefusals = new Map<string | undefined, StopReason>([
  ['268632080', 'wrongPassword'],
  ['268632081', 'locked'],
  ['268632086', 'notActivated'],
  ['268894210', 'noPermission'],
]);

const loginStep = async (link: FrameLink, step: number, text: string) => {
  link.send(
    buildFrame(dahuaFraming, utf8fromStringLoose(text), header => {
      header.setUint32(0, 0xa0050060);
      header.setUint32(24, 0x05020000 + step);
      header.setUint32(28, 0xa1aa);
    }),
  );
  const {header, body} = await link.next(
    answer => answer.getUint8(0) === loginAnswer,
  );
  return {
    code: header.getUint16(8).toString(16).padStart(4, '0'),
    sessionId: header.getUint8(8) === 0 ? header.getUint32(16, true) : 0,
    text: utf8toStringLoose(body),
  };
};

const logIn = async (link: FrameLink, login: Login) => {
  const challenge = await loginStep(link, 1, '');
  const [realm, random] = [/Realm:([^\r\n\0]+)/, /Random:([^\r\n\0]+)/].map(
    line => line.exec(challenge.text)?.[1],
  );
  if (!realm || !random) {
    // Firmware with the older login refuses a password that it was never given.
    const reason = loginRefusals[challenge.code];
    throw new Stop(
      reason && reason !== 'wrongPassword' ? reason : 'unsupported',
    );
  }
  const {code, sessionId} = await loginStep(
    link,
    8,
    challengeAnswer(login, realm, random),
  );
  if (!sessionId) {
    throw new Stop(loginRefusals[code] ?? 'loginRefused', code);
  }
  return sessionId;
};

const nextJson = async (link: FrameLink) =>
  jsonBody(
    await nextMessage(
      link,
      header => header.getUint8(0) === jsonCommand,
      (header, {bytes}) => {
        const total = header.getUint32(16, true);
        if (total > maxMessageBytes) {
          throw new Stop('unsupported');
        }
        return bytes >= total;
      },
    ),
  );

/** Logs in, and returns a function that calls a method and gives its whole answer. */
export const dahuaSession = async (link: FrameLink, login: Login) => {
  const session = await logIn(link, login);
  let calls = 0;
  return async (method: string, params: Table) => {
    const id = ++calls;
    const body = utf8fromStringLoose(
      JSON.stringify({method, params, id, session}),
    );
    link.send(
      buildFrame(dahuaFraming, body, header => {
        header.setUint8(0, jsonCommand);
        header.setUint32(8, id, true);
        header.setUint32(16, body.length, true);
        header.setUint32(24, session, true);
      }),
    );
    let answer: Table;
    do {
      answer = await nextJson(link);
    } while (answer.id !== id);
    if (!answer.result) {
      const code = textField(objectField(answer.error)?.code);
      throw new Stop(callRefusals.get(code) ?? 'refused', code);
    }
    return answer;
  };
};
