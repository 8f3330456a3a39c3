import type {FC} from 'react';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {useTranslate} from '../../helpers/locale';
import {ReportError} from '../../reports';
import {messages} from './messages';

const causeOf = (error: unknown) => {
  if (!(error instanceof ReportError)) {
    return 'other';
  }
  switch (error.fault) {
    case 'photoMissing':
    case 'photoNotJpeg':
    case 'photoDamaged':
      return error.position === undefined ? 'logo' : 'photo';
    case 'signedOtherContent':
      return 'signed';
    case 'overLimit':
    case 'otherLayout':
      return error.fault;
    default:
      return 'kept';
  }
};

export const ReportFaultNotice: FC<{error: unknown; onRetry?(): void}> = ({
  error,
  onRetry,
}) => {
  const t = useTranslate();
  const position = (error instanceof ReportError && error.position) || '';
  return (
    <Notice
      tone="error"
      text={t(messages[`fault.${causeOf(error)}`], {position})}
      action={onRetry && {label: t(common.retry), onPress: onRetry}}
    />
  );
};
