import { createStory } from '@inkfold/core/issue/createIssueContent';
import { listUtterances } from '@inkfold/core/readAloud/listUtterances';

import { FakeSpeech } from '@/test/fakes/FakeSpeech';
import { createTypicalIssue } from '@/test/support/createFullIssue';

import { ReadAloudPlayer } from './ReadAloudPlayer';

const UTTERANCES = [
  { articleId: 'cat', passageId: 'cat/headline', offset: 0, text: 'Cat Found' },
  { articleId: 'cat', passageId: 'cat/body', offset: 0, text: 'She was asleep.' },
  { articleId: 'cat', passageId: 'cat/body', offset: 16, text: 'She is fine.' },
  { articleId: 'maze', passageId: 'maze/headline', offset: 0, text: 'Maze Wins' },
  { articleId: 'maze', passageId: 'maze/body', offset: 0, text: 'Dad declined the map.' },
].map((utterance) => ({ ...utterance, language: utterance.articleId === 'cat' ? 'en' : 'de' }));

/** Each paragraph is `[passageId, offset, length]`. */
function createPage(...paragraphs) {
  return {
    paragraphs: paragraphs.map(([passageId, offset, length]) => ({
      passageId,
      offset,
      text: 'x'.repeat(length),
    })),
  };
}

/** The first sentence of cat/body ends on the second page. */
const PAGES = [
  createPage(['cat/headline', 0, 9], ['cat/body', 0, 8]),
  createPage(['cat/body', 8, 20]),
  createPage(['maze/headline', 0, 9]),
  createPage(['maze/body', 0, 21]),
];

function createPlayer(utterances = UTTERANCES) {
  const speech = new FakeSpeech();
  const onError = jest.fn();
  const onUtterance = jest.fn();
  const player = new ReadAloudPlayer({
    speech,
    listUtterances: () => utterances,
    getRate: () => 1,
    onUtterance,
    onError,
  });
  player.setPages(PAGES);
  /** Runs `action`, and then every promise callback that it causes. */
  async function runAction(action) {
    action();
    await new Promise(setImmediate);
  }
  const listSpokenTexts = () => speech.utterances.map(({ text }) => text);
  return { player, speech, onError, onUtterance, runAction, listSpokenTexts };
}

describe('ReadAloudPlayer', () => {
  it('speaks a body over 4,000 characters in utterances under that limit', async () => {
    const lead = createStory({ id: 'long', headline: 'Long', body: 'We walked on. '.repeat(400) });
    const { player, speech, runAction, listSpokenTexts } = createPlayer(
      listUtterances(createTypicalIssue({ lead })),
    );

    await runAction(() => player.playFrom(0));
    while (player.store.getState().status === 'playing')
      await runAction(() => speech.finishUtterance());

    expect(listSpokenTexts().filter((text) => text.trim() === 'We walked on.')).toHaveLength(400);
  });

  it('resumes at the sentence that was paused', async () => {
    const { player, speech, runAction, listSpokenTexts } = createPlayer();
    await runAction(() => player.playFrom(0));
    await runAction(() => speech.finishUtterance());

    await runAction(() => player.pause());
    await runAction(() => player.resume());

    expect(listSpokenTexts()).toEqual(['Cat Found', 'She was asleep.', 'She was asleep.']);
  });

  it('skips a sentence that began on the previous page', async () => {
    const { player, runAction, listSpokenTexts } = createPlayer();

    await runAction(() => player.playFrom(1));

    expect(listSpokenTexts()).toEqual(['She is fine.']);
  });

  it.each([
    ['skipForward', 1, 'Maze Wins'],
    ['skipBack', 3, 'Maze Wins'],
    ['skipBack', 2, 'Cat Found'],
  ])('%s from pageIndex %s speaks %s', async (command, pageIndex, expectedText) => {
    const { player, runAction, listSpokenTexts } = createPlayer();
    await runAction(() => player.playFrom(pageIndex));

    await runAction(() => player[command]());

    expect(listSpokenTexts().slice(1)).toEqual([expectedText]);
  });

  it.each(['skipForward', 'skipBack'])('stays paused after %s', async (command) => {
    const { player, runAction, listSpokenTexts } = createPlayer();
    await runAction(() => player.playFrom(1));
    await runAction(() => player.pause());

    await runAction(() => player[command]());

    expect(player.store.getState().status).toBe('paused');
    expect(listSpokenTexts()).toEqual(['She is fine.']);
  });

  it('reports the story that it skips to while paused', async () => {
    const { player, onUtterance, runAction } = createPlayer();
    await runAction(() => player.playFrom(0));
    await runAction(() => player.pause());

    await runAction(() => player.skipForward());

    expect(onUtterance).toHaveBeenLastCalledWith(expect.objectContaining({ text: 'Maze Wins' }));
  });

  it('speaks each sentence in its own language', async () => {
    const { player, speech, runAction } = createPlayer();
    await runAction(() => player.playFrom(1));

    await runAction(() => speech.finishUtterance());

    expect(speech.utterances.map(({ language }) => language)).toEqual(['en', 'de']);
  });

  it('continues after the current sentence when a new layout changes the order', async () => {
    const { player, speech, runAction, listSpokenTexts } = createPlayer();
    await runAction(() => player.playFrom(0));

    player.setPages([PAGES[2], PAGES[3], PAGES[0], PAGES[1]]);
    await runAction(() => speech.finishUtterance());

    expect(listSpokenTexts()).toEqual(['Cat Found', 'She was asleep.']);
  });

  it('speaks only the result of the last of two quick commands', async () => {
    const { player, runAction, listSpokenTexts } = createPlayer();

    await runAction(() => {
      player.playFrom(0);
      player.skipForward();
    });

    expect(listSpokenTexts()).toEqual(['Maze Wins']);
  });

  it('pauses when the system stops the speech', async () => {
    const { player, speech, runAction } = createPlayer();
    await runAction(() => player.playFrom(0));

    await runAction(() => speech.stopSpeaking());

    expect(player.store.getState()).toEqual({ status: 'paused', index: 0 });
  });

  it('stops and reports a failure of the speech engine', async () => {
    const { player, speech, onError, runAction } = createPlayer();
    await runAction(() => player.playFrom(0));

    await runAction(() => speech.failUtterance());

    expect(player.store.getState().status).toBe('idle');
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
