import {leastPart, type Flow, type Strip} from './flow';
import {bodyWidth, styles} from './theme';
import {
  heightOf,
  styled,
  type Alignment,
  type Text,
  type Typesetter,
} from './typesetter';

export interface Column {
  title?: string;
  /** Its part of the spare width. With none, it is as wide as its identifiers. */
  share?: number;
  /** Its width before any spare is shared. */
  least?: number;
  alignment?: Alignment;
}

/** Texts one below another. */
export type Cell = Text[];

const padding = {x: 5, y: 4};
/** Keeps a column that is exactly as wide as its text from wrapping it. */
const slack = 0.1;
/** A table this small stays on one page. */
const small = {rows: 8, height: 200};

/** Where the columns ask for too much, the widest identifiers give way first. */
const columnWidths = async (
  type: Typesetter,
  columns: readonly Column[],
  rows: readonly Cell[][],
) => {
  const widths: number[] = [];
  for (const [index, {title = '', share, least = 0}] of columns.entries()) {
    const needed = await type.leastWidth([
      styled(title, styles.columnTitle),
      ...(share ? [] : rows.flatMap(row => row[index])),
    ]);
    widths.push(Math.max(least, needed + 2 * padding.x + slack));
  }
  const total = () => widths.reduce((sum, width) => sum + width);
  for (let cap = bodyWidth; total() > bodyWidth && cap > 30; cap -= 1) {
    columns.forEach(({share}, index) => {
      widths[index] = share ? widths[index] : Math.min(widths[index], cap);
    });
  }
  const spare = bodyWidth - total();
  const shares = columns.reduce((sum, {share = 0}) => sum + share, 0);
  return columns.map(
    ({share = 0}, index) => widths[index] + (spare * share) / shares,
  );
};

const tallest = (strips: readonly Strip[]) =>
  Math.max(...strips.map(({lines}) => heightOf(lines)));

/** The titles repeat on every page, and a long row runs over pages. */
export const table = async (
  flow: Flow,
  columns: readonly Column[],
  rows: readonly Cell[][],
) => {
  const {type} = flow;
  const widths = await columnWidths(type, columns, rows);
  const setRow = async (cells: readonly Cell[]) => {
    const strips: Strip[] = [];
    let x = padding.x;
    for (const [index, cell] of cells.entries()) {
      const width = widths[index] - 2 * padding.x;
      const lines = await type.set(cell, width);
      strips.push({x, width, lines, alignment: columns[index].alignment});
      x += widths[index];
    }
    return strips;
  };

  const titles = await setRow(
    columns.map(({title}) =>
      title ? [styled(title, styles.columnTitle)] : [],
    ),
  );
  const titlesHeight = tallest(titles) && tallest(titles) + 2 * padding.y;
  const drawTitles = () => {
    const {page, y} = flow;
    if (titlesHeight > 0) {
      page.fill({x: 0, y, width: bodyWidth, height: titlesHeight}, 'panel');
      page.rule(0, y, bodyWidth, 'accent', 0.9);
    } else {
      page.rule(0, y, bodyWidth, 'rule');
    }
    for (const {lines, x, width, alignment} of titles) {
      type.draw(page, lines, {x, y: y + padding.y, width}, alignment);
    }
    flow.y += titlesHeight;
  };

  const opening: Strip[][] = [];
  for (const row of rows.slice(0, small.rows)) {
    opening.push(await setRow(row));
  }
  const openingHeight = opening.reduce(
    (sum, strips) => sum + tallest(strips) + 2 * padding.y,
    0,
  );
  const isSmall = rows.length <= small.rows && openingHeight <= small.height;

  for (const [index, row] of rows.entries()) {
    const strips = opening[index] ?? (await setRow(row));
    const height = leastPart(tallest(strips)) + 2 * padding.y;
    if (index === 0) {
      await flow.reserve(titlesHeight + (isSmall ? openingHeight : height));
      drawTitles();
    } else if (await flow.reserve(height)) {
      drawTitles();
    }
    flow.y += padding.y;
    await flow.pour(strips, () => {
      drawTitles();
      flow.y += padding.y;
    });
    flow.y += padding.y;
    flow.page.rule(0, flow.y, bodyWidth, 'rule');
  }
};
