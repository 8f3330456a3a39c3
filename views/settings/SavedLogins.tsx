import {useCallback, useEffect, useState} from 'react';
import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {useDialogs} from '../../components/dialogs';
import {Block} from '../../components/layout';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useIsShown} from '../../helpers/navigation';
import {messages} from './messages';

export const SavedLogins: FC = () => {
  const t = useTranslate();
  const {confirm} = useDialogs();
  const {keychain} = useApp().platform;
  const [keys, setKeys] = useState<string[] | 'unreadable'>();

  const count = useCallback(
    () => keychain.keys().then(setKeys, () => setKeys('unreadable')),
    [keychain],
  );
  const shown = useIsShown();
  useEffect(() => {
    if (shown) {
      void count();
    }
  }, [shown, count]);

  const forget = async (all: string[]) => {
    const label = t(messages['logins.forget']);
    if (
      await confirm({
        title: label,
        text: t(messages['logins.confirm']),
        confirm: label,
        destructive: true,
      })
    ) {
      // The new count shows any that the keychain would not give up.
      await Promise.allSettled(all.map(key => keychain.forget(key)));
      await count();
    }
  };

  return (
    <Block header={t(messages['logins.header'])}>
      {keys === 'unreadable' ? (
        <Notice
          tone="error"
          text={t(messages['logins.unreadable'])}
          action={{label: t(common.retry), onPress: count}}
        />
      ) : (
        keys && (
          <>
            <AppText kind="small">
              {t(messages['logins.count'], {count: keys.length})}
            </AppText>
            {keys.length > 0 && (
              <Button
                kind="danger"
                label={t(messages['logins.forget'])}
                onPress={() => forget(keys)}
              />
            )}
          </>
        )
      )}
    </Block>
  );
};
