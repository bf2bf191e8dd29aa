import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { NativeDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: true }] }));

it('confirms the chosen time as wall-clock text', () => {
  const onConfirm = jest.fn();
  render(<NativeDateTimePicker mode="time" value="18:30" onConfirm={onConfirm} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2001, 0, 10, 6, 5));

  expect(onConfirm).toHaveBeenCalledWith('06:05');
});

it('opens the dialog once across renders', () => {
  const { rerender } = render(
    <NativeDateTimePicker mode="date" value="2027-04-09" onConfirm={jest.fn()} />,
  );

  rerender(<NativeDateTimePicker mode="date" value="2027-04-09" onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});
