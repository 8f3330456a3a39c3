import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useDialogs} from '../dialogs';
import {messages} from './messages';

/** Closes the screen, asking first if the form was edited. Resolves to whether it closed. */
export const useLeaveForm = (form: {dirty: boolean; isSubmitting: boolean}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const {confirm} = useDialogs();

  return async () => {
    const mayLeave =
      !form.isSubmitting &&
      (!form.dirty ||
        (await confirm({
          title: t(messages['discard.title']),
          confirm: t(messages['discard.confirm']),
          cancel: t(messages['discard.keep']),
          destructive: true,
        })));
    if (mayLeave) {
      await navigation.back();
    }
    return mayLeave;
  };
};
