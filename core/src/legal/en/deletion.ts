export const ENGLISH_DELETION = {
  intro:
    'This can’t be undone. First download your data, and save a PDF of any issue you want to keep.',
  subscription:
    'Deleting your account doesn’t end your subscription. Cancel it in the App Store or on Google Play, or you will keep being charged.',
  deleted: 'What is deleted',
  kept: 'What stays',
  profile: { title: 'Your profile', hint: 'Name, birthday, sign-in and notifications' },
  content: {
    title: 'Your contributions',
    hint: 'Posts, photos, letters, answers and votes. Printed issues show “removed” instead.',
  },
  events: {
    title: 'Leave my dates to the paper',
    keptHint: 'Birthdays and dates that you entered keep being printed, with no link to you.',
    deletedHint: 'Birthdays and dates that you entered are deleted, also from printed issues.',
  },
  soloPapers: { title: 'Papers with only you in them', hint: 'With all their issues' },
  papers: {
    title: 'Papers you share with others',
    hint: 'If you are the editor, a co-editor or the longest-serving member takes over.',
  },
  copies: {
    title: 'Exported and printed copies',
    hint: 'And whatever others have written about you',
  },
  backups: 'Deleted data leaves our backups within 7 days.',
  submit: 'Delete my account',
};
