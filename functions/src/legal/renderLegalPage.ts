import { DELETION_PATH, LEGAL_TEXTS, type Operator } from '@inkfold/core/legal/legalTexts';
import type { Language } from '@inkfold/core/primitives';

import { html, type Html } from '../links/html';
import type { Page } from '../links/PageRoute';
import { renderSheet } from '../links/renderPage';
import { LEGAL_PAGE_TEXTS } from './legalPageTexts';

export const LEGAL_STYLESHEET = `
main{max-width:40rem}
section{text-align:left}
section h2{margin-top:1.5rem;padding-top:1rem;border-top:1px solid #8886}
section p,address{margin-top:.625rem;font-style:normal}
.kicker,h1,h2{-webkit-hyphens:auto;hyphens:auto}
.links{justify-content:center;margin:1.25rem 0 0}
.links a{padding:10px 4px}
`;

/** Links to each legal page, and to the page at `path` in the other language. */
export function renderLegalLinks(path: string, language: Language): Html {
  const { privacy, terms } = LEGAL_TEXTS[language];
  const otherLanguage = language === 'en' ? 'de' : 'en';
  return html`<nav class="links">
    <a href="/privacy?lang=${language}">${privacy.title}</a>
    <a href="/terms?lang=${language}">${terms.title}</a>
    <a href="${DELETION_PATH}?lang=${language}">${LEGAL_PAGE_TEXTS[language].deletionTitle}</a>
    <a href="${path}?lang=${otherLanguage}" lang="${otherLanguage}"
      >${LEGAL_PAGE_TEXTS[otherLanguage].languageName}</a
    >
  </nav>`;
}

function renderTopic({ title, text }: { title: string; text: string }, content?: Html): Html {
  return html`<section>
    <h2>${title}</h2>
    ${text.split('\n\n').map((paragraph) => html`<p>${paragraph}</p>`)} ${content}
  </section>`;
}

function renderAddress({ name, postalAddress, email }: Operator): Html {
  return html`<address>
    <b>${name}</b><br />${postalAddress}<br /><a href="mailto:${email}">${email}</a>
  </address>`;
}

export function renderLegalPage(
  name: 'privacy' | 'terms',
  language: Language,
  operator: Operator,
): Page {
  const document = LEGAL_TEXTS[language][name];
  const { title, headline, intro } = document;
  const topics = [
    ...Object.values(document.topics).map((topic) => renderTopic(topic)),
    renderTopic(document.operator, renderAddress(operator)),
  ];
  return {
    language,
    title,
    description: intro,
    stylesheet: LEGAL_STYLESHEET,
    body: html`${renderSheet({ kicker: title, headline, lead: intro }, html`${topics}`)}
    ${renderLegalLinks(`/${name}`, language)}`,
  };
}
