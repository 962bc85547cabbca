import { listHiddenItems } from './listHiddenItems';

const TARGET = { targetType: 'answer', targetId: 'q_ben' };
const ITEM = { type: 'answer', id: 'q_ben' };

function createEntry(status) {
  return {
    status,
    path: 'reportItem/answer/q_ben',
    operation: { type: 'call', name: 'reportItem', request: TARGET },
  };
}

describe('listHiddenItems', () => {
  it.each([
    ['lists a report that the editor kept', [{ ...TARGET, status: 'kept' }], [], [ITEM]],
    ['lists a waiting report', [], [createEntry('waiting')], [ITEM]],
    ['lists a sent and stored report once', [TARGET], [createEntry('sent')], [ITEM]],
    ['omits a refused report', [], [createEntry('refused')], []],
  ])('%s', (_title, reports, entries, expectedItems) => {
    expect(listHiddenItems(reports, [], entries)).toEqual(expectedItems);
  });
});

describe('a block', () => {
  const BLOCK = { userId: 'anna', blockedId: 'ben', displayName: 'Ben', circleId: 'home' };
  const ENTRY = { path: 'blocks/ben_anna', status: 'waiting', createdAt: 0 };
  const STORED = { ...BLOCK, id: 'ben_anna', updatedAt: 0 };
  const SET = {
    ...ENTRY,
    operation: { type: 'set', fields: BLOCK, serverTimeFields: ['updatedAt'] },
  };
  const DELETE = { ...ENTRY, operation: { type: 'delete' } };

  it.each([
    ['hides its author once it is stored', [STORED], [], [{ type: 'author', id: 'ben' }]],
    ['hides its author while it is unsent', [], [SET], [{ type: 'author', id: 'ben' }]],
    ['hides nothing while its deletion is unsent', [STORED], [DELETE], []],
  ])('%s', (_title, blocks, entries, expectedItems) => {
    expect(listHiddenItems([], blocks, entries)).toEqual(expectedItems);
  });
});
