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
];

function createPlayer(utterances = UTTERANCES) {
  const speech = new FakeSpeech();
  const onError = jest.fn();
  const player = new ReadAloudPlayer({
    speech,
    language: 'en',
    listUtterances: () => utterances,
    getRate: () => 1,
    onUtterance: () => {},
    onError,
  });
  /** Runs `action`, and then every promise callback that it causes. */
  async function runAction(action) {
    action();
    await new Promise(setImmediate);
  }
  const listSpokenTexts = () => speech.utterances.map(({ text }) => text);
  return { player, speech, onError, runAction, listSpokenTexts };
}

describe('ReadAloudPlayer', () => {
  it('speaks a body over 4,000 characters in utterances under that limit', async () => {
    const lead = createStory({ id: 'long', headline: 'Long', body: 'We walked on. '.repeat(400) });
    const { player, speech, runAction, listSpokenTexts } = createPlayer(
      listUtterances(createTypicalIssue({ lead })),
    );

    await runAction(() => player.playFrom([]));
    while (player.store.getState().status === 'playing')
      await runAction(() => speech.finishUtterance());

    expect(listSpokenTexts().filter((text) => text.trim() === 'We walked on.')).toHaveLength(400);
  });

  it('resumes at the sentence that was paused', async () => {
    const { player, speech, runAction, listSpokenTexts } = createPlayer();
    await runAction(() => player.playFrom([]));
    await runAction(() => speech.finishUtterance());

    await runAction(() => player.pause());
    await runAction(() => player.resume());

    expect(listSpokenTexts()).toEqual(['Cat Found', 'She was asleep.', 'She was asleep.']);
  });

  it('skips a sentence that began before the position, on the previous page', async () => {
    const { player, runAction, listSpokenTexts } = createPlayer();

    await runAction(() =>
      player.playFrom([
        { passageId: 'index', offset: 0 },
        { passageId: 'cat/body', offset: 8 },
      ]),
    );

    expect(listSpokenTexts()).toEqual(['She is fine.']);
  });

  it.each([
    ['skipForward', 'cat/body', 'Maze Wins'],
    ['skipBack', 'maze/body', 'Maze Wins'],
    ['skipBack', 'maze/headline', 'Cat Found'],
  ])('%s from %s speaks %s', async (command, passageId, expectedText) => {
    const { player, runAction, listSpokenTexts } = createPlayer();
    await runAction(() => player.playFrom([{ passageId, offset: 0 }]));

    await runAction(() => player[command]());

    expect(listSpokenTexts().slice(1)).toEqual([expectedText]);
  });

  it('speaks only the result of the last of two quick commands', async () => {
    const { player, runAction, listSpokenTexts } = createPlayer();

    await runAction(() => {
      player.playFrom([]);
      player.skipForward();
    });

    expect(listSpokenTexts()).toEqual(['Maze Wins']);
  });

  it('pauses when the system stops the speech', async () => {
    const { player, speech, runAction } = createPlayer();
    await runAction(() => player.playFrom([]));

    await runAction(() => speech.stopSpeaking());

    expect(player.store.getState()).toEqual({ status: 'paused', index: 0 });
  });

  it('stops and reports a failure of the speech engine', async () => {
    const { player, speech, onError, runAction } = createPlayer();
    await runAction(() => player.playFrom([]));

    await runAction(() => speech.failUtterance());

    expect(player.store.getState().status).toBe('idle');
    expect(onError).toHaveBeenCalledTimes(1);
  });
});
