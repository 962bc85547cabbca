import { dragCrop, getCropRect } from './panel';

const LANDSCAPE = { width: 1600, height: 800 };
const CENTRE = { zoom: 1, x: 0.5, y: 0.5 };

describe('getCropRect', () => {
  it.each([
    [CENTRE, { x: 400, y: 0, width: 800, height: 800 }],
    [
      { zoom: 2, x: 1, y: 1 },
      { x: 1200, y: 400, width: 400, height: 400 },
    ],
  ])('maps %j to pixels', (crop, expectedRect) => {
    expect(getCropRect(LANDSCAPE, crop)).toEqual(expectedRect);
  });
});

describe('dragCrop', () => {
  it('moves the photo by the dragged distance', () => {
    expect(getCropRect(LANDSCAPE, dragCrop(LANDSCAPE, CENTRE, 0.25, 0)).x).toBe(200);
  });

  it("stops at the photo's edge", () => {
    expect(dragCrop(LANDSCAPE, CENTRE, -5, 0).x).toBe(1);
  });

  it('ignores an axis on which the photo fits exactly', () => {
    expect(dragCrop(LANDSCAPE, CENTRE, 0, 0.3).y).toBe(0.5);
  });
});
