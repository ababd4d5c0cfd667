import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../../src/platform/native/NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));

const pickDate = Platform.select({
  android: (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
  ios: (date) => {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
});

it.each([0, 23])('returns the local calendar date of a pick at hour %i', (hour) => {
  const onSelect = jest.fn();
  render(
    <NativeDatePicker
      title="Date"
      initialDate="2027-01-09"
      onSelect={onSelect}
      onCancel={jest.fn()}
    />,
  );

  pickDate(new Date(2027, 0, 19, hour, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-01-19');
});
