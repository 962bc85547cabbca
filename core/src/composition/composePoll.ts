import type { IssueContent } from '../issue/IssueContent';
import type { CompositionInput } from './CompositionInput';

/** Counts the members' votes. A poll without a valid vote does not print. */
export function composePoll({ poll, votes, members }: CompositionInput): IssueContent['poll'] {
  if (!poll) return null;
  const memberVotes = votes.filter((vote) => vote.pollId === poll.id && members.has(vote.userId));
  const options = poll.options.map((text, index) => ({
    text,
    voteCount: memberVotes.filter((vote) => vote.optionIndex === index).length,
  }));
  return options.some(({ voteCount }) => voteCount > 0)
    ? { question: poll.question, options }
    : null;
}
