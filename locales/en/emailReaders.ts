export const emailReaders = {
  title: 'Readers by email',
  hint: 'The paper for people without the app',
  emptyTitle: 'No app? No problem',
  emptyMessage:
    'A grandmother, a neighbour or a retired colleague can get each issue by email, as a PDF to read or print.',
  count: '{{readerCount}} of {{limit}} readers',
  visibility: 'Every member sees this list. Only editors see other people’s addresses.',
  full: 'The list is full: this paper’s plan allows {{limit}} readers by email.',
  overLimit:
    'This paper’s plan allows {{limit}} readers by email. Only the {{limit}} who confirmed first get it.',
  seePlans: 'See plans',
  add: 'Add a reader',
  order: 'Email me the paper',
  ownCopy: 'A member’s own copy',
  addedBy: 'Added by {{name}}',
  addedByFormerMember: 'Added by a former member',
  statuses: {
    unconfirmed: 'Waiting for confirmation',
    paused: 'Paused',
    confirmed: 'Confirmed',
    sending: 'Sending No. {{issueNumber}}',
    sent: 'No. {{issueNumber}} sent',
    failed: 'No. {{issueNumber}} failed',
  },
  explanations: {
    unconfirmed:
      'No issue is sent until the address is confirmed. Our email may be in the spam folder.',
    paused: 'The list is longer than the plan allows. Remove a reader, or choose a larger plan.',
    confirmed: 'The next issue goes to this address.',
    sending: 'The email is being prepared.',
    sent: 'The mail server has accepted it. If it hasn’t arrived, it may be in the spam folder.',
    failed: 'We couldn’t send it, and have stopped trying. The mailbox may be full or closed.',
    willRetry: 'We couldn’t send it, and will try again by ourselves.',
  },
  resendConfirmation: 'Send the confirmation again',
  retry: 'Try again now',
  confirmationSent: 'Confirmation email sent to {{email}}',
  remove: 'Remove from the list',
  removeTitle: 'Remove {{name}}?',
  removeMessage: 'No more issues go to {{email}}, and we delete the address.',
  removeConfirm: 'Remove',
  removed: '{{name}} was removed',
  format: {
    largePrint: 'Large Print',
    largePrintHint: 'One column and large type',
    paperSize: 'Paper size',
    paperSizes: { a4: 'A4', letter: 'US Letter' },
  },
  form: {
    name: 'Name',
    email: 'Email address',
    readerHint:
      'We first send one email that asks for confirmation. After that, each new issue follows as a PDF.',
    ownHint:
      'Confirm the email we send you, and each new issue follows as a PDF. The editors will see this address.',
    submit: 'Send confirmation',
  },
};
