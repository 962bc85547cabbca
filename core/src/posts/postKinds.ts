import type { Circle } from '../documents/circle';
import type { PostContent, PostKind } from '../documents/post';

type PostText = Omit<PostContent, 'photoKeys'>;

/** Returns the kinds that a member can write in `circle`, the default first. firestore.rules mirrors it. */
export function listPostKinds(
  circle: Pick<Circle, 'kind' | 'isSpecialEdition'>,
): [PostKind, ...PostKind[]] {
  if (circle.isSpecialEdition) return ['wish', 'memory'];
  if (circle.kind === 'company') {
    return ['story', 'project', 'applause', 'photo', 'event', 'recipe'];
  }
  return ['story', 'recipe', 'photo', 'event'];
}

export function isServerWrittenKind(kind: PostKind): boolean {
  return kind === 'cartoon' || kind === 'comic';
}

/** Empties the fields of other kinds, which a draft keeps in case its author switches back. */
export function clearUnusedFields<Content extends PostText>(content: Content): Content {
  return {
    ...content,
    ingredients: content.kind === 'recipe' ? content.ingredients : '',
    recipientName: content.kind === 'applause' ? content.recipientName : '',
    eventTime: content.kind === 'event' ? content.eventTime : '',
  };
}
