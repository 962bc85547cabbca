import { composeIssue } from '@inkfold/core/composition/composeIssue';
import { createCompositionInput } from '@inkfold/core/composition/CompositionInput';
import { EMPTY_POST_CONTENT } from '@inkfold/core/documents/post';

export function createMembers(overrides = {}) {
  const members = {
    anna: { displayName: 'Anna', role: 'editor', birthday: null },
    ben: { displayName: 'Ben', role: 'member', birthday: null },
    cleo: { displayName: 'Cleo', role: 'member', birthday: null },
  };
  return new Map(
    Object.entries(members).map(([id, member]) => [id, { ...member, ...overrides[id] }]),
  );
}

/** Returns the input for issue 10 of a family circle with the members anna (editor), ben and cleo. */
export function createInput({ circle = {}, ...fields } = {}) {
  return createCompositionInput({
    circle: {
      id: 'circle',
      name: 'Home Times',
      kind: 'family',
      style: 'classic',
      language: 'en',
      planTier: 'free',
      logo: null,
      isSpecialEdition: false,
      occasion: null,
      honoree: null,
      dedication: null,
      coverPhoto: null,
      ...circle,
    },
    number: 10,
    date: '2027-03-07',
    members: createMembers(),
    ...fields,
  });
}

export function composeTestIssue(fields = {}) {
  return composeIssue(createInput(fields));
}

export function createPost(id, fields = {}) {
  return {
    id,
    circleId: 'circle',
    authorId: 'ben',
    status: 'submitted',
    ...EMPTY_POST_CONTENT,
    kind: 'story',
    headline: `Headline ${id}`,
    body: 'We met two hundred sheep on the lane.',
    submittedAt: 1,
    createdAt: 1,
    ...fields,
  };
}

/** Returns the record of each key in the posts' `photoKeys`, as uploaded by that post's author. */
export function createPhotoRecords(posts, overrides = {}) {
  return new Map(
    posts.flatMap(({ id, circleId, authorId, photoKeys }) =>
      photoKeys.map((key) => [
        key,
        {
          id: key,
          circleId,
          ownerId: authorId,
          postId: id,
          width: 1600,
          height: 1200,
          ...overrides,
        },
      ]),
    ),
  );
}
