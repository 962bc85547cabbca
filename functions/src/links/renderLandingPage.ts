import { APP_ID } from '@inkfold/core/appIdentity';
import { formatInviteCode, getInviteAppLink } from '@inkfold/core/invites/inviteCode';
import type { Language } from '@inkfold/core/primitives';

import type { LinkSettings } from '../services/FunctionServices';
import { html, type Html } from './html';
import { LANDING_PAGE_TEXTS, type LandingPageTexts } from './landingPageTexts';
import type { Page } from './PageRoute';
import { renderSheet } from './renderPage';

const STYLESHEET = `
.coupon{margin:1.25rem 0;padding:1rem .25rem .25rem;border:1.5px dashed;border-radius:8px}
#code{font:700 min(2.375rem,11vw)/1.4 ui-monospace,Menlo,monospace;letter-spacing:.04em;-webkit-user-select:all;user-select:all}
#copy{min-height:44px;padding:0 1rem;border:0;background:none;color:var(--primary);font:inherit;font-weight:600;text-decoration:underline;cursor:pointer}
#copy:active{opacity:.75}
nav{display:flex;flex-wrap:wrap;gap:0 .75rem;margin-bottom:.875rem}
nav .button{flex:1 8rem}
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

/**
 * With `code` null, the page says that the link is incomplete. It never reads the invite, so it
 * reveals no paper's name and cannot be used to test codes.
 */
export function renderLandingPage(
  code: string | null,
  language: Language,
  { appStoreId }: LinkSettings,
): Page {
  const texts = LANDING_PAGE_TEXTS[language];
  const kicker = code ? texts.kicker : texts.invalidKicker;
  const headline = code ? texts.headline : texts.invalidHeadline;
  const lead = code ? texts.lead : texts.invalidLead;
  return {
    language,
    title: headline,
    description: lead,
    stylesheet: STYLESHEET,
    script: code ? COPY_SCRIPT : undefined,
    body: html`${renderSheet({ kicker, headline, lead }, code ? renderCode(code, texts) : undefined)}
      <h2>${texts.installHeading}</h2>
      <p>${texts.installStep}</p>
      <nav>
        <a class="button secondary" href="https://apps.apple.com/app/id${appStoreId}">App Store</a>
        <a class="button secondary" href="https://play.google.com/store/apps/details?id=${APP_ID}"
          >Google Play</a
        >
      </nav>
      ${code && html`<p>${texts.returnStep}</p>`}`,
  };
}
