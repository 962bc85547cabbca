import { findMissingIndexes } from './findMissingIndexes';

function createIndex(fields, queryScope = 'COLLECTION') {
  return {
    collectionGroup: 'issues',
    queryScope,
    fields: Object.entries(fields).map(([fieldPath, order]) => ({ fieldPath, order })),
  };
}

const ARCHIVE = createIndex({ circleId: 'ASCENDING', status: 'ASCENDING', number: 'DESCENDING' });
const EQUALITY_ONLY = createIndex({ circleId: 'ASCENDING', status: 'ASCENDING' });
const EMPTY_CONFIG = { indexes: [], fieldOverrides: [] };

it('reports an undeclared composite index once', () => {
  expect(findMissingIndexes([ARCHIVE, ARCHIVE], EMPTY_CONFIG)).toEqual([ARCHIVE]);
});

it('accepts a declared index', () => {
  expect(findMissingIndexes([ARCHIVE], { ...EMPTY_CONFIG, indexes: [ARCHIVE] })).toEqual([]);
});

it('reports an index that declares an ordered id before an equality field', () => {
  const used = createIndex({ status: 'ASCENDING', userId: 'ASCENDING', number: 'ASCENDING' });
  const declared = createIndex({ userId: 'ASCENDING', status: 'ASCENDING', number: 'ASCENDING' });

  expect(findMissingIndexes([used], { ...EMPTY_CONFIG, indexes: [declared] })).toEqual([used]);
});

it('requires a composite index for an order by an id', () => {
  const used = createIndex({ circleId: 'ASCENDING', authorId: 'ASCENDING' });

  expect(findMissingIndexes([used], EMPTY_CONFIG)).toEqual([used]);
});

it('reports an index that is declared in the opposite direction', () => {
  const declared = createIndex({ circleId: 'ASCENDING', status: 'ASCENDING', number: 'ASCENDING' });

  expect(findMissingIndexes([ARCHIVE], { ...EMPTY_CONFIG, indexes: [declared] })).toEqual([
    ARCHIVE,
  ]);
});

it('requires no composite index for equality filters', () => {
  expect(findMissingIndexes([EQUALITY_ONLY], EMPTY_CONFIG)).toEqual([]);
});

it('reports an equality filter on an exempted field', () => {
  const fieldOverrides = [{ collectionGroup: 'issues', fieldPath: 'status', indexes: [] }];

  expect(findMissingIndexes([EQUALITY_ONLY], { indexes: [], fieldOverrides })).toEqual([
    EQUALITY_ONLY,
  ]);
});

it('reports a collection group query without a field override', () => {
  const groupIndex = createIndex({ circleId: 'ASCENDING' }, 'COLLECTION_GROUP');

  expect(findMissingIndexes([groupIndex], EMPTY_CONFIG)).toEqual([groupIndex]);
});
