import { range, sortBy } from 'es-toolkit';

import { ModelPostServer } from '@/test/fakes/ModelPostServer';
import { startPhone } from '@/test/support/ModelPhone';

let server;
let phone;

const getDraft = () => phone.drafts.store.findDraft('draft');

async function writeStory(photoCount) {
  await phone.writeDraft('Holiday');
  await phone.addPhoto('draft', ...range(photoCount).map(String));
}

async function submitStory(photoCount) {
  await writeStory(photoCount);
  await phone.submitPost('Holiday');
}

function listLivePosts() {
  const posts = server.listPosts().filter(({ status }) => status !== 'deleted');
  return sortBy(posts, ['writtenAt']);
}

function listStoredPhotos() {
  return listLivePosts().map((post) => server.listPhotoContents(post).join(' '));
}

beforeEach(async () => {
  jest.useFakeTimers();
  server = new ModelPostServer();
  phone = await startPhone(server);
});

afterEach(() => jest.useRealTimers());

it('submits 14 photos as three posts in order', async () => {
  await submitStory(14);

  expect(listStoredPhotos()).toEqual(['0 1 2 3 4 5', '6 7 8 9 10 11', '12 13']);
});

it('gives the posts one seriesId and one submittedAt', async () => {
  await submitStory(7);

  const [{ id, submittedAt }] = listLivePosts();
  expect(listLivePosts()).toMatchObject([
    { seriesId: id, submittedAt, body: 'Holiday' },
    { seriesId: id, submittedAt, body: '' },
  ]);
});

it('sends all 30 photos of a story that was submitted offline before a restart', async () => {
  phone.setOnline(false);
  await submitStory(30);
  await phone.restart();

  phone.setOnline(true);
  await phone.settle();

  expect(listStoredPhotos().join(' ')).toBe(range(30).join(' '));
});

it('opens as one draft with its captions on another phone', async () => {
  await writeStory(8);
  await phone.drafts.setCaption('draft', getDraft().photos[7].id, 'Last day');
  await phone.submitPost('Holiday');

  const tablet = await startPhone(server);
  await tablet.settle();

  const captionLists = tablet.drafts
    .listDrafts()
    .map(({ photos }) => photos.map(({ caption }) => caption));
  expect(captionLists).toEqual([['', '', '', '', '', '', '', 'Last day']]);
});

it('uploads a photo again when it moves to another post', async () => {
  await submitStory(8);

  await phone.drafts.movePhoto('draft', getDraft().photos[7].id, 0);
  await phone.submitPost('Holiday');

  expect(listStoredPhotos()).toEqual(['7 0 1 2 3 4', '5 6']);
});

it('deletes the post that a removed photo leaves empty', async () => {
  await submitStory(7);

  await phone.drafts.removePhoto('draft', getDraft().photos[0].id);
  await phone.submitPost('Holiday');

  expect(listStoredPhotos()).toEqual(['1 2 3 4 5 6']);
});

it('continues again after the story has shrunk to one post', async () => {
  await submitStory(7);
  await phone.drafts.removePhoto('draft', getDraft().photos[6].id);
  await phone.submitPost('Holiday');

  await phone.addPhoto('draft', 'new');
  await phone.submitPost('Holiday');

  expect(listStoredPhotos()).toEqual(['0 1 2 3 4 5', 'new']);
});

it.each([
  ['withdrawDraft', 'draft'],
  ['deleteDraft', 'deleted'],
])('applies %s to each post', async (action, expectedStatus) => {
  await submitStory(13);

  await phone.drafts[action]('draft');
  await phone.settle();

  expect(server.listPosts().map(({ status }) => status)).toEqual(Array(3).fill(expectedStatus));
});

it('keeps all photos in the fork of a story that was printed during an edit', async () => {
  await submitStory(8);
  await phone.writeDraft('Holiday in Wales');

  server.publishIssue();
  await phone.settle();

  const forkPosts = listLivePosts().filter(({ status }) => status === 'draft');
  expect(forkPosts.flatMap((post) => server.listPhotoContents(post))).toEqual(range(8).map(String));
});

it('keeps a story that exceeds the post limit as a whole draft', async () => {
  for (const index of range(18)) {
    await phone.writeDraft('Sheep', `post${index}`);
    await phone.drafts.submitDraft(`post${index}`);
  }
  await writeStory(13);

  await expect(phone.drafts.submitDraft('draft')).rejects.toMatchObject({ code: 'postLimit' });
  expect(getDraft()).toMatchObject({ intent: 'draft', photos: { length: 13 } });
});

it('lists a continuation by itself once an earlier release has given it text', async () => {
  await submitStory(7);
  const { id, revision } = listLivePosts()[1];
  server.posts.set(id, { ...server.posts.get(id), body: 'Last day', revision: revision + 1 });

  await phone.restart();
  await phone.settle();

  const summaries = phone.drafts
    .listDrafts()
    .map(({ fields, photos }) => `${fields.body} ${photos.length}`);
  expect(summaries.sort()).toEqual(['Holiday 6', 'Last day 1']);
});
