import type { DemoPaper } from './DemoPaper';

export const CLUB_PAPER: DemoPaper = {
  name: 'The Chalk Bag',
  kind: 'club',
  publishWeekday: 1,
  editor: 'Priya',
  members: ['Maya', 'Jonas', 'Marek', 'Aisha', 'Colin'],
  teams: { Juniors: ['Priya', 'Aisha'], 'First team': ['Jonas', 'Marek'], Veterans: ['Colin'] },
  events: [{ kind: 'event', title: 'Open day at the wall', dayCount: 3, yearCount: 0 }],
  weeks: [
    {
      posts: [
        {
          author: 'Priya',
          scenes: ['crag'],
          isPinned: true,
          headline: 'Juniors Reach the Top of Raven Rock',
          body: 'Nine children set off and nine signed the summit book, the youngest with a drawing of a horse. Noor led the last pitch without a single rest, and asked at the top whether that was all of it.\nThanks to the parents who drove, belayed and looked away at the right moments.',
        },
        {
          author: 'Colin',
          scenes: ['beach'],
          headline: 'Sea Cliff Trip Defeated by the Tide',
          body: 'We arrived to find our route under two metres of water. The veterans climbed the steps to the café instead, and grade them as severe.',
        },
        {
          author: 'Jonas',
          scenes: ['lake'],
          headline: 'Training Camp Moves to the Lake',
          body: 'Four days, thirty routes and one rest day, on which Marek rowed us to the wrong shore.',
        },
        {
          author: 'Marek',
          headline: 'Second Place in the Regional League',
          body: 'One hold separated us from the title. It was a blue one, and we have ordered a copy to practise on.\n\nTeam\tTops\tZones\tPts\nCrux Club\t18\t22\t58\nChalk Bag\t17\t23\t57\nNorth Face\t12\t19\t43',
        },
        {
          author: 'Aisha',
          body: 'lost property box is FULL. eleven left shoes, two right shoes and a trumpet',
        },
      ],
      leadershipQuestions: { Jonas: 'Could the wall open an hour earlier on Saturdays?' },
      poll: {
        question: 'Where does the spring trip go?',
        options: ['Fontainebleau', 'The Dolomites', 'Wales, again'],
        votes: { Priya: 0, Jonas: 0, Marek: 1, Colin: 2, Maya: 0 },
      },
    },
    { posts: [] },
  ],
};
