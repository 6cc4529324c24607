import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

// On Android the library fails at import without its native modules.
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);

const PICKED_DATE = new Date('2000-01-01T07:05:00Z');

function renderPicker() {
  const props = { label: 'Time', value: '20:30', onChange: jest.fn(), onClose: jest.fn() };
  render(<TimePicker {...props} />);
  return props;
}

if (Platform.OS === 'ios') {
  test('shows wheels at the given time', () => {
    renderPicker();

    expect(screen.getByLabelText('Time').props).toMatchObject({
      mode: 'time',
      displayIOS: 'spinner',
      timeZoneName: 'UTC',
      date: Date.parse('2000-01-01T20:30:00Z'),
    });
  });

  test('reports a change as HH:mm', () => {
    const { onChange } = renderPicker();

    fireEvent(screen.getByLabelText('Time'), 'change', {
      nativeEvent: { timestamp: PICKED_DATE.getTime() },
    });

    expect(onChange).toHaveBeenCalledWith('07:05');
  });
} else {
  const openDialog = DateTimePickerAndroid.open;

  beforeEach(() => jest.clearAllMocks());

  test('reports the confirmed time as HH:mm and closes', () => {
    const { onChange, onClose } = renderPicker();

    openDialog.mock.lastCall[0].onValueChange({}, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith('07:05');
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('closes without a change when the dialog is cancelled', () => {
    const { onChange, onClose } = renderPicker();

    openDialog.mock.lastCall[0].onDismiss();

    expect(onChange).not.toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog on a render', () => {
    const props = renderPicker();

    screen.rerender(<TimePicker {...props} onChange={jest.fn()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    renderPicker();

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
}
