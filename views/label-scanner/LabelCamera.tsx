import {useEffect, useRef, useState} from 'react';
import type {FC} from 'react';
import {View} from 'react-native';
import {Toggle} from '../../components/forms/Toggle';
import {Notice} from '../../components/Notice';
import type {AcceptedLabel, LabelRefusal} from '../../domain/labels/label';
import {createLabelsInView} from '../../domain/labels/labelsInView';
import {bestReading, readScannedCode} from '../../domain/labels/readLabel';
import {useApp} from '../../helpers/app';
import {useTranslate} from '../../helpers/locale';
import {useIsShown} from '../../helpers/navigation';
import {space, themedStyles} from '../../helpers/theme';
import type {CameraProblem, ScannedCode} from '../../platform/nativeViews';
import {labelMessages} from './messages';

const refusalShownMs = 6000;

interface LabelCameraProps {
  /** Once for each label that comes into view. No other is read until it settles. */
  onLabel(reading: AcceptedLabel): Promise<unknown>;
  onProblem(problem: CameraProblem): void;
}

/** The viewfinder. Payloads end here: only what was read from them goes on. */
export const LabelCamera: FC<LabelCameraProps> = ({onLabel, onProblem}) => {
  const t = useTranslate();
  const styles = useLook();
  const {views, platform} = useApp();
  const active = useIsShown();
  const [torch, setTorch] = useState(false);
  const [refusal, setRefusal] = useState<LabelRefusal>();
  const [inView] = useState(() =>
    createLabelsInView(() => platform.clock.monotonicMs()),
  );
  const busy = useRef(false);

  useEffect(() => {
    const timer = refusal && setTimeout(setRefusal, refusalShownMs, undefined);
    return () => clearTimeout(timer);
  }, [refusal]);

  const onCodes = async (codes: ScannedCode[]) => {
    const readings = codes.map(readScannedCode);
    const serials = readings.flatMap(({label}) => label?.serial ?? []);
    const lingering = inView.lingering(serials);
    const best = bestReading(readings);
    if (busy.current || (best.label && lingering.includes(best.label.serial))) {
      return;
    }
    setRefusal(best.refusal);
    if (best.label) {
      busy.current = true;
      try {
        await onLabel(best);
      } finally {
        inView.dealtWith(serials);
        busy.current = false;
      }
    }
  };

  return (
    <>
      <View style={styles.viewfinder}>
        <views.CodeScanner {...{active, torch, onCodes, onProblem}} />
        <View style={styles.advice}>
          {refusal ? (
            <Notice
              tone="warning"
              text={t(labelMessages[`refused.${refusal}`])}
            />
          ) : (
            <Notice text={t(labelMessages.aim)} />
          )}
        </View>
      </View>
      <View style={styles.torch}>
        <Toggle
          label={t(labelMessages.torch)}
          value={torch}
          onChange={setTorch}
        />
      </View>
    </>
  );
};

const useLook = themedStyles(colours => ({
  viewfinder: {flex: 1, backgroundColor: colours.bar},
  advice: {
    position: 'absolute',
    start: space.s,
    end: space.s,
    bottom: space.s,
    pointerEvents: 'none',
  },
  torch: {paddingHorizontal: space.l},
}));
