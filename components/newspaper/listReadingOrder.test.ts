import { listReadingOrder } from './listReadingOrder';

describe('listReadingOrder', () => {
  it('puts a photo after its headline and a post after its last column', () => {
    const paragraphs = [
      { name: 'headline', x: 0, y: 0, width: 200, height: 20 },
      { name: 'left column', x: 0, y: 120, width: 90, height: 80 },
      { name: 'right column', x: 110, y: 120, width: 90, height: 80 },
      { name: 'next headline', x: 0, y: 210, width: 200, height: 20 },
    ];
    const regions = [
      { name: 'post', x: 0, y: 0, width: 200, height: 200 },
      { name: 'photo', x: 0, y: 20, width: 200, height: 90 },
    ];

    const names = listReadingOrder({ paragraphs, regions }).map(({ name }) => name);

    expect(names).toEqual([
      'headline',
      'photo',
      'left column',
      'right column',
      'post',
      'next headline',
    ]);
  });
});
