import { createIssueContent } from '../issue/createIssueContent';
import type { IssueContent } from '../issue/IssueContent';
import { getDefaultStyle, isStyleAllowed } from '../plans/entitlements';
import { WEEK_DAY_COUNT } from '../time/durations';
import { composeCalendar, composeFixtures, createCalendar } from './composeCalendar';
import { composeHoliday } from './composeHoliday';
import { composeLetterGroups } from './composeLetterGroups';
import { composePoll } from './composePoll';
import { composePuzzles } from './composePuzzles';
import { composeQuestions } from './composeQuestions';
import { composeSections } from './composeSections';
import { composeStories } from './composeStories';
import type { CompositionInput } from './CompositionInput';
import { markFeaturedStories } from './markFeaturedStories';
import { selectLead } from './selectLead';

function composeKeepsakeParts(input: CompositionInput): Partial<IssueContent> {
  const { occasion, honoree, dedication, coverPhoto, language } = input.circle;
  return {
    edition: 'special',
    keepsake: occasion && {
      occasion,
      honoree: honoree ?? '',
      dedication: dedication ?? '',
      coverPhoto,
    },
    sections: composeSections(composeStories(input), language),
  };
}

function composeWeeklyParts(input: CompositionInput): Partial<IssueContent> {
  const { language } = input.circle;
  const stories = markFeaturedStories(composeStories(input), input.history);
  const lead = selectLead(stories, input);
  const questions = composeQuestions(input);
  const calendar = createCalendar(input, stories);
  return {
    ...input.supplements,
    ...questions,
    intervalWeekCount: input.issuePlan.intervalDayCount / WEEK_DAY_COUNT,
    lead,
    sections: composeSections(
      stories.filter((story) => story !== lead),
      language,
    ),
    letterGroups: composeLetterGroups(input),
    poll: composePoll(input),
    calendar: composeCalendar(calendar, input.teams),
    fixtures: composeFixtures(calendar, input.teams),
    holiday: composeHoliday(input),
    ...composePuzzles(input, stories, questions.weeklyQuestion),
  };
}

/** Returns everything that the issue prints. Pure and deterministic. */
export function composeIssue(input: CompositionInput): IssueContent {
  const { circle } = input;
  return createIssueContent({
    title: circle.name,
    number: input.number,
    date: input.date,
    language: circle.language,
    circleKind: circle.kind,
    style: isStyleAllowed(circle, circle.style) ? circle.style : getDefaultStyle(circle),
    logo: circle.logo,
    accentColor: circle.accentColor ?? null,
    ...(circle.isSpecialEdition ? composeKeepsakeParts(input) : composeWeeklyParts(input)),
  });
}
