import type { Language } from '@inkfold/core/primitives';
import type { Utterance } from '@inkfold/core/readAloud/listUtterances';
import type { TextPosition } from '@inkfold/core/typesetting/Page';
import { createStore } from 'zustand/vanilla';

import type { Speech } from '@/services/Services';

export interface ReadAloudState {
  status: 'idle' | 'playing' | 'paused';
  /** The sentence that is being spoken, or at which playback resumes. */
  index: number;
}

interface PlayerOptions {
  speech: Speech;
  language: Language;
  /** Called once, at the first playback. */
  listUtterances(): Utterance[];
  getRate(): number;
  onUtterance(utterance: Utterance): void;
  onError(error: unknown): void;
}

/** Speaks one sentence at a time, because Android limits the length of an utterance and cannot pause one. */
export class ReadAloudPlayer {
  readonly store = createStore<ReadAloudState>(() => ({ status: 'idle', index: 0 }));
  private cachedUtterances: Utterance[] | undefined;
  /** Incremented by each command, which ends the playback loop of the previous one. */
  private runId = 0;

  constructor(private readonly options: PlayerOptions) {}

  get utterances(): Utterance[] {
    this.cachedUtterances ??= this.options.listUtterances();
    return this.cachedUtterances;
  }

  /** Plays from the first sentence that starts at or after one of `positions`, or else from the start. */
  playFrom(positions: readonly TextPosition[]): void {
    this.applyState('playing', this.findIndex(positions) ?? 0);
  }

  /** Moves to `positions` without changing the status. Does nothing if none of them is spoken. */
  seekTo(positions: readonly TextPosition[]): void {
    const { status } = this.store.getState();
    const index = status === 'idle' ? undefined : this.findIndex(positions);
    if (index !== undefined) this.applyState(status, index);
  }

  /** Restarts the current sentence, at the current rate. */
  resume(): void {
    this.applyState('playing', this.store.getState().index);
  }

  pause(): void {
    this.applyState('paused', this.store.getState().index);
  }

  stop(): void {
    if (this.store.getState().status !== 'idle') this.applyState('idle', 0);
  }

  skipForward(): void {
    const { index } = this.store.getState();
    const articleId = this.utterances[index]?.articleId;
    const nextIndex = this.utterances.findIndex(
      (utterance, candidate) => candidate > index && utterance.articleId !== articleId,
    );
    if (nextIndex === -1) this.stop();
    else this.applyState('playing', nextIndex);
  }

  /** Returns to the start of the current story, or from its first sentence to the previous story. */
  skipBack(): void {
    const previousIndex = Math.max(0, this.store.getState().index - 1);
    const articleId = this.utterances[previousIndex]?.articleId;
    const endIndex = this.utterances.findLastIndex(
      (utterance, candidate) => candidate < previousIndex && utterance.articleId !== articleId,
    );
    this.applyState('playing', endIndex + 1);
  }

  private findIndex(positions: readonly TextPosition[]): number | undefined {
    for (const { passageId, offset } of positions) {
      const index = this.utterances.findIndex(
        (utterance) => utterance.passageId === passageId && utterance.offset >= offset,
      );
      if (index !== -1) return index;
    }
    return undefined;
  }

  private applyState(status: ReadAloudState['status'], index: number): void {
    const runId = ++this.runId;
    this.store.setState({ status, index });
    this.runPlayback(runId).catch((error: unknown) => {
      if (runId !== this.runId) return;
      this.store.setState({ status: 'idle' });
      this.options.onError(error);
    });
  }

  private async runPlayback(runId: number): Promise<void> {
    const { speech, language, getRate, onUtterance } = this.options;
    await speech.stopSpeaking();
    const { status, index: startIndex } = this.store.getState();
    if (status !== 'playing') return;
    for (let index = startIndex; runId === this.runId; index++) {
      const utterance = this.utterances[index];
      if (!utterance) return this.store.setState({ status: 'idle', index: 0 });
      this.store.setState({ index });
      onUtterance(utterance);
      const result = await speech.speakText(utterance.text, language, getRate());
      // The system stops speech too, for example for a phone call.
      if (result === 'stopped' && runId === this.runId)
        return this.store.setState({ status: 'paused' });
    }
  }
}
