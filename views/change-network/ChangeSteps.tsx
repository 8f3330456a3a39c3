import type {FC} from 'react';
import {common} from '../../components/messages';
import {checkMs} from '../../devices/readdress/checkChange';
import {isLoginRefusal} from '../../devices/readdress/stop';
import {exchangeMs} from '../../devices/readdress/visit';
import type {Device} from '../../domain/device';
import {useTranslate} from '../../helpers/locale';
import type {Login} from '../../platform/keychain';
import {Checked} from './Checked';
import {messages} from './messages';
import {Page} from './parts';
import {Review} from './Review';
import {SettingsForm} from './SettingsForm';
import {Stopped} from './Stopped';
import {useChange} from './useChange';
import {useSettingsForm} from './useSettingsForm';
import {useSurroundings} from './useSurroundings';
import {Working} from './Working';

/** The pages are one screen, so that the form keeps what was typed behind them. */
export const ChangeSteps: FC<{device: Device; saved?: Login}> = ({
  device: opened,
  saved,
}) => {
  const t = useTranslate();
  const surroundings = useSurroundings(opened);
  const {device} = surroundings;
  const {stage, review, send, edit, lookAgain, abort} = useChange();
  const {form, holdLogin} = useSettingsForm(surroundings, saved, review);

  switch (stage.page) {
    case 'form':
      return <SettingsForm device={device} form={form} />;
    case 'review':
      return (
        <Review
          {...surroundings}
          wanted={stage.request.wanted}
          onConfirm={() => send({...stage.request, device})}
          onCancel={edit}
        />
      );
    case 'sending':
      // Leaving between two writes would leave the device half changed.
      return (
        <Page
          device={device}
          leave={{label: t(common.cancel), disabled: true, onPress() {}}}>
          <Working
            key="sending"
            label={t(messages.sending)}
            atMostMs={exchangeMs}
          />
        </Page>
      );
    case 'checking':
      return (
        <Page device={device} leave={{label: t(messages.stop), onPress: abort}}>
          <Working
            key="checking"
            label={t(messages.checking)}
            atMostMs={checkMs}
          />
        </Page>
      );
    case 'stopped':
      return (
        <Stopped
          {...surroundings}
          stop={stage.stop}
          onSend={(checkedMac = stage.request.checkedMac) =>
            send({...stage.request, device, checkedMac})
          }
          onEdit={() => {
            if (isLoginRefusal(stage.stop)) {
              holdLogin();
            }
            edit();
          }}
        />
      );
    case 'checked':
      return (
        <Checked
          {...stage}
          onLookAgain={() => lookAgain(stage.request, stage.attempt)}
        />
      );
  }
};
