import {useCallback, useEffect, useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Padded} from '../../components/layout';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Waiting} from '../../components/Waiting';
import {obstacleOf} from '../../devices/list/flags';
import {webAddressesOf} from '../../devices/list/ports';
import type {Device} from '../../domain/device';
import {leftToRight} from '../../domain/language';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import type {LocalNetwork} from '../../platform/wifi';
import {useAppSelector} from '../../store/hooks';
import {selectReach} from '../../store/scanner';
import {messages as scanner} from '../scanner/messages';
import {messages} from './messages';

interface PageProps {
  url: string;
  /** Other addresses at which the page may be. */
  others: string[];
  onOpen(url: string): void;
}

const Page: FC<PageProps> = ({url, others, onOpen}) => {
  const t = useTranslate();
  const {WebPage} = useApp().views;
  const [state, setState] = useState<'loading' | 'shown' | 'failed'>('loading');
  // Android reports an error page as loaded too.
  const onLoad = useCallback(
    () => setState(was => (was === 'failed' ? was : 'shown')),
    [],
  );
  return (
    <>
      {state === 'loading' && (
        <Padded>
          <Waiting label={t(messages.loading, {address: url})} />
        </Padded>
      )}
      {state === 'failed' && (
        <Padded>
          <Notice
            tone="error"
            text={t(messages.failed, {address: url})}
            action={{label: t(common.retry), onPress: () => onOpen(url)}}>
            {others.map(address => (
              <Button
                key={address}
                kind="link"
                label={t(messages.tryOther, {address})}
                onPress={() => onOpen(address)}
              />
            ))}
          </Notice>
        </Padded>
      )}
      <View style={styles.page}>
        <WebPage url={url} onLoad={onLoad} onError={() => setState('failed')} />
      </View>
    </>
  );
};

export const WebInterface: FC<{device: Device}> = ({device}) => {
  const t = useTranslate();
  const {wifi} = useApp().platform;
  const extraRange = useAppSelector(selectReach)?.extraRange;
  const addresses = webAddressesOf(device);
  const [visit, setVisit] = useState({url: addresses[0], times: 0});
  const open = (url: string) => setVisit({url, times: visit.times + 1});
  const [insisted, setInsisted] = useState(false);

  // Where the phone is now, since it may have been moved to the device's subnet.
  const [network, setNetwork] = useState<LocalNetwork | 'none'>();
  useEffect(() => {
    void wifi.localNetwork().then(
      found => setNetwork(found ?? 'none'),
      () => setNetwork('none'),
    );
  }, [wifi, visit]);

  const content = () => {
    if (network === undefined) {
      return null;
    }
    if (network === 'none') {
      return (
        <Padded>
          <Notice tone="warning" title={t(scanner['end.notOnWifi.title'])} />
        </Padded>
      );
    }
    const obstacle = obstacleOf(device, {network, extraRange});
    return obstacle && !insisted ? (
      <Padded>
        <Notice
          tone="warning"
          text={t(messages[`obstacle.${obstacle}`], {ip: device.ip})}
        />
        {obstacle !== 'noAddress' && (
          <Button
            label={t(messages.openAnyway)}
            onPress={() => setInsisted(true)}
          />
        )}
      </Padded>
    ) : (
      <Page
        key={visit.times}
        url={visit.url}
        others={addresses.filter(address => address !== visit.url)}
        onOpen={open}
      />
    );
  };
  return (
    <Screen
      fixed
      title={leftToRight(device.ip)}
      action={{label: t(messages.reload), onPress: () => open(visit.url)}}>
      {content()}
    </Screen>
  );
};

const styles = StyleSheet.create({page: {flex: 1}});
