import {useState} from 'react';
import type {FC} from 'react';
import {Padded} from '../../components/layout';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {messages} from './messages';

export const PdfPages: FC<{path: string}> = ({path}) => {
  const t = useTranslate();
  const {PdfView} = useApp().views;
  const [failed, setFailed] = useState<string>();
  return failed === path ? (
    <Padded>
      <Notice
        tone="error"
        text={t(messages.unreadable)}
        action={{label: t(common.retry), onPress: () => setFailed(undefined)}}
      />
    </Padded>
  ) : (
    <PdfView key={path} path={path} onError={() => setFailed(path)} />
  );
};
