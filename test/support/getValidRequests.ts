import { createImportedFixture } from './createImportedFixture';

const PAPER = { name: 'Club News', timeZone: 'Europe/Berlin', style: 'classic', language: 'en' };
const WEEKLY = { ...PAPER, publishWeekday: 3, publishHour: 18, countries: ['DE'] };
const EDITION = {
  ...PAPER,
  occasion: 'wedding',
  honoree: 'Ida and Tom',
  dedication: 'With love',
  editionDate: '2027-02-01',
};
const PRINT = { paperSize: 'a4', isLargePrint: false };
const DEVICE = { token: { platform: 'ios', value: 'device-token' } };

/** Returns a valid request of `userId` for each callable, on the data of `createCallableScenario`. */
export function getValidRequests(scenario, userId) {
  const { circleId, issueId, reportId, base64, inviteCode: code } = scenario;
  const { receipt, purchaseId } = scenario.ownedData[userId] ?? {};
  const member = { circleId, memberId: scenario.authorId };
  const item = { circleId, targetType: 'post', targetId: 'post' };
  return {
    requestSignInCode: { email: 'carla@example.com', language: 'en' },
    verifySignInCode: {
      email: 'ben@example.com',
      code: scenario.signInCode,
      language: 'en',
      timeZone: 'Europe/Berlin',
    },
    requestEmailChange: { email: 'dora@example.com', language: 'en' },
    confirmEmailChange: { email: 'dora@example.com', code: '123456' },
    findDeletedAccounts: { userIds: ['unknown'] },
    acceptTerms: { termsVersion: 1 },
    updateDisplayName: { displayName: 'Ben' },
    registerDevice: DEVICE,
    unregisterDevice: DEVICE,
    deleteAccount: {},

    createCircle: { ...WEEKLY, circleId: 'new-circle', kind: 'family' },
    updateCircle: {
      ...WEEKLY,
      circleId,
      location: { lat: 53.6, lon: 10 },
      canMembersInvite: true,
      inviteValidityDays: 365,
    },
    deleteCircle: { circleId },
    createTeam: { circleId, teamId: 'new-team', name: 'U12' },
    renameTeam: { circleId, teamId: 'team', name: 'U12' },
    deleteTeam: { circleId, teamId: 'team' },
    setWeeklyQuestion: { circleId, text: 'What made you laugh?' },
    setPoll: { circleId, poll: { question: 'Tea?', options: ['Yes', 'No'] } },
    listAnsweredQuestions: { circleId, questionIds: ['question'] },
    getIssueProgress: { circleId },
    nudgeMembers: { circleId },
    getCalendar: { circleId },
    updateEvent: { circleId, eventId: 'event', kind: 'event', title: 'Fair', date: '2027-03-02' },
    importFixtures: { circleId, fixtures: [createImportedFixture({ teamId: 'team' })] },

    getInvite: { circleId },
    regenerateInvite: { circleId },
    previewInvite: { code },
    joinCircle: { code },
    setMemberRole: { ...member, role: 'coEditor' },
    transferEditorRole: member,
    setMemberName: { circleId, displayName: 'Ben' },
    setMemberTeam: { ...member, teamId: 'team' },
    removeMember: member,
    listRemovedMembers: { circleId },
    unblockMember: { circleId, memberId: scenario.callerIds.removed },
    leaveCircle: { circleId, successorId: scenario.authorId },

    listEmailReaders: { circleId },
    addEmailReader: { ...PRINT, circleId, name: 'Ida', email: 'ida@example.com' },
    orderEmailCopy: { ...PRINT, circleId, email: 'ida@example.com' },
    setEmailReaderFormat: { ...PRINT, circleId, readerId: 'reader' },
    resendReaderMail: { circleId, readerId: 'reader' },
    removeEmailReader: { circleId, readerId: 'reader' },

    createSpecialEdition: { ...EDITION, circleId: 'new-edition' },
    updateSpecialEdition: { ...EDITION, circleId, canMembersInvite: true },
    listContributors: { circleId },
    listBrowserPosts: { circleId },
    setBrowserPostExcluded: { circleId, postId: 'browser-post', isExcluded: true },
    getGiftInvite: { circleId },
    regenerateGiftInvite: { circleId },

    uploadPhoto: { circleId, postId: 'new-post', key: 'new-photo', base64 },
    getMediaUrls: { keys: ['photo'], size: 520 },
    submitCartoon: {
      circleId,
      postId: 'cartoon',
      kind: 'cartoon',
      headline: 'The Cat',
      body: 'Not again.',
      photoKeys: [`panel-${userId}`],
    },
    getIssuePdf: { ...PRINT, issueId },
    getMyPaperPdf: PRINT,
    getYearbookPdf: { ...PRINT, circleId, year: 2027 },
    getGiftCardPdf: { circleId, paperSize: 'a4' },
    requestDataExport: { circleId, language: 'en', paperSize: 'a4' },
    getDataExportUrl: { circleId },

    reportItem: { ...item, reason: 'Too private' },
    listReports: { circleId, status: 'open' },
    resolveReport: { circleId, reportId, status: 'kept' },
    removeItem: item,
    correctPost: {
      circleId,
      postId: 'post',
      changes: [{ postId: 'post', fields: { headline: 'Goats' }, captions: {} }],
    },
    setPortrait: { circleIds: [circleId], base64 },
    removePortrait: member,
    removeEvent: { circleId, eventId: 'event' },

    verifyPurchase: { circleId, receipt },
    movePurchase: { circleId, purchaseId },
  };
}
