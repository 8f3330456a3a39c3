import {FormikProvider} from 'formik';
import type {FormikContextType} from 'formik';
import type {PropsWithChildren} from 'react';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {useDialogs} from '../dialogs';
import {common} from '../messages';
import {Screen} from '../Screen';
import type {ScreenProps} from '../Screen';
import {messages} from './messages';

interface FormScreenProps<Values> extends Pick<
  ScreenProps,
  'title' | 'footer'
> {
  form: FormikContextType<Values>;
  /** "Save" unless given. */
  submitLabel?: string;
}

/** Cancel and Save in the top bar. Leaving an edited form asks first. */
export const FormScreen = <Values,>({
  form,
  submitLabel,
  ...screen
}: PropsWithChildren<FormScreenProps<Values>>) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const {confirm} = useDialogs();

  const leave = async () => {
    const mayLeave =
      !form.dirty ||
      (await confirm({
        title: t(messages['discard.title']),
        confirm: t(messages['discard.confirm']),
        cancel: t(messages['discard.keep']),
        destructive: true,
      }));
    if (mayLeave) {
      await navigation.back();
    }
  };

  return (
    <FormikProvider value={form}>
      <Screen
        {...screen}
        cancel={{
          label: t(common.cancel),
          onPress: () => form.isSubmitting || leave(),
        }}
        action={{
          label: submitLabel ?? t(common.save),
          disabled: form.isSubmitting,
          onPress: () => form.isSubmitting || form.submitForm(),
        }}
      />
    </FormikProvider>
  );
};
