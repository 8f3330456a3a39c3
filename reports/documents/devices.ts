/** The acceptance record's tables of what was and was not installed. */
import type {AcceptanceContent, Unit} from '../content/schema';
import {footnote} from '../layout/blocks';
import type {Flow} from '../layout/flow';
import {table, type Cell, type Column} from '../layout/table';
import {styles} from '../layout/theme';
import {styled} from '../layout/typesetter';
import {value} from '../text/marking';
import type {Wording} from '../wording';
import {
  blank,
  identifier,
  positionCells,
  positionColumns,
  remark,
  written,
} from './parts';

/** Silence is not a fault, so no result of the check is red. */
const checkColours = {
  seen: 'good',
  seenElsewhere: 'caution',
  unconfirmed: 'ink',
} as const;

const orElse = (cell: Cell, unknown: string) =>
  cell.length > 0 ? cell : remark(unknown);

const deviceCell = ({say}: Wording, unit: Unit, planned?: string): Cell => {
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

const macOf = ({say}: Wording, {mac, macInferred}: Unit): Cell => [
  ...identifier(mac),
  ...(macInferred ? remark(say('device.macInferred')) : []),
];

const explainInferred = async (flow: Flow, {say}: Wording, units: Unit[]) => {
  if (units.some(unit => unit.macInferred)) {
    await footnote(flow, say('device.macInferredNote'));
  }
};

const addressCell = (words: Wording, unit: Unit): Cell => [
  ...orElse(identifier(unit.ip), words.say('device.noIp')),
  ...orElse(macOf(words, unit), words.say('device.noMac')),
];

const checkCell = ({say}: Wording, {networkCheck}: Unit): Cell =>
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

const deviceTable = async (
  flow: Flow,
  words: Wording,
  title: string,
  firstColumns: Column[],
  rows: {first: Cell[]; device: Unit; planned?: string; offNetwork?: boolean}[],
) => {
  if (rows.length === 0) {
    return;
  }
  const {say} = words;
  const checked = rows.some(({device}) => device.networkCheck);
  await flow.heading(title);
  await table(
    flow,
    [
      ...firstColumns,
      {title: say('column.device'), least: checked ? 180 : 215},
      {title: say('column.address'), least: checked ? 90 : 110},
      ...(checked ? [{title: say('column.networkCheck')}] : []),
    ],
    rows.map(({first, device, planned, offNetwork}) => [
      ...first,
      deviceCell(words, device, planned),
      ...(checked ? [addressCell, checkCell] : [addressCell]).map(cell =>
        offNetwork ? remark(blank) : cell(words, device),
      ),
    ]),
  );
  if (rows.some(({device}) => device.networkCheck?.result === 'unconfirmed')) {
    await footnote(flow, say('network.silence'));
  }
  await explainInferred(
    flow,
    words,
    rows.map(({device}) => device),
  );
};

const withoutDevice = async (
  flow: Flow,
  words: Wording,
  {positions}: AcceptanceContent,
) => {
  const {say} = words;
  const rows = positions
    .filter(position => !position.device)
    .map(position => [
      ...positionCells(position),
      identifier(position.plannedModel),
      position.leftOut
        ? [
            styled(say('verdict.leftOut'), styles.cellStrong),
            ...written(position.leftOut.reason),
          ]
        : [
            styled(say('tally.noDevice'), {
              ...styles.cellStrong,
              colour: 'caution',
            }),
          ],
    ]);
  if (rows.length > 0) {
    await flow.heading(say('section.withoutDevice'));
    await table(
      flow,
      [
        ...positionColumns(words),
        {title: say('fact.plannedModel'), least: 100},
        {title: say('column.reason'), share: 4, least: 120},
      ],
      rows,
    );
  }
};

const replaced = async (
  flow: Flow,
  words: Wording,
  {positions}: AcceptanceContent,
) => {
  const {say} = words;
  const rows = positions.flatMap(position =>
    position.replaced.map(old => [
      ...positionCells(position),
      [...deviceCell(words, old), ...macOf(words, old)],
      [...written(old.reason), ...identifier(old.at, styles.small)],
    ]),
  );
  if (rows.length > 0) {
    await flow.heading(say('section.replaced'));
    await table(
      flow,
      [
        ...positionColumns(words),
        {title: say('column.removedDevice'), least: 130},
        {title: say('column.reasonAndDate'), share: 4, least: 120},
      ],
      rows,
    );
    await explainInferred(
      flow,
      words,
      positions.flatMap(position => position.replaced),
    );
  }
};

export const deviceSections = async (
  flow: Flow,
  words: Wording,
  content: AcceptanceContent,
) => {
  const {say} = words;
  await deviceTable(
    flow,
    words,
    say('section.devices'),
    positionColumns(words),
    content.positions.flatMap(position => {
      const {device, plannedModel: planned} = position;
      return device ? [{first: positionCells(position), device, planned}] : [];
    }),
  );
  await deviceTable(
    flow,
    words,
    say('section.equipment'),
    [{title: say('column.equipment'), share: 1, least: 100}],
    content.equipment.map(({kind, notes, device}) => ({
      first: [
        [
          styled(say(`equipment.${kind}`), styles.cellStrong),
          ...written(notes),
        ],
      ],
      device,
      offNetwork:
        kind === 'disk' && !(device.ip || device.mac || device.networkCheck),
    })),
  );
  await withoutDevice(flow, words, content);
  await replaced(flow, words, content);
};
