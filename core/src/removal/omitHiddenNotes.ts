import type { IssueContent, Message, Story } from '../issue/IssueContent';

function isShown({ isHidden }: Pick<Message, 'isHidden'>): boolean {
  return !isHidden;
}

function omitHiddenAnswers<Question extends { answers: Message[] }>(question: Question): Question {
  return { ...question, answers: question.answers.filter(isShown) };
}

function selectLead({ lead, sections }: IssueContent): Story | null {
  if (!lead?.isHidden) return lead;
  const stories = sections.flatMap((section) => section.stories);
  return stories.find((story) => !story.isRemoved && story.kind !== 'serious') ?? null;
}

/**
 * Drops the notes that `hideItems` leaves. A printed copy is passed on, and must not tell others what
 * its reader has reported. A note stays where it is the heading of other members' letters or answers.
 */
export function omitHiddenNotes(content: IssueContent): IssueContent {
  const lead = selectLead(content);
  return {
    ...content,
    lead,
    sections: content.sections.map((section) => ({
      ...section,
      stories: section.stories.filter((story) => isShown(story) && story !== lead),
    })),
    letterGroups: content.letterGroups
      .map((group) => ({ ...group, letters: group.letters.filter(isShown) }))
      .filter((group) => isShown(group) || group.letters.length > 0),
    weeklyQuestion: content.weeklyQuestion && omitHiddenAnswers(content.weeklyQuestion),
    extraQuestions: content.extraQuestions.map(omitHiddenAnswers),
    leadershipQuestions: content.leadershipQuestions
      .map(omitHiddenAnswers)
      .filter((question) => isShown(question) || question.answers.length > 0),
  };
}
