import { groupItems } from '../composition/groupItems';
import type { Message, Story } from '../issue/IssueContent';
import { listAnswers, listIssueStories, listLetters, type Yearbook } from './Yearbook';

/** An entry of the index of people. */
export interface Person {
  name: string;
  /** The ids of the posts, letters and answers that print under this name. */
  itemIds: string[];
}

interface Credit {
  /** Equal for one person, even after a change of name. */
  personKey: string;
  name: string;
  itemId: string;
}

function createAuthorCredit({ id, authorId, authorName }: Story | Message): Credit {
  return { personKey: authorId || authorName, name: authorName, itemId: id };
}

/** A story sent in for a relative without the app is credited to both. */
function listStoryCredits(story: Story): Credit[] {
  const { id, bylineName } = story;
  const bylineCredit = { personKey: bylineName.toLowerCase(), name: bylineName, itemId: id };
  return [createAuthorCredit(story), bylineCredit];
}

/** Returns everyone who wrote in `yearbook`, in alphabetical order, under their latest story's name. */
export function listCreditedPeople(yearbook: Yearbook): Person[] {
  const { issues, paper } = yearbook;
  const credits = [
    ...[...listLetters(yearbook), ...issues.flatMap(listAnswers)].map(createAuthorCredit),
    ...issues.flatMap(listIssueStories).flatMap(listStoryCredits),
  ].filter(({ name }) => name !== '');
  const collator = new Intl.Collator(paper.language);
  return [...groupItems(credits, ({ personKey }) => personKey).values()]
    .map((personCredits) => ({
      name: personCredits.at(-1)?.name ?? '',
      itemIds: personCredits.map(({ itemId }) => itemId),
    }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
