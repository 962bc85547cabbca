import type { DemoPaper } from './DemoPaper';

export const COMPANY_PAPER: DemoPaper = {
  name: 'Harbour Works Weekly',
  kind: 'company',
  publishWeekday: 5,
  editor: 'Elena',
  members: ['Ben', 'Tomasz', 'Grace', 'Yusuf'],
  teams: { Workshop: ['Tomasz', 'Ben'], Office: ['Grace', 'Yusuf'] },
  product: 'clubYearly',
  events: [{ kind: 'workAnniversary', title: 'Tomasz', dayCount: 0, yearCount: 10 }],
  weeks: [
    {
      posts: [
        {
          author: 'Elena',
          scenes: ['harbour'],
          headline: 'Our Hundredth Boat Leaves the Yard',
          body: 'She went down the slip on Wednesday, a week early and the right way up. Her owners have named her Patience, after the quality they needed while we chose the varnish.\nThe first boat we built is still moored across the harbour. Thank you to everyone who had a hand in the ninety-nine since.',
        },
        {
          author: 'Tomasz',
          kind: 'project',
          scenes: ['lighthouse'],
          headline: 'Lighthouse Jetty Is Half Finished',
          body: 'All twelve piles are in. Decking starts on Monday if the wind drops, and handover is still planned for the end of next month.',
        },
        {
          author: 'Grace',
          kind: 'applause',
          recipientName: 'Yusuf',
          headline: 'The Missing Invoice Is Found',
          body: 'He went through four years of folders and found it filed under S, for Someone Else’s Problem.',
        },
        { author: 'Ben', scenes: ['cake'], body: 'friday cake is back 🍰' },
        {
          author: 'Yusuf',
          kind: 'serious',
          body: 'Dear colleagues,\n\nArthur Penn died on Sunday. He was 84, and he taught half of this yard to steam a plank. The funeral is on Thursday at 11, and the workshop will close for the morning.',
        },
      ],
      leadershipQuestions: { Yusuf: 'Will the bicycle shed get a roof before the winter?' },
    },
    { posts: [] },
  ],
};
