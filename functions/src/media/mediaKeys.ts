import type { RenditionSize } from '@inkfold/core/contracts/media';

/** Every stored object of a circle lies under this prefix. */
export function getCirclePrefix(circleId: string): string {
  return `circles/${circleId}/`;
}

/** Every stored object that belongs to a user and to no circle lies under this prefix. */
export function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

export function getRenditionKey(circleId: string, photoKey: string, size: RenditionSize): string {
  return `${getCirclePrefix(circleId)}photos/${photoKey}/${size}.jpg`;
}

/** Returns the directory, within an issue's or the yearbooks' prefix, of one reader's own copies. */
export function getReaderDirectory(userId: string): string {
  return `readers/${userId}/`;
}

export function getIssuesPrefix(circleId: string): string {
  return `${getCirclePrefix(circleId)}issues/`;
}

export function getIssuePdfPrefix(circleId: string, issueId: string): string {
  return `${getIssuesPrefix(circleId)}${issueId}/`;
}

/** Parses `issues/{issueId}/[readers/{readerId}/]{revision}-{variant}.pdf`. */
export function parseIssuePdfKey(key: string) {
  const [, issueId = '', readerId = null, revision] =
    /\/issues\/([^/]+)\/(?:readers\/([^/]+)\/)?(\d+)-/.exec(key) ?? [];
  return { issueId, readerId, revision: Number(revision) };
}

export function getYearbookPrefix(circleId: string): string {
  return `${getCirclePrefix(circleId)}yearbooks/`;
}

export function getGiftCardPrefix(circleId: string): string {
  return `${getCirclePrefix(circleId)}gift-cards/`;
}

export function getPersonalPdfPrefix(userId: string): string {
  return `${getUserPrefix(userId)}my-paper/`;
}
