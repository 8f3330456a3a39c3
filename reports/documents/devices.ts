/** The acceptance record's tables of what was and was not installed. */
import type {AcceptanceContent, Unit} from '../content/schema';
import {footnote} from '../layout/blocks';
import type {Flow} from '../layout/flow';
import type {Cell, Column} from '../layout/table';
import {styles} from '../layout/theme';
import {styled} from '../layout/typesetter';
import type {Wording} from '../wording';
import {addressCell, checkCell, deviceCell, macCell} from './deviceCells';
import {
  blank,
  identifier,
  positionCells,
  positionColumns,
  remark,
  tableSection,
  written,
} from './parts';

const explainInferred = async (flow: Flow, {say}: Wording, units: Unit[]) => {
  if (units.some(unit => unit.macInferred)) {
    await footnote(flow, say('device.macInferredNote'));
  }
};

const deviceTable = async (
  flow: Flow,
  words: Wording,
  title: string,
  firstColumns: Column[],
  rows: {first: Cell[]; device: Unit; planned?: string; offNetwork?: boolean}[],
) => {
  const {say} = words;
  const checked = rows.some(({device}) => device.networkCheck);
  await tableSection(
    flow,
    title,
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
  await tableSection(
    flow,
    say('section.withoutDevice'),
    [
      ...positionColumns(words),
      {title: say('fact.plannedModel'), least: 100},
      {title: say('column.reason'), share: 4, least: 120},
    ],
    rows,
  );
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
      [...deviceCell(words, old), ...macCell(words, old)],
      [...written(old.reason), ...identifier(old.at, styles.small)],
    ]),
  );
  await tableSection(
    flow,
    say('section.replaced'),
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
