import type { IssueContent, Story } from '../../issue/IssueContent';
import { getPaperText, type PaperText } from '../../paperText/getPaperText';
import { findMatchResult } from '../../posts/matchResult';
import { POST_KINDS } from '../../posts/postKinds';
import { detectSeriousLevel, detectSeriousNews } from '../../posts/seriousNews';
import { getPostTitle } from '../../text/getPostTitle';
import { parseLine } from '../../text/parseLine';
import { parseText } from '../../text/parseText';
import { capitalizeRichText } from '../../text/RichText';
import { appendSignature, type Passage } from '../text/Passage';
import { BODY_LENGTHS } from '../tuning';
import {
  getTextLength,
  listBlockPassages,
  type Article,
  type Block,
  type FigureSource,
} from './Article';
import { cleanText, createArticle, createBlocks } from './createArticle';
import { createProseBlocks, createRichPassage } from './createProseBlocks';
import { createScoreboard } from './createScoreboard';
import { endsWithName } from './endsWithName';
import { listFieldBlocks } from './listFieldBlocks';
import { selectStoryForm, type StoryForm } from './selectStoryForm';

export type StoryIssue = Pick<IssueContent, 'language' | 'date' | 'intervalWeekCount'>;

export interface StoryOptions {
  /** The heading above the story, which its kicker does not repeat. */
  sectionName?: string;
  /** The story opens a page or a picture story, so even a single sentence becomes its headline. */
  prefersHeadline?: boolean;
  /** Replaces the name of the story's kind. */
  kicker?: string;
}

const MAX_PANEL_CAPTION_LENGTH = 120;
/** Emoji, exclamation marks and laughter, none of which belongs beside serious news. */
const LIGHT_TEXT = /\p{Extended_Pictographic}|!|\b(?:lol|(?:ha|hi){2,}|party)\b/iu;

function getTone(story: Story): Article['tone'] {
  if (story.kind === 'serious') return 'serious';
  const level = detectSeriousLevel(story);
  if (level) return level === 'somber' ? 'sensitive' : 'serious';
  const isLight =
    POST_KINDS[story.kind].isServerWritten ||
    story.kind === 'applause' ||
    LIGHT_TEXT.test([story.headline, story.body, ...story.captions].join(' '));
  return isLight ? 'light' : 'neutral';
}

function getKindLabel(story: Story, issueDate: string, text: PaperText): string {
  const { kind, isFeatured, eventTime } = story;
  if (kind === 'serious' && detectSeriousNews(story) === 'death') return text.inMemory;
  const isPastEvent = kind === 'event' && eventTime !== '' && eventTime.slice(0, 10) < issueDate;
  if (isPastEvent) return '';
  const venue = findMatchResult(story)?.venue;
  if (venue) return text.match.kickers[venue];
  return (isFeatured && text.featuredKickers[kind]) || text.kickers[kind];
}

function getAuthorName({ authorName, bylineName }: Story, text: PaperText): string {
  return cleanText(bylineName ? text.formatProxyAuthor(bylineName, authorName) : authorName);
}

function getByline(story: Story, { variant, headline, blocks }: StoryForm, text: PaperText) {
  const name = getAuthorName(story, text);
  if (name === '' || variant === 'quote' || variant === 'notice') return name;
  const isBarePhoto = story.photos.length > 0 && !headline && blocks.length === 0;
  if (isBarePhoto && !POST_KINDS[story.kind].isServerWritten) {
    return text.formatPhotoCredit(name, story.photos.length);
  }
  return text[POST_KINDS[story.kind].bylineFormat](name);
}

/** A portrait shows the author, so none prints for a proxy's post. A notice and a brief have no room. */
function getPortrait({ portrait, bylineName }: Story, variant: Article['variant']) {
  return bylineName || variant === 'notice' || variant === 'briefs' ? undefined : portrait;
}

/** Returns `blocks` with `name` after their last word, or null if the name needs a byline. */
function signBlocks(
  blocks: Block[],
  variant: Article['variant'],
  { name, hasPortrait }: { name: string; hasPortrait: boolean },
): Block[] | null {
  const last = blocks.at(-1);
  const isShort =
    ['short', 'picture', 'briefs'].includes(variant) &&
    getTextLength({ blocks }) < BODY_LENGTHS.minRunningText;
  if (!isShort || last?.kind !== 'text' || last.role !== 'body' || last.marker) return null;
  if (endsWithName(blocks, name)) return blocks;
  if (hasPortrait) return null;
  return [...blocks.slice(0, -1), { ...last, passage: appendSignature(last.passage, name) }];
}

