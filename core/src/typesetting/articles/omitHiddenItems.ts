import type { IssueContent } from '../../issue/IssueContent';

/** Returns `content` without the items in `hiddenIds`, and without quotations of hidden posts. */
export function omitHiddenItems(content: IssueContent, hiddenIds: readonly string[]): IssueContent {
  if (hiddenIds.length === 0) return content;
  const hiddenIdSet = new Set(hiddenIds);
  const isVisible = (item: { id: string }) => !hiddenIdSet.has(item.id);
  const { lead, weeklyQuestion, recall, quiz } = content;
  return {
    ...content,
    lead: lead && isVisible(lead) ? lead : null,
    sections: content.sections.map((section) => ({
      ...section,
      stories: section.stories.filter(isVisible),
    })),
    letterGroups: content.letterGroups.map((group) => ({
      ...group,
      isRemoved: group.isRemoved || hiddenIdSet.has(group.postId),
      letters: group.letters.filter(isVisible),
    })),
    weeklyQuestion: weeklyQuestion && {
      ...weeklyQuestion,
      answers: weeklyQuestion.answers.filter(isVisible),
    },
    leadershipQuestions: content.leadershipQuestions
      .filter(isVisible)
      .map((question) => ({ ...question, answers: question.answers.filter(isVisible) })),
    recall: recall && !hiddenIdSet.has(recall.postId) ? recall : null,
    quiz: quiz && {
      questions: quiz.questions.filter(({ postIds }) => !postIds.some((id) => hiddenIdSet.has(id))),
    },
  };
}
