export const rhythm = {
  interval: 'How often',
  intervals: { weeks1: 'Every week', weeks2: 'Every two weeks', weeks4: 'Every four weeks' },
  pause: {
    title: 'Take a break',
    hint: 'For the holidays or a busy time',
    activeHint: 'Everyone can keep writing',
    until: 'No issue before',
    summary: 'On a break until {{date}}',
    status: 'On a break',
    notice:
      'The paper is on a break. Keep writing: your posts wait for No.\u00a0{{number}} on {{date}}.',
    change: 'End or change the break',
  },
  suggestion: {
    title: 'Would a slower rhythm suit you?',
    message:
      'The last few issues had no stories. With more time between them, there is more to tell.',
    dismiss: 'No, thanks',
    accept: 'Choose a rhythm',
  },
  progress: {
    loading: 'Counting the stories…',
    empty: 'No stories yet',
    emptyHint: 'Yours could be the first.',
    stories_one: '1 story so far',
    stories_other: '{{count}} stories so far',
    storiesFromPeople: '{{count}} stories from {{authorCount}} people so far',
    storiesFromMorePeople: '{{count}} stories from {{authorCount}} or more people so far',
    secret: 'Who wrote what is a surprise.',
  },
  nudge: {
    prompt: 'Hoping for more stories?',
    action: 'Nudge the others',
    title: 'Send a friendly nudge?',
    message:
      'It goes to everyone who hasn’t written anything for this issue and has reminders switched on. You won’t see who they are. There is one nudge for each issue.',
    confirm: 'Send nudge',
    used: 'This issue’s nudge has been used.',
    requested: 'Your nudge is on its way',
  },
};
