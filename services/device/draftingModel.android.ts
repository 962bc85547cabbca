import type { DraftingModel } from '../DraftingModel';

async function rejectCall(): Promise<never> {
  throw new Error('draftingModel is unavailable on Android; check isAvailable first');
}

/** Google's on-device generative API reports usage and excludes apps that minors use. */
export const draftingModel: DraftingModel = {
  isAvailable: () => false,
  labelPhoto: rejectCall,
  generateDraft: rejectCall,
};
