import type { Story } from '../../issue/IssueContent';
import { POST_KINDS } from '../../posts/postKinds';
import type { Language } from '../../primitives';
import { addRunIn } from '../../text/addRunIn';
import { parseText } from '../../text/parseText';
import { splitPost, type PostParts } from '../../text/splitPost';
import { BODY_LENGTHS } from '../tuning';
import type { Article } from './Article';

/** How a post prints: its text, with each word in one part, and the design for it. */
export interface StoryForm extends PostParts {
  variant: Article['variant'];
}

/** A longer body is set as a story, not in display type. */
const MAX_QUOTE_LENGTH = 320;
const NO_PROMOTION = { maxPromotedLength: 0 };

/** A quote is centred, so it cannot hold a list or a table, which are aligned left. */
function fitsQuote(body: string, language: Language): boolean {
  if (body.length > MAX_QUOTE_LENGTH) return false;
  return parseText(body, language).every(({ kind }) => kind !== 'item' && kind !== 'table');
}

function getKindVariant({ kind, body, photos }: Story, language: Language): Article['variant'] {
  const { variant } = POST_KINDS[kind];
  if (variant === 'picture' && photos.length === 0) return 'story';
  return variant === 'quote' && !fitsQuote(body, language) ? 'story' : variant;
}

/** Returns the form of a post that is at most one short paragraph, without a headline. */
function findBriefForm(story: Story, language: Language): StoryForm | null {
  if (story.body.length > BODY_LENGTHS.maxBrief) return null;
  const parts = splitPost(story, language, NO_PROMOTION);
  const { headline, blocks } = parts;
  if (headline || blocks.length > 1) return null;
  if (blocks.some(({ kind }) => kind !== 'paragraph')) return null;
  const isBrief = story.photos.length === 0 && story.kind === 'story' && blocks.length > 0;
  const textVariant = isBrief ? 'briefs' : 'short';
  const variant = story.photos.length > 0 ? 'picture' : textVariant;
  return { ...parts, variant, blocks: addRunIn(blocks) };
}

/**
 * A few words without a headline become a picture's caption or a brief, unless `prefersHeadline`.
 * Any other post gets its first sentence as headline if that is whole, and else a bold run-in.
 */
export function selectStoryForm(
  story: Story,
  language: Language,
  prefersHeadline: boolean,
): StoryForm {
  const variant = getKindVariant(story, language);
  if (variant === 'quote' || POST_KINDS[story.kind].isServerWritten) {
    return { ...splitPost(story, language, { keepsBodyWhole: true }), variant };
  }
  const isProse = variant === 'story' || variant === 'picture';
  const briefForm = isProse && !prefersHeadline && findBriefForm(story, language);
  if (briefForm) return briefForm;

  const parts = splitPost(story, language);
  const hasRunIn = !parts.headline && variant !== 'notice';
  const blocks = hasRunIn ? addRunIn(parts.blocks) : parts.blocks;
  const bodyLength =
    story.body.length - (parts.isPromoted ? (parts.headline?.text.length ?? 0) : 0);
  if (variant !== 'story' || bodyLength >= BODY_LENGTHS.minRunningText) {
    return { ...parts, blocks, variant };
  }
  const isCaption = !parts.headline && story.photos.length > 0;
  return { ...parts, blocks, variant: isCaption ? 'picture' : 'short' };
}
