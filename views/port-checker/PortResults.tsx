import {memo} from 'react';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {DataTable} from '../../components/DataTable';
import {Block} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {leftToRight} from '../../domain/language';
import {useQuantity, useTranslate} from '../../helpers/locale';
import type {PortCheck} from '../../services/portProbe';
import {messages} from './messages';

const toneOf = {open: 'good', closed: 'error', blocked: 'warning'} as const;

interface PortResultsProps {
  check: PortCheck & {host: string};
  /** The site's WAN IP, if it has been looked up. */
  wanIp?: string;
}

/** Memoised, so that typing above does not redraw a hundred rows. */
export const PortResults = memo(({check, wanIp}: PortResultsProps) => {
  const t = useTranslate();
  const quantity = useQuantity();
  const {host, results, over, local} = check;
  const fromInside = over !== 'cellular';
  return (
    <Block header={leftToRight(host)}>
      <AppText kind="small">{t(messages[`over.${over}`])}</AppText>
      {fromInside &&
        (host === wanIp ? (
          <Notice tone="warning" text={t(messages.ownAddress)} />
        ) : (
          !local && <Notice text={t(messages.maybeOwnAddress)} />
        ))}
      {results.every(({state}) => state === 'blocked') && (
        <Notice text={t(messages.allBlocked)} />
      )}
      <DataTable
        columns={[
          {title: t(messages.port), weight: 2},
          {title: t(messages.state), weight: 4},
          {title: t(messages.time), weight: 3},
        ]}
        rows={results.map(({port, state, ms}) => [
          String(port),
          <Badge tone={toneOf[state]} label={t(messages[`state.${state}`])} />,
          quantity(ms, 'ms', ms < 1 ? 1 : 0),
        ])}
      />
      <AppText kind="small" colour="muted">
        {t(messages.legend)}
      </AppText>
    </Block>
  );
});
