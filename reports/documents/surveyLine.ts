/** The survey report's page on the internet line. */
import type {SurveyContent} from '../content/schema';
import {banner, facts, footnote, tiles} from '../layout/blocks';
import type {Flow} from '../layout/flow';
import type {Cell} from '../layout/table';
import {styles, type TextStyle} from '../layout/theme';
import {styled} from '../layout/typesetter';
import {value} from '../text/marking';
import type {Measure, Wording} from '../wording';
import {identifier, tableSection, written} from './parts';

const verdictColours = {
  pass: 'good',
  fail: 'bad',
  notMeasured: 'muted',
} as const;

/** A measurement, or the words for its absence: never a zero. */
const measured = (
  {say, amount}: Wording,
  figure: number | undefined,
  measure: Measure,
  style: TextStyle,
  decimals?: number,
): Cell =>
  figure === undefined
    ? [styled(say('verdict.notMeasured'), styles.label)]
    : identifier(amount(figure, measure, decimals), style);

const lineFigures = async (
  flow: Flow,
  words: Wording,
  {line}: SurveyContent,
) => {
  const {say} = words;
  if (!line) {
    return flow.paragraph([styled(say('line.notMeasured'), styles.body)]);
  }
  const figures = [
    ['download', line.downMbps, 'mbps'],
    ['upload', line.upMbps, 'mbps'],
    ['latency', line.latencyMs, 'ms'],
    ['jitter', line.jitterMs, 'ms'],
    ['loss', line.lossPct, 'percent'],
  ] as const;
  await tiles(
    flow,
    figures.map(([name, figure, measure]) => [
      styled(say(`figure.${name}`), styles.label),
      ...measured(words, figure, measure, {...styles.figure, size: 13}),
    ]),
  );
  flow.y += 10;
  const source = [
    say(line.enteredByHand ? 'line.enteredByHand' : 'line.tested'),
    ...(line.overMobileData ? [say('line.overMobileData')] : []),
  ];
  await facts(flow, [
    [say('line.isp'), written(line.isp ?? say('unknown'), styles.body)],
    [say('fact.time'), identifier(line.at, styles.body)],
    [say('line.source'), written(source.join(' '), styles.body)],
  ]);
};

export const linePage = async (
  flow: Flow,
  words: Wording,
  content: SurveyContent,
) => {
  const {say, amount} = words;
  const {
    cameras,
    viewers,
    requiredMbps,
    measured: line,
    verdict,
  } = content.upload;
  const percent = (pct: number) => value(amount(pct, 'percent', 0));
  const row = (
    label: string,
    mbps?: number,
    style: TextStyle = styles.body,
  ) => [[styled(label, style)], measured(words, mbps, 'mbps', style)];
  await flow.heading(say('section.line'));
  await lineFigures(flow, words, content);
  await tableSection(
    flow,
    say('section.upload'),
    [
      {title: say('column.item'), share: 1},
      {title: say('figure.upload'), least: 90, alignment: 'end'},
    ],
    [
      ...(cameras
        ? [
            row(
              say('upload.cameras', {
                count: cameras.count,
                headroom: percent(cameras.headroomPct),
              }),
              cameras.mbps,
            ),
          ]
        : []),
      row(say('upload.viewers', {count: viewers.count}), viewers.mbps),
      row(say('upload.required'), requiredMbps, styles.strong),
      row(say('upload.measured'), line?.mbps),
      ...(line
        ? [
            row(
              say('upload.usable', {share: percent(line.usablePct)}),
              line.usableMbps,
              styles.strong,
            ),
          ]
        : []),
    ],
  );
  await footnote(
    flow,
    say(
      content.job.recordingMethod === 'cloud'
        ? 'upload.offSite'
        : 'upload.onSite',
    ),
  );
  flow.y += 10;
  const colour = verdictColours[verdict];
  await banner(
    flow,
    [
      styled(
        say(
          verdict === 'notMeasured'
            ? 'verdict.notMeasured'
            : `check.${verdict}`,
        ),
        {...styles.heading, colour},
      ),
      styled(content.statements.conclusion[0], styles.body),
    ],
    colour,
  );
};
