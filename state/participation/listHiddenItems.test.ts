import { listHiddenItems } from './listHiddenItems';

const TARGET = { targetType: 'answer', targetId: 'q_ben' };
const ITEM = { type: 'answer', id: 'q_ben' };

function createEntry(status) {
  return { status, operation: { type: 'call', name: 'reportItem', request: TARGET } };
}

describe('listHiddenItems', () => {
  it.each([
    ['lists a report that the editor kept', [{ ...TARGET, status: 'kept' }], [], [ITEM]],
    ['lists a waiting report', [], [createEntry('waiting')], [ITEM]],
    ['lists a sent and stored report once', [TARGET], [createEntry('sent')], [ITEM]],
    ['omits a refused report', [], [createEntry('refused')], []],
  ])('%s', (_title, reports, entries, expectedItems) => {
    expect(listHiddenItems(reports, entries)).toEqual(expectedItems);
  });
});
