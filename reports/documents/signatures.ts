import {outcomes, signatureBox} from '../../domain/job';
import type {Content, PrintedSignature} from '../content/schema';
import type {Flow} from '../layout/flow';
import {bodyWidth, styles} from '../layout/theme';
import {heightOf, styled, type Text} from '../layout/typesetter';
import {inline} from '../text/marking';
import type {Wording} from '../wording';
import {identifier} from './parts';

const gap = 15;
const inset = 10;
const boxWidth = (bodyWidth - gap) / 2;
const width = boxWidth - 2 * inset;
const scale = width / signatureBox.width;
const padHeight = signatureBox.height * scale;
const tick = {size: 9, row: 24};

const setParty = async (
  {type}: Flow,
  {say}: Wording,
  role: 'customer' | 'technician',
  {name, method, at, strokes}: PrintedSignature,
) => {
  const unsigned = method === 'absent' || method === 'declined';
  const caption = say(unsigned ? 'signing.unsigned' : `signing.${method}`);
  return {
    strokes,
    head: await type.set(
      [
        styled(say(`signing.${role}`), styles.columnTitle),
        ...(name ? [styled(inline(name), styles.strong)] : []),
        ...(!name && method === 'paper'
          ? [styled(say('signing.name'), styles.label)]
          : []),
      ],
      width,
    ),
    pad: await type.set(
      unsigned ? [styled(say(`signing.${method}`), styles.subheading)] : [],
      width,
    ),
    foot: await type.set(
      [styled(caption, styles.small), ...identifier(at, styles.small)],
      width,
    ),
  };
};

/** On paper, the customer ticks the outcome that the record leaves open. */
export const isTickedByHand = (content: Content) =>
  content.type === 'acceptance' &&
  !content.outcome &&
  content.signatures?.customer.method === 'paper';

const outcomeTicks = async (flow: Flow, {say}: Wording) => {
  const step = bodyWidth / outcomes.length;
  for (const [index, outcome] of outcomes.entries()) {
    const x = index * step;
    const room = step - tick.size - 6;
    const label = await flow.type.set(
      [styled(say(`outcome.${outcome}`), styles.body)],
      room,
    );
    const y = flow.y + (heightOf(label) - tick.size) / 2;
    flow.page.frame({x, y, width: tick.size, height: tick.size}, 'ink');
    flow.type.draw(flow.page, label, {
      x: x + tick.size + 6,
      y: flow.y,
      width: room,
    });
  }
  flow.y += tick.row;
};

/** The heading, `preamble` and both boxes stay on one page. */
export const signatureBlock = async (
  flow: Flow,
  words: Wording,
  content: Content,
  preamble: Text[],
) => {
  const {signatures} = content;
  if (!signatures) {
    return;
  }
  const parties = [
    await setParty(flow, words, 'customer', signatures.customer),
    await setParty(flow, words, 'technician', signatures.technician),
  ];
  const tallest = (part: 'head' | 'foot') =>
    Math.max(...parties.map(party => heightOf(party[part])));
  const height = 2 * inset + tallest('head') + padHeight + 4 + tallest('foot');
  const lines = await flow.type.set(preamble, bodyWidth);
  const withTicks = isTickedByHand(content);

  await flow.heading(words.say('signing.title'));
  await flow.reserve(heightOf(lines) + 8 + (withTicks ? tick.row : 0) + height);
  const {page, type} = flow;
  page.keepClearFrom(flow.y);
  flow.put(lines);
  flow.y += 8;
  if (withTicks) {
    await outcomeTicks(flow, words);
  }
  parties.forEach(({head, pad, foot, strokes}, index) => {
    const x = index * (boxWidth + gap) + inset;
    const padTop = flow.y + inset + tallest('head');
    page.frame({x: x - inset, y: flow.y, width: boxWidth, height}, 'rule');
    type.draw(page, head, {x, y: flow.y + inset, width});
    type.draw(page, pad, {
      x,
      y: padTop + (padHeight - heightOf(pad)) / 2,
      width,
    });
    if (strokes) {
      page.strokes(strokes, {x, y: padTop, width, height: padHeight}, scale);
    }
    page.rule(x, padTop + padHeight, width, 'ink');
    type.draw(page, foot, {x, y: padTop + padHeight + 4, width});
  });
  flow.y += height;
};
