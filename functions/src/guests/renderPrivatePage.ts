import { normalizeText } from '@inkfold/core/composition/normalizeText';
import { isEditionClosed } from '@inkfold/core/documents/circle';
import type { Language } from '@inkfold/core/primitives';

import { html, type Html } from '../links/html';
import type { Page } from '../links/PageRoute';
import { getPaperStylesheet } from '../links/paperLook';
import { renderSheet } from '../links/renderPage';
import type { FunctionServices } from '../services/FunctionServices';
import { isExcluded, type Contribution } from './contributionRecords';
import { renderPdfLinks } from './editionPdf';
import { GUEST_PAGE_TEXTS, type GuestPageTexts } from './guestPageTexts';
import { getGuestScript } from './guestScripts';
import { GUEST_STYLESHEET } from './guestStylesheet';
import { getPhotoPath, getPrivatePath, renderForm } from './renderForm';
import {
  readOrganiserName,
  renderDeadline,
  renderPrivacyNotice,
  renderUnsentText,
} from './renderGuestPage';

type ContributionState = keyof GuestPageTexts['states'];

/** Only a guest in state `published` can read the edition. */
export function getContributionState(
  { post, circle }: Contribution,
  now: number,
): ContributionState {
  if (isExcluded(post)) return 'excluded';
  if (post.status === 'hidden') return 'removed';
  if (circle.latestIssue) return 'published';
  return isEditionClosed(circle, now) ? 'printing' : 'open';
}

function renderClipping({ post }: Contribution, token: string, texts: GuestPageTexts): Html {
  return html`<blockquote>
    <p dir="auto">${normalizeText(post.body)}</p>
    <ul class="photos">
      ${post.photoKeys.map(
        (key) => html`<li><img src="${getPhotoPath(token, key)}" alt="${texts.photo}" /></li>`,
      )}
    </ul>
  </blockquote>`;
}

function renderWithdrawal(path: string, state: ContributionState, texts: GuestPageTexts): Html {
  return html`<details>
    <summary>${texts.withdraw}</summary>
    <form id="withdrawal" method="post" action="${path}/withdraw">
      <p>${texts.withdrawHint} ${state === 'published' && texts.withdrawPrintedHint}</p>
      <button class="button secondary danger">${texts.confirmWithdrawal}</button>
    </form>
  </details>`;
}

async function renderEditForm(
  { db }: FunctionServices,
  { guest, post, circle }: Contribution,
  token: string,
  texts: GuestPageTexts,
): Promise<Html> {
  const form = renderForm(
    {
      fields: {
        token,
        displayName: guest.displayName,
        kind: post.kind === 'wish' ? 'wish' : 'memory',
        body: post.body,
        keptPhotoKeys: post.photoKeys,
      },
      submitLabel: texts.save,
      edition: { circle, organiserName: await readOrganiserName(db, circle.id) },
    },
    texts,
  );
  return html`<details>
    <summary>${texts.change}</summary>
    ${form}
  </details>`;
}

export async function renderPrivatePage(
  services: FunctionServices,
  contribution: Contribution,
  token: string,
  language: Language,
): Promise<Page> {
  const { guest, circle } = contribution;
  const texts = GUEST_PAGE_TEXTS[language];
  const path = getPrivatePath(token);
  const state = getContributionState(contribution, services.getNow());
  const hasForm = !isEditionClosed(circle, services.getNow());
  const deadline = renderDeadline(circle, language, texts.formatChangeDeadline);
  const sheet = renderSheet(
    {
      masthead: circle.name,
      kicker: texts.privateKicker,
      headline: texts.formatThanks(guest.displayName),
      lead: texts.states[state],
    },
    html`${state === 'published' && renderPdfLinks(`${path}/pdf`, language)}
    ${state === 'excluded' && hasForm && html`<p class="note">${texts.excludedHint}</p>`}
    ${state !== 'removed' && renderClipping(contribution, token, texts)}
    ${hasForm ? deadline : renderUnsentText(language)}`,
  );
  return {
    language,
    title: texts.privateTitle,
    description: texts.linkHint,
    stylesheet: GUEST_STYLESHEET + getPaperStylesheet(circle.style),
    script: getGuestScript({ hasForm, hasPrivateLink: true }),
    body: html`${sheet}
      <h2>${texts.linkHeading}</h2>
      <p>${texts.linkHint}</p>
      <p id="private-link" translate="no">${services.getLinkSettings().origin + path}</p>
      <button
        id="copy"
        class="button secondary"
        aria-live="polite"
        data-copied="${texts.copied}"
        hidden
      >
        ${texts.copyLink}
      </button>
      ${hasForm && (await renderEditForm(services, contribution, token, texts))}
      ${state !== 'printing' && renderWithdrawal(path, state, texts)}
      ${renderPrivacyNotice(language)}`,
  };
}

export function renderWithdrawnPage(language: Language): Page {
  const texts = GUEST_PAGE_TEXTS[language];
  const { privateKicker: kicker, withdrawnHeadline: headline, withdrawnLead: lead } = texts;
  return { language, title: headline, body: renderSheet({ kicker, headline, lead }) };
}
