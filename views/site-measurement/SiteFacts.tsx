import type {FC} from 'react';
import {Badge} from '../../components/Badge';
import {Facts} from '../../components/Facts';
import type {Fact} from '../../components/Facts';
import {Block, Inline} from '../../components/layout';
import type {SiteReading} from '../../domain/job';
import {shownMoment, useTranslate} from '../../helpers/locale';
import {measuring} from '../measuring/messages';
import {useFigure, useProbeFacts} from '../measuring/useProbeFacts';
import {messages} from './messages';

export const SiteFacts: FC<{reading: SiteReading}> = ({reading}) => {
  const t = useTranslate();
  const figure = useFigure();
  const {enteredByHand, overMobileData} = reading;
  const facts: Fact[] = [
    [t(messages.download), figure(reading.downMbps, 'Mbps', 1)],
    [t(messages.upload), figure(reading.upMbps, 'Mbps', 1)],
    ...useProbeFacts(reading),
    [t(messages.isp), reading.isp],
    [t(measuring.at), shownMoment(reading.at)],
  ];
  return (
    <Block>
      {(enteredByHand || overMobileData) && (
        <Inline>
          {enteredByHand && <Badge label={t(messages.byHand)} />}
          {overMobileData && (
            <Badge tone="warning" label={t(messages.overMobile)} />
          )}
        </Inline>
      )}
      <Facts facts={facts} missing={t(measuring.notMeasured)} />
    </Block>
  );
};
