import {useRef, useState} from 'react';
import type {FC} from 'react';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Chip} from '../../components/Chip';
import {Inline, Padded} from '../../components/layout';
import {common} from '../../components/messages';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useIsShown, useNavigation} from '../../helpers/navigation';
import type {CameraProblem, Shutter} from '../../platform/nativeViews';
import {tidyUp} from '../../store/tidyUp';
import {DeniedNotice} from './DeniedNotice';
import {messages} from './messages';
import {usePhotoRefusals} from './usePhotoRefusals';

interface PhotoCaptureProps {
  /** How many more photos may be taken. */
  room: number;
  /** Copies the file, which is removed afterwards. */
  onPhoto(path: string): Promise<unknown>;
}

/** Stays open from one photo to the next. */
export const PhotoCapture: FC<PhotoCaptureProps> = ({room, onPhoto}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const {views, platform} = useApp();
  const {tellFull, tellFailed} = usePhotoRefusals();
  const shown = useIsShown();
  const shutter = useRef<Shutter>(null);
  const [problem, setProblem] = useState<CameraProblem>();
  const [torch, setTorch] = useState(false);
  const [busy, setBusy] = useState(false);
  const [taken, setTaken] = useState(0);

  const capture = async () => {
    setBusy(true);
    try {
      const path = await shutter.current!.capture();
      await onPhoto(path).finally(() => tidyUp(platform.files.remove(path)));
      setTaken(count => count + 1);
    } catch {
      void tellFailed();
    }
    setBusy(false);
  };
  const retry = () => setProblem(undefined);

  return (
    <Screen
      fixed
      title={t(messages['camera.title'])}
      cancel={{
        label: t(messages['camera.done']),
        // Leaving sooner would let a form be saved without its last photo.
        onPress: () => busy || navigation.back(),
      }}
      footer={
        !problem && (
          <>
            <AppText kind="small" aria-live="polite">
              {t(messages['camera.taken'], {count: taken})}
            </AppText>
            <Inline>
              <Chip
                label={t(messages['camera.torch'])}
                selected={torch}
                onPress={() => setTorch(!torch)}
              />
              <Button
                grow
                kind="primary"
                icon="camera"
                label={t(messages['camera.shutter'])}
                busy={busy}
                onPress={taken < room ? capture : tellFull}
              />
            </Inline>
          </>
        )
      }>
      {problem ? (
        <Padded>
          {problem === 'denied' ? (
            <DeniedNotice text={t(messages['camera.denied'])} onRetry={retry} />
          ) : (
            <Notice
              tone="error"
              text={t(messages['camera.unavailable'])}
              action={{label: t(common.retry), onPress: retry}}
            />
          )}
        </Padded>
      ) : (
        <views.PhotoCamera
          ref={shutter}
          active={shown}
          torch={torch}
          onProblem={setProblem}
        />
      )}
    </Screen>
  );
};
