import type { Venue } from '../posts/matchResult';
import type { PostKind } from '../posts/postKinds';
import { createCountFormat, createDateFormats, formatList } from './formats';

/** A kind whose kicker is empty prints none. */
const kickers: Record<PostKind, string> = {
  story: '',
  recipe: 'Recipe',
  photo: 'In pictures',
  project: 'Project update',
  applause: 'Applause',
  event: 'Save the date',
  serious: 'Serious news',
  match: 'Match',
  wish: '',
  memory: '',
  cartoon: 'Cartoon of the week',
  comic: 'Comic of the week',
};

const featuredKickers: Partial<Record<PostKind, string>> = {
  recipe: 'Recipe of the week',
  photo: 'Photo of the week',
  applause: 'Applause of the week',
};

export const ENGLISH_TEXT = {
  ...createDateFormats('en', 'D MMMM', (time) => time),
  /** The kicker of serious news that reports a death. */
  inMemory: 'In memory',
  kickers,
  featuredKickers,
  sections: {
    front: 'Front page',
    serious: 'Serious news',
    matches: 'Matches',
    stories: 'Stories',
    projects: 'Projects',
    applause: 'Applause',
    recipes: 'Recipes',
    photos: 'Pictures',
    events: 'Events',
    cartoons: 'Cartoons',
    wishes: 'Wishes',
    memories: 'Memories',
    letters: 'Letters',
    answers: 'Answers',
    fixtures: 'Fixtures',
    calendar: 'Dates',
    poll: 'Poll',
    weather: 'Weather',
    recall: 'One year ago today',
    puzzles: 'Puzzles',
  },
  editions: { special: 'Special edition', personal: 'Personal edition', yearbook: 'Yearbook' },
  occasions: {
    birthday: (honoree: string) => `Birthday wishes and memories for ${honoree}`,
    wedding: (honoree: string) => `Wishes and memories for the wedding of ${honoree}`,
    farewell: (honoree: string) => `Good wishes and fond memories for ${honoree}`,
  },
  quietWeek: {
    headline: 'A Quiet Week, Sources Confirm',
    body: 'Our correspondents report that nothing happened this week that could not wait for a cup of tea. The editors take this to be good news.\nThe next issue is already open. A photo and two lines are all it takes to make the front page.',
  },
  emptyEdition: {
    headline: 'Room for Your Own Words',
    body: 'No stories had arrived when this edition went to press. Some things are best said in person, over a cup of tea.',
  },
  inBrief: 'In brief',
  alsoThisWeek: 'Also this week',
  forEveryone: 'Also in this issue',
  birthday: 'Birthday',
  inside: 'Inside',
  ingredients: 'Ingredients',
  method: 'Method',
  letterKicker: 'Letters to the editor',
  heartsKicker: 'Hearts',
  weeklyQuestion: 'Question of the week',
  leadershipQuestions: { board: 'Questions for the board', boss: 'Questions for the boss' },
  corrected: 'Corrected',
  removedPost: 'This post was removed.',
  removedMessage: 'This contribution was removed.',
  removedQuestion: 'This question was removed.',
  hiddenPost: 'This post is hidden for you.',
  hiddenMessage: 'This contribution is hidden for you.',
  hiddenQuestion: 'This question is hidden for you.',
  hiddenHeadline: 'A post that is hidden for you',
  quietCircle: 'A quiet week. The latest issue had no stories.',
  notes: {
    weekly: 'Notes for the next issue',
    special: 'In your own hand',
    sober: 'For your own thoughts',
  },
  callForStories: {
    headline: 'Your story could be here',
    body: 'A photo and two lines are all it takes. The next issue is open.',
  },
  untitledPost: 'An earlier post',
  removedHeadline: 'A post that was removed',
  photo: 'Photo',
  expiredPhoto: 'Photo no longer shown',
  sendHeart: 'Send a heart',
  calendar: {
    birthdays: 'Birthdays',
    anniversaries: 'Anniversaries',
    workAnniversaries: 'Work anniversaries',
    upcoming: 'Coming up',
    past: 'Recently',
  },
  match: {
    results: 'Results',
    kickers: { home: 'Home match', away: 'Away match' },
    ownTeam: 'Our team',
    opponent: 'Opponents',
    separator: '–',
    spokenSeparator: 'to',
    spokenWicketSeparator: 'for',
    walkover: 'walkover',
    formatAgainst: (score: string, opponent: string): string =>
      `${score || 'Match'} against ${opponent}`,
    formatSentence(
      team: string,
      opponent: string,
      venue: Venue | 'neutral',
      score: string,
    ): string {
      const location = { home: ' at home', away: ' away', neutral: '' }[venue];
      return `${team} played ${opponent}${location}, and the score was ${score}.`;
    },
  },
  venueMarks: { home: '(H)', away: '(A)' },
  formatOpponent: (opponent: string) => `v ${opponent}`,
  spokenOpponents: {
    home: (opponent: string) => `at home to ${opponent}`,
    away: (opponent: string) => `away to ${opponent}`,
    unknown: (opponent: string) => `against ${opponent}`,
  },
  countdown: 'Countdown',
  today: 'Today',
  almanac: 'Sun and moon',
  conditions: {
    clear: 'Clear skies',
    partlyCloudy: 'Bright spells',
    cloudy: 'Cloudy',
    rain: 'Rain',
    snow: 'Snow',
    storm: 'Thunderstorms',
    fog: 'Fog',
  },
  moonPhases: {
    new: 'New moon',
    waxingCrescent: 'Waxing crescent',
    firstQuarter: 'First quarter',
    waxingGibbous: 'Waxing moon',
    full: 'Full moon',
    waningGibbous: 'Waning moon',
    lastQuarter: 'Last quarter',
    waningCrescent: 'Waning crescent',
  },
  puzzleTitles: {
    crossword: 'Crossword',
    sudoku: 'Sudoku',
    quiz: 'Quiz',
    solution: 'Last issue’s solution',
  },
  puzzleTeasers: {
    formatCrossword: createCountFormat('word from your own news', 'words from your own news'),
    sudoku: 'Nine digits, one solution',
    solution: 'How many did you get?',
  },
  play: 'Play',
  crosswordHelp: 'Every answer is in a headline or an opening sentence.',
  across: 'Across',
  down: 'Down',
  sudokuHelp: '1 to 9 in each row, column and box.',
  quizHelp: 'How closely did you read?',
  tapToPlay: 'Tap to play',
  formatIssueNumber: (number: number) => `No. ${number}`,
  formatStoryCount: createCountFormat('story', 'stories'),
  formatDayCount: createCountFormat('day', 'days'),
  formatYearCount: createCountFormat('year', 'years'),
  formatVoteCount: createCountFormat('vote', 'votes'),
  formatHeartCount: (count: number): string =>
    count === 1 ? 'A heart from one reader' : `Hearts from ${count} readers`,
  /** `names` are some or all of the `count` senders. */
  formatHeartSenders: (names: string[], count: number): string => {
    const otherCount = count - names.length;
    const others = otherCount === 1 ? 'one other' : `${otherCount} others`;
    const list = formatList(otherCount > 0 ? [...names, others] : names, 'and');
    return `${count === 1 ? 'A heart' : 'Hearts'} from ${list}`;
  },
  formatPictureCount: createCountFormat('picture', 'pictures'),
  formatPictureRange: (first: number, last: number): string =>
    first === last
      ? `Picture ${first}`
      : `Pictures ${first} ${last === first + 1 ? 'and' : 'to'} ${last}`,
  formatPhotoCredit: (name: string, count: number): string =>
    `${count === 1 ? 'Photo' : 'Photos'}: ${name}`,
  formatByline: (name: string) => `By ${name}`,
  formatProxyAuthor: (name: string, authorName: string) => `${name}, sent in by ${authorName}`,
  formatMemoryByline: (name: string) => `A memory from ${name}`,
  formatSender: (name: string) => `From ${name}`,
  formatRecipient: (name: string) => `For ${name}`,
  formatAsker: (name: string) => `Asked by ${name}`,
  formatQuotation: (text: string) => `“${text}”`,
  formatLetterSubject: (headline: string) => `On “${headline}”`,
  formatPercent: (percent: number) => `${percent}%`,
  formatUntil: (name: string) => `until ${name}`,
  formatTemperatures: (high: number, low: number) => `A high of ${high} degrees, a low of ${low}.`,
  formatSunrise: (time: string) => `Sunrise at ${time}`,
  formatSunset: (time: string) => `Sunset at ${time}`,
  formatQuizAnswers: (answers: string) => `Answers: ${answers}`,
  formatContinuedHeading: (heading: string) => `${heading} (continued)`,
  formatContinuedOn: (pageNumber: number) => `Continued on page ${pageNumber}`,
  formatContinuedFrom: (pageNumber: number) => `Continued from page ${pageNumber}`,
};
