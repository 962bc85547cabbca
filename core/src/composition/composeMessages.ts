import type { Answer } from '../documents/question';
import type { Message } from '../issue/IssueContent';
import type { CompositionInput } from './CompositionInput';
import { normalizeLine, normalizeText } from './normalizeText';
import { sortByTime } from './sortByTime';

type MessageSource = Pick<Answer, 'id' | 'userId' | 'text' | 'createdAt'>;

/** Returns the members' non-blank letters or answers, oldest first. */
export function composeMessages(
  sources: readonly MessageSource[],
  members: CompositionInput['members'],
): Message[] {
  return sortByTime(sources, (source) => source.createdAt).flatMap((source) => {
    const author = members.get(source.userId);
    const text = normalizeText(source.text);
    if (!author || !text) return [];
    const authorName = normalizeLine(author.displayName);
    const { id, userId: authorId } = source;
    return [{ id, authorId, authorName, portrait: author.portrait, isRemoved: false, text }];
  });
}
