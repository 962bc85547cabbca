import { View } from 'react-native';

const VIEWPORT = { width: 390, height: 700 };

/**
 * Gives FlashList a viewport and rows of `itemSize`, through React Native's `measureLayout`.
 * Jest has no layout, and with sizes of zero the list would render every row and report its end.
 */
export function mockListLayout(itemSize) {
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation(function (_ancestor, onSuccess) {
    const { width, height } = 'index' in this.props ? itemSize : VIEWPORT;
    onSuccess(0, 0, width, height);
  });
}
