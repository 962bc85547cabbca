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
    reminder: { title: 'Reminders', hint: 'Before an issue closes without a post of yours' },
    report: { title: 'Reports', hint: 'For editors: when something is reported' },
    joinRefused: { title: 'Full paper', hint: 'For editors: when someone can’t join' },
    plan: { title: 'Plan changes', hint: 'When a plan ends, or two people pay for one paper' },
  },
  appearance: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: { title: 'App language', system: 'Same as the phone' },
  plans: { title: 'Plans', hint: 'For {{name}}' },
  rate: 'Rate Inkfold',
  version: 'Inkfold {{version}}',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your papers are removed from this phone. They are back when you sign in again.',
    unsentMessage_one:
      'One thing you wrote exists only on this phone. If you sign out now, it is lost. Check the Newsroom first, with a connection to Inkfold.',
    unsentMessage_other:
      '{{count}} things you wrote exist only on this phone. If you sign out now, they are lost. Check the Newsroom first, with a connection to Inkfold.',
    confirmLoss: 'Sign out and lose it',
  },
  deletion: {
    action: 'Delete account',
    intro: 'This can’t be undone. First save a PDF of any issue you want to keep.',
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
    submit: 'Delete my account',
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
  },
  privacy: {
    title: 'Privacy',
    headline: 'Only your circle reads it',
    intro: 'Inkfold has no ads, no tracking, no analytics and no crash reporting. We sell no data.',
    visibility: {
      title: 'Who sees what',
      text: 'Until an issue comes out, nobody else sees your posts, letters or answers, not even an editor. After that, the members of the paper read them, including those who join later, and so do its readers by email. Any member can export an issue as a PDF and pass it on.\n\nMembers see your name, role and team, and the day of your birthday if you add it. They never see the email address you sign in with. Votes and hearts are printed only as totals. Only editors can access reports.',
    },
    storage: {
      title: 'What we store, and where',
      text: 'Your profile, papers, drafts, posts and photos are stored in Frankfurt, Germany, on Google Cloud. Your profile holds your name, your birthday if you add it, your language, time zone and notification choices. We also keep the number by which notifications reach your phone, and your purchases.\n\nThe address you sign in with is stored only as a fingerprint that can’t be read back. So is your IP address, for about a day, to limit abuse. Photos lose their location and other hidden details before they are stored.',
    },
    emailReaders: {
      title: 'Readers by email',
      text: 'An editor can have a paper emailed to someone, and a member can order it for themselves. No issue is sent until the recipient confirms (Art. 6(1)(a) GDPR). Every member sees who gets the paper and who added them. Only editors see the addresses.\n\nWe store the name and address in Frankfurt, and our email provider sees them and each issue we send. The emails have no tracking. An issue that has been sent can’t be taken back.\n\nThe address is deleted on unsubscribing, when an editor removes it, with the paper, or after 30 days without confirmation. Your own copy also ends when you leave. After someone says no, we keep a fingerprint of the address, so that the paper can’t ask again.',
    },
    browserGuests: {
      title: 'Guests and gifts in the browser',
      text: 'Anyone with a special edition’s guest link sees its title, who it is for, the organiser’s name and the deadline, and can write without an account. We store their name, text and photos in Frankfurt until they withdraw them through their private link, or the edition is deleted. Editors can read these contributions before the edition comes out, and leave one out.\n\nOnce it is out, the guests who are printed in it and anyone with the gift link can read the whole edition in a browser. An invitation to a weekly paper shows its name. These pages set no cookies and load nothing from elsewhere.',
    },
    services: {
      title: 'What other services see',
      text: 'Google’s sign-in service runs in the United States. It sees a random user number, your sign-in times and your IP address, but no name or email address.\n\nOur email provider sees your address and your sign-in code.\n\nNotifications pass through Apple or Google. They carry the paper’s name and a fixed sentence, never the text of a post.\n\nThe App Store or Google Play handles a purchase and receives your random user number with it. We never see your payment details.',
    },
    phone: {
      title: 'On your phone',
      text: 'Dictation, drafting with AI and cartoons run on your phone. No recording leaves it. Inkfold uses the camera, photos and microphone only when you ask it to.\n\nAn editor can add a location for sunrise and sunset. It is read once and rounded to about 10 km before it is sent.\n\nDrafts and opened issues are saved on the phone for offline use, and the widget shows your latest front page. Signing out removes them.',
    },
    retention: {
      title: 'How long we keep it',
      text: 'What you contribute stays until you or an editor removes it, or your account or the paper is deleted. A free paper stops showing photos after 90 days but keeps them, so that a plan can bring them back.\n\nIf you leave a paper, your printed posts and the dates you entered stay in it. If an editor removes you, the paper keeps your name so that you can be allowed back.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'You can remove your own printed posts, letters, answers and dates at any time. Deleting your account in Settings removes your profile and everything you contributed, from every issue.\n\nWhat stays: the dates you entered, if you choose to leave them to the paper, copies that someone has exported, printed or received by email, what others wrote about you, totals of hearts and votes, a paper’s name, poll, logo, dedication and cover photo, and the record of a purchase, without your user number. Other phones drop your content the next time they connect.',
    },
    legalBasis: {
      title: 'Why we may use it',
      text: 'We use your data to provide the service you asked for (Art. 6(1)(b) GDPR). We limit abuse and handle reports because that is in our legitimate interest and yours (Art. 6(1)(f) GDPR). Your birthday and notifications are optional, and you can take either back in Settings.',
    },
    rights: {
      title: 'Your rights',
      text: 'You can ask what we store about you and get a copy to take elsewhere. You can have it corrected or deleted, have its use restricted, or object to its use. Write to the address below; it costs nothing.\n\nYou can also complain to a data protection authority, such as the one where you live.',
    },
    operator: {
      title: 'Who is responsible',
      text: 'Inkfold is run, and your data is looked after, by:',
      contact: 'Write to us',
    },
  },
};
