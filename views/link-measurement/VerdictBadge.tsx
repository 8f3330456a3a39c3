import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Inline} from '../../components/layout';
import type {Tone} from '../../components/tones';
import type {LinkReading, Point} from '../../domain/job';
import {linkScore, linkVerdict} from '../../domain/linkScore';
import type {LinkVerdict} from '../../domain/linkScore';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';
import {missingText, scoreText} from './scoreWords';

const toneOf: Record<LinkVerdict, Tone> = {
  good: 'good',
  fair: 'warning',
  poor: 'error',
  noAnswer: 'warning',
  notMeasured: 'neutral',
  cabled: 'neutral',
};

/** A range never stands without what was not measured. */
export const VerdictBadge: FC<{point: Point; reading?: LinkReading}> = ({
  point,
  reading,
}) => {
  const t = useTranslate();
  const verdict = linkVerdict(point, reading);
  const score = reading && !point.cabled ? linkScore(reading) : undefined;
  const word = t(messages[`verdict.${verdict}`]);
  return (
    <Inline>
      <Badge
        tone={toneOf[verdict]}
        label={score ? `${word} ${scoreText(score)}` : word}
      />
      {score?.missing.includes('signal') && (
        <AppText kind="small" colour="muted">
          {missingText(t, score)}
        </AppText>
      )}
    </Inline>
  );
};
