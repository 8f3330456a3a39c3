import {useFormik} from 'formik';
import type {FormikValues} from 'formik';
import type {AnyObjectSchema, InferType} from 'yup';
import {useDialogs} from '../dialogs';

interface FormOptions<Values, Schema extends AnyObjectSchema> {
  /** As shown: numbers are text here. List them in the order of the fields. */
  initialValues: Values;
  schema: Schema;
  /** Gets the parsed values. If it rejects, the form stays and says "Not saved". */
  onSubmit(values: InferType<Schema>): Promise<unknown> | void;
}

export const useForm = <
  Values extends FormikValues,
  Schema extends AnyObjectSchema,
>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Schema>) => {
  const {saving} = useDialogs();
  return useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: values => saving(async () => onSubmit(schema.cast(values))),
  });
};

/** An optional number as a field shows it. */
export const fieldText = (value?: number) =>
  value === undefined ? '' : String(value);
