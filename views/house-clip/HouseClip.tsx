import {useEffect, useRef, useState} from 'react';
import type {FC} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {Meter} from '../../components/Meter';
import {Screen} from '../../components/Screen';
import {useTranslate} from '../../helpers/locale';
import {useNavigation} from '../../helpers/navigation';
import {messages} from './messages';

const slides = ['wifi', 'qrcode', 'file-protect'] as const;
const secondsEach = 2;
const length = slides.length * secondsEach;

/** `onEnd` hears whether the clip ran to its end, once the screen has gone. */
export const HouseClip: FC<{onEnd(finished: boolean): void}> = ({onEnd}) => {
  const t = useTranslate();
  const navigation = useNavigation();
  const [second, setSecond] = useState(0);
  const finished = useRef(false);

  useEffect(() => () => onEnd(finished.current), [onEnd]);
  useEffect(() => {
    let played = 0;
    const timer = setInterval(() => {
      if (++played < length) {
        setSecond(played);
      } else {
        clearInterval(timer);
        finished.current = true;
        void navigation.back();
      }
    }, 1000);
    return () => clearInterval(timer);
  }, [navigation]);

  const slide = slides[Math.floor(second / secondsEach)];
  return (
    <Screen
      title={t(messages.title)}
      footer={
        <Meter
          label={t(messages.left, {seconds: length - second})}
          fraction={second / length}
        />
      }>
      <EmptyState
        icon={slide}
        title={t(messages[`slide.${slide}`])}
        text="Camera Survey"
      />
    </Screen>
  );
};
