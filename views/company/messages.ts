import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('company', {
  title: 'Company details',
  intro:
    'These are printed at the head of every report that you issue from now on.',
  name: 'Company name',
  address: 'Address',
  phone: 'Phone',
  email: 'Email',
  'email.wrong': 'Enter an email address, such as {example}.',
  logo: 'Logo',
  'logo.choose': 'Choose logo',
  'logo.remove': 'Remove logo',
});
