// The date and time picker on react-native-modal-datetime-picker.
import type { ReactElement } from 'react';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '@/src/services/DateTimePicker';

export function DeviceDateTimePicker({ value, ...pickerProps }: DateTimePickerProps): ReactElement {
  // The app shows 24-hour times everywhere: Android reads is24Hour, iOS reads the locale.
  return <ModalDateTimePicker {...pickerProps} date={value} is24Hour locale="en_GB" />;
}
