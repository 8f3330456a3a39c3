import type {AcceptanceContent} from '../content/schema';
import {banner, bullets, facts, tiles} from '../layout/blocks';
import {photoGrid} from '../layout/photoGrid';
import {styles} from '../layout/theme';
import {styled} from '../layout/typesetter';
import {checkSections, failedChecks} from './checks';
import {deviceSections} from './devices';
import {integrity} from './integrity';
import {jobFacts, letterhead} from './opening';
import {
  captioned,
  identifier,
  locationOf,
  positionCells,
  positionColumns,
  positionTitle,
  remark,
  tableSection,
  written,
  type DrawSection,
} from './parts';
import {isTickedByHand, signatureBlock} from './signatures';

const outcomeColours = {
  accepted: 'good',
  withReservations: 'caution',
  notAccepted: 'bad',
  open: 'muted',
  byHand: 'muted',
} as const;

const outcomeOf = (content: AcceptanceContent) =>
  content.outcome ?? (isTickedByHand(content) ? 'byHand' : 'open');

const summary: DrawSection<AcceptanceContent> = async (
  flow,
  words,
  content,
) => {
  const {say} = words;
  const {positions, defects, guaranteeStart} = content;
  const outcome = outcomeOf(content);
  await letterhead(flow, content);
  await flow.paragraph([styled(say('title.acceptance'), styles.title)]);
  flow.y += 6;
  await facts(flow, [
    ...jobFacts(words, content),
    [say('fact.guaranteeStart'), identifier(guaranteeStart, styles.body)],
  ]);
  flow.y += 12;
  const colour = outcomeColours[outcome];
  await banner(
    flow,
    [
      styled(say('outcome.title'), styles.label),
      styled(say(`outcome.${outcome}`), {...styles.heading, colour}),
    ],
    colour,
  );
  flow.y += 6;
  const installed = positions.filter(({device}) => device).length;
  const leftOut = positions.filter(position => position.leftOut).length;
  const failed = failedChecks(content);
  const counts = [
    ['positions', positions.length],
    ['installed', installed],
    ['leftOut', leftOut],
    ['noDevice', positions.length - installed - leftOut],
    // A zero here would read as a pass where nothing was checked.
    ...(failed > 0 ? [['failedChecks', failed] as const] : []),
    ['defects', defects.length],
  ] as const;
  await tiles(
    flow,
    counts.map(([name, count]) => [
      styled(String(count), styles.figure),
      styled(say(`tally.${name}`), styles.label),
    ]),
  );
};

const defectList: DrawSection<AcceptanceContent> = (
  flow,
  words,
  {defects, positions},
) => {
  const {say} = words;
  return tableSection(
    flow,
    say('section.defects'),
    [
      {title: say('column.position'), share: 1, least: 100},
      {title: say('column.defect'), share: 8, alignment: 'reading'},
      {title: say('column.dueDate'), least: 96},
    ],
    defects.map(({position = 0, description, dueDate}) => {
      const place = positions[position - 1];
      const title = place ? positionTitle(words, place) : say('defect.system');
      return [
        [styled(title, styles.cellStrong)],
        written(description),
        dueDate ? identifier(dueDate) : remark(say('defect.noDate')),
      ];
    }),
  );
};

const notes: DrawSection<AcceptanceContent> = (flow, words, {positions}) =>
  tableSection(
    flow,
    words.say('section.notes'),
    [
      ...positionColumns(words),
      {title: words.say('column.notes'), share: 12, alignment: 'reading'},
    ],
    positions
      .filter(position => position.notes || position.location)
      .map(position => [
        ...positionCells(position),
        [
          ...written(position.notes),
          ...locationOf(words, position, styles.small),
        ],
      ]),
  );

const photos: DrawSection<AcceptanceContent> = async (
  flow,
  words,
  {positions},
) => {
  const all = positions.flatMap(position => captioned(words, position));
  if (all.length > 0) {
    await flow.heading(words.say('photos.title'));
    await photoGrid(flow, all);
  }
};

/** People sign on the page that states the record's limits, never on a page alone. */
const closingHeight = 480;

const closing: DrawSection<AcceptanceContent> = async (
  flow,
  words,
  content,
) => {
  const {say} = words;
  const {statements} = content;
  const outcome = outcomeOf(content);
  await flow.heading(say('notClaimed.title'));
  await flow.reserve(closingHeight);
  await bullets(flow, statements.notClaimed, styles.cell);
  await integrity(flow, words, content);
  await signatureBlock(flow, words, content, [
    styled(statements.declaration, styles.body),
    styled(
      `${say('outcome.title')}: ${outcome === 'byHand' ? '' : say(`outcome.${outcome}`)}`,
      styles.strong,
    ),
  ]);
};

export const acceptancePages: DrawSection<AcceptanceContent> = async (
  ...page
) => {
  for (const section of [
    summary,
    deviceSections,
    checkSections,
    defectList,
    notes,
    photos,
    closing,
  ]) {
    await section(...page);
  }
};
