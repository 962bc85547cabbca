export const corrections = {
  action: 'Correct the text',
  deadline: 'Until {{date}}, {{time}}',
  title: 'Correct your post',
  caption: 'Caption of photo {{number}}',
  explanation:
    'Everyone sees the new text, with a small “Corrected” note. Copies that were already printed, saved or emailed stay as they are.',
  noNotification:
    'Nobody is notified. If a time or a place was wrong, please tell people yourself as well.',
  send: 'Publish correction',
  sending: 'Sending your correction. It is saved on this phone, so you can go on reading.',
  waiting: 'Saved on this phone. Your correction is sent once Inkfold is connected.',
  leave: 'Done',
  done: 'Your post is corrected',
  discard: 'Discard changes',
  discardMessage: 'What you typed here has not been published.',
  open: 'Open',
  cards: {
    editing: {
      title: 'Unfinished correction',
      reason: 'These changes are only on this phone. The paper still has the earlier text.',
    },
    waiting: {
      title: 'Correction not sent yet',
      reason: 'It is saved on this phone, and is sent once Inkfold is connected.',
    },
  },
  removed: {
    title: 'This post was removed',
    message: 'It can no longer be corrected. Anything you had typed is in the Newsroom, to copy.',
  },
};
