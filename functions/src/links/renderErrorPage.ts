import type { Language } from '@inkfold/core/primitives';

import type { Page } from './PageRoute';
import { renderSheet } from './renderPage';

const TEXTS = {
  en: {
    kicker: 'Correction',
    headline: 'That didn’t work',
    lead: 'Something went wrong on our side. Please try again in a moment.',
  },
  de: {
    kicker: 'Berichtigung',
    headline: 'Das hat nicht geklappt',
    lead: 'Bei uns ist etwas schiefgegangen. Bitte versuche es gleich noch einmal.',
  },
} satisfies Record<Language, unknown>;

/** The page for a route that has thrown. */
export function renderErrorPage(language: Language): Page {
  const texts = TEXTS[language];
  return { language, title: texts.headline, body: renderSheet(texts) };
}
