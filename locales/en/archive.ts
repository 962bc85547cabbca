export const archive = {
  new: 'New',
  yearbook: 'Yearbook',
  emptyTitle: 'No issues yet',
  emptyMessage: 'Every issue is kept here.',
  emptyMessageWithDate: 'The first one comes out on {{date}}. Every issue is kept here.',
  openNewsroom: 'Write for the first issue',
  emptyEdition: {
    title: 'Not out yet',
    message: 'The edition comes out on {{date}}, and is then kept here.',
  },
  olderOffline: 'Older issues appear once Inkfold is connected again.',
  photoLimit: 'Photos stay for {{dayCount}} days, stories for good. Tap to keep the photos too.',
};
