import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DialogDateTimePicker } from './dateTimePickers';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const BIRTHDAY = new Date(1938, 6, 4);

function createPicker(onChange = jest.fn()) {
  return (
    <DialogDateTimePicker
      mode="date"
      value={new Date(2027, 0, 10)}
      minimumDate={new Date(1900, 0, 1)}
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

it('does not reopen the dialog when its parent renders again', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('passes the picked value to the latest onChange', () => {
  const onChange = jest.fn();
  render(createPicker());
  screen.rerender(createPicker(onChange));

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, BIRTHDAY);

  expect(onChange).toHaveBeenCalledWith(BIRTHDAY);
});
