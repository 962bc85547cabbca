import { z } from 'zod/v4';

import type { DraftingModel } from '@/services/DraftingModel';

const inputSchema = z.object({ workingHeadline: z.string(), notes: z.string() });

function toSentence(line: string): string {
  return `${line.charAt(0).toUpperCase()}${line.slice(1).replace(/[.!?]?$/, '.')}`;
}

/** A browser has no model, so this only turns each line of the notes into a sentence. */
export const browserDraftingModel: DraftingModel = {
  isAvailable: () => true,
  labelPhoto: async () => [],
  async generateDraft({ input }) {
    const { workingHeadline, notes } = inputSchema.parse(JSON.parse(input));
    const sentences = notes.split('\n').filter(Boolean).map(toSentence);
    const headline = workingHeadline || sentences[0]?.split(' ', 6).join(' ');
    return JSON.stringify({ headline, body: sentences.join(' ') });
  },
};
