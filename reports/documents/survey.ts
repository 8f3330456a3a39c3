import type {SurveyContent} from '../content/schema';
import {bullets, facts} from '../layout/blocks';
import type {Flow} from '../layout/flow';
import {styles} from '../layout/theme';
import {styled} from '../layout/typesetter';
import type {Wording} from '../wording';
import {integrity} from './integrity';
import {jobFacts, letterhead} from './opening';
import {signatureBlock} from './signatures';
import {linePage} from './surveyLine';
import {positionSection, summaryTable, tally} from './surveyPositions';

const coverTitleTop = 210;

export const surveyPages = async (
  flow: Flow,
  words: Wording,
  content: SurveyContent,
) => {
  const {say} = words;
  const {positions, statements} = content;

  await letterhead(flow, content);
  flow.y = Math.max(flow.y, coverTitleTop);
  await flow.paragraph([
    styled(say('title.survey'), styles.coverTitle),
    styled(say('title.surveySubject'), {size: 12, colour: 'muted'}),
  ]);
  flow.y += 30;
  await facts(flow, jobFacts(words, content));
  flow.y += 18;
  await tally(flow, words, content);
  await flow.endPage();

  await linePage(flow, words, content);
  await flow.endPage();

  if (positions.length > 0) {
    await summaryTable(flow, words, content);
    await flow.heading(say('section.positions'));
    for (const position of positions) {
      await positionSection(flow, words, position);
    }
  }

  await flow.heading(say('section.conclusion'));
  await bullets(flow, statements.conclusion);
  await flow.heading(say('section.thresholds'));
  await bullets(flow, statements.thresholds, styles.cell);
  await flow.heading(say('section.method'));
  await bullets(flow, statements.method, styles.cell);
  await integrity(flow, words, content);
  await signatureBlock(flow, words, content, [
    styled(say('signing.received'), styles.body),
  ]);
};
