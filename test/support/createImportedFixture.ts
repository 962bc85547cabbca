import type { ImportedFixture } from '@inkfold/core/contracts/fixtures';

export function createImportedFixture(fields: Partial<ImportedFixture> = {}): ImportedFixture {
  return {
    title: 'Coalville',
    date: '2027-01-16',
    time: '14:00',
    location: '',
    teamId: null,
    homeOrAway: 'home',
    importUid: '',
    isCancelled: false,
    ...fields,
  };
}
