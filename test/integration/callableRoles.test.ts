import { AppError } from '@inkfold/core/errors';

import { CONTRACTS, createCallableScenario } from '../support/callableScenario';
import { createTestBackend } from '../support/createTestBackend';
import { getValidRequests } from '../support/getValidRequests';
import { restoreBackend } from '../support/removalScenario';

// A rule gives each caller's outcome: `allowed`, or the error code.

function createRule(nonMember, member, coEditor = member, editor = coEditor) {
  const nonMembers = { outsider: nonMember, removed: nonMember, otherEditor: nonMember };
  const members = { member, guest: member, honoree: member };
  return { signedOut: 'unauthenticated', ...nonMembers, ...members, coEditor, editor };
}

const SIGNED_IN = createRule('allowed', 'allowed');
const PUBLIC = { ...SIGNED_IN, signedOut: 'allowed' };
const INVITEES = { ...SIGNED_IN, removed: 'memberBlocked' };
const MEMBERS = createRule('notMember', 'allowed');
const EDITORS = createRule('notMember', 'editorRequired', 'allowed');
const EDITOR_ONLY = createRule('notMember', 'editorRequired', 'permissionDenied', 'allowed');
const INVITING_EDITORS = createRule('notMember', 'inviteNotAllowed', 'allowed');

const RULES = {
  club: {
    requestSignInCode: PUBLIC,
    verifySignInCode: PUBLIC,
    requestEmailChange: SIGNED_IN,
    confirmEmailChange: createRule('signInCodeExpired', 'signInCodeExpired'),
    acceptTerms: SIGNED_IN,
    updateDisplayName: SIGNED_IN,
    findDeletedAccounts: SIGNED_IN,
    registerDevice: SIGNED_IN,
    unregisterDevice: SIGNED_IN,
    deleteAccount: SIGNED_IN,
    createCircle: SIGNED_IN,
    createSpecialEdition: SIGNED_IN,
    previewInvite: INVITEES,
    joinCircle: INVITEES,
    getInvite: INVITING_EDITORS,
    regenerateInvite: EDITORS,
    updateCircle: EDITORS,
    deleteCircle: EDITOR_ONLY,
    createTeam: EDITORS,
    renameTeam: EDITORS,
    deleteTeam: EDITORS,
    setWeeklyQuestion: EDITORS,
    setPoll: EDITORS,
    listAnsweredQuestions: EDITORS,
    getIssueProgress: MEMBERS,
    nudgeMembers: EDITORS,
    getCalendar: MEMBERS,
    updateEvent: EDITORS,
    importFixtures: MEMBERS,
    setMemberRole: EDITOR_ONLY,
    transferEditorRole: EDITOR_ONLY,
    setMemberName: MEMBERS,
    setMemberTeam: EDITORS,
    removeMember: EDITORS,
    listRemovedMembers: EDITORS,
    unblockMember: EDITORS,
    listEmailReaders: MEMBERS,
    addEmailReader: EDITORS,
    orderEmailCopy: MEMBERS,
    setEmailReaderFormat: EDITORS,
    resendReaderMail: EDITORS,
    removeEmailReader: EDITORS,
    leaveCircle: MEMBERS,
    uploadPhoto: MEMBERS,
    submitCartoon: MEMBERS,
    getMediaUrls: createRule('unavailable', 'allowed'),
    getIssuePdf: MEMBERS,
    getMyPaperPdf: createRule('notFound', 'allowed'),
    getYearbookPdf: MEMBERS,
    requestDataExport: EDITORS,
    getDataExportUrl: createRule('notMember', 'editorRequired', 'notFound'),
    reportItem: MEMBERS,
    listReports: EDITORS,
    resolveReport: EDITORS,
    removeItem: EDITORS,
    correctPost: createRule('notMember', 'permissionDenied'),
    setPortrait: MEMBERS,
    removePortrait: EDITORS,
    removeEvent: EDITORS,
    verifyPurchase: MEMBERS,
    movePurchase: MEMBERS,
  },
  openEdition: {
    updateSpecialEdition: EDITORS,
    updateCircle: createRule('notMember', 'editorRequired', 'permissionDenied'),
    listContributors: EDITORS,
    listBrowserPosts: EDITORS,
    setBrowserPostExcluded: EDITORS,
    getInvite: INVITING_EDITORS,
    regenerateInvite: EDITORS,
    joinCircle: INVITEES,
    uploadPhoto: MEMBERS,
    submitCartoon: createRule('notMember', 'planRequired'),
    getMediaUrls: createRule('unavailable', 'unavailable'),
    getIssuePdf: createRule('notMember', 'notFound'),
    requestDataExport: createRule('notMember', 'editorRequired', 'notFound'),
    reportItem: createRule('notMember', 'notFound'),
  },
  publishedEdition: {
    updateSpecialEdition: createRule('notMember', 'editorRequired', 'issueClosed'),
    listContributors: EDITORS,
    getGiftInvite: EDITORS,
    regenerateGiftInvite: EDITORS,
    getGiftCardPdf: EDITORS,
    requestDataExport: EDITORS,
    deleteCircle: EDITOR_ONLY,
    setMemberRole: EDITOR_ONLY,
    transferEditorRole: EDITOR_ONLY,
    setMemberName: MEMBERS,
    removeMember: EDITORS,
    listRemovedMembers: EDITORS,
    unblockMember: EDITORS,
    leaveCircle: MEMBERS,
    uploadPhoto: { ...createRule('notMember', 'issueClosed'), honoree: 'permissionDenied' },
    getMediaUrls: createRule('unavailable', 'allowed'),
    getIssuePdf: MEMBERS,
    reportItem: MEMBERS,
    listReports: EDITORS,
    resolveReport: EDITORS,
    removeItem: EDITORS,
    verifyPurchase: MEMBERS,
  },
};

/** `verifyPurchase` and `getMediaUrls` refuse in their response. */
async function getOutcome(call) {
  try {
    const { assignmentError, photos } = await call;
    return assignmentError ?? (photos?.[0].status === 'unavailable' ? 'unavailable' : 'allowed');
  } catch (error) {
    if (error instanceof AppError) return error.code;
    throw error;
  }
}

/** Calls as each caller. The state is restored after an allowed call, which may have changed it. */
async function getOutcomes(scenario, name) {
  const outcomes = {};
  let backend = null;
  for (const [caller, userId] of Object.entries({ signedOut: null, ...scenario.callerIds })) {
    backend ??= await restoreBackend(scenario.state, scenario.now);
    const request = getValidRequests(scenario, userId)[name];
    outcomes[caller] = await getOutcome(backend.call(CONTRACTS[name], userId, request));
    if (outcomes[caller] === 'allowed') backend = null;
  }
  return outcomes;
}

it('has a rule for every deployed callable', async () => {
  const { functions } = await createTestBackend();
  const callableNames = Object.keys(functions).filter(
    (name) => functions[name].__endpoint.callableTrigger,
  );

  expect(new Set(Object.values(RULES).flatMap(Object.keys))).toEqual(new Set(callableNames));
});

describe.each(Object.entries(RULES))('%s', (variant, rules) => {
  let scenario;
  beforeAll(async () => {
    scenario = await createCallableScenario(variant);
  });

  it.each(Object.keys(rules))('%s gives each caller the outcome of its rule', async (name) => {
    const outcomes = await getOutcomes(scenario, name);

    expect(rules[name]).toMatchObject(outcomes);
  });
});
