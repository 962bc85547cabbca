// Storage keys and file paths share these prefixes, so one prefix deletes all of a user's or a circle's data.

export function getUserPath(userId: string): string {
  return `users/${userId}`;
}

export function getCirclePath(userId: string, circleId: string): string {
  return `${getUserPath(userId)}/circles/${circleId}`;
}
