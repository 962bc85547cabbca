import { leaveCircleContract } from '@inkfold/core/contracts/members';
import { reportItemContract } from '@inkfold/core/contracts/removal';

import { createTestBackend } from '../support/createTestBackend';
import { buildAndDownloadExport } from '../support/dataExports';
import { createTestCircle, createTestMember, createTestPost } from '../support/documents';
import { createPostWithPhoto } from '../support/photos';
import { writeEvent, writeLetter, writeMessage } from '../support/publication';
import { publishWithoutPdf } from '../support/removalScenario';
import { createTestEdition } from '../support/specialEditions';

let backend;
let circleId;
let editorId;
let userId;

beforeEach(async () => {
  backend = await createTestBackend();
  ({ circleId, editorId } = await createTestCircle(backend, { name: 'Home Times' }));
  userId = await createTestMember(backend, circleId, { displayName: 'Ruth' });
});

async function exportAccount(fields) {
  const files = await buildAndDownloadExport(backend, userId, fields);
  return { files, page: String(files['Start here.html']), data: JSON.parse(files['data.json']) };
}

/** Publishes the editor's post `Boat Fair`, and writes the user's letter about it. */
async function writeLetterToEditor() {
  const postId = await createTestPost(backend, circleId, editorId, { headline: 'Boat Fair' });
  await publishWithoutPdf(backend, circleId);
  await writeLetter(backend, { circleId, postId, userId, text: 'Well done' });
  return postId;
}

describe('the contributions', () => {
  it.each([
    ['draft', 'Draft'],
    ['submitted', 'Not printed'],
  ])('include a post with status %s, labelled %s', async (status, expectedLabel) => {
    await createTestPost(backend, circleId, userId, { status, body: 'Half a thought' });

    expect((await exportAccount()).page).toMatch(
      new RegExp(`${expectedLabel}.*Half a thought`, 's'),
    );
  });

  it('exclude the tombstone of a deleted post', async () => {
    await createTestPost(backend, circleId, userId, { status: 'deleted', headline: '', body: '' });

    expect((await exportAccount()).data.circles[0].posts).toEqual([]);
  });

  it("exclude other members' posts", async () => {
    await createTestPost(backend, circleId, editorId, { body: 'Secret' });

    expect(JSON.stringify((await exportAccount()).data)).not.toContain('Secret');
  });

  it('include the posts in a circle that the user has left', async () => {
    await createPostWithPhoto(backend, circleId, userId, { headline: 'Goodbye' });
    await publishWithoutPdf(backend, circleId);
    await backend.call(leaveCircleContract, userId, { circleId });

    expect((await exportAccount()).data.circles).toMatchObject([
      {
        membership: null,
        posts: [{ issueNumber: 1, photos: [{ path: 'Photos/Home Times/2027-01-10 Goodbye.jpg' }] }],
      },
    ]);
  });

  it('include a wish for a special edition', async () => {
    const edition = await createTestEdition(backend);
    await createTestMember(backend, edition.circleId, { userId, role: 'guest' });
    await createTestPost(backend, edition.circleId, userId, { kind: 'wish', body: 'Many returns' });

    expect((await exportAccount()).page).toContain('Many returns');
  });

  it('do not name a special edition in which the user has no part', async () => {
    await createTestEdition(backend);

    expect((await exportAccount()).data.circles.map(({ id }) => id)).toEqual([circleId]);
  });

  it('include an answer under its question', async () => {
    const question = { circleId, audience: 'all', authorId: null, isPrinted: false };
    const questionId = await writeMessage(backend, 'questions', {
      ...question,
      text: 'Best cake?',
    });
    await writeMessage(backend, 'answers', { circleId, userId, questionId, text: 'Lemon' });

    expect((await exportAccount()).page).toMatch(/Best cake\?.*Lemon/s);
  });

  it('include a vote as the text of its option', async () => {
    const poll = { circleId, issueId: 'issue', question: 'Drink?', options: ['Tea', 'Cocoa'] };
    await backend.services.firestore.doc('polls/poll').set(poll);
    await writeMessage(backend, 'votes', { circleId, userId, pollId: 'poll', optionIndex: 1 });

    expect((await exportAccount()).page).toMatch(/Drink\?.*Cocoa/s);
  });

  it('include a birthday without inventing its year', async () => {
    const event = { circleId, createdBy: userId, kind: 'birthday', title: 'Mia' };
    await writeEvent(backend, { ...event, date: '1604-02-29' });

    expect((await exportAccount()).page).toMatch(/29 February · Birthday.*Mia/s);
  });

  it("include a match's result", async () => {
    await backend.services.firestore.doc('teams/team').set({ circleId, name: 'Juniors' });
    const result = { teamId: 'team', opponent: 'Barrow', ownScore: '5', opponentScore: '4' };
    await createTestPost(backend, circleId, userId, { kind: 'match', venue: 'home', ...result });

    expect((await exportAccount()).page).toMatch(/Home match.*Juniors 5–4 Barrow/s);
  });

  it("include a fixture's time and location", async () => {
    const event = { circleId, createdBy: userId, kind: 'event', date: '2027-03-06' };
    const details = { title: 'Barrow', homeOrAway: 'away', time: '14:30', location: 'Mill Lane' };
    await writeEvent(backend, { ...event, ...details });

    expect((await exportAccount()).page).toMatch(/14:30 · Mill Lane.*Match against Barrow/s);
  });

  it('show markup as text', async () => {
    const markup = '<script>alert("x")</script>';
    const fields = { headline: markup, body: markup, bylineName: markup, photoCaptions: [markup] };
    await createPostWithPhoto(backend, circleId, userId, fields);
    await backend.services.db.circles.doc(circleId).update({ name: markup });
    await backend.services.db.users.doc(userId).update({ displayName: markup });

    const { page } = await exportAccount();

    expect(page).toContain('&#60;script&#62;alert(&#34;x&#34;)');
    expect(page).not.toContain('<script');
  });
});

describe('a letter', () => {
  it('stands under the headline of its post', async () => {
    await writeLetterToEditor();

    expect((await exportAccount()).page).toMatch(/On “Boat Fair”.*Well done/s);
  });

  it('has no headline if the user has reported the post', async () => {
    const targetId = await writeLetterToEditor();
    await backend.call(reportItemContract, userId, {
      circleId,
      targetType: 'post',
      targetId,
      reason: '',
    });

    const [letter] = (await exportAccount()).data.circles[0].letters;

    expect(letter).toMatchObject({ text: 'Well done', postTitle: '' });
  });

  it('has no headline if the user has left the circle', async () => {
    await writeLetterToEditor();
    await backend.call(leaveCircleContract, userId, { circleId });

    const [letter] = (await exportAccount()).data.circles[0].letters;

    expect(letter).toMatchObject({ text: 'Well done', postTitle: '' });
  });
});
