import type { Story } from '../../issue/IssueContent';
import type { PaperText } from '../../paperText/getPaperText';
import type { KindField } from '../../posts/kindFields';
import { listKindFields } from '../../posts/postKinds';
import type { TextBlock } from './Article';
import { createBlocks } from './createArticle';

const LIST_MARKER = /^[ \t]*[-*•][ \t]+/gm;

/** The blocks that each of a kind's own fields prints above the body, if it is not empty. */
const FIELD_PRINTERS: Record<KindField, ((story: Story, text: PaperText) => TextBlock[]) | null> = {
  recipientName: ({ id, recipientName }, text) =>
    createBlocks(`${id}/recipient`, 'strong', text.formatRecipient(recipientName)),
  eventTime: ({ id, eventTime }, text) =>
    createBlocks(`${id}/time`, 'strong', text.formatEventTime(eventTime)),
  ingredients: ({ id, ingredients, body }, text) => [
    ...createBlocks(`${id}/ingredientsLabel`, 'label', text.ingredients),
    ...createBlocks(`${id}/ingredients`, 'bullet', ingredients.replace(LIST_MARKER, '')),
    ...createBlocks(`${id}/methodLabel`, 'label', body.trim() && text.method, { isSpaced: true }),
  ],
  // The kicker and the scoreboard print these.
  opponent: null,
  venue: null,
  ownScore: null,
  opponentScore: null,
};

export function listFieldBlocks(story: Story, text: PaperText): TextBlock[] {
  return listKindFields(story.kind)
    .filter((name) => story[name].trim() !== '')
    .flatMap((name) => FIELD_PRINTERS[name]?.(story, text) ?? []);
}
