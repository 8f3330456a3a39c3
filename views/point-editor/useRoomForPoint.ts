import {useDialogs} from '../../components/dialogs';
import {limits} from '../../domain/limits';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

/** Whether a job of so many positions can take another. If not, the user is told. */
export const useRoomForPoint = () => {
  const t = useTranslate();
  const {tell} = useDialogs();
  return (points: number) => {
    const most = limits.pointsPerJob;
    if (points >= most) {
      void tell({
        title: t(messages['full.title']),
        text: t(messages['full.text'], {most}),
      });
    }
    return points < most;
  };
};