/** Without a headline, the greeting is the text's first line, so that no byline separates the two. */
function createGreetingBlock(greeting: Passage): Block {
  const spans = [{ start: 0, end: greeting.text.length, isItalic: true }];
  return { kind: 'text', role: 'verse', passage: { ...greeting, spans }, keepsWithNext: true };
}

/** A comic whose body has one short line a panel prints each line under its panel. */
function createFigure(story: Story, form: StoryForm, bodyBlocks: Block[]): FigureSource | null {
  const { id: postId, kind, photos } = story;
  const { language } = form;
  if (photos.length === 0) return null;
  if (kind === 'comic') {
    const lines = bodyBlocks.flatMap(listBlockPassages);
    const hasPanelCaptions =
      lines.length === photos.length &&
      lines.every((line) => line.text.length <= MAX_PANEL_CAPTION_LENGTH);
    return { kind: 'comic', photos, postId, captions: hasPanelCaptions ? lines : [] };
  }
  const captions = photos.map((_photo, index) => {
    const caption = story.captions[index];
    const richText = caption ? capitalizeRichText(parseLine(caption, language)) : null;
    return createRichPassage(`${postId}/caption/${index}`, richText, language);
  });
  return { kind: 'photos', photos, captions, postId, isDrawing: kind === 'cartoon' };
}

/** A wish prints whole, with its greeting, between quotation marks. */
function applyQuotation(story: Story, form: StoryForm, text: PaperText): StoryForm {
  const body = story.body.trim();
  if (form.variant !== 'quote' || !/^[\p{L}\p{N}]/u.test(body)) return form;
  return { ...form, blocks: parseText(text.formatQuotation(body), form.language) };
}

function createStoryCorrectionBlocks({ id, correctedAt }: Story, text: PaperText): Block[] {
  return correctedAt ? createBlocks(`${id}/corrected`, 'footnote', text.corrected) : [];
}

function createRemovedArticle({ id, isHidden }: Story, text: PaperText): Article {
  return createArticle(id, 'note', {
    tone: 'neutral',
    blocks: createBlocks(
      `${id}/removed`,
      'signature',
      isHidden ? text.hiddenPost : text.removedPost,
    ),
  });
}

export function createStoryArticle(
  story: Story,
  issue: StoryIssue,
  { sectionName = '', prefersHeadline = false, kicker }: StoryOptions = {},
): Article {
  const text = getPaperText(issue.language, issue.intervalWeekCount);
  if (story.isRemoved) return createRemovedArticle(story, text);
  const { id, authorId, kind } = story;
  const tone = getTone(story);
  const result = findMatchResult(story);
  const teamName = result || story.teamName === sectionName ? '' : story.teamName;
  // A memory that mentions a death is not news, so it gets no headline for that.
  const isSeriousNews = tone === 'serious' && kind !== 'memory';
  const selectedForm = selectStoryForm(story, issue.language, prefersHeadline || isSeriousNews);
  const form = applyQuotation(story, selectedForm, text);
  const { variant, language } = form;
  const bodyBlocks = createProseBlocks(`${id}/body`, form.blocks, language);
  const figure = createFigure(story, form, bodyBlocks);
  const isBodyInFigure = figure?.kind === 'comic' && figure.captions.length > 0;
  const greeting = createRichPassage(`${id}/greeting`, form.greeting, language);
  const blocks = [
    ...listFieldBlocks(story, text),
    ...(greeting && !form.headline ? [createGreetingBlock(greeting)] : []),
    ...(isBodyInFigure ? [] : bodyBlocks),
  ];
  const portrait = getPortrait(story, variant);
  const hasPlainByline = POST_KINDS[kind].bylineFormat === 'formatByline';
  const signedBlocks = hasPlainByline
    ? signBlocks(blocks, variant, {
        name: getAuthorName(story, text),
        hasPortrait: Boolean(portrait),
      })
    : null;
  const isSignedByAuthor =
    ['notice', 'quote'].includes(variant) && endsWithName(blocks, getAuthorName(story, text));
  const title = form.headline?.text ?? (getPostTitle(story, issue.language) || story.authorName);
  return {
    ...createArticle(id, variant, {
      tone,
      kicker: [kicker ?? getKindLabel(story, issue.date, text), teamName]
        .filter(Boolean)
        .join(' · '),
      byline: signedBlocks || isSignedByAuthor ? '' : getByline(story, form, text),
      icon: POST_KINDS[kind].printedIcon,
      figure,
      blocks: [...(signedBlocks ?? blocks), ...createStoryCorrectionBlocks(story, text)],
      target: { kind: 'post', postId: id },
    }),
    posts: [{ id, authorId, title }],
    ...(result && { scoreboard: createScoreboard(id, result, text) }),
    portrait,
    greeting: form.headline && greeting,
    headline: createRichPassage(`${id}/headline`, form.headline, language),
  };
}
