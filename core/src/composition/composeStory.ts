import { z } from 'zod/v4';

import type { PostFields } from '../documents/post';
import { createStory } from '../issue/createIssueContent';
import type { Story } from '../issue/IssueContent';
import { KIND_FIELDS, mapKindFields } from '../posts/kindFields';
import { venueSchema } from '../posts/matchResult';
import { dateSchema } from '../primitives';
import { normalizeLine, normalizeText } from './normalizeText';

const dateTimeSchema = z.union([
  dateSchema,
  z.iso.datetime({ local: true, precision: -1 }).length('YYYY-MM-DDTHH:mm'.length),
]);

const NORMALIZERS = {
  line: normalizeLine,
  text: normalizeText,
  dateTime: (value: string) => dateTimeSchema.safeParse(value).data ?? '',
  venue: (value: string) => venueSchema.safeParse(value).data ?? '',
};

/** Converts a post to its printed form, for a publication or a correction. */
export function composeStory(
  post: PostFields,
  context: Pick<
    Story,
    'id' | 'authorId' | 'authorName' | 'portrait' | 'teamName' | 'photos' | 'captions'
  >,
): Story {
  return createStory({
    id: context.id,
    authorId: context.authorId,
    portrait: context.portrait,
    teamName: context.teamName,
    photos: context.photos,
    authorName: normalizeLine(context.authorName),
    captions: context.captions.map(normalizeLine),
    kind: post.kind,
    headline: normalizeLine(post.headline),
    body: normalizeText(post.body),
    bylineName: normalizeLine(post.bylineName),
    ...mapKindFields((name) => post[name] && NORMALIZERS[KIND_FIELDS[name].format](post[name])),
  });
}
