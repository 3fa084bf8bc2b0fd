import { setPlatform } from '../../../test/native/mockNativeLibraries';

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ComponentProviders } from '../../../test/app/ComponentProviders';
import type { DateTimeDialogProps } from '../Device';
import { NativeDateTimeDialog } from './NativeDateTimeDialog';

const onConfirm = jest.fn();
const onCancel = jest.fn();

function Dialog(props: Partial<DateTimeDialogProps>) {
  return (
    <ComponentProviders>
      <NativeDateTimeDialog
        mode="date"
        value="2026-03-29"
        onConfirm={value => onConfirm(value)}
        onCancel={() => onCancel()}
        {...props}
      />
    </ComponentProviders>
  );
}

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  function getOpenedOptions() {
    return jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];
  }

  test('confirms the picked day', () => {
    render(<Dialog />);

    getOpenedOptions().onValueChange({}, new Date(2026, 2, 1, 12));

    expect(onConfirm).toHaveBeenCalledWith('2026-03-01');
  });

  test('includes the whole of the first and last allowed days', () => {
    render(<Dialog minimumDate="2026-03-01" maximumDate="2026-03-29" />);

    expect(getOpenedOptions()).toMatchObject({
      minimumDate: new Date(2026, 2, 1),
      maximumDate: new Date(2026, 2, 29, 23, 59, 59, 999),
    });
  });

  test('picks a time in a zone without daylight saving', () => {
    render(<Dialog mode="time" value="02:30" />);
    const { value, timeZoneName, onValueChange } = getOpenedOptions();

    onValueChange({}, value);

    expect(timeZoneName).toBe('UTC');
    expect(onConfirm).toHaveBeenCalledWith('02:30');
  });

  test('does not reset the dialog when its parent renders again', () => {
    render(<Dialog />);

    screen.rerender(<Dialog />);

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('reports a dismissal', () => {
    render(<Dialog />);

    getOpenedOptions().onDismiss();

    expect(onCancel).toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  test('confirms only the last value, when Done is pressed', () => {
    render(<Dialog mode="time" value="09:00" />);
    const picker = screen.UNSAFE_getByType(DateTimePicker);

    fireEvent(picker, 'valueChange', {}, new Date('2000-01-01T17:00:00Z'));
    fireEvent(picker, 'valueChange', {}, new Date('2000-01-01T17:45:00Z'));
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([['17:45']]);
  });
});
