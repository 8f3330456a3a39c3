import type {FC} from 'react';
import {useAdFreeMinutes} from '../../components/ads/useAdFreeMinutes';
import {useRewardedVideo} from '../../components/ads/useRewardedVideo';
import {Button} from '../../components/Button';
import {Facts} from '../../components/Facts';
import {Block} from '../../components/layout';
import {useTranslate} from '../../helpers/locale';
import {useAppSelector} from '../../store/hooks';
import {messages} from './messages';

export const AdStatus: FC = () => {
  const t = useTranslate();
  const minutes = useAdFreeMinutes();
  const credits = useAppSelector(state => state.settings.watermarkCredits);
  const {offer, playing} = useRewardedVideo();
  return (
    <Block header={t(messages['ads.header'])}>
      <Facts
        facts={[
          [t(messages['ads.timeLeft']), t(messages['ads.minutes'], {minutes})],
          [t(messages['ads.credits']), String(credits)],
        ]}
      />
      <Button
        icon="play-circle"
        label={t(messages['ads.watch'])}
        busy={playing}
        onPress={offer}
      />
    </Block>
  );
};
