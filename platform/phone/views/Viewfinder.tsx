import {useEffect, useEffectEvent, useReducer, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraPermission,
  type CameraOutput,
  type CameraRef,
} from 'react-native-vision-camera';
import type {ViewfinderProps} from '../../nativeViews';

/** The back camera's picture, feeding one output. */
export const Viewfinder = ({
  active,
  torch,
  onProblem,
  output,
}: ViewfinderProps & {output: CameraOutput}) => {
  const camera = useRef<CameraRef>(null);
  const [starts, started] = useReducer((count: number) => count + 1, 0);
  const {hasPermission, requestPermission} = useCameraPermission();

  const denied = useEffectEvent(() => onProblem('denied'));
  useEffect(() => {
    if (!hasPermission) {
      requestPermission().then(
        granted => granted || denied(),
        () => denied(),
      );
    }
  }, [hasPermission, requestPermission]);

  // Not the `torchMode` prop: it fails the whole camera where there is no torch
  // or the picture has not started, and is not applied again after a pause.
  useEffect(() => {
    if (starts > 0) {
      camera.current?.controller
        ?.setTorchMode(torch ? 'on' : 'off')
        .catch(() => {});
    }
  }, [torch, starts]);

  return hasPermission ? (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[output]}
      isActive={active}
      // Android's faster surface cannot be clipped or animated with its screen.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={started}
      onInterruptionEnded={started}
      onError={() => onProblem('unavailable')}
    />
  ) : null;
};
