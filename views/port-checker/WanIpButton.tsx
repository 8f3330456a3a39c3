import type {FC} from 'react';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {unreachableKind} from '../../services/wanIp';
import {measuring} from '../measuring/messages';
import {FaultNotice} from '../measuring/notices';
import {useAttempt} from '../measuring/useAttempt';
import {messages} from './messages';

export const WanIpButton: FC<{onFound(ip: string): void}> = ({onFound}) => {
  const t = useTranslate();
  const {wanIp} = useApp().services;
  const site = useAttempt<string>();
  const router = useAttempt<string>();

  const lookUp = async () => {
    router.reset();
    const ip = await site.start(({signal}) => wanIp.get(signal));
    if (ip) {
      onFound(ip);
      // A server sees a public address even where the router is behind another NAT.
      await router.start(async ({signal}) =>
        unreachableKind(ip) ? ip : wanIp.ofRouter(signal),
      );
    }
  };

  const address = router.attempt.status === 'done' ? router.attempt.result : '';
  const kind = address ? unreachableKind(address) : undefined;
  return (
    <>
      <Button
        icon="global"
        label={t(messages.useWanIp)}
        busy={site.attempt.status === 'running'}
        onPress={lookUp}
      />
      {site.attempt.status === 'failed' && (
        <FaultNotice
          title={t(messages['wanIp.failed'])}
          fault={site.attempt.fault}
        />
      )}
      {kind && (
        <Notice tone="warning" text={t(messages[`wanIp.${kind}`], {address})} />
      )}
      {router.attempt.status === 'failed' &&
        router.attempt.fault === 'noPublicAddress' && (
          <Notice tone="warning" text={t(measuring['fault.noPublicAddress'])} />
        )}
    </>
  );
};
