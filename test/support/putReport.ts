/** Puts an open report by `anna` on a post of the circle `home` into the `MemoryDatabase`. */
export function putReport(services, postId) {
  services.database.putDocument(`reports/${postId}`, {
    circleId: 'home',
    issueId: 'twelve',
    targetType: 'post',
    targetId: postId,
    reporterId: 'anna',
    reason: '',
    status: 'open',
    createdAt: 0,
  });
}
