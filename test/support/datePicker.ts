import { act, screen } from '@testing-library/react-native';

import { pressControl } from './renderApp';

export async function openPicker() {
  await pressControl(/^Date/);
  return screen.UNSAFE_getAllByProps({ mode: 'date' }).at(-1).props;
}

export async function pickDate(date) {
  const picker = await openPicker();
  await act(async () => picker.onChange(new Date(`${date}T12:00`)));
}
