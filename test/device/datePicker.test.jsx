import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from '../../src/services/device/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const nativePicker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;

beforeEach(() => jest.clearAllMocks());

test('opens on the local day of the date', () => {
  render(<DatePicker date="2026-03-08" maxDate="2026-10-22" />);
  expect(nativePicker.mock.lastCall[0]).toMatchObject({
    value: new Date(2026, 2, 8),
    maximumDate: new Date(2026, 9, 22),
  });
});

test('reports a late evening choice as its local date', () => {
  const handleChange = jest.fn();
  render(<DatePicker date="2026-03-08" onChange={handleChange} />);
  nativePicker.mock.lastCall[0].onValueChange({}, new Date(2026, 2, 9, 23, 30));
  expect(handleChange).toHaveBeenCalledWith('2026-03-09');
});

test('does not reopen the Android dialog on a later render', () => {
  const { rerender } = render(<DatePicker date="2026-03-08" onChange={() => {}} />);
  rerender(<DatePicker date="2026-03-08" onChange={() => {}} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
