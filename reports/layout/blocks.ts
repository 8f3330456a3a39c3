/** The parts that both reports are made of, besides tables and photos. */
import {leastPart, type Flow} from './flow';
import {table, type Cell} from './table';
import {bodyWidth, styles, type Colour, type TextStyle} from './theme';
import {heightOf, styled, type Text} from './typesetter';

export type Fact = [label: string, value: Cell];

/** Labels and their values. A fact with no value is left out. */
export const facts = (flow: Flow, list: readonly Fact[]) =>
  table(
    flow,
    [
      {share: 1, least: 60},
      {share: 4.2, alignment: 'reading'},
    ],
    list.flatMap(([label, value]) =>
      value.length > 0
        ? [[[styled(label, {...styles.label, size: value[0].size})], value]]
        : [],
    ),
  );

export const bullets = async (
  flow: Flow,
  items: readonly string[],
  style: TextStyle = styles.body,
) => {
  const indent = 12;
  const bullet = await flow.type.set([styled('•', style)], indent);
  for (const item of items) {
    const width = bodyWidth - indent;
    const lines = await flow.type.set([styled(item, style)], width);
    await flow.reserve(leastPart(heightOf(lines)));
    await flow.pour([
      {x: 0, width: indent, lines: bullet},
      {x: indent, width, lines},
    ]);
    flow.y += 3;
  }
};

export const footnote = (flow: Flow, text: string) => {
  flow.y += 4;
  return flow.paragraph([styled(text, styles.small)]);
};

/** A short finding on a panel, edged in its colour. */
export const banner = async (flow: Flow, texts: Text[], colour: Colour) => {
  const inset = {x: 14, y: 8};
  const width = bodyWidth - 2 * inset.x;
  const lines = await flow.type.set(texts, width);
  const height = heightOf(lines) + 2 * inset.y;
  await flow.reserve(height);
  const {page, y} = flow;
  page.fill({x: 0, y, width: bodyWidth, height}, 'panel');
  page.fill({x: 0, y, width: 4, height}, colour);
  flow.type.draw(page, lines, {x: inset.x, y: y + inset.y, width});
  flow.y += height;
};

/** A row of equal boxes, each a few short texts. */
export const tiles = async (flow: Flow, cells: readonly Cell[]) => {
  const [gap, inset] = [6, 7];
  const outer = (bodyWidth - gap * (cells.length - 1)) / cells.length;
  const width = outer - 2 * inset;
  const set = [];
  for (const cell of cells) {
    const fitted = cell.map(text => ({
      ...text,
      whole: text.whole || !text.text.includes(' '),
    }));
    set.push(await flow.type.set(fitted, width));
  }
  const height = Math.max(...set.map(heightOf)) + 2 * inset - 2;
  await flow.reserve(height);
  const {page, y} = flow;
  set.forEach((lines, index) => {
    const x = index * (outer + gap);
    page.frame({x, y, width: outer, height}, 'rule');
    flow.type.draw(page, lines, {x: x + inset, y: y + inset - 2, width});
  });
  flow.y += height;
};

/** One bar, divided in proportion. */
export const proportions = async (
  flow: Flow,
  parts: readonly {amount: number; colour: Colour}[],
) => {
  const height = 7;
  const total = parts.reduce((sum, {amount}) => sum + amount, 0);
  await flow.reserve(height);
  let x = 0;
  for (const {amount, colour} of parts.filter(part => part.amount > 0)) {
    const width = (bodyWidth * amount) / total;
    flow.page.fill({x, y: flow.y, width, height}, colour);
    x += width;
  }
  flow.y += height;
};
