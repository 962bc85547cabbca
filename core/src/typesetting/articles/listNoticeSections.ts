import { sumBy } from 'es-toolkit/math/sumBy';

import type { CalendarEntry, IssueContent } from '../../issue/IssueContent';
import type { PaperText } from '../../paperText/getPaperText';
import { getPollShares } from '../../participation/getPollShares';
import { splitPost } from '../../text/splitPost';
import type { Article, ArticleSection, Block } from './Article';
import { createArticle, createBlocks, createPassage, wrapArticles } from './createArticle';
import { createFixturesArticle } from './createFixturesArticle';
import { createProseBlocks, createRichPassage } from './createProseBlocks';

export const WEATHER_ID = 'weather';
export const HOLIDAY_ID = 'holiday';
export const FIXTURES_SECTION_ID = 'notices/fixtures';

type CalendarGroup = keyof PaperText['calendar'];

/** An event is `past` if it was entered too late for the previous issue, or if this one was delayed. */
function getCalendarGroup({ kind, date }: CalendarEntry, issueDate: string): CalendarGroup {
  if (kind === 'birthday') return 'birthdays';
  if (kind === 'anniversary') return 'anniversaries';
  if (kind === 'workAnniversary') return 'workAnniversaries';
  return date < issueDate ? 'past' : 'upcoming';
}

function createCalendarArticle(
  group: CalendarGroup,
  content: IssueContent,
  text: PaperText,
): Article | null {
  const entries = content.calendar.filter(
    (entry) => getCalendarGroup(entry, content.date) === group,
  );
  if (entries.length === 0) return null;
  return createArticle(`calendar/${group}`, 'box', {
    kicker: text.calendar[group],
    blocks: entries.flatMap(({ title, date, yearCount, time, teamName, location }, index) => {
      const id = `calendar/${group}/${index}`;
      const details = [
        yearCount ? text.formatYearCount(yearCount) : '',
        text.formatEventTime(time ? `${date}T${time}` : date),
        teamName,
        location,
      ];
      return [
        ...createBlocks(`${id}/title`, 'strong', title, { isSpaced: true }),
        ...createBlocks(`${id}/date`, 'signature', details.filter(Boolean).join(' · ')),
      ];
    }),
  });
}

function createPollArticle({ poll }: IssueContent, text: PaperText): Article | null {
  if (!poll) return null;
  const voteCount = sumBy(poll.options, (option) => option.voteCount);
  const shares = getPollShares(poll.options.map((option) => option.voteCount));
  const bars = poll.options.flatMap((option, index): Block[] => {
    const fraction = voteCount > 0 ? option.voteCount / voteCount : 0;
    const share = shares?.[index];
    const valueText =
      share === undefined ? text.formatVoteCount(option.voteCount) : text.formatPercent(share);
    const passage = createPassage(`poll/${index}`, option.text, `${option.text}: ${valueText}`);
    return passage ? [{ kind: 'bar', passage, fraction, valueText }] : [];
  });
  return createArticle('pollResult', 'box', {
    kicker: text.sections.poll,
    headline: poll.question,
    blocks: [
      ...bars,
      ...createBlocks('poll/total', 'signature', text.formatVoteCount(voteCount), {
        isSpaced: true,
      }),
    ],
  });
}

function createWeatherArticle({ weather }: IssueContent, text: PaperText): Article | null {
  if (!weather) return null;
  const high = Math.round(weather.high);
  const low = Math.round(weather.low);
  return createArticle(WEATHER_ID, 'box', {
    tone: 'neutral',
    kicker: text.sections.weather,
    headline: `${high}° / ${low}°`,
    headlineSpeech: text.formatTemperatures(high, low),
    icon: weather.condition,
    blocks: createBlocks('weather/condition', 'body', text.conditions[weather.condition]),
  });
}

function createAlmanacArticle({ almanac }: IssueContent, text: PaperText): Article | null {
  if (!almanac) return null;
  const { sunrise, sunset, moonPhase } = almanac;
  return createArticle('almanac', 'box', {
    tone: 'neutral',
    kicker: text.almanac,
    headline: text.moonPhases[moonPhase],
    icon: moonPhase,
    blocks: [
      ...createBlocks('almanac/sunrise', 'body', sunrise ? text.formatSunrise(sunrise) : ''),
      ...createBlocks('almanac/sunset', 'body', sunset ? text.formatSunset(sunset) : ''),
    ],
  });
}

function createHolidayArticle({ holiday }: IssueContent, text: PaperText): Article | null {
  if (!holiday) return null;
  const isToday = holiday.dayCount === 0;
  return createArticle(HOLIDAY_ID, 'box', {
    kicker: text.countdown,
    headline: isToday ? text.today : text.formatDayCount(holiday.dayCount),
    blocks: createBlocks(
      'holiday/name',
      'body',
      isToday ? holiday.name : text.formatUntil(holiday.name),
    ),
  });
}

function createRecallArticle({ recall, language }: IssueContent, text: PaperText): Article | null {
  if (!recall) return null;
  const kicker = text.sections.recall;
  if (recall.isRemoved) {
    const blocks = createBlocks('recall/removed', 'signature', text.removedPost);
    return createArticle('recalledPost', 'box', { kicker, blocks });
  }
  const source = `${text.formatIssueNumber(recall.issueNumber)}, ${text.formatDate(recall.date)}`;
  const parts = splitPost({ headline: recall.headline, body: recall.excerpt }, language);
  const article = createArticle('recalledPost', 'box', {
    kicker,
    byline: recall.authorName && text.formatByline(recall.authorName),
    figure: recall.photo && {
      kind: 'photos',
      photos: [recall.photo],
      postId: null,
      isDrawing: false,
    },
    blocks: [
      ...createProseBlocks('recall/excerpt', parts.blocks, parts.language),
      ...createBlocks('recall/source', 'signature', source),
    ],
  });
  return {
    ...article,
    greeting: createRichPassage('recalledPost/greeting', parts.greeting, parts.language),
    headline: createRichPassage('recalledPost/headline', parts.headline, parts.language),
  };
}

/** The small boxes that may move forward to fill gaps. */
export function listNoticeSections(content: IssueContent, text: PaperText): ArticleSection[] {
  const createNotices = (id: keyof PaperText['sections'], articles: (Article | null)[]) =>
    wrapArticles(
      { id: `notices/${id}`, title: text.sections[id], placement: 'floating' },
      articles,
    );
  return [
    createNotices('fixtures', [createFixturesArticle(content, text)]),
    createNotices('calendar', [
      createCalendarArticle('birthdays', content, text),
      createCalendarArticle('anniversaries', content, text),
      createCalendarArticle('workAnniversaries', content, text),
      createCalendarArticle('upcoming', content, text),
      createCalendarArticle('past', content, text),
      createHolidayArticle(content, text),
    ]),
    createNotices('poll', [createPollArticle(content, text)]),
    createNotices('weather', [
      createWeatherArticle(content, text),
      createAlmanacArticle(content, text),
    ]),
    createNotices('recall', [createRecallArticle(content, text)]),
  ];
}
