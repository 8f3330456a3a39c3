import type {FC} from 'react';
import {Button} from '../../components/Button';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';

export const DeniedNotice: FC<{text: string; onRetry?(): void}> = ({
  text,
  onRetry,
}) => {
  const t = useTranslate();
  const {system} = useApp().platform;
  return (
    <Notice
      tone="warning"
      text={text}
      action={onRetry && {label: t(common.retry), onPress: onRetry}}>
      <Button
        kind="link"
        label={t(common.openSettings)}
        onPress={() => system.openSettings()}
      />
    </Notice>
  );
};
