// The system's date and time picker.
export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
