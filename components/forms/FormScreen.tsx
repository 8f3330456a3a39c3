import {FormikProvider} from 'formik';
import type {FormikContextType} from 'formik';
import type {PropsWithChildren} from 'react';
import {useTranslate} from '../../helpers/locale';
import {common} from '../messages';
import {Screen} from '../Screen';
import type {ScreenProps} from '../Screen';
import {useLeaveForm} from './useLeaveForm';

interface FormScreenProps<Values> extends Pick<
  ScreenProps,
  'title' | 'footer'
> {
  form: FormikContextType<Values>;
  /** "Save" unless given. */
  submitLabel?: string;
  /** "Cancel" unless given. */
  leaveLabel?: string;
}

/** Cancel and Save in the top bar. Leaving an edited form asks first. */
export const FormScreen = <Values,>({
  form,
  submitLabel,
  leaveLabel,
  ...screen
}: PropsWithChildren<FormScreenProps<Values>>) => {
  const t = useTranslate();
  const leave = useLeaveForm(form);

  return (
    <FormikProvider value={form}>
      <Screen
        {...screen}
        cancel={{
          label: leaveLabel ?? t(common.cancel),
          onPress: leave,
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
