import {useDialogs} from '../../components/dialogs';
import {common} from '../../components/messages';
import type {CameraGroup} from '../../domain/storageGroups';
import {useTranslate} from '../../helpers/locale';
import {groupDeleted} from '../../store/cameraGroups';
import {useAppDispatch} from '../../store/hooks';
import {messages} from './messages';

/** Asks first, and resolves to whether the group was deleted. */
export const useDeleteGroup = () => {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const {confirm} = useDialogs();
  return async ({id, name}: CameraGroup) => {
    const agreed = await confirm({
      title: t(messages['delete.title'], {name}),
      confirm: t(common.delete),
      destructive: true,
    });
    if (agreed) {
      dispatch(groupDeleted(id));
    }
    return agreed;
  };
};
