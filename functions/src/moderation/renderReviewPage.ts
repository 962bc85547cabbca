// These pages are for the operator, so they exist in English only.

import { FORM_STYLESHEET } from '../links/formStylesheet';
import { OPERATOR_REVIEW_DAYS, type Report } from '@inkfold/core/documents/report';

import { formatInstant } from '../links/formatInstant';
import { html, type Html } from '../links/html';
import type { Page } from '../links/PageRoute';
import { renderSheet } from '../links/renderPage';
import { DECISIONS, type Decision, type Review } from './operatorReports';

const STYLESHEET = `${FORM_STYLESHEET}
main{max-width:36rem}
dl,blockquote{margin-top:1.25rem;padding-top:1rem;border-top:1px solid #8886;text-align:start}
dt{margin-top:.5rem;color:var(--muted);font-size:.875rem}
blockquote{font:1.125rem/1.5 var(--serif)}
blockquote h2{margin:0 0 .5rem}
blockquote p,dd{white-space:pre-wrap}
blockquote img{display:block;max-width:100%;margin-top:.75rem}
form{margin-top:1.5rem}
form+form{padding-top:.75rem;border-top:1px solid #8886}
form .note{margin-top:.375rem}
form label{display:flex;gap:.75rem;align-items:center;min-height:48px}
form label+.button{margin-top:.25rem}
input[type=checkbox]{flex:none;width:1.375rem;height:1.375rem;margin:0;accent-color:var(--danger)}
`;

const DECISION_TEXTS: Record<Decision, { label: string; hint: string; result: string }> = {
  dismiss: {
    label: 'Close the report',
    hint: 'The paper’s editors still decide whether the item stays.',
    result: 'The report is closed. The paper is unchanged.',
  },
  remove: {
    label: 'Remove the item',
    hint: 'It goes from every issue, for all readers.',
    result: 'The item is removed from every issue.',
  },
  expel: {
    label: 'Remove the item and its author',
    hint: 'The author also leaves this paper, and keeps their account. If they are its editor, another member takes over.',
    result:
      'The item is removed from every issue, and its author is no longer a member of the paper.',
  },
};

/** The label of the checkbox that a decision requires. */
const CONFIRMATION_LABELS: Partial<Record<Decision, string>> = {
  remove: 'Yes, remove this item for good',
  expel: 'Yes, remove this item and its author',
};

const EDITOR_DECISIONS: Record<Report['status'], string> = {
  open: 'Not decided',
  kept: 'Kept',
  removed: 'Removed',
};

function createReviewPage(headline: string, lead: string, content?: Html): Page {
  const body = renderSheet({ kicker: 'Report', headline, lead }, content);
  return { language: 'en', title: headline, stylesheet: STYLESHEET, body };
}

function renderFacts({ report, circle, preview }: Review): Html {
  const { date, time } = formatInstant(report.createdAt, 'UTC', 'en');
  const facts = [
    ['Paper', circle.name],
    ['Author', preview?.authorName],
    ['Author’s user id', report.targetAuthorId],
    ['Reported', `${date}, ${time}`],
    ['Reason', report.reason || 'None given'],
    ['Editors’ decision', EDITOR_DECISIONS[report.status]],
  ];
  return html`<dl>
    ${facts.map(
      ([name, value]) =>
        value &&
        html`<dt>${name}</dt>
          <dd dir="auto">${value}</dd>`,
    )}
  </dl>`;
}

function renderItem({ heading, text, photos }: NonNullable<Review['preview']>, path: string): Html {
  return html`<blockquote dir="auto">
    ${heading && html`<h2>${heading}</h2>`}
    <p>${text}</p>
    ${photos.map((_, index) => html`<img src="${path}/photo/${index}" alt="Photo ${index + 1}" />`)}
  </blockquote>`;
}

function renderDecisionForm(decision: Decision, path: string): Html {
  const confirmationLabel = CONFIRMATION_LABELS[decision];
  return html`<form method="post" action="${path}/${decision}">
    ${
      confirmationLabel &&
      html`<label><input type="checkbox" name="isConfirmed" required />${confirmationLabel}</label>`
    }
    <button class="button secondary ${confirmationLabel && 'danger'}">
      ${DECISION_TEXTS[decision].label}
    </button>
    <p class="note">${DECISION_TEXTS[decision].hint}</p>
  </form>`;
}

export function requiresConfirmation(decision: Decision): boolean {
  return decision in CONFIRMATION_LABELS;
}

export function renderReviewPage(review: Review, path: string): Page {
  const { report, preview } = review;
  const lead = preview
    ? 'A removal is immediate and cannot be undone.'
    : 'The item has already been removed.';
  const content = html`${renderFacts(review)} ${preview && renderItem(preview, path)}
  ${DECISIONS.map((decision) => renderDecisionForm(decision, path))}`;
  return createReviewPage(`A reported ${report.targetType}`, lead, content);
}

export function renderDecisionPage(decision: Decision): Page {
  return createReviewPage('Done', DECISION_TEXTS[decision].result);
}

export function renderUnconfirmedPage(): Page {
  return createReviewPage(
    'Nothing was removed',
    'Go back, and tick the box above the button first.',
  );
}

export function renderClosedPage(): Page {
  const lead = `It has been decided or deleted, or is more than ${OPERATOR_REVIEW_DAYS} days old.`;
  return createReviewPage('This report is closed', lead);
}
