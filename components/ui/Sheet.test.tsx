import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { act, render, screen } from '@testing-library/react-native';

import { Sheet } from './Sheet';

const mockModal = { present: jest.fn(), dismiss: jest.fn() };
const onClose = jest.fn();

// Unlike the shared double, this one finishes an animation only when a test says so.
jest.mock('../../test/fakes/bottomSheet', () => ({
  BottomSheetModal({ ref }) {
    ref.current = mockModal;
    return null;
  },
}));

function renderStates([firstState, ...laterStates]) {
  const createSheet = (isOpen) => <Sheet isOpen={isOpen} onClose={onClose} title="Options" />;
  render(createSheet(firstState));
  laterStates.forEach((isOpen) => screen.rerender(createSheet(isOpen)));
  return screen.UNSAFE_getByType(BottomSheetModal).props;
}

beforeEach(() => jest.clearAllMocks());

it('calls onClose when the user dismisses the sheet', () => {
  const { onDismiss } = renderStates([true]);

  act(() => onDismiss());

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('does not call onClose for a sheet that was reopened while closing', () => {
  const { onDismiss } = renderStates([true, false, true]);

  act(() => onDismiss());

  expect(onClose).not.toHaveBeenCalled();
});

it('presents a sheet that was reopened while closing after the dismissal', () => {
  const { onDismiss } = renderStates([true, false, true]);
  mockModal.present.mockClear();

  act(() => onDismiss());

  expect(mockModal.present).toHaveBeenCalledTimes(1);
});

it('repeats dismiss when the sheet opens after isOpen became false', () => {
  const { onChange } = renderStates([true, false]);

  act(() => onChange(0));

  expect(mockModal.dismiss).toHaveBeenCalledTimes(2);
});
