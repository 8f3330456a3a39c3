import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type {DatePickerProps} from '../../nativeViews';

export const DatePicker = (props: DatePickerProps) => (
  <DateTimePickerModal
    mode="date"
    isVisible={props.visible}
    date={props.value}
    locale={props.locale}
    isDarkModeEnabled={props.dark}
    themeVariant={props.dark ? 'dark' : 'light'}
    confirmTextIOS={props.confirmLabel}
    cancelTextIOS={props.cancelLabel}
    positiveButton={{label: props.confirmLabel}}
    negativeButton={{label: props.cancelLabel}}
    onConfirm={props.onPick}
    onCancel={props.onCancel}
  />
);
