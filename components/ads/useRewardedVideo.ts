import {useState} from 'react';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useAppDispatch} from '../../store/hooks';
import {adFreeMinutes, watchForReward} from '../../store/rewards';
import {useDialogs} from '../dialogs';
import {messages} from './messages';

/** Asks which reward the user wants, then plays the video. */
export const useRewardedVideo = () => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {choose, tell} = useDialogs();
  const [playing, setPlaying] = useState(false);

  const houseClip = () =>
    new Promise<boolean>(onEnd => navigation.push('HouseClip', {onEnd}));

  const offer = async () => {
    const reward = await choose({
      title: t(messages['choose.title']),
      text: t(messages['choose.text']),
      choices: (['cleanExport', 'adFree'] as const).map(value => ({
        value,
        label: t(messages[`reward.${value}`], {minutes: adFreeMinutes}),
      })),
    });
    if (!reward) {
      return;
    }
    setPlaying(true);
    const earned = await dispatch(watchForReward(reward, houseClip));
    setPlaying(false);
    if (!earned) {
      await tell({
        title: t(messages['failed.title']),
        text: t(messages['failed.text']),
      });
    }
  };

  return {offer, playing};
};
