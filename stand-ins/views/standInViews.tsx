import {addDays} from 'date-fns/addDays';
import {useEffect, useImperativeHandle} from 'react';
import type {FC, PropsWithChildren} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DialogBox} from '../../components/DialogBox';
import {calendarDay} from '../../domain/time';
import type {Files} from '../../platform/files';
import type {CameraProblem, NativeViews} from '../../platform/nativeViews';
import {labelOf} from '../labels';
import type {PhoneState} from '../phone';
import {bytesOfDataUri} from '../pictures';
import type {Darkroom} from '../pictures';
import type {StandInSite} from '../site/site';

const Pane: FC<PropsWithChildren> = ({children}) => (
  <View style={styles.pane}>{children}</View>
);

/** Plain views in place of a phone's. Tests reach their handlers by `testID`. */
export const createStandInViews = (
  phone: PhoneState,
  site: StandInSite,
  files: Files,
  darkroom: Darkroom,
): NativeViews => {
  let labelsShown = 0;
  let photosTaken = 0;

  const usePermission = (onProblem: (problem: CameraProblem) => void) =>
    useEffect(() => {
      if (phone.denied.has('camera')) {
        onProblem('denied');
      }
    }, [onProblem]);

  const showNextLabel = () => {
    const cameras = site.state.devices.filter(
      device => device.kind === 'camera',
    );
    return [
      {
        payload: labelOf(cameras[labelsShown++ % cameras.length]),
        productBarcode: false,
      },
    ];
  };

  return {
    CodeScanner: function CodeScanner(props) {
      usePermission(props.onProblem);
      return (
        <Pane>
          <View testID="code scanner" {...props} />
          <Button
            kind="primary"
            label="Demo: hold up the next label"
            disabled={!props.active}
            onPress={() => props.onCodes(showNextLabel())}
          />
        </Pane>
      );
    },
    PhotoCamera: function PhotoCamera({ref, onProblem}) {
      usePermission(onProblem);
      useImperativeHandle(ref, () => ({
        async capture() {
          const path = `${files.cacheDir}/capture-${photosTaken}.jpg`;
          await files.writeBytes(
            path,
            bytesOfDataUri(darkroom.scene(photosTaken++)),
          );
          return path;
        },
      }));
      return (
        <Image
          source={{uri: darkroom.scene(photosTaken)}}
          style={styles.fill}
        />
      );
    },
    PdfView: props => <View testID="pdf" {...props} />,
    WebPage: function WebPage(props) {
      const {onLoad, url} = props;
      useEffect(onLoad, [onLoad]);
      return (
        <Pane>
          <View testID="web page" {...props} />
          <AppText centred>
            Demo: a phone shows the device's own page here.
          </AppText>
          <AppText kind="strong">{url}</AppText>
        </Pane>
      );
    },
    DatePicker: ({visible, value, cancelLabel, onPick, onCancel}) =>
      visible && (
        <DialogBox
          title="Demo: pick a day"
          onDismiss={onCancel}
          buttons={[
            ...[0, 7, 30].map(days => ({
              label: calendarDay(addDays(value, days)),
              onPress: () => onPick(addDays(value, days)),
            })),
            {label: cancelLabel, onPress: onCancel},
          ]}
        />
      ),
  };
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  pane: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 16,
    backgroundColor: '#88888866',
  },
});
