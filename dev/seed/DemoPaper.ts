import type { CircleKind } from '@inkfold/core/documents/circle';
import type { EventDetails, EventKind } from '@inkfold/core/documents/event';
import type { PostContent } from '@inkfold/core/documents/post';

import type { PortraitName } from './scenes/renderPortrait';
import type { SceneName } from './scenes/renderScene';

// People are identified by name. `Maya` signs in as maya@example.com.

export interface DemoPost extends Partial<PostContent> {
  author: string;
  body: string;
  scenes?: SceneName[];
}

export interface DemoWeek {
  posts: DemoPost[];
  question?: { text: string; answers: Record<string, string> };
  poll?: { question: string; options: string[]; votes: Record<string, number> };
  /** By sender: letters about the first post of the previous week. Each sender also sends a heart. */
  letters?: Record<string, string>;
  /** By sender: questions for the board or the boss. */
  leadershipQuestions?: Record<string, string>;
}

/** Falls `dayCount` days from today and began `yearCount` years earlier. */
export interface DemoEvent extends Partial<Pick<EventDetails, 'time' | 'location' | 'homeOrAway'>> {
  kind: EventKind;
  title: string;
  dayCount: number;
  yearCount?: number;
  team?: string;
  /** The number of weekly repetitions after the first date. */
  repeatCount?: number;
}

export interface DemoPaper {
  name: string;
  kind: CircleKind;
  publishWeekday: number;
  editor: string;
  members: string[];
  /** By person. The others show their initial. */
  portraits?: Record<string, PortraitName>;
  /** By team name: its members. */
  teams?: Record<string, string[]>;
  /** The editor's subscription. */
  product?: 'plusYearly' | 'clubYearly';
  /** The paper's own colour, in which its crest is drawn too. */
  accentColor?: string;
  events: DemoEvent[];
  /** The last week is the open issue; the others are published. */
  weeks: DemoWeek[];
}
