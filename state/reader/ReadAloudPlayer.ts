import type { Utterance } from '@inkfold/core/readAloud/listUtterances';
import { sortByPage, type PagedUtterance } from '@inkfold/core/readAloud/sortByPage';
import type { Page } from '@inkfold/core/typesetting/Page';
import { createStore } from 'zustand/vanilla';

import type { Speech } from '@/services/Services';

export interface ReadAloudState {
  status: 'idle' | 'playing' | 'paused';
  /** The sentence that is being spoken, or at which playback resumes. */
  index: number;
}

interface PlayerOptions {
  speech: Speech;
  /** Called once, at the first playback. */
  listUtterances(): Utterance[];
  getRate(): number;
  onUtterance(utterance: Utterance): void;
  onError(error: unknown): void;
}

/** Speaks one sentence at a time, because Android limits the length of an utterance and cannot pause one. */
export class ReadAloudPlayer {
  readonly store = createStore<ReadAloudState>(() => ({ status: 'idle', index: 0 }));
  private pages: readonly Page[] = [];
  private sourceUtterances: Utterance[] | undefined;
  private pagedUtterances: PagedUtterance[] | undefined;
  /** Incremented by each command, which ends the playback loop of the previous one. */
  private runId = 0;

  constructor(private readonly options: PlayerOptions) {}

  /** In page order. */
  get utterances(): PagedUtterance[] {
    this.sourceUtterances ??= this.options.listUtterances();
    this.pagedUtterances ??= sortByPage(this.sourceUtterances, this.pages);
    return this.pagedUtterances;
  }

  /** Follows a new or a growing layout, without interrupting the current sentence. */
  setPages(pages: readonly Page[]): void {
    const { status, index } = this.store.getState();
    const current = status === 'idle' ? undefined : this.utterances[index];
    this.pages = pages;
    this.pagedUtterances = undefined;
    if (!current) return;
    this.store.setState({
      index: this.utterances.findIndex(({ sourceIndex }) => sourceIndex === current.sourceIndex),
    });
  }

  /** Plays from the first sentence that starts on or after the page. */
  playFrom(pageIndex: number): void {
    this.applyState('playing', this.findPageStart(pageIndex));
  }

  /** Moves to the page without changing the status. */
  seekTo(pageIndex: number): void {
    const { status } = this.store.getState();
    if (status !== 'idle') this.applyState(status, this.findPageStart(pageIndex));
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
    const { status, index } = this.store.getState();
    const articleId = this.utterances[index]?.articleId;
    const nextIndex = this.utterances.findIndex(
      (utterance, candidate) => candidate > index && utterance.articleId !== articleId,
    );
    if (nextIndex !== -1) this.skipTo(nextIndex);
    else if (status === 'playing') this.stop();
  }

  /** Returns to the start of the current story, or from its first sentence to the previous story. */
  skipBack(): void {
    const previousIndex = Math.max(0, this.store.getState().index - 1);
    const articleId = this.utterances[previousIndex]?.articleId;
    const endIndex = this.utterances.findLastIndex(
      (utterance, candidate) => candidate < previousIndex && utterance.articleId !== articleId,
    );
    this.skipTo(endIndex + 1);
  }

  private findPageStart(pageIndex: number): number {
    const index = this.utterances.findIndex((utterance) => utterance.pageIndex >= pageIndex);
    return index === -1 ? this.utterances.length - 1 : index;
  }

  /** Keeps the status. While paused, no playback loop reports the new sentence. */
  private skipTo(index: number): void {
    const { status } = this.store.getState();
    const utterance = this.utterances[index];
    this.applyState(status, index);
    if (status === 'paused' && utterance) this.options.onUtterance(utterance);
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
    const { speech, getRate, onUtterance } = this.options;
    await speech.stopSpeaking();
    while (runId === this.runId && this.store.getState().status === 'playing') {
      const utterance = this.utterances[this.store.getState().index];
      if (!utterance) return;
      onUtterance(utterance);
      const result = await speech.speakText(utterance.text, utterance.language, getRate());
      if (runId !== this.runId) return;
      // The system stops speech too, for example for a phone call.
      if (result === 'stopped') return this.store.setState({ status: 'paused' });
      const index = this.store.getState().index + 1;
      this.store.setState(
        index < this.utterances.length ? { index } : { status: 'idle', index: 0 },
      );
    }
  }
}
