import type {FC} from 'react';
import {shallowEqual} from 'react-redux';
import * as yup from 'yup';
import {Button} from '../../components/Button';
import {
  ChoiceField,
  TextField,
  useBinding,
} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {Labelled} from '../../components/forms/Labelled';
import {useRules} from '../../components/forms/rules';
import {useForm} from '../../components/forms/useForm';
import {Block} from '../../components/layout';
import {signingMethods} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {sign} from '../../store/drafts';
import type {Party, ReadDraft} from '../../store/drafts';
import {useAppDispatch} from '../../store/hooks';
import {useJobFile} from '../../store/jobs';
import {messages} from './messages';
import {SignaturePad} from './SignaturePad';

export interface SignatureFormProps {
  jobId: string;
  party: Party;
  read: ReadDraft;
  onSigned(): void;
}

const SignatureField: FC = () => {
  const t = useTranslate();
  const {value, error, onChange} = useBinding<number[][]>('strokes');
  const label = t(messages.pad);
  return (
    <Block>
      <Labelled
        required
        label={label}
        hint={t(messages['pad.hint'])}
        error={error}>
        <SignaturePad
          label={label}
          strokes={value}
          onStroke={stroke => onChange([...value, stroke])}
        />
      </Labelled>
      <Button
        kind="link"
        icon="undo"
        label={t(messages.clear)}
        onPress={() => onChange([])}
      />
    </Block>
  );
};

/** A stray touch is not a signature. */
const isLine = (stroke: number[]) => stroke.length >= 8;

export const SignatureForm: FC<SignatureFormProps> = ({
  jobId,
  party,
  read,
  onSigned,
}) => {
  const t = useTranslate();
  const rules = useRules();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {job, signing} = useJobFile(jobId);
  const given = signing?.[party];
  const expected =
    party === 'customer' ? read.options.signerName : job.technician;

  const holdsGiven = (strokes: number[][]) =>
    !!given?.strokes?.some(
      old => isLine(old) && strokes.some(stroke => shallowEqual(stroke, old)),
    );

  const form = useForm({
    initialValues: {
      name: given?.name ?? expected ?? '',
      method: given?.method ?? 'screen',
      strokes: given?.strokes ?? [],
    },
    schema: yup.object({
      name: rules.text().when('method', {
        is: 'screen',
        then: name => name.required(rules.required),
      }),
      method: yup.string().oneOf(signingMethods).required(),
      strokes: yup
        .mixed<number[][]>()
        .defined()
        .test(
          'drawn',
          t(messages['pad.empty']),
          (strokes, {parent}) =>
            parent.method !== 'screen' || strokes.some(isLine),
        )
        .test(
          'named',
          t(messages['pad.renamed']),
          (strokes, {parent}) =>
            parent.method !== 'screen' ||
            parent.name === given?.name ||
            !holdsGiven(strokes),
        ),
    }),
    async onSubmit({name, method, strokes}): Promise<void> {
      // Looking at a signature must not move its time.
      if (given && !form.dirty) {
        return navigation.back();
      }
      await dispatch(
        sign(jobId, read, party, {
          name,
          method,
          ...(method === 'screen' && {strokes}),
        }),
      );
      onSigned();
      await navigation.back();
    },
  });

  return (
    <FormScreen title={t(messages[`party.${party}`])} form={form}>
      <TextField
        name="name"
        content="name"
        label={t(messages.name)}
        required={form.values.method === 'screen'}
      />
      <ChoiceField
        name="method"
        label={t(messages.method)}
        options={signingMethods}
        nameOf={method => t(messages[`method.${method}`])}
      />
      {form.values.method === 'screen' && <SignatureField />}
    </FormScreen>
  );
};
