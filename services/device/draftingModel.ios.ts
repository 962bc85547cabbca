import { AppleFoundationModels } from '@react-native-ai/apple';

import { PhotoLabelsModule } from '@/modules/photo-labels/PhotoLabelsModule';

import type { DraftingModel } from '../DraftingModel';

const MIN_LABEL_CONFIDENCE = 0.5;
const MAX_LABEL_COUNT = 4;

const GENERATION_OPTIONS = {
  // A low temperature keeps the model close to the notes.
  temperature: 0.4,
  // Without `topP` the library samples greedily, so a retry would repeat the rejected draft.
  topP: 0.9,
  // Instructions, notes and response share a context of 4,096 tokens.
  maxTokens: 1400,
  schema: {
    type: 'object',
    title: 'Article',
    properties: { headline: { type: 'string' }, body: { type: 'string' } },
    required: ['headline', 'body'],
  },
};

export const draftingModel: DraftingModel = {
  isAvailable: () => AppleFoundationModels.isAvailable(),

  async labelPhoto(uri) {
    const labels = await PhotoLabelsModule.classifyImage(uri, MIN_LABEL_CONFIDENCE);
    return labels.slice(0, MAX_LABEL_COUNT).map((label) => label.replace(/_/g, ' '));
  },

  async generateDraft({ instructions, input }) {
    const parts = await AppleFoundationModels.generateText(
      [
        { role: 'system', content: instructions },
        { role: 'user', content: input },
      ],
      GENERATION_OPTIONS,
    );
    return parts.map((part) => (part.type === 'text' ? part.text : '')).join('');
  },
};
