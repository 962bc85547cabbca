import type { ErrorCode } from '@inkfold/core/errors';

export const errors: Record<ErrorCode, string> = {
  offline: 'This needs a connection to Inkfold. Try again in a moment, or on another network.',
  timeout: 'That took too long. Check your connection and try again.',
  internal: 'That didn’t work. Please try again.',
  invalidInput: 'Something in your entry isn’t right. Please check it.',
  unauthenticated: 'Please sign in again.',
  permissionDenied: 'You can’t do this here.',
  notFound: 'This is no longer there.',
  rateLimited: 'Too many attempts. Please wait a while and try again.',
  signInCodeWrong: 'That code isn’t right. Check the latest email.',
  signInCodeExpired: 'That code has expired or has been used. Ask for a new one.',
  signInAttemptsExceeded: 'Too many wrong codes. Ask for a new one.',
  signInResendTooSoon: 'You can ask for another code in {{retryAfterSeconds}} s.',
  signInDailyLimit:
    'There have been too many tries for this address today. Try another network, or again tomorrow.',
  signInUnavailable:
    'Codes aren’t working right now. The fault is ours, so please try again later.',
  emailTaken:
    'This address already has an Inkfold account. Choose another, or sign in to that account and delete it first.',
  mailDeliveryFailed: 'We couldn’t send the email. Check the address and try again.',
  notMember: 'You are no longer a member of this paper.',
  editorRequired: 'Only an editor can do this.',
  inviteUnknown: 'We don’t know this code. Check it, or ask for a new invitation.',
  inviteExpired: 'This invitation has expired. Ask for a new one.',
  inviteNotAllowed: 'In this paper, only editors can invite people.',
  circleFull: 'This paper is full. Its editor can make room for more people.',
  circleLimit: 'You can belong to {{limit}} papers at most. Leave one first.',
  memberBlocked: 'You were removed from this paper. An editor has to let you back in.',
  teamNameTaken: 'Another team already has this name.',
  teamLimit: 'A paper can have {{limit}} teams at most.',
  readerLimit: 'This paper’s plan allows {{limit}} readers by email.',
  readerExists: 'This reader is already on the list.',
  readerRefused:
    'This address has said no to this paper. Its owner can change that with the unsubscribe link in our last email.',
  confirmationLimit: 'Too many confirmation emails have been sent. Try again another day.',
  postLimit: 'You can send {{limit}} posts for each issue. Keep this one for the next.',
  photoLimit: 'You have reached the limit of {{limit}} photos.',
  photoTooLarge: 'This photo is too large. The limit is 10 MB and 50 megapixels.',
  photoUnreadable: 'This photo can’t be opened. Try another one.',
  photoFormatUnsupported: 'Photos in {{format}} format can’t be printed. Choose a JPEG or PNG.',
  issueClosed: 'This issue has already gone to press.',
  publicationInProgress: 'The issue is being printed right now. Try again in a minute.',
  editionDatePassed:
    'The edition comes out at 08:00, so it is too late for that day. Choose a later one.',
  editionNotPublished: 'Your gift isn’t ready yet. Open the link again on the big day.',
  correctionClosed:
    'A post can be corrected for {{limit}} days after publication, and that time is over.',
  postReported:
    'This post has been reported. It can’t be changed until the report has been decided.',
  editionClosed:
    'This edition has gone to press, so guests can no longer join or write. Ask the organiser for the PDF.',
  giftLimit:
    'This gift has already been opened by {{limit}} people, which is as many as its link allows. Ask the organiser for the PDF.',
  planRequired: 'This is part of a paid plan.',
  receiptInvalid: 'The store couldn’t confirm this purchase.',
  receiptExpired: 'This purchase has expired or was refunded.',
  testPurchaseRefused: 'This was a test purchase. It cost nothing, and it starts no plan.',
  purchaseOwnedByOtherUser: 'This purchase belongs to another Inkfold account.',
  purchaseAlreadyUsed: 'This purchase has already been used for another paper.',
  circleAlreadyCovered: 'This paper already has a plan.',
  storeUnavailable: 'The store can’t be reached right now. Try again later.',
  updateRequired: 'This was made with a newer version of Inkfold. Update the app to open it.',
  storageFull: 'Your phone is out of space. Free some up and try again.',
};
