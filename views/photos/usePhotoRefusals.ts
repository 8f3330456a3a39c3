import {useDialogs} from '../../components/dialogs';
import {limits} from '../../domain/limits';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

export const usePhotoRefusals = () => {
  const t = useTranslate();
  const {tell} = useDialogs();
  return {
    tellFull: () =>
      tell({
        title: t(messages['full.title']),
        text: t(messages['full.text'], {most: limits.photosPerJob}),
      }),
    tellFailed: () =>
      tell({
        title: t(messages['failed.title']),
        text: t(messages['failed.text']),
      }),
  };
};
