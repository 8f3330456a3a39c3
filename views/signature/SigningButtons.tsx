import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Inline} from '../../components/layout';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {parties} from '../../store/drafts';
import {useJobFile} from '../../store/jobs';
import {messages} from './messages';
import type {SignatureFormProps} from './SignatureForm';

/** One button a party, which says how far each has got. */
export const SigningButtons: FC<Omit<SignatureFormProps, 'party'>> = props => {
  const t = useTranslate();
  const navigation = useNavigation();
  const {signing} = useJobFile(props.jobId);
  return (
    <Inline>
      {parties.map(party => {
        const method = signing?.[party]?.method;
        return (
          <Button
            key={party}
            grow
            icon={method ? 'check' : 'edit'}
            label={`${t(messages[`party.${party}`])}: ${t(method ? messages[`method.${method}`] : messages.unsigned)}`}
            onPress={() => navigation.push('SignatureForm', {...props, party})}
          />
        );
      })}
    </Inline>
  );
};
