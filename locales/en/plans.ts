export const plans = {
  title: 'Plans',
  tiers: { free: 'Free', plus: 'Plus', club: 'Club', special: 'Keepsake' },
  stores: { apple: 'App Store', google: 'Google Play' },
  hero: {
    subscription: 'One plan for all of\n{{name}}',
    subscriptionMessage: 'One person pays, and everyone in the circle has it.',
    special: 'Make it a Keepsake',
    specialMessage: 'One payment for this edition. No subscription.',
    active: '{{name}} has {{tier}}',
    activeMessage: 'Everyone in the circle has it.',
    activeSpecial: 'This edition is a Keepsake',
    activeSpecialMessage: 'Its photos stay for good. There is nothing more to pay.',
  },
  choose: 'Choose a plan',
  change: 'Change your plan',
  periods: { month: 'Monthly', year: 'Yearly' },
  perPeriod: { month: 'a month', year: 'a year' },
  saving: 'Save {{percent}}%',
  audience: {
    plus: 'Family and friends, up to {{limit}} people',
    club: 'Clubs and companies, up to {{limit}} people',
  },
  yourPlan: 'Your plan',
  benefits: {
    title: 'What everyone gets',
    members: 'People',
    guests: 'Guests',
    emailReaders: 'Readers by email',
    photos: 'Photos shown',
    days: '{{dayCount}} days',
    permanent: 'For good',
    styles: 'Paper styles',
    allStyles: 'All {{styleCount}}',
    myPaper: 'My Paper: all your circles in one issue',
    yearbook: 'Printable yearbook',
    cartoon: 'Cartoon and comic of the week',
    included: 'Included',
    excluded: 'Not included',
  },
  photoRule:
    'On the free plan, photos give way to a placeholder {{dayCount}} days after publication. The words stay, and paying later brings every photo back.',
  lapseRule:
    'If a plan ends, everyone stays. Nobody new can join while there are {{limit}} people or more, and a paid style goes back to the standard one.',
  subscribe: 'Subscribe for {{price}} {{period}}',
  switchPlan: 'Switch for {{price}} {{period}}',
  buyOnce: 'Buy once for {{price}}',
  renewalHint: 'Renews automatically. Cancel any time.',
  assign: 'Use it for {{name}}',
  end: {
    upcomingTitle: '{{tier}} ends on {{date}}',
    upcomingMessage: {
      free: 'Photos older than {{dayCount}} days will no longer be shown. Any member can take the plan over.',
      plus: 'The paper then has Plus. Everyone and every photo stays, but nobody new can join while there are {{limit}} people or more.',
    },
    upcomingDetails:
      'Everyone stays, but the paper also loses its yearbook, cartoons and paid styles.',
    upcomingReaderLimit: 'At most {{limit}} readers by email will still get it.',
    endedTitle: '{{tier}} ended on {{date}}',
    endedMessage: {
      free: 'Photos older than {{dayCount}} days are no longer shown. Nothing is deleted: a new plan brings them all back.',
      plus: 'The paper now has Plus. Everyone and every photo stays, but nobody new can join while there are {{limit}} people or more.',
    },
    photosReturn: '{{tier}} has ended. A new plan brings the photos back',
  },
  paidTwice: {
    title: 'Two of you pay for this paper',
    message:
      'Another member’s subscription covers it too. One of you can cancel, or move theirs to another paper.',
  },
  exit: {
    ownSubscription:
      'Your subscription doesn’t end with this. You can move or cancel it in Settings.',
    otherSubscription: 'A subscription keeps running until its buyer cancels it in the store.',
    keepsake:
      'This edition is a paid Keepsake. The purchase isn’t refunded, and can’t be used for another edition.',
    openedGift:
      'It has been opened as a gift, so {{honoree}} loses it too. Share the PDF first to keep a copy.',
    giftLink: 'Its gift link stops working, also on printed cards.',
  },
  notices: {
    takeover:
      'Your subscription starts and is charged today, so the paper carries on without a gap.',
    switchOverlap:
      'Someone else already pays for {{tier}} here. If you switch, you both pay for the same thing. You can cancel yours instead.',
    covered: 'This paper is already paid for. There is nothing for you to buy.',
    secondPlan:
      'Someone else pays for Plus here. That carries on until they cancel it, so let them know.',
    otherStore: 'Change or cancel your plan on the phone you bought it with ({{store}}).',
    tooSmall:
      'There are {{memberCount}} of you. With Plus everyone stays, but nobody new can join.',
    unusedPurchase: 'You have paid for a Keepsake that you haven’t used yet.',
    notSold: 'Your store doesn’t offer this at the moment.',
    offline: 'Prices and purchases need a connection to Inkfold.',
    gracePeriod: 'The last payment failed. Update your payment method to keep the plan.',
  },
  results: {
    pending:
      'The store is waiting for approval or payment. Everything unlocks by itself once that arrives.',
    canceled: 'Purchase cancelled. You haven’t been charged.',
    failed: 'The purchase didn’t go through. Check your payment method and try again.',
    alreadyOwned: 'Your store account already has this. Choose “Restore purchases”.',
    unconfirmed:
      'Your payment went through, but we couldn’t confirm it yet. We’ll keep trying, and you won’t be charged twice.',
    unassigned:
      'Your purchase is safe, but this paper didn’t need it. You can use it for another one.',
    scheduled: 'Your plan changes when the current period ends.',
  },
  retryDeclined: 'Declined? Start again',
  thanks: 'Thank you!',
  subscription: {
    title: 'Your subscription',
    renews: 'Renews on {{date}}',
    ends: 'Ends on {{date}}',
    changes: 'Changes to {{tier}} on {{date}}',
    covers: 'Covers {{name}}',
    coversFormer: 'Covers a paper you have left',
    coversNone: 'Not used for any paper yet',
    manage: 'Manage or cancel',
    move: 'Move to another paper',
    moveTitle: 'Move your plan to {{name}}?',
    moveMessage: {
      last: '{{name}} loses {{tier}} at once. Its photos older than {{dayCount}} days are no longer shown to anyone until it has a plan again. Its members stay.',
      shared:
        '{{name}} loses your plan at once. Another member’s {{tier}} subscription keeps its photos visible for as long as it lasts.',
      former:
        'The paper you have left loses {{tier}} at once. Unless someone else pays for it, its photos older than {{dayCount}} days are no longer shown.',
    },
    moveConfirm: 'Move plan',
    moved: 'Your purchase now covers {{name}}',
  },
  restore: 'Restore purchases',
  restored: 'Your purchases have been restored.',
  nothingToRestore: 'This store account has nothing to restore.',
  terms:
    'Payment is charged to your {{store}} account. The subscription renews at the same price and for the same period unless you cancel it there at least 24 hours before the period ends. It covers one paper, which you can change.',
  termsOnce: 'Payment is charged once to your {{store}} account, and covers this edition.',
  termsLink: 'Terms of use',
  privacyLink: 'Privacy',
  yearbook: {
    title: 'Yearbook',
    cover: 'Yearbook {{year}}',
    heading: 'A year of {{name}}',
    message:
      'The year’s stories, photos, letters, answers and recipes as a book, with a chapter for each month and an index of people.',
    year: 'Year',
    yearSoFar: '{{year}} so far',
    largePrintHint: 'One wide column in large type',
    build: 'Make the yearbook',
    building: 'Setting the pages',
    buildingHint: 'This can take a few minutes. It carries on if you leave.',
    ready: 'Your {{year}} yearbook is ready.',
    bindingHint: 'A copy shop can bind it. Ask for double-sided printing at actual size.',
    failed: 'The yearbook couldn’t be finished. Please try again.',
    noStories: 'No stories were printed in {{year}}.',
    share: 'Share PDF',
    print: 'Print',
    emptyTitle: 'Nothing to bind yet',
    emptyMessage: 'You can make a yearbook once the first issue is out.',
    planNote: 'The yearbook comes with Plus and Club. One person pays, and everyone has it.',
    seePlans: 'See the plans',
  },
};
