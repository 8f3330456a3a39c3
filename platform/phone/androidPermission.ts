import {PermissionsAndroid, type Permission} from 'react-native';
import {PermissionError} from '../permissionError';

/** Asks for all of them; the user may grant a lesser one, which will do. */
export const requireAnyOf = async (...permissions: Permission[]) => {
  const answers = await PermissionsAndroid.requestMultiple(permissions);
  if (!Object.values(answers).includes('granted')) {
    throw new PermissionError();
  }
};
