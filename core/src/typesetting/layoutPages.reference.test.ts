import { readReferencePages, renderReferencePages } from '../../../test/reference/referencePages';
import { paperStyleIdSchema } from '../primitives';

// After an intended change, run `npm run references` and review the SVG files that differ.
it.each(paperStyleIdSchema.options)('matches the reference pages of the %s style', (style) => {
  expect(renderReferencePages(style)).toBe(readReferencePages(style));
});
