export const PUSH_MESSAGE = {
  title: 'Home Times',
  body: 'No. 1 is out.',
  data: { kind: 'issuePublished', circleId: 'circle-1', issueId: 'issue-1' },
  collapseId: 'issue-1',
  isSilent: false,
  timeToLiveMs: 60_000,
};
