import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { phone } from '@/test/pocket';
import { WhenBox } from '.';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test.each([
  ['date', '2027-03-27', '2027-03-27T00:00Z', '2027-03-28T00:00Z', '2027-03-28'],
  ['time', '09:15', '2000-01-01T09:15Z', '2000-01-01T23:45Z', '23:45'],
])(
  "the system's picker changes a %s, untouched by the phone's zone",
  async (mode, value, shown, picked, expected) => {
    const onChange = jest.fn();
    await phone.open(<WhenBox label="When" mode={mode} value={value} onChange={onChange} />);
    fireEvent.press(screen.getByRole('button'));

    const [picker] = Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open })
      .mock.lastCall;
    expect(picker).toMatchObject({ mode, value: new Date(shown), timeZoneName: 'UTC' });
    await act(async () => picker.onValueChange({}, new Date(picked)));
    if (Platform.OS === 'ios') fireEvent.press(screen.getByText('Done'));
    expect(onChange.mock.calls).toEqual([[expected]]);
  },
);
