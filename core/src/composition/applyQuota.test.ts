import { applyQuota } from './applyQuota';

/** The first letter of an id names the author. */
function selectIds(ids, quota, sizes = {}) {
  const items = ids.map((id) => ({ id, authorId: id[0], size: sizes[id] }));
  const { acceptedItems, isFull } = applyQuota(items, quota);
  return { ids: acceptedItems.map(({ id }) => id), isFull };
}

it('accepts the first items of each author up to authorLimit', () => {
  expect(selectIds(['a1', 'a2', 'a3', 'b1'], { authorLimit: 2, totalLimit: 3 })).toEqual({
    ids: ['a1', 'b1', 'a2'],
    isFull: false,
  });
});

it('rejects the items of the author with the most when totalLimit is reached', () => {
  expect(selectIds(['a1', 'a2', 'a3', 'b1', 'c1'], { authorLimit: 9, totalLimit: 3 })).toEqual({
    ids: ['a1', 'b1', 'c1'],
    isFull: true,
  });
});

it('ranks a large item behind the smaller items of other authors', () => {
  const { ids } = selectIds(['a1', 'b1', 'b2'], { authorLimit: 9, totalLimit: 4 }, { a1: 3 });

  expect(ids).toEqual(['b1', 'b2']);
});
