import {scopedMessages} from '../../helpers/messages';

export const messages = scopedMessages('signIn', {
  title: 'Read details',
  submit: 'Sign in',
  intro:
    'Enter the ONVIF login of {ip}. It is tried once, and kept on this phone only if it works.',
  username: 'Username',
  password: 'Password',
  saved: 'The saved password is filled in.',
  waiting: 'Asking the device',
  'failure.refused':
    'The device refused this login. Correct it before you try again: a few wrong tries lock a camera for up to 30 minutes. Hikvision keeps separate ONVIF users.',
  'failure.duplicateIp':
    'Another device has this address, so nothing was sent.',
  'failure.noService':
    'The device offers no ONVIF service. Switch ONVIF on in its web interface, then rescan it.',
  'failure.notOnWifi': 'Join the same Wi-Fi as the equipment, then try again.',
  'failure.noAnswer':
    'The device did not answer. Check its power and cable, then try again.',
  'failure.certificate':
    'The device offers ONVIF over HTTPS only, and no secure connection could be made. Read the details in its web interface.',
  'failure.notUnderstood':
    'The device did not give its details over ONVIF. Read them in its web interface.',
  'failure.otherDevice':
    'A different device now answers at this address, so nothing was kept. Scan again.',
  'notSaved.title': 'Password not saved',
  'notSaved.text':
    'The details were read, but the phone would not store the password. You will be asked for it next time.',
});
