import { isCircleFull, isEditionClosed, type Circle } from '@inkfold/core/documents/circle';
import type { Language } from '@inkfold/core/primitives';

import { getMembershipsQuery } from '../circles/memberships';
import type { Database } from '../database/Database';
import { listDocuments } from '../database/documents';
import { formatInstant } from '../links/formatInstant';
import { html, type Html } from '../links/html';
import type { Page } from '../links/PageRoute';
import { getPaperStylesheet } from '../links/paperLook';
import { renderAppOffer } from '../links/renderLandingPage';
import { renderSheet } from '../links/renderPage';
import type { FunctionServices } from '../services/FunctionServices';
import { createGuestToken, type FormFields } from './contributionForm';
import { GUEST_PAGE_TEXTS, type GuestError } from './guestPageTexts';
import { getGuestScript } from './guestScripts';
import { GUEST_STYLESHEET } from './guestStylesheet';
import { renderForm } from './renderForm';

export async function readOrganiserName(db: Database, circleId: string): Promise<string> {
  const query = getMembershipsQuery(db, circleId).where('role', '==', 'editor');
  const [editor] = await listDocuments(query);
  return editor?.displayName ?? '';
}

export function renderDeadline(
  { openIssue, timeZone }: Circle,
  language: Language,
  formatText: (date: string, time: string) => string,
): Html | null {
  if (!openIssue) return null;
  const { date, time } = formatInstant(openIssue.publishAt, timeZone, language);
  return html`<p class="deadline">${formatText(date, time)}</p>`;
}

/** For a page without a form. Its script fills in the text of a stored draft. */
export function renderUnsentText(language: Language): Html {
  return html`<div id="unsent-text" hidden>
    <p class="note">${GUEST_PAGE_TEXTS[language].unsentTextHint}</p>
    <blockquote><p dir="auto"></p></blockquote>
  </div>`;
}

export function renderPrivacyNotice(language: Language): Html {
  const texts = GUEST_PAGE_TEXTS[language];
  return html`<details>
    <summary>${texts.privacyHeading}</summary>
    <p>${texts.privacy}</p>
  </details>`;
}

/** Renders the page of a guest code: the form, or why the edition takes no more guests. */
export async function renderGuestPage(
  services: FunctionServices,
  { circle, code }: { circle: Circle; code: string },
  language: Language,
): Promise<Page> {
  const texts = GUEST_PAGE_TEXTS[language];
  const organiserName = await readOrganiserName(services.db, circle.id);
  const previousLink = html`<a
    id="previous-link"
    class="button secondary"
    data-circle-id="${circle.id}"
    hidden
    >${texts.previousLink}</a
  >`;
  const createPage = (body: Html, { hasForm }: { hasForm: boolean }): Page => ({
    language,
    title: texts.title,
    description: texts.description,
    stylesheet: GUEST_STYLESHEET + getPaperStylesheet(circle.style),
    script: getGuestScript({ hasForm, hasPrivateLink: false }),
    body,
  });
  const createNotice = (kicker: string, headline: string, lead: string) => {
    const content = html`${previousLink}${renderUnsentText(language)}`;
    const sheet = renderSheet({ masthead: circle.name, kicker, headline, lead }, content);
    return createPage(sheet, { hasForm: false });
  };

  if (isEditionClosed(circle, services.getNow())) {
    return createNotice(texts.closedKicker, texts.closedHeadline, texts.closedLead);
  }
  if (isCircleFull(circle)) {
    return createNotice(texts.fullKicker, texts.fullHeadline, texts.formatFullLead(organiserName));
  }
  const heading = {
    masthead: circle.name,
    kicker: texts.kicker,
    headline: texts.formatHeadline(circle.honoree ?? ''),
    lead: texts.formatLead(organiserName),
  };
  const form = renderForm(
    {
      fields: {
        token: createGuestToken(),
        displayName: '',
        kind: 'wish',
        body: '',
        keptPhotoKeys: [],
      },
      submitLabel: texts.send,
      edition: { circle, organiserName },
    },
    texts,
  );
  const deadline = renderDeadline(circle, language, texts.formatDeadline);
  return createPage(
    html`${renderSheet(heading, html`${deadline}${previousLink}${form}`)}
    ${renderPrivacyNotice(language)} ${renderAppOffer(code, language, services.getLinkSettings())}`,
    { hasForm: true },
  );
}

/** Returns the text of a refused form to a browser that runs no scripts. */
export function renderRefusedForm(fields: FormFields, error: GuestError, language: Language): Page {
  const texts = GUEST_PAGE_TEXTS[language];
  const heading = { kicker: texts.privateKicker, headline: texts.title, lead: texts.errors[error] };
  return {
    language,
    title: texts.errors[error],
    stylesheet: GUEST_STYLESHEET,
    body: renderSheet(heading, renderForm({ fields, submitLabel: texts.send }, texts)),
  };
}
