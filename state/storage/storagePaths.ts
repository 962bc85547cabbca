// Storage keys and file paths share these prefixes, so one prefix deletes all of a user's or a circle's data.

export const USERS_PATH = 'users';

export function getUserPath(userId: string): string {
  return `${USERS_PATH}/${userId}`;
}

export function getCirclePath(userId: string, circleId: string): string {
  return `${getUserPath(userId)}/circles/${circleId}`;
}
