import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();
const onClose = jest.fn();

const renderPicker = (platform, props) => {
  jest.replaceProperty(Platform, 'OS', platform);
  render(
    <DatePicker mode="date" value="2027-07-02" onChange={onChange} onClose={onClose} {...props} />,
  );
};

test('Android reports the local calendar date of the selection', () => {
  renderPicker('android');

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date(2027, 6, 3, 23, 59));

  expect(onChange).toHaveBeenCalledWith('2027-07-03');
});

test('Android closes without a change when the dialog is dismissed', () => {
  renderPicker('android');

  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

  expect(onClose).toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();
});

test('iOS reports the selected time once Done is pressed', async () => {
  renderPicker('ios', { mode: 'time', value: '09:00' });

  fireEvent(
    screen.UNSAFE_getByType('DateTimePicker'),
    'valueChange',
    {},
    new Date(2027, 6, 3, 18, 30),
  );
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange.mock.calls).toEqual([['18:30']]);
});
