import { ENGLISH_DELETION } from '@inkfold/core/legal/en/deletion';

export const settings = {
  sections: {
    profile: 'About you',
    notifications: 'Notifications',
    display: 'Appearance',
    about: 'Inkfold',
    account: 'Account',
  },
  name: {
    title: 'Name',
    hint: 'It appears under your posts, unless you chose another for a paper.',
  },
  birthday: {
    title: 'Birthday',
    hint: 'Your papers print the day, never your age.',
    remove: 'Remove birthday',
  },
  notifications: {
    requestable: 'Inkfold isn’t allowed to send you notifications yet.',
    blocked: 'Notifications for Inkfold are switched off on this phone.',
    allow: 'Allow notifications',
    openSettings: 'Open phone settings',
    issuePublished: { title: 'New issues', hint: 'When a paper comes out' },
    reminder: {
      title: 'Reminders',
      hint: 'Before an issue closes without a post of yours, and when its date changes',
    },
    report: { title: 'Reports', hint: 'For editors: when something is reported' },
    joinRefused: { title: 'Full paper', hint: 'For editors: when someone can’t join' },
    plan: { title: 'Plan changes', hint: 'When a plan ends, or two people pay for one paper' },
  },
  appearance: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: { title: 'App language', system: 'Same as the phone' },
  plans: { title: 'Plans', hint: 'For {{name}}' },
  rate: 'Rate Inkfold',
  version: 'Inkfold {{version}}',
  email: {
    title: 'Email address',
    currentHint: 'You sign in with this address.',
    unknown: 'Not stored on this phone',
    unknownHint: 'Enter your current address below to see it here, or a new one to change it.',
    label: 'New address',
    explanation:
      'We send a code to the new address, so you don’t need your old mailbox. Your papers and purchases stay yours. The old address then no longer opens this account.',
    takenHint:
      'Choose another address. Or, if you don’t need that account, delete it on our website and come back here. Stay signed in on this phone meanwhile.',
    deleteOther: 'Delete the other account',
    copiesHint: 'Papers you get by email keep going to the address you ordered them for.',
    confirmed: 'You sign in with {{email}}',
  },
  blocks: {
    title: 'Blocked members',
    action: 'Block this member',
    confirmTitle: 'Block {{name}}?',
    confirmMessage:
      'Their posts, letters, answers and dates are hidden for you in every paper, also in new PDFs. {{name}} isn’t told, and still sees what you write. You can undo this in Settings.',
    confirm: 'Block',
    blocked: '{{name}} is hidden for you',
    hint: 'Only you see this list. Tap a name to unblock.',
    blockedOn: 'Blocked on {{date}}',
    emptyTitle: 'Nobody is blocked',
    emptyMessage:
      'To stop seeing what someone writes, tap one of their posts in the paper and choose “Block this member”.',
    unblockTitle: 'Unblock {{name}}?',
    unblockMessage:
      'You will see what they write again, in past issues too. What you reported stays hidden.',
    unblock: 'Unblock',
    unblocked: '{{name}} is shown again',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your papers are removed from this phone. They are back when you sign in again.',
    unsentMessage_one:
      'One thing you wrote exists only on this phone. If you sign out now, it is lost. Check the Newsroom first, with a connection to Inkfold.',
    unsentMessage_other:
      '{{count}} things you wrote exist only on this phone. If you sign out now, they are lost. Check the Newsroom first, with a connection to Inkfold.',
    mailbox:
      'To sign in again, you need a code sent to {{email}}. If you can’t read that mail any more, change your address first.',
    unknownMailbox:
      'To sign in again, you need a code sent to your email address. If you can’t read that mail any more, change your address first.',
    confirmLoss: 'Sign out and lose it',
  },
  deletion: {
    ...ENGLISH_DELETION,
    action: 'Delete account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage: 'Your profile and everything you contributed will be gone from every paper.',
    confirmMessageKeepingEvents:
      'Your profile and your contributions will be gone from every paper. The dates that you entered stay.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted',
  },
  licenses: {
    title: 'Licences',
    intro: 'Inkfold is built on the work of many people. Thank you.',
    credits: 'Data and pictures',
    fonts: 'Typefaces',
    libraries: 'Software',
    holidays: {
      title: 'Public holidays',
      text: 'From date-holidays by commenthol, based on Wikipedia articles, under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0). Its entry below lists the sources.',
    },
    emoji: {
      title: 'Emoji in PDFs',
      text: 'Noto Emoji by Google (github.com/googlefonts/noto-emoji), under the Apache License 2.0.',
    },
    icons: {
      title: 'Icons',
      text: 'Material Design Icons by Pictogrammers, under the Apache License 2.0.',
    },
    places: {
      title: 'Cities and time zones',
      text: 'From GeoNames (geonames.org), under CC BY 4.0.',
    },
    hyphenation: {
      title: 'Hyphenation',
      text: 'The TeX patterns of hyph-utf8 (hyphenation.org). The last entries below name their authors and licences.',
    },
  },
};
