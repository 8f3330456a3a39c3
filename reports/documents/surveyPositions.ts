/** The survey report's tally, summary table and section per position. */
import {
  tallyOrder,
  type SurveyContent,
  type SurveyPosition,
} from '../content/schema';
import {facts, footnote, proportions, tiles, type Fact} from '../layout/blocks';
import type {Flow} from '../layout/flow';
import {photoGrid} from '../layout/photoGrid';
import type {Cell} from '../layout/table';
import {styles, type Colour} from '../layout/theme';
import {styled} from '../layout/typesetter';
import {value} from '../text/marking';
import type {Measure, Wording} from '../wording';
import {
  blank,
  captioned,
  identifier,
  locationOf,
  positionCells,
  positionColumns,
  positionTitle,
  remark,
  tableSection,
  written,
} from './parts';

type Reading = NonNullable<SurveyPosition['reading']>;

const verdictColours: Record<SurveyPosition['verdict'], Colour> = {
  good: 'good',
  fair: 'caution',
  poor: 'bad',
  noAnswer: 'ink',
  cabled: 'accent',
  notMeasured: 'muted',
  leftOut: 'muted',
};

const scoreOf = ({score}: Reading) =>
  score &&
  (score.missing.includes('signal')
    ? `${score.min}–${score.max}`
    : `${score.max}`);

const verdictCell = (
  {say}: Wording,
  {verdict, reading}: SurveyPosition,
): Cell => {
  const missing = reading?.score?.missing ?? [];
  const list = missing
    .map(item => say(`figure.${item}`))
    .join(say('listSeparator'));
  return [
    styled(say(`verdict.${verdict}`), {
      ...styles.cellStrong,
      colour: verdictColours[verdict],
    }),
    ...(list ? remark(say('reading.missing', {list})) : []),
  ];
};

/** Latency, jitter, loss and signal come first: the summary shows only those. */
const figuresOf = ({amount}: Wording, reading?: Reading) => {
  const shown = (
    figure: number | undefined,
    measure: Measure,
    decimals?: number,
  ) => (figure === undefined ? blank : amount(figure, measure, decimals));
  return [
    ['latency', shown(reading?.latencyMs, 'ms')],
    ['jitter', shown(reading?.jitterMs, 'ms')],
    ['loss', shown(reading?.lossPct, 'percent')],
    ['signal', shown(reading?.rssiDbm, 'dbm', 0)],
    ['channel', `${reading?.channel ?? blank}`],
    ['linkRate', shown(reading?.linkMbps, 'mbps', 0)],
  ] as const;
};

export const tally = async (
  flow: Flow,
  {say}: Wording,
  {positions}: SurveyContent,
) => {
  const counts = tallyOrder
    .map(verdict => ({
      verdict,
      amount: positions.filter(position => position.verdict === verdict).length,
      colour: verdictColours[verdict],
    }))
    .filter(({amount}, index) => amount > 0 || index < 3);
  await flow.heading(say('section.tally', {count: positions.length}));
  await proportions(flow, counts);
  flow.y += 6;
  await tiles(
    flow,
    counts.map(({verdict, amount, colour}) => [
      styled(String(amount), {...styles.figure, colour}),
      styled(say(`verdict.${verdict}`), styles.label),
    ]),
  );
};

export const summaryTable = async (
  flow: Flow,
  words: Wording,
  {positions}: SurveyContent,
) => {
  const {say} = words;
  const figureColumn = (title: string) => ({
    title,
    least: 48,
    alignment: 'end' as const,
  });
  await tableSection(
    flow,
    say('section.summary'),
    [
      ...positionColumns(words),
      ...figuresOf(words)
        .slice(0, 4)
        .map(([name]) => figureColumn(say(`figure.${name}`))),
      figureColumn(say('figure.score')),
      {title: say('column.link'), share: 1, least: 96},
    ],
    positions.map(position => [
      ...positionCells(position),
      ...figuresOf(words, position.reading)
        .slice(0, 4)
        .map(([, text]) => identifier(text)),
      identifier(
        (position.reading && scoreOf(position.reading)) ?? blank,
        styles.cellStrong,
      ),
      verdictCell(words, position),
    ]),
  );
  await footnote(flow, say('reading.blank'));
};

const readingFacts = ({say}: Wording, reading: Reading): Fact[] => [
  [say('figure.score'), identifier(scoreOf(reading), styles.cellStrong)],
  [
    say('reading.probes'),
    written(
      say('reading.answers', {sent: reading.sent, answered: reading.answered}),
    ),
  ],
  [
    say('fact.time'),
    identifier(
      `${reading.at} · ${reading.platform === 'ios' ? 'iOS' : 'Android'}`,
    ),
  ],
];

/** Room for a reading's tiles and the facts below them. */
const readingHeight = 255;

export const positionSection = async (
  flow: Flow,
  words: Wording,
  position: SurveyPosition,
) => {
  const {say, amount} = words;
  const {reading, mainKbps, subKbps} = position;
  const streams = say('position.streams', {
    main: value(amount(mainKbps, 'kbps', 0)),
    sub: value(amount(subKbps, 'kbps', 0)),
  });
  await flow.heading(positionTitle(words, position), true);
  if (reading) {
    await flow.reserve(readingHeight);
    await tiles(
      flow,
      figuresOf(words, reading).map(([name, text]) => [
        styled(say(`figure.${name}`), styles.small),
        ...identifier(text, styles.subheading),
      ]),
    );
    flow.y += 6;
  }
  await facts(flow, [
    [say('column.link'), verdictCell(words, position)],
    [say('column.reason'), written(position.leftOut?.reason)],
    ...(reading ? readingFacts(words, reading) : []),
    [
      say('fact.plannedModel'),
      [...identifier(position.plannedModel), styled(streams, styles.small)],
    ],
    [say('position.location'), locationOf(words, position, styles.cell)],
    [say('position.notes'), written(position.notes)],
  ]);
  flow.y += 8;
  await photoGrid(flow, captioned(words, position));
};
