/** The acceptance record's checks. A table is left out where none of its checks was made. */
import {cameraChecks, systemChecks, type CheckResult} from '../../domain/job';
import type {AcceptanceContent} from '../content/schema';
import type {Flow} from '../layout/flow';
import type {Cell} from '../layout/table';
import {styles} from '../layout/theme';
import {styled} from '../layout/typesetter';
import type {Wording} from '../wording';
import {positionCells, positionColumns, tableSection, written} from './parts';

const resultStyles = {
  pass: {...styles.cellStrong, colour: 'good'},
  fail: {...styles.cellStrong, colour: 'bad'},
  notApplicable: styles.cell,
  notChecked: styles.label,
} as const;

const resultCell = (
  {say}: Wording,
  result: CheckResult | 'notChecked' = 'notChecked',
): Cell => [styled(say(`check.${result}`), resultStyles[result])];

export const failedChecks = (content: AcceptanceContent) =>
  [content.systemChecks, ...content.positions.map(({checks}) => checks)]
    .flatMap(checks => Object.values(checks ?? {}))
    .filter(result => result === 'fail').length;

export const checkSections = async (
  flow: Flow,
  words: Wording,
  content: AcceptanceContent,
) => {
  const {say} = words;
  if (content.positions.some(position => position.checks)) {
    await tableSection(
      flow,
      say('section.cameraChecks'),
      [
        ...positionColumns(words),
        ...cameraChecks.map(name => ({title: say(`check.${name}`), least: 96})),
      ],
      content.positions
        .filter(position => position.device || position.checks)
        .map(position => [
          ...positionCells(position),
          ...cameraChecks.map(name =>
            resultCell(words, position.checks?.[name]),
          ),
        ]),
    );
  }
  if (content.systemChecks) {
    await tableSection(
      flow,
      say('section.systemChecks'),
      [
        {title: say('column.check'), share: 1},
        {title: say('column.result'), least: 96},
      ],
      systemChecks.map(name => [
        written(say(`check.${name}`)),
        resultCell(words, content.systemChecks?.[name]),
      ]),
    );
  }
};
