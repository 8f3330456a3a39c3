import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Facts} from '../../components/Facts';
import type {Fact} from '../../components/Facts';
import {Block, Inline} from '../../components/layout';
import type {JobFile} from '../../domain/job';
import {latest} from '../../domain/jobFacts';
import {uploadNeed, usableUploadPct} from '../../domain/upload';
import {useQuantity, useTranslate} from '../../helpers/locale';
import {messages as lineMessages} from '../site-measurement/messages';
import {messages} from './messages';

const toneOf = {pass: 'good', fail: 'error', notMeasured: 'neutral'} as const;

export const UploadCard: FC<{file: JobFile}> = ({file}) => {
  const t = useTranslate();
  const quantity = useQuantity();
  const mbps = (value: number) => quantity(value, 'Mbps', 1);
  const {cameras, requiredMbps, measuredMbps, usableMbps, verdict} =
    uploadNeed(file);
  const {recordingMethod, remoteViewers: viewers} = file.job;

  const facts: Fact[] = [[t(messages['upload.required']), mbps(requiredMbps)]];
  if (measuredMbps !== undefined && usableMbps !== undefined) {
    facts.push(
      [t(messages['upload.measured']), mbps(measuredMbps)],
      [
        t(messages['upload.usable'], {percent: `${usableUploadPct}%`}),
        mbps(usableMbps),
      ],
    );
  }
  return (
    <Block>
      <Inline>
        <AppText kind="header" role="heading">
          {t(messages.upload)}
        </AppText>
        <Badge
          tone={toneOf[verdict]}
          label={t(messages[`upload.${verdict}`])}
        />
        {latest(file.siteReadings)?.overMobileData && (
          <Badge tone="warning" label={t(lineMessages.overMobile)} />
        )}
      </Inline>
      <AppText kind="small" colour="muted">
        {recordingMethod === 'cloud'
          ? t(messages['upload.cloud'], {cameras, viewers})
          : t(messages['upload.local'], {viewers})}
      </AppText>
      <Facts facts={facts} />
    </Block>
  );
};
