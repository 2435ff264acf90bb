import { render, screen } from '@testing-library/react-native';

import { DeviceDateTimePicker } from '@/src/services/device/DeviceDateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => 'ModalDateTimePicker');

it('opens the native picker at the value, in 24-hour time', () => {
  const value = new Date(2027, 0, 9, 14, 32);
  render(<DeviceDateTimePicker isVisible mode="time" value={value} />);
  expect(screen.root.props).toMatchObject({
    isVisible: true,
    mode: 'time',
    date: value,
    is24Hour: true,
  });
});
