// These texts restate docs/data-and-privacy.md; change both together.
export const ENGLISH_PRIVACY = {
  title: 'Privacy',
  headline: 'Only your circle reads it',
  intro: 'Inkfold has no ads, no tracking, no analytics and no crash reporting. We sell no data.',
  topics: {
    visibility: {
      title: 'Who sees what',
      text: 'Until an issue comes out, nobody else sees your posts, letters or answers, not even an editor. After that, the members of the paper read them, including those who join later, and so do its readers by email. Any member can export an issue as a PDF and pass it on, and an editor can download the whole paper with its photos.\n\nMembers see your name, role and team, and your portrait and the day of your birthday if you add them. They never see the email address you sign in with. Votes and hearts are printed only as totals. Reports go to the editors.\n\nA report also reaches us if the reporter asks for that, or if it is about a paper’s only editor. For 30 days we can then read the reported item, the reason, and the names of the paper and the author. Nobody is told whom you have blocked.',
    },
    storage: {
      title: 'What we store, and where',
      text: 'Your profile, papers, drafts, posts and photos are stored in Frankfurt, Germany, on Google Cloud. Your profile holds your name, your birthday if you add it, your language, time zone and notification choices. We also keep the number by which notifications reach your phone, your purchases, whom you have blocked, and when you accepted the terms of use.\n\nThe address you sign in with is stored only as a fingerprint that can’t be read back. So is your IP address, for about a day, to limit abuse. Photos lose their location and other hidden details before they are stored.',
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
      text: 'Google’s sign-in service runs in the United States. It sees a random user number, your sign-in times and your IP address, but no name or email address.\n\nOur web pages, such as invitations, are delivered by Google’s Firebase Hosting, which has servers worldwide. It sees your IP address and the page you open.\n\nOur email provider sees your address and the codes we send to it.\n\nNotifications pass through Apple or Google. They carry the paper’s name and a fixed sentence, never the text of a post.\n\nThe App Store or Google Play handles a purchase and receives your random user number with it. We never see your payment details.',
    },
    phone: {
      title: 'On your phone',
      text: 'Dictation, drafting with AI and cartoons run on your phone. No recording leaves it. Inkfold uses the camera, photos and microphone only when you ask it to.\n\nAn editor can add a location for sunrise and sunset. It is read once and rounded to about 10 km before it is sent.\n\nYour email address, drafts and opened issues are saved on the phone, and the widget shows your latest front page. Signing out removes them.',
    },
    retention: {
      title: 'How long we keep it',
      text: 'What you contribute stays until you or an editor removes it, or your account or the paper is deleted. A free paper stops showing photos after 90 days but keeps them, so that a plan can bring them back.\n\nIf you leave a paper, your printed posts and the dates you entered stay in it, and your portrait goes. If an editor removes you, the paper keeps your name so that you can be allowed back.\n\nA download that you prepare is deleted after a day, or sooner if something in its papers is removed or corrected.\n\nTo recover from a fault, we keep backups for 7 days. Whatever is deleted disappears from them within those 7 days.',
    },
    deletion: {
      title: 'Deleting your data',
      text: 'You can remove your own printed posts, letters, answers, dates and portrait at any time, and correct a post for 7 days. Deleting your account, in Settings or on our website, removes your profile and everything you contributed, from every issue.\n\nWhat stays: the dates you entered, if you choose to leave them to the paper, copies that someone has exported, printed or received by email, what others wrote about you, totals of hearts and votes, a paper’s name, poll, logo, dedication and cover photo, and the record of a purchase, without your user number. Other phones drop your content the next time they connect.',
    },
    legalBasis: {
      title: 'Why we may use it',
      text: 'We use your data to provide the service you asked for (Art. 6(1)(b) GDPR). We limit abuse and handle reports because that is in our legitimate interest and yours (Art. 6(1)(f) GDPR). Your birthday and notifications are optional, and you can take either back in Settings.',
    },
    rights: {
      title: 'Your rights',
      text: '“Download my data” in the app’s Settings gives you a copy of your data to read and to take elsewhere, on every plan. You can also ask what we store about you, have it corrected or deleted, have its use restricted, or object to its use. For that, write to the address below; it costs nothing.\n\nYou can also complain to a data protection authority, such as the one where you live.',
    },
  },
  operator: {
    title: 'Who is responsible',
    text: 'Inkfold is run, and your data is looked after, by:',
    contact: 'Write to us',
  },
};
