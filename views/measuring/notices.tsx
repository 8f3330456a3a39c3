import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import type {MeasuringFault} from '../../services/measuring/fault';
import {measuring} from './messages';

interface FaultNoticeProps {
  title: string;
  fault: MeasuringFault;
}

export const FaultNotice: FC<FaultNoticeProps> = ({title, fault}) => {
  const t = useTranslate();
  const {system} = useApp().platform;
  // On iOS a refused local network permission looks like a missing route.
  const permission =
    fault === 'denied' || (fault === 'unreachable' && system.os === 'ios');
  const settings = {
    label: t(common.openSettings),
    onPress: () => system.openSettings(),
  };
  return (
    <Notice
      tone="error"
      title={title}
      text={t(measuring[`fault.${fault}`])}
      action={permission ? settings : undefined}
    />
  );
};

/** `saved` is undefined while the save is under way. */
export const SaveNotice: FC<{saved?: boolean; onSave(): void}> = ({
  saved,
  onSave,
}) => {
  const t = useTranslate();
  if (saved === undefined) {
    return null;
  }
  // Not in green, which beside a poor reading would look like a pass.
  return saved ? (
    <AppText kind="small" colour="muted" aria-live="polite">
      {t(measuring.saved)}
    </AppText>
  ) : (
    <Notice
      tone="error"
      text={t(measuring.notSaved)}
      action={{label: t(common.save), onPress: onSave}}
    />
  );
};
