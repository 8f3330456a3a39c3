import {useImperativeHandle} from 'react';
import {usePhotoOutput} from 'react-native-vision-camera';
import type {PhotoCameraProps} from '../../nativeViews';
import {Viewfinder} from './Viewfinder';

export const PhotoCamera = ({ref, ...viewfinder}: PhotoCameraProps) => {
  const output = usePhotoOutput({containerFormat: 'jpeg'});
  useImperativeHandle(
    ref,
    () => ({
      capture: async () => (await output.capturePhotoToFile({}, {})).filePath,
    }),
    [output],
  );
  return <Viewfinder {...viewfinder} output={output} />;
};
