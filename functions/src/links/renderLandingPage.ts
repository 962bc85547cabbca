import { APP_ID } from '@inkfold/core/appIdentity';
import type { Circle } from '@inkfold/core/documents/circle';
import { formatInviteCode, getInviteAppLink } from '@inkfold/core/invites/inviteCode';
import type { Language } from '@inkfold/core/primitives';

import type { LinkSettings } from '../services/FunctionServices';
import { html, type Html } from './html';
import { LANDING_PAGE_TEXTS, type LandingPageTexts } from './landingPageTexts';
import type { Page } from './PageRoute';
import { getPaperStylesheet } from './paperLook';
import { renderSheet } from './renderPage';

const STYLESHEET = `
.coupon{margin:1.25rem 0;padding:1rem .25rem .25rem;border:1.5px dashed;border-radius:8px}
#code{font:700 min(2.375rem,11vw)/1.4 ui-monospace,Menlo,monospace;letter-spacing:.04em;-webkit-user-select:all;user-select:all}
#copy{min-height:44px;padding:0 1rem;border:0;background:none;color:var(--primary);font:inherit;font-weight:600;text-decoration:underline;cursor:pointer}
#copy:active{opacity:.75}
`;

const COPY_SCRIPT = `
const button = document.getElementById('copy');
button.addEventListener('click', async () => {
  await navigator.clipboard.writeText(document.getElementById('code').textContent);
  button.textContent = button.dataset.copied;
});
`;

function renderCode(code: string, texts: LandingPageTexts): Html {
  return html`<div class="coupon">
      <p class="label">${texts.codeLabel}</p>
      <p id="code" translate="no">${formatInviteCode(code)}</p>
      <button id="copy" type="button" aria-live="polite" data-copied="${texts.copied}">
        ${texts.copy}
      </button>
    </div>
    <a class="button" href="${getInviteAppLink(code)}">${texts.open}</a>`;
}

function renderStoreLinks({ appStoreId }: LinkSettings): Html {
  return html`<nav>
    <a class="button secondary" href="https://apps.apple.com/app/id${appStoreId}">App Store</a>
    <a class="button secondary" href="https://play.google.com/store/apps/details?id=${APP_ID}"
      >Google Play</a
    >
  </nav>`;
}

/** For a page that works without the app. */
export function renderAppOffer(code: string, language: Language, settings: LinkSettings): Html {
  const texts = LANDING_PAGE_TEXTS[language];
  return html`<h2>${texts.appHeading}</h2>
    <p>${texts.codeLabel}: <b translate="no">${formatInviteCode(code)}</b></p>
    <a class="button secondary" href="${getInviteAppLink(code)}">${texts.open}</a>
    ${renderStoreLinks(settings)}`;
}

/** With `code` null, the page says that the link is incomplete. Without `paper`, it names none. */
export function renderLandingPage(
  code: string | null,
  language: Language,
  settings: LinkSettings,
  paper?: Pick<Circle, 'name' | 'style'>,
): Page {
  const texts = LANDING_PAGE_TEXTS[language];
  const kicker = code ? texts.kicker : texts.invalidKicker;
  const headline = code ? texts.headline : texts.invalidHeadline;
  const anonymousLead = code ? texts.lead : texts.invalidLead;
  const lead = paper ? texts.paperLead : anonymousLead;
  const sheet = { masthead: paper?.name, kicker, headline, lead };
  return {
    language,
    title: paper ? texts.formatPaperTitle(paper.name) : headline,
    description: lead,
    stylesheet: STYLESHEET + (paper ? getPaperStylesheet(paper.style) : ''),
    script: code ? COPY_SCRIPT : undefined,
    body: html`${renderSheet(sheet, code ? renderCode(code, texts) : undefined)}
      <h2>${texts.installHeading}</h2>
      <p>${texts.installStep}</p>
      ${renderStoreLinks(settings)} ${code && html`<p>${texts.returnStep}</p>`}`,
  };
}

/** For a replaced or expired code, and a withdrawn private link. It names no paper. */
export function renderExpiredPage(language: Language): Page {
  const texts = LANDING_PAGE_TEXTS[language];
  const { invalidKicker: kicker, expiredHeadline: headline, expiredLead: lead } = texts;
  return { language, title: headline, body: renderSheet({ kicker, headline, lead }) };
}
