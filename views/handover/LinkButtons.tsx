import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Inline} from '../../components/layout';
import type {Handover} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {unitMessages} from '../unit/messages';
import {messages} from './messages';

/** The three ways to link, beginning at this position. */
export const LinkButtons: FC<{jobId: string; pointId: string}> = props => {
  const t = useTranslate();
  const {push} = useNavigation();
  const linkBy = (method: Handover['source']) => () =>
    push('LinkDevices', {...props, method});
  return (
    <>
      <Inline>
        <Button
          grow
          icon="wifi"
          label={t(unitMessages.fromNetwork)}
          onPress={linkBy('scan')}
        />
        <Button
          grow
          icon="edit"
          label={t(messages.type)}
          onPress={linkBy('typed')}
        />
      </Inline>
      <Button
        kind="primary"
        icon="scan"
        label={t(unitMessages.scanLabel)}
        onPress={linkBy('label')}
      />
    </>
  );
};
