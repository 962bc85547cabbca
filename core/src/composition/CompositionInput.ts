import type { EventPost } from '../calendar/CircleDate';
import type { IssuePlan } from '../calendar/IssuePlan';
import type { Circle } from '../documents/circle';
import type { CircleEvent } from '../documents/event';
import type { Membership } from '../documents/membership';
import type { PhotoRecord } from '../documents/photoRecord';
import type { Poll, Vote } from '../documents/poll';
import type { Post } from '../documents/post';
import type { Answer, Question } from '../documents/question';
import type { Reaction } from '../documents/reaction';
import type { Team } from '../documents/team';
import type { IssueContent } from '../issue/IssueContent';
import type { SpellChecker } from '../puzzles/listAnswerWords';
import { WEEK_DAY_COUNT } from '../time/durations';
import { addDays } from '../time/zonedTime';
import { createEmptyHistory, type PublicationHistory } from './PublicationHistory';

export type CompositionCircle = Pick<
  Circle,
  | 'id'
  | 'name'
  | 'kind'
  | 'style'
  | 'language'
  | 'planTier'
  | 'logo'
  | 'accentColor'
  | 'isSpecialEdition'
  | 'occasion'
  | 'honoree'
  | 'dedication'
  | 'coverPhoto'
  | 'isCrosswordDisabled'
  | 'isSudokuDisabled'
  | 'isQuizDisabled'
>;

export interface Member extends Pick<Membership, 'displayName' | 'role' | 'portrait'> {
  birthday: string | null;
}

/** Parts of an issue that come from outside the circle's new contributions. */
export type Supplements = Pick<
  IssueContent,
  'holiday' | 'weather' | 'almanac' | 'recall' | 'previousCrossword'
>;

/** Everything that `composeIssue` reads. The order of the arrays has no effect on its result. */
export interface CompositionInput {
  circle: CompositionCircle;
  number: number;
  /** The publication date in the circle's time zone. */
  date: string;
  /** Its open issue is this one. */
  issuePlan: IssuePlan;
  /** Current members by user id. No post, message or vote by any other user prints. */
  members: ReadonlyMap<string, Member>;
  teams: Team[];
  posts: Post[];
  /** By photo key. */
  photoRecords: ReadonlyMap<string, PhotoRecord>;
  reactions: Reaction[];
  /** By id, the posts that `reactions` refer to. */
  quotedPosts: ReadonlyMap<string, Post>;
  /** The question of the week, new board and boss questions, and earlier ones with new answers. */
  questions: Question[];
  answers: Answer[];
  poll: Poll | null;
  votes: Vote[];
  events: CircleEvent[];
  /** The Event posts of earlier issues. */
  eventPosts: EventPost[];
  history: PublicationHistory;
  supplements: Partial<Supplements>;
  /** Checks the crossword's answers. The server hands it in, so that the phone bundles no dictionary. */
  isSpelledCorrectly?: SpellChecker;
}

/** Returns an input in which everything that `fields` omits is empty. */
export function createCompositionInput(
  fields: Pick<CompositionInput, 'circle' | 'number' | 'date'> & Partial<CompositionInput>,
): CompositionInput {
  return {
    issuePlan: {
      startDate: fields.date,
      openIssue: { number: fields.number, date: fields.date },
      followingDate: addDays(fields.date, WEEK_DAY_COUNT),
      intervalDayCount: WEEK_DAY_COUNT,
    },
    members: new Map(),
    teams: [],
    posts: [],
    photoRecords: new Map(),
    reactions: [],
    quotedPosts: new Map(),
    questions: [],
    answers: [],
    poll: null,
    votes: [],
    events: [],
    eventPosts: [],
    history: createEmptyHistory(),
    supplements: {},
    ...fields,
  };
}
