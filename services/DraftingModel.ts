import type { AiDraftPrompt } from '@inkfold/core/drafting/createAiDraftPrompt';

/** Models that run on the phone. Neither method uses the network. */
export interface DraftingModel {
  isAvailable(): boolean;
  /** Returns English labels such as `beach`, the most confident first. */
  labelPhoto(uri: string): Promise<string[]>;
  /** Returns the unvalidated response, which should be JSON with `headline` and `body`. */
  generateDraft(prompt: AiDraftPrompt): Promise<string>;
}
