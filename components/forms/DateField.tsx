import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import type {FC} from 'react';
import {Keyboard} from 'react-native';
import {leftToRight} from '../../domain/language';
import {calendarDay} from '../../domain/time';
import {useApp} from '../../helpers/app';
import {useLanguage, useTranslate} from '../../helpers/locale';
import {useThemeName} from '../../helpers/theme';
import {Button} from '../Button';
import {Inline} from '../layout';
import {common} from '../messages';
import {Labelled} from './Labelled';
import type {LabelledProps} from './Labelled';
import {dateMessages} from './date/messages';

interface DateFieldProps extends LabelledProps {
  /** A `calendarDay`, which belongs to no time zone. */
  value: string | undefined;
  onChange(day: string | undefined): void;
}

export const DateField: FC<DateFieldProps> = ({
  value,
  onChange,
  ...labelled
}) => {
  const t = useTranslate();
  const {views, platform} = useApp();
  // Held while the picker is open: given a new Date, Android's picker jumps back to it.
  const [opening, setOpening] = useState(() => platform.clock.now());
  const [visible, setVisible] = useState(false);

  const open = () => {
    Keyboard.dismiss();
    // Local noon, since some zones skip midnight when the clocks change.
    setOpening(value ? parseISO(`${value}T12:00`) : platform.clock.now());
    setVisible(true);
  };

  const shown = value ?? t(dateMessages.choose);
  return (
    <Labelled {...labelled}>
      <Inline>
        <Button
          icon="calendar"
          label={value ? leftToRight(value) : shown}
          accessibilityLabel={`${labelled.label}: ${shown}`}
          onPress={open}
        />
        {value !== undefined && (
          <Button
            kind="link"
            label={t(dateMessages.clear)}
            accessibilityLabel={`${labelled.label}: ${t(dateMessages.clear)}`}
            onPress={() => onChange(undefined)}
          />
        )}
      </Inline>
      <views.DatePicker
        visible={visible}
        value={opening}
        locale={useLanguage()}
        dark={useThemeName() === 'dark'}
        confirmLabel={t(common.ok)}
        cancelLabel={t(common.cancel)}
        onCancel={() => setVisible(false)}
        onPick={date => {
          setVisible(false);
          onChange(calendarDay(date));
        }}
      />
    </Labelled>
  );
};
