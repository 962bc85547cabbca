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

export function getIssuePdfPrefix(circleId: string, issueId: string): string {
  return `${getCirclePrefix(circleId)}issues/${issueId}/`;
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
