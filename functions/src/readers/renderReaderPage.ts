import type { Circle } from '@inkfold/core/documents/circle';
import type { Language } from '@inkfold/core/primitives';

import { html, type Html } from '../links/html';
import type { Page } from '../links/PageRoute';
import { getPaperStylesheet } from '../links/paperLook';
import { renderSheet } from '../links/renderPage';
import { READER_PAGE_TEXTS, type ReaderPageName } from './readerPageTexts';

const STYLESHEET = '.note a{display:inline-block;padding:12px}';

function renderForm(action: string, label: string, className: string): Html {
  return html`<form method="post" action="${action}">
    <button class="${className}">${label}</button>
  </form>`;
}

function renderActions(name: ReaderPageName, language: Language, path: string): Html | undefined {
  const { actions, privacyNote } = READER_PAGE_TEXTS[language];
  switch (name) {
    case 'unconfirmed':
      return html`${renderForm(`${path}/confirm`, actions.confirm, 'button')}
        ${renderForm(`${path}/unsubscribe`, actions.decline, 'button secondary')}
        <p class="note">${privacyNote}</p>`;
    case 'confirmed':
    case 'paused':
      return html`<p class="note"><a href="${path}/unsubscribe">${actions.unsubscribe}</a></p>`;
    case 'unsubscribing':
      return renderForm(`${path}/unsubscribe`, actions.unsubscribe, 'button');
    case 'refused':
      return renderForm(`${path}/allow`, actions.allow, 'button secondary');
    case 'unlisted':
    case 'expiredIssue':
      return undefined;
  }
}

/** `path` is that of the reader's own page. Without `paper`, the page names none. */
export function renderReaderPage(
  name: ReaderPageName,
  language: Language,
  { path = '', paper }: { path?: string; paper?: Pick<Circle, 'name' | 'style'> } = {},
): Page {
  const { kicker, pages } = READER_PAGE_TEXTS[language];
  return {
    language,
    title: pages[name].headline,
    stylesheet: STYLESHEET + (paper ? getPaperStylesheet(paper.style) : ''),
    body: renderSheet(
      { masthead: paper?.name, kicker, ...pages[name] },
      renderActions(name, language, path),
    ),
  };
}
