import { URL_SCHEME } from './appIdentity';

const ISSUE_LINK_PATTERN = new RegExp(`^${URL_SCHEME}://issue/([\\w-]+)/([\\w-]+)$`);

export interface IssueReference {
  circleId: string;
  issueId: string;
}

/** Returns the link that a tap on the widget opens. */
export function getIssueLink({ circleId, issueId }: IssueReference): string {
  return `${URL_SCHEME}://issue/${circleId}/${issueId}`;
}

export function parseIssueLink(url: string): IssueReference | null {
  const [, circleId, issueId] = ISSUE_LINK_PATTERN.exec(url) ?? [];
  return circleId && issueId ? { circleId, issueId } : null;
}
