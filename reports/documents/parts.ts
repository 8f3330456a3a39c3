/** The parts that both reports word alike. */
import type {Position} from '../content/schema';
import type {Flow} from '../layout/flow';
import type {Captioned} from '../layout/photoGrid';
import {table, type Cell, type Column} from '../layout/table';
import {styles, type TextStyle} from '../layout/theme';
import {styled, type Text} from '../layout/typesetter';
import {inline, userText, value} from '../text/marking';
import type {Wording} from '../wording';

export type DrawSection<Content> = (
  flow: Flow,
  words: Wording,
  content: Content,
) => Promise<void>;

/** With no rows it is left out, heading and all. */
export const tableSection = async (
  flow: Flow,
  title: string,
  columns: readonly Column[],
  rows: readonly Cell[][],
) => {
  if (rows.length > 0) {
    await flow.heading(title);
    await table(flow, columns, rows);
  }
};

/** People's own words; nothing where there are none. */
export const written = (
  text: string | undefined,
  style: TextStyle = styles.cell,
): Text[] => (text ? [styled(userText(text), style)] : []);

export const identifier = (
  text: string | undefined,
  style: TextStyle = styles.cell,
): Text[] => (text ? [{...styled(value(text), style), whole: true}] : []);

/** Stands for a value that there is none of. */
export const blank = '—';

export const remark = (text: string): Text[] => [styled(text, styles.small)];

export const positionTitle = ({say}: Wording, {number, name}: Position) =>
  say('position.title', {number, name: inline(name)});

export const positionColumns = ({say}: Wording): Column[] => [
  {title: say('column.number')},
  {title: say('column.position'), share: 1, least: 84},
];

export const positionCells = ({number, name}: Position): Cell[] => [
  identifier(String(number), styles.label),
  written(name, styles.cellStrong),
];

export const locationOf = (
  {amount}: Wording,
  {location}: Position,
  style: TextStyle,
) => {
  if (!location) {
    return [];
  }
  const {lat, lon, accuracy} = location;
  const within = accuracy && ` ±${amount(accuracy.value, accuracy.unit, 0)}`;
  return identifier(
    `${lat.toFixed(6)}, ${lon.toFixed(6)}${within ?? ''}`,
    style,
  );
};

export const captioned = (words: Wording, position: Position): Captioned[] =>
  position.photos.map(picture => {
    const phase = words.say(`photo.${picture.phase}`);
    const details = [
      phase,
      picture.takenAt && value(picture.takenAt),
      value(`SHA-256 ${picture.sha256.slice(0, 8)}`),
    ];
    return {
      picture,
      caption: [
        styled(positionTitle(words, position), styles.cellStrong),
        styled(details.filter(Boolean).join(' · '), styles.small),
      ],
    };
  });
