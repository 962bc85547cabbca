import { createLayoutContext } from '../LayoutContext';
import { fillGaps } from './fillers';
import { createPageBuilder } from './headerFooter';

describe('fillGaps', () => {
  it('titles only the first of two areas for notes on one page', () => {
    const geometry = { medium: 'print', paperSize: 'a4' };
    const context = createLayoutContext({ style: 'classic', language: 'en' }, { geometry });
    const builder = createPageBuilder(context, 2);
    const hole = { x: 36, y: 100, width: 200, height: 200 };
    const bottom = { x: 36, y: 500, width: 520, height: 200 };

    fillGaps(
      context,
      builder,
      { bottom, holes: [hole] },
      { notesTitle: 'sober', allowsCall: false, isLastPage: false },
    );

    const lines = builder.page.elements.filter((element) => element.kind === 'line');
    expect(lines.map((line) => line.runs[0].text)).toEqual(['FOR YOUR OWN THOUGHTS']);
  });
});
