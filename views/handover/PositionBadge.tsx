import type {FC} from 'react';
import {Badge} from '../../components/Badge';
import type {Point} from '../../domain/job';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

/** Installed, left out or open. */
export const PositionBadge: FC<{point: Point; installed: boolean}> = ({
  point,
  installed,
}) => {
  const t = useTranslate();
  const status = installed
    ? 'installed'
    : point.leftOutReason === undefined
      ? 'open'
      : 'leftOut';
  return (
    <Badge
      tone={installed ? 'good' : 'neutral'}
      label={t(messages[`status.${status}`])}
    />
  );
};
