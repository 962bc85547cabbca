import { DELETION_CONSEQUENCES, DELETION_PATH, LEGAL_TEXTS } from '@inkfold/core/legal/legalTexts';
import type { Language } from '@inkfold/core/primitives';

import { FORM_STYLESHEET } from '../links/formStylesheet';
import { html, type Html } from '../links/html';
import type { Page } from '../links/PageRoute';
import { renderSheet } from '../links/renderPage';
import { LEGAL_PAGE_TEXTS, type DeletionPageError } from './legalPageTexts';
import { LEGAL_STYLESHEET, renderLegalLinks } from './renderLegalPage';

const STYLESHEET = `${FORM_STYLESHEET}${LEGAL_STYLESHEET}
main{max-width:32rem}
section small,.option small{display:block;color:var(--muted);font-size:.9375rem}
#code{font:700 1.75rem/1.2 ui-monospace,Menlo,monospace;letter-spacing:.2em;text-align:center}
.option{display:flex;gap:12px;margin-top:1.25rem;cursor:pointer}
.option input{flex:none;width:24px;height:24px;accent-color:var(--primary)}
.option input:checked+span .unchecked,.option input:not(:checked)+span .checked{display:none}
.button.final{background:#B3261E;color:#fff}
.note a{display:inline-block;padding:12px}
`;

export interface DeletionForm {
  email: string;
  keepsEvents: boolean;
  error?: DeletionPageError;
}

function createDeletionPage(
  language: Language,
  headline: string,
  lead: string,
  content?: Html,
): Page {
  const kicker = LEGAL_PAGE_TEXTS[language].deletionTitle;
  return {
    language,
    title: headline,
    stylesheet: STYLESHEET,
    body: html`${renderSheet({ kicker, headline, lead }, content)}
    ${renderLegalLinks(DELETION_PATH, language)}`,
  };
}

function renderError(language: Language, error: DeletionPageError | undefined): Html {
  const message = error && LEGAL_PAGE_TEXTS[language].errors[error];
  return html`<p id="error" class="error" role="alert">${message}</p>`;
}

function renderConsequences(language: Language): Html[] {
  const { deletion } = LEGAL_TEXTS[language];
  return DELETION_CONSEQUENCES.map(
    ({ outcome, keys }) =>
      html`<section>
        <h2>${deletion[outcome]}</h2>
        ${keys.map((key) => html`<p><b>${deletion[key].title}</b><small>${deletion[key].hint}</small></p>`)}
      </section>`,
  );
}

export function renderAddressStep(language: Language, { email, error }: DeletionForm): Page {
  const texts = LEGAL_PAGE_TEXTS[language];
  const { deletion } = LEGAL_TEXTS[language];
  const content = html`<form method="post" action="${DELETION_PATH}?lang=${language}" novalidate>
      <label class="caption" for="email">${texts.emailLabel}</label>
      <input
        id="email"
        name="email"
        type="email"
        value="${email}"
        autocomplete="email"
        aria-describedby="error"
      />
      ${renderError(language, error)}
      <button class="button">${texts.sendCode}</button>
    </form>
    <p class="note">${texts.lostMailbox}</p>
    ${renderConsequences(language)}
    <section><p>${deletion.backups}</p></section>`;
  return createDeletionPage(language, texts.addressHeadline, deletion.intro, content);
}

export function renderCodeStep(language: Language, form: DeletionForm): Page {
  const texts = LEGAL_PAGE_TEXTS[language];
  const { events, submit, subscription } = LEGAL_TEXTS[language].deletion;
  const content = html`<form method="post" action="${DELETION_PATH}/confirm?lang=${language}">
      <input type="hidden" name="email" value="${form.email}" />
      <label class="caption" for="code">${texts.codeLabel}</label>
      <input
        id="code"
        name="code"
        type="text"
        inputmode="numeric"
        autocomplete="one-time-code"
        aria-describedby="error"
        required
      />
      ${renderError(language, form.error)}
      <label class="option">
        <input type="checkbox" name="keepsEvents" ${form.keepsEvents && 'checked'} />
        <span>
          <b>${events.title}</b>
          <small class="checked">${events.keptHint}</small>
          <small class="unchecked">${events.deletedHint}</small>
        </span>
      </label>
      <p class="note"><b>${texts.subscriberLabel}</b> ${subscription}</p>
      <button class="button final">${submit}</button>
    </form>
    <p class="note"><a href="${DELETION_PATH}?lang=${language}">${texts.restart}</a></p>`;
  return createDeletionPage(
    language,
    texts.codeHeadline,
    texts.formatCodeLead(form.email),
    content,
  );
}

export function renderResultStep(language: Language, result: 'deleted' | 'missing'): Page {
  const texts = LEGAL_PAGE_TEXTS[language];
  return createDeletionPage(language, texts[`${result}Headline`], texts[`${result}Lead`]);
}
