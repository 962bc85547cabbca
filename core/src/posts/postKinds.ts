import { z } from 'zod/v4';

import type { Circle, CircleKind } from '../documents/circle';
import { mapKindFields, type KindField } from './kindFields';

export const postKindSchema = z.enum([
  'story',
  'recipe',
  'photo',
  'project',
  'applause',
  'event',
  'serious',
  'match',
  'wish',
  'memory',
  'cartoon',
  'comic',
]);
export type PostKind = z.infer<typeof postKindSchema>;

/** For stored data: a kind from a later release parses as `story`. */
export const storedPostKindSchema = postKindSchema.catch('story');

/** In print order. `named` is a team, or a circle in My Paper. */
export const sectionKindSchema = z.enum([
  'serious',
  'matches',
  'stories',
  'named',
  'projects',
  'applause',
  'recipes',
  'photos',
  'events',
  'cartoons',
  'wishes',
  'memories',
]);

interface PostKindDefinition {
  /** The Material Design icon in the app. */
  icon: string;
  section: z.infer<typeof sectionKindSchema>;
  /** The kind's own fields, in the order of the composer and the paper. */
  fields: readonly KindField[];
  /** The preferred variant of the printed `Article`. */
  variant: 'story' | 'picture' | 'notice' | 'quote' | 'box';
  /** The function of `PaperText` that formats the author's name. */
  bylineFormat: 'formatByline' | 'formatSender' | 'formatMemoryByline';
  /** A name in `typesetting/figures/icons.ts`. */
  printedIcon: string | null;
  /** Ranks above the other kinds when the lead is selected. */
  isLeadPreferred: boolean;
  isPhotoRequired: boolean;
  /** The kind's own fields are a whole post, without a headline, a body or a photo. */
  isTextOptional: boolean;
  /** A paid kind, which a callable writes and the composer cannot edit. */
  isServerWritten: boolean;
}

const DEFAULTS = {
  fields: [],
  variant: 'story',
  bylineFormat: 'formatByline',
  printedIcon: null,
  isLeadPreferred: false,
  isPhotoRequired: false,
  isTextOptional: false,
  isServerWritten: false,
} as const;

const DRAWING = {
  ...DEFAULTS,
  icon: 'brush',
  section: 'cartoons',
  variant: 'picture',
  isServerWritten: true,
} as const;

/** The registry of post kinds. See docs/extending.md. */
export const POST_KINDS = {
  story: { ...DEFAULTS, icon: 'text', section: 'stories', isLeadPreferred: true },
  recipe: {
    ...DEFAULTS,
    icon: 'chef-hat',
    section: 'recipes',
    fields: ['ingredients'],
    variant: 'box',
  },
  photo: {
    ...DEFAULTS,
    icon: 'camera-outline',
    section: 'photos',
    variant: 'picture',
    isPhotoRequired: true,
  },
  project: { ...DEFAULTS, icon: 'flag-outline', section: 'projects', isLeadPreferred: true },
  applause: {
    ...DEFAULTS,
    icon: 'hand-clap',
    section: 'applause',
    fields: ['recipientName'],
    variant: 'box',
    bylineFormat: 'formatSender',
    printedIcon: 'applause',
  },
  event: {
    ...DEFAULTS,
    icon: 'calendar-star',
    section: 'events',
    fields: ['eventTime'],
    variant: 'box',
    printedIcon: 'event',
  },
  serious: { ...DEFAULTS, icon: 'candle', section: 'serious', variant: 'notice' },
  match: {
    ...DEFAULTS,
    icon: 'scoreboard-outline',
    section: 'matches',
    fields: ['opponent', 'venue', 'ownScore', 'opponentScore'],
    isLeadPreferred: true,
    isTextOptional: true,
  },
  wish: {
    ...DEFAULTS,
    icon: 'heart-outline',
    section: 'wishes',
    variant: 'quote',
    bylineFormat: 'formatSender',
  },
  memory: {
    ...DEFAULTS,
    icon: 'book-open-page-variant-outline',
    section: 'memories',
    bylineFormat: 'formatMemoryByline',
  },
  cartoon: DRAWING,
  comic: DRAWING,
} as const satisfies Record<PostKind, PostKindDefinition>;

type PostKindList = readonly [PostKind, ...PostKind[]];

/** test/rules/postKinds.test.ts checks that firestore.rules accepts exactly these. */
const WRITABLE_KINDS: Record<CircleKind | 'specialEdition', PostKindList> = {
  family: ['story', 'recipe', 'photo', 'event', 'serious'],
  friends: ['story', 'recipe', 'photo', 'event', 'serious'],
  club: ['story', 'match', 'recipe', 'photo', 'event', 'serious'],
  company: ['story', 'project', 'applause', 'photo', 'event', 'recipe', 'serious'],
  specialEdition: ['wish', 'memory'],
};

/** Returns the kinds that a member can write in `circle`, the default first. */
export function listPostKinds(circle: Pick<Circle, 'kind' | 'isSpecialEdition'>): PostKindList {
  return WRITABLE_KINDS[circle.isSpecialEdition ? 'specialEdition' : circle.kind];
}

export function isServerWrittenKind(kind: PostKind): boolean {
  return POST_KINDS[kind].isServerWritten;
}

export function listKindFields(kind: PostKind): readonly KindField[] {
  return POST_KINDS[kind].fields;
}

/** Empties the fields of other kinds, which a draft keeps in case its author switches back. */
export function clearUnusedFields<Content extends { kind: PostKind } & Record<KindField, string>>(
  content: Content,
): Content {
  const usedFields = listKindFields(content.kind);
  return {
    ...content,
    ...mapKindFields((name) => (usedFields.includes(name) ? content[name] : '')),
  };
}
