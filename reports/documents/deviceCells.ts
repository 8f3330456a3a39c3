/** How one device is worded in a table. */
import type {Unit} from '../content/schema';
import type {Cell} from '../layout/table';
import {styles} from '../layout/theme';
import {styled} from '../layout/typesetter';
import {value} from '../text/marking';
import type {Wording} from '../wording';
import {identifier, remark} from './parts';

/** Silence is not a fault, so no result of the check is red. */
const checkColours = {
  seen: 'good',
  seenElsewhere: 'caution',
  unconfirmed: 'ink',
} as const;

const orElse = (cell: Cell, unknown: string) =>
  cell.length > 0 ? cell : remark(unknown);

export const deviceCell = (
  {say}: Wording,
  unit: Unit,
  planned?: string,
): Cell => {
  const detail = (
    key: `device.${'labelSerial' | 'firmware' | 'planned'}`,
    text?: string,
  ) => (text ? remark(say(key, {value: value(text)})) : []);
  const {linked} = unit;
  return [
    ...orElse(identifier(unit.model, styles.cellStrong), say('device.noModel')),
    ...orElse(identifier(unit.serial), say('device.noSerial')),
    ...detail('device.labelSerial', unit.labelSerial),
    ...detail('device.firmware', unit.firmware),
    ...detail('device.planned', planned),
    ...(linked
      ? remark(`${say(`source.${linked.source}`)} · ${value(linked.at)}`)
      : []),
  ];
};

export const macCell = ({say}: Wording, {mac, macInferred}: Unit): Cell => [
  ...identifier(mac),
  ...(macInferred ? remark(say('device.macInferred')) : []),
];

export const addressCell = (words: Wording, unit: Unit): Cell => [
  ...orElse(identifier(unit.ip), words.say('device.noIp')),
  ...orElse(macCell(words, unit), words.say('device.noMac')),
];

export const checkCell = ({say}: Wording, {networkCheck}: Unit): Cell =>
  networkCheck
    ? [
        styled(say(`network.${networkCheck.result}`), {
          ...styles.cell,
          colour: checkColours[networkCheck.result],
        }),
        ...identifier(networkCheck.ip),
        ...identifier(networkCheck.at, styles.small),
      ]
    : remark(say('check.notChecked'));
