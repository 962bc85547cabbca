import { createAiDraftPrompt } from '@inkfold/core/drafting/createAiDraftPrompt';
import { parseAiDraft, type ArticleText } from '@inkfold/core/drafting/parseAiDraft';
import { parseJson } from '@inkfold/core/parseJson';
import type { Language } from '@inkfold/core/primitives';

import type { DraftingModel } from '@/services/DraftingModel';

const MAX_ATTEMPT_COUNT = 2;

export interface DraftRequest extends ArticleText {
  /** The paper's language. */
  language: Language;
  /** Local files. */
  photoUris: string[];
}

/** A photo that cannot be labelled must not prevent a draft from the notes. */
async function getPhotoLabels(model: DraftingModel, uri: string): Promise<string[]> {
  try {
    return await model.labelPhoto(uri);
  } catch (error) {
    console.warn('Labelling a photo failed', error);
    return [];
  }
}

/** Rejects if the model fails, or if none of its responses passes validation. */
export async function draftArticle(
  model: DraftingModel,
  { language, photoUris, ...notes }: DraftRequest,
): Promise<ArticleText> {
  const photoLabels = await Promise.all(photoUris.map((uri) => getPhotoLabels(model, uri)));
  const prompt = createAiDraftPrompt(language, notes, photoLabels);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const aiDraft = parseAiDraft(parseJson(await model.generateDraft(prompt)), notes);
    if (aiDraft) return aiDraft;
  }
  throw new Error(`The model returned no valid aiDraft in ${MAX_ATTEMPT_COUNT} attempts`);
}
