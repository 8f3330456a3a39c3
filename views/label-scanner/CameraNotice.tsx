import type {FC} from 'react';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import type {CameraProblem} from '../../platform/nativeViews';
import {labelMessages} from './messages';

export const CameraNotice: FC<{problem: CameraProblem}> = ({problem}) => {
  const t = useTranslate();
  const {system} = useApp().platform;
  return (
    <Notice
      tone="warning"
      text={t(labelMessages[`camera.${problem}`])}
      action={
        problem === 'denied'
          ? {
              label: t(common.openSettings),
              onPress: () => system.openSettings(),
            }
          : undefined
      }
    />
  );
};
