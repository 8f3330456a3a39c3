import {FormikProvider} from 'formik';
import {useRef, useState} from 'react';
import type {FC} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {Choices} from '../../components/forms/Choices';
import {TextField} from '../../components/forms/fields';
import {Block, Padded} from '../../components/layout';
import {common} from '../../components/messages';
import {Meter} from '../../components/Meter';
import {keyboardAware, Screen} from '../../components/Screen';
import {leftToRight} from '../../domain/language';
import {maxPorts, portPresets} from '../../domain/ports';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {space} from '../../helpers/theme';
import type {PortCheck} from '../../services/portProbe';
import {FaultNotice} from '../measuring/notices';
import {useAttempt} from '../measuring/useAttempt';
import {messages} from './messages';
import {PortResults} from './PortResults';
import {usePortForm} from './usePortForm';
import {WanIpButton} from './WanIpButton';

const presets = Object.keys(portPresets) as (keyof typeof portPresets)[];
const listed = (ports: readonly number[]) => ports.join(', ');

export const PortChecker: FC<{host?: string; ports?: number[]}> = props => {
  const t = useTranslate();
  const {portProbe} = useApp().services;
  const scroller = useRef<ScrollView>(null);
  const shown = useRef<object>(undefined);
  const [wanIp, setWanIp] = useState<string>();
  const [total, setTotal] = useState(1);
  const {attempt, start, reset} = useAttempt<
    PortCheck & {host: string},
    number
  >();
  const form = usePortForm(
    {host: props.host ?? '', ports: listed(props.ports ?? [])},
    (host, ports) => {
      Keyboard.dismiss();
      setTotal(ports.length);
      void start(async tools => ({
        host,
        ...(await portProbe.check(host, ports, tools)),
      }));
    },
  );
  const fill = (field: 'host' | 'ports', text: string) =>
    void form.setFieldValue(field, text);

  const footer =
    attempt.status === 'running' ? (
      <>
        <Meter
          label={t(messages.progress, {done: attempt.progress ?? 0, total})}
          fraction={(attempt.progress ?? 0) / total}
        />
        <Button label={t(common.cancel)} onPress={reset} />
      </>
    ) : (
      <Button
        kind="primary"
        label={t(attempt.status === 'failed' ? common.retry : messages.run)}
        onPress={form.submitForm}
      />
    );

  return (
    <FormikProvider value={form}>
      <Screen fixed title={t(messages.title)} footer={footer}>
        <ScrollView ref={scroller} {...keyboardAware}>
          <Padded>
            <Block>
              <TextField
                name="host"
                content="url"
                required
                label={t(messages.host)}
                hint={t(messages['host.hint'])}
              />
              <WanIpButton
                onFound={ip => {
                  setWanIp(ip);
                  fill('host', ip);
                }}
              />
            </Block>
            <TextField
              name="ports"
              content="figures"
              required
              label={t(messages.ports)}
              hint={t(messages['ports.hint'], {
                example: leftToRight('80, 554, 8000-8010'),
                max: maxPorts,
              })}
              onSubmitEditing={() => void form.submitForm()}
            />
            <Choices
              label={t(messages.presets)}
              options={presets}
              nameOf={name => (name === 'common' ? t(messages.common) : name)}
              value={presets.find(
                name => listed(portPresets[name]) === form.values.ports,
              )}
              onChange={name => fill('ports', listed(portPresets[name]))}
            />
          </Padded>
          {(attempt.status === 'done' || attempt.status === 'failed') && (
            // The form fills a small screen, so the outcome brings itself into view.
            <View
              style={styles.results}
              onLayout={({nativeEvent}) => {
                if (shown.current !== attempt) {
                  shown.current = attempt;
                  scroller.current?.scrollTo({y: nativeEvent.layout.y});
                }
              }}>
              {attempt.status === 'done' ? (
                <PortResults check={attempt.result} wanIp={wanIp} />
              ) : (
                <FaultNotice title={t(messages.failed)} fault={attempt.fault} />
              )}
            </View>
          )}
        </ScrollView>
      </Screen>
    </FormikProvider>
  );
};

const styles = StyleSheet.create({results: {padding: space.l}});
