import {useMemo, useRef, useState} from 'react';
import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Polyline} from 'react-native-svg';
import {signatureBox} from '../../domain/job';
import {radius, themes} from '../../helpers/theme';

interface SignaturePadProps {
  label: string;
  strokes: number[][];
  onStroke(stroke: number[]): void;
}

const {width, height} = signatureBox;
/** Nearer points add size to the record and nothing to the line. */
const leastStep = 4;
/** Ink on paper in both themes, as it prints. */
const paper = themes.light;

const within = (value: number, most: number) =>
  Math.round(Math.min(most, Math.max(0, value)));

export const SignaturePad: FC<SignaturePadProps> = ({
  label,
  strokes,
  onStroke,
}) => {
  const scale = useRef(1);
  const pen = useRef<number[]>([]);
  const [drawing, setDrawing] = useState<number[]>([]);
  const lift = useRef(onStroke);
  lift.current = onStroke;

  const gesture = useMemo(() => {
    const moveTo = (touch: {x: number; y: number}) => {
      const x = within(touch.x * scale.current, width);
      const y = within(touch.y * scale.current, height);
      const [lastX = -leastStep, lastY = -leastStep] = pen.current.slice(-2);
      if (Math.hypot(x - lastX, y - lastY) >= leastStep) {
        pen.current = [...pen.current, x, y];
        setDrawing(pen.current);
      }
    };
    return Gesture.Pan()
      .withTestId('signature')
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin(moveTo)
      .onUpdate(moveTo)
      .onFinalize(() => {
        lift.current(pen.current);
        pen.current = [];
        setDrawing([]);
      });
  }, []);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label={label}
        collapsable={false}
        style={styles.pad}
        onLayout={({nativeEvent}) =>
          (scale.current = width / nativeEvent.layout.width)
        }>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          pointerEvents="none">
          {[...strokes, drawing].map(
            (stroke, index) =>
              stroke.length > 0 && (
                <Polyline
                  key={index}
                  // The first point twice, so that a dot shows.
                  points={[...stroke.slice(0, 2), ...stroke].join(' ')}
                  fill="none"
                  stroke={paper.text}
                  strokeWidth={6}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              ),
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  pad: {
    aspectRatio: width / height,
    borderWidth: 1.5,
    borderRadius: radius,
    borderColor: paper.border,
    backgroundColor: paper.background,
  },
});
