export const dataExport = {
  account: {
    title: 'Download my data',
    shortTitle: 'My data',
    hint: 'Everything you wrote, and all your photos',
    heading: 'Yours to keep',
    message: 'One file with what you sent to your papers, also those you have left. It’s free.',
    texts: {
      title: 'Posts, letters and answers',
      hint: 'With your drafts, votes and dates, on a page that any browser opens',
    },
    photos: { title: 'All your photos', hint: 'However old, in the largest size we store' },
    profile: {
      title: 'Your profile',
      hint: 'And everything once more as JSON, for other programs',
    },
    unsent_one: 'One thing you wrote exists only on this phone so far, and isn’t included.',
    unsent_other:
      '{{count}} things you wrote exist only on this phone so far, and aren’t included.',
    retention:
      'We delete the prepared file after a day, or sooner if something is removed or corrected in one of your papers, or if your account or one of those papers is deleted. What you have downloaded stays yours.',
    expiryOffer: 'It has all your own photos, however old.',
    deletionNote:
      'Finish downloading first: a prepared file is deleted together with your account.',
  },
  paper: {
    title: 'Download the whole paper',
    shortTitle: 'The whole paper',
    hint: 'Every issue as a PDF, with the photos',
    heading: 'Keep all of {{name}}',
    message: 'All its issues in one file. It’s free.',
    issues: { title: 'Every issue as a PDF', hint: 'With a page that lists them by year' },
    photos: {
      title: 'All printed photos',
      hint: 'Named by date and author, in the largest size we store',
    },
    recentPhotos: {
      title: 'The photos of the last {{dayCount}} days',
      hint: 'Older ones are left out, also of the PDFs, until the paper has a plan. Everyone finds their own under “Download my data”.',
    },
    hiddenItems: 'What is hidden for you in the paper is left out.',
    retention:
      'We delete the prepared file after a day, or sooner if something is removed or corrected, or if the paper or your account is deleted. What you have downloaded stays yours.',
    expiryOffer: 'Keep every issue, and the photos while they are still shown.',
    deletionNote: 'Finish any download first: a prepared file is deleted too.',
    emptyTitle: 'Nothing printed yet',
    emptyMessage: 'You can download the paper once its first issue is out.',
  },
  /** Replaces these texts of `paper` for a special edition. */
  edition: {
    hint: 'The edition as a PDF, with the photos',
    message: 'The edition and its photos in one file. It’s free.',
    issues: { title: 'The edition as a PDF', hint: 'To read, print and pass on' },
    recentPhotos: {
      title: 'The photos, for {{dayCount}} days after publication',
      hint: 'After that they are left out, also of the PDF, until the edition has a plan. Everyone finds their own under “Download my data”.',
    },
    expiryOffer: 'Keep the edition, and its photos while they are still shown.',
    emptyMessage: 'You can download the edition once it is out.',
  },
  beforeDeletion: 'Keep a copy first',
  downloadFirst: 'Download it first',
  contents: 'What’s inside',
  prepare: 'Prepare the download',
  prepareAgain: 'Prepare it again',
  building: 'Packing your file',
  buildingHint: 'This can take a few minutes. It carries on if you leave.',
  ready: 'Your file is ready',
  readyMessage: 'Your browser downloads it. Unpack it, then open “Start here”.',
  file: 'ZIP file, {{size}}',
  availableUntil: 'Available until {{weekday}}, {{time}}',
  preparedAt: 'This one is from {{weekday}}, {{time}}.',
  download: 'Download',
  shareLink: 'Send a link to a computer',
  shareLinkHint: 'Anyone who has the link can download the file for 15 minutes.',
  linkSubject: 'Your download from Inkfold',
  failed: 'The file couldn’t be finished. Please try again.',
  outdated:
    'Something was removed, corrected or hidden for you, so we deleted the file you had prepared.',
};
