export const fixtures = {
  noTeam: 'No team',
  weeklyUntil: 'Every week until {{date}}',
  matchKinds: { home: 'Home match', away: 'Away match', unknown: 'Match' },
  form: {
    time: 'Time (optional)',
    removeTime: 'Remove the time',
    repeat: 'Every week',
    until: 'Until',
    endsBeforeStart: 'The end is before the first day. Choose a later end.',
    team: 'Team',
    location: 'Place (optional)',
    homeOrAway: 'Home or away',
    homeOrAwayOptions: { home: 'Home', away: 'Away', unknown: 'Neither' },
    boxHint: 'Printed under “Fixtures”, in up to two issues before the day.',
    missed: 'No issue comes out before this day, so the paper won’t print it.',
  },
};
