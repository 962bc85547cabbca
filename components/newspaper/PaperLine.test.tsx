import { FONTS } from '@inkfold/core/typesetting/fonts';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { PaperLine } from './PaperLine';

const LINE = {
  kind: 'line',
  x: 40,
  baseline: 100,
  fontSize: 20,
  tracking: 0,
  wordSpacing: 0,
  scaleX: 0.9,
  runs: [{ kind: 'text', text: 'Jumble', fontId: 'PlayfairDisplay_700Bold', x: 0, width: 70 }],
};

it('pads a run for left overhangs without moving its origin', () => {
  render(<PaperLine line={LINE} color="black" />);
  expect(screen.getByText('Jumble')).toHaveStyle({
    left: 30,
    paddingLeft: 10,
    transformOrigin: [10, 0, 0],
  });
});

it('pads a run for marks above the ascent without moving its baseline', () => {
  render(<PaperLine line={LINE} color="black" />);
  const { top, paddingTop } = StyleSheet.flatten(screen.getByText('Jumble').props.style);

  expect(paddingTop).toBe(6);
  expect(top + paddingTop + FONTS.PlayfairDisplay_700Bold.ascent * 20).toBeCloseTo(100);
});
