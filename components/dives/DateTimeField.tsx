// A labelled wall-clock time that is chosen with the system's date and time picker.
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldFrame, useFieldStyles } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { useServices } from '@/src/context/ServicesContext';
import { formatDiveDate, formatDiveTime } from '@/src/dives/diveFormat';
import {
  convertDateToWallClock,
  convertTimestampToWallClock,
  convertWallClockToDate,
  getWallClockDate,
} from '@/src/dives/wallClock';

interface DateTimeFieldProps {
  label: string;
  /** Empty until a time is chosen. */
  value: string;
  onChange: (wallClock: string) => void;
  /** The date on which the picker opens while `value` is empty. Defaults to today. */
  initialDate?: string;
  error?: string;
}

export function DateTimeField({
  label,
  value,
  onChange,
  initialDate,
  error,
}: DateTimeFieldProps): ReactElement {
  const styles = useFieldStyles();
  const { clock, DateTimePicker } = useServices();
  // Held in state because Android reopens its dialog whenever this Date changes.
  const [pickerValue, setPickerValue] = useState(getPickerValue);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const text = value
    ? `${formatDiveDate(value)}, ${formatDiveTime(value)}`
    : 'Choose date and time';

  function getPickerValue(): Date {
    const now = convertTimestampToWallClock(clock.getTimestamp());
    return convertWallClockToDate(
      value || `${initialDate ?? getWallClockDate(now)}T${formatDiveTime(now)}`,
    );
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(getPickerValue());
    setIsPickerVisible(true);
  }

  function confirmTime(date: Date): void {
    setIsPickerVisible(false);
    onChange(convertDateToWallClock(date));
  }

  return (
    <FieldFrame label={label} error={error}>
      <PressTarget
        accessibilityLabel={`${label}, ${text}`}
        onPress={openPicker}
        style={[styles.box, Boolean(error) && styles.invalidBox]}
      >
        <Icon name="calendar-outline" color="primary" />
        <AppText color={value ? 'text' : 'secondaryText'}>{text}</AppText>
      </PressTarget>
      <DateTimePicker
        mode="datetime"
        isVisible={isPickerVisible}
        value={pickerValue}
        onConfirm={confirmTime}
        onCancel={() => setIsPickerVisible(false)}
      />
    </FieldFrame>
  );
}
