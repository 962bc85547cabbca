import type { Story } from '../../issue/IssueContent';
import type { PaperText } from '../../paperText/getPaperText';
import type { KindField } from '../../posts/kindFields';
import { listKindFields, POST_KINDS } from '../../posts/postKinds';
import type { Article, FigureSource, TextBlock } from './Article';
import { cleanText, createArticle, createBlocks } from './createArticle';

/** A longer body is set as a story, not in display type. */
const MAX_QUOTE_LENGTH = 320;
const MAX_PANEL_CAPTION_LENGTH = 120;
const LIST_MARKER = /^[ \t]*[-*•][ \t]+/gm;

/** The blocks that each of a kind's own fields prints above the body, if it is not empty. */
const FIELD_PRINTERS: Record<KindField, (story: Story, text: PaperText) => TextBlock[]> = {
  recipientName: ({ id, recipientName }, text) =>
    createBlocks(`${id}/recipient`, 'strong', text.formatRecipient(recipientName)),
  eventTime: ({ id, eventTime }, text) =>
    createBlocks(`${id}/time`, 'strong', text.formatEventTime(eventTime)),
  ingredients: ({ id, ingredients, body }, text) => [
    ...createBlocks(`${id}/ingredientsLabel`, 'label', text.ingredients),
    ...createBlocks(`${id}/ingredients`, 'bullet', ingredients.replace(LIST_MARKER, '')),
    ...createBlocks(`${id}/methodLabel`, 'label', body.trim() && text.method, { isSpaced: true }),
  ],
};

function getVariant({ kind, body, photos }: Story): Article['variant'] {
  const { variant } = POST_KINDS[kind];
  if (variant === 'picture' && photos.length === 0) return 'story';
  return variant === 'quote' && body.length > MAX_QUOTE_LENGTH ? 'story' : variant;
}

function getByline(story: Story, text: PaperText): string {
  const name = story.bylineName
    ? text.formatProxyAuthor(story.bylineName, story.authorName)
    : story.authorName;
  if (name === '' || getVariant(story) === 'quote') return name;
  return text[POST_KINDS[story.kind].bylineFormat](name);
}

function listFieldBlocks(story: Story, text: PaperText): TextBlock[] {
  return listKindFields(story.kind)
    .filter((name) => story[name].trim() !== '')
    .flatMap((name) => FIELD_PRINTERS[name](story, text));
}

/** A comic whose body has one short line a panel prints each line under its panel. */
function createFigure(story: Story, bodyBlocks: TextBlock[]): FigureSource | null {
  const { id: postId, kind, photos } = story;
  if (photos.length === 0) return null;
  const captions = bodyBlocks.map((block) => block.passage);
  const hasPanelCaptions =
    captions.length === photos.length &&
    captions.every((caption) => caption.text.length <= MAX_PANEL_CAPTION_LENGTH);
  if (kind === 'comic') {
    return { kind: 'comic', photos, postId, captions: hasPanelCaptions ? captions : [] };
  }
  return { kind: 'photos', photos, postId, isDrawing: kind === 'cartoon' };
}

/** A headline that the composer proposed is the start of the body. */
function repeatsBody({ headline, body }: Story): boolean {
  return cleanText(body).startsWith(
    cleanText(headline)
      .replace(/[.…]+$/, '')
      .trimEnd(),
  );
}

/** `sectionName` is the heading above the story, which its kicker does not repeat. */
export function createStoryArticle(story: Story, text: PaperText, sectionName = ''): Article {
  const { id, kind } = story;
  if (story.isRemoved) {
    return createArticle(id, 'box', {
      blocks: createBlocks(
        `${id}/removed`,
        'signature',
        story.isHidden ? text.hiddenPost : text.removedPost,
      ),
    });
  }
  const kindLabel = (story.isFeatured && text.featuredKickers[kind]) || text.kickers[kind];
  const teamName = story.teamName === sectionName ? '' : story.teamName;
  const variant = getVariant(story);
  const body = story.body.trim();
  const isQuoted = variant === 'quote' && /^[\p{L}\p{N}]/u.test(body);
  const bodyBlocks = createBlocks(
    `${id}/body`,
    'body',
    isQuoted ? text.formatQuotation(body) : body,
  );
  const figure = createFigure(story, bodyBlocks);
  const isBodyInFigure = figure?.kind === 'comic' && figure.captions.length > 0;
  return createArticle(id, variant, {
    kicker: [kindLabel, teamName].filter(Boolean).join(' · '),
    headline: variant === 'quote' && repeatsBody(story) ? '' : story.headline,
    byline: getByline(story, text),
    icon: POST_KINDS[kind].printedIcon,
    figure,
    blocks: [...listFieldBlocks(story, text), ...(isBodyInFigure ? [] : bodyBlocks)],
    target: { kind: 'post', postId: id },
  });
}
