import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

it.each([
  ['date', '2027-04-09'],
  ['time', '02:30'],
])('confirms an unchanged %s as given', (mode, value) => {
  const onConfirm = jest.fn();
  render(<NativeDateTimePicker mode={mode} value={value} onConfirm={onConfirm} />);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(value);
});

it('confirms the last chosen date', () => {
  const onConfirm = jest.fn();
  render(<NativeDateTimePicker mode="date" value="2027-04-09" onConfirm={onConfirm} />);
  act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2028, 0, 2, 12)));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith('2028-01-02');
});
