import { ALLOWED, DENIED, getAs, seedDocuments } from '../support/rulesEnvironment';

describe.each(['dataExports/account_owner', 'dataExports/paper_circle_owner'])('%s', (path) => {
  beforeEach(() => seedDocuments({ [path]: null }));

  it('can be watched by its owner before it exists', async () => {
    expect(await getAs('owner', path)).toBe(ALLOWED);
  });

  it('does not tell another member that it does not exist', async () => {
    expect(await getAs('editor', path)).toBe(DENIED);
  });
});
