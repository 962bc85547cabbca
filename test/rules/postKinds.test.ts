import { circleKindSchema } from '@inkfold/core/documents/circle';
import { KIND_FIELD_NAMES, KIND_FIELDS } from '@inkfold/core/posts/kindFields';
import { isServerWrittenKind, listPostKinds, postKindSchema } from '@inkfold/core/posts/postKinds';
import { deleteField } from 'firebase/firestore';

import { CIRCLE, DRAFT, SPECIAL_EDITION } from '../support/rulesDocuments';
import { ALLOWED, DENIED, mergeAs, seedDocuments } from '../support/rulesEnvironment';

const TOMBSTONE = { status: 'deleted', headline: '', body: '' };

function createPost(id, fields) {
  return mergeAs('owner', `posts/${id}`, { ...DRAFT, ...fields });
}

async function listAllowedKinds(fields) {
  const kinds = [...postKindSchema.options, 'unknown'];
  const results = await Promise.all(kinds.map((kind) => createPost(kind, { ...fields, kind })));
  return new Set(kinds.filter((_kind, index) => results[index] === ALLOWED));
}

it.each([
  ...circleKindSchema.options.map((kind) => [kind, { ...CIRCLE, kind }]),
  ['special edition', SPECIAL_EDITION],
])('allows exactly the kinds of listPostKinds in a %s circle', async (_name, circle) => {
  await seedDocuments({ 'circles/circle': circle });

  expect(await listAllowedKinds({})).toEqual(new Set(listPostKinds(circle)));
});

it('allows a new tombstone for exactly the kinds that a member writes', async () => {
  await seedDocuments();

  expect(await listAllowedKinds(TOMBSTONE)).toEqual(
    new Set(postKindSchema.options.filter((kind) => !isServerWrittenKind(kind))),
  );
});

describe.each(KIND_FIELD_NAMES)('the kind field %s', (name) => {
  const { format, maxLength } = KIND_FIELDS[name];
  const longestValue =
    { dateTime: '2027-07-04T15:30', venue: 'home' }[format] ?? 'x'.repeat(maxLength);

  it('is limited to maxLength', async () => {
    await seedDocuments();

    expect(await createPost('post', { [name]: `${longestValue}0` })).toBe(DENIED);
    expect(await createPost('post', { [name]: longestValue })).toBe(ALLOWED);
  });

  it('can be omitted, but cannot be null', async () => {
    await seedDocuments();

    expect(await createPost('post', { [name]: null })).toBe(DENIED);
    expect(await createPost('post', { [name]: deleteField() })).toBe(ALLOWED);
  });

  it('is empty in a tombstone', async () => {
    await seedDocuments();

    expect(await createPost('post', { ...TOMBSTONE, [name]: longestValue })).toBe(DENIED);
    expect(await createPost('post', { ...TOMBSTONE, [name]: '' })).toBe(ALLOWED);
  });
});
