import { getPaperText } from '@inkfold/core/paperText/getPaperText';
import type { Language } from '@inkfold/core/primitives';

import { html, Html } from '../links/html';
import { EXPORT_TEXTS } from './exportTexts';

const STYLESHEET = new Html(`
  * { box-sizing: border-box; }
  body { max-width: 50rem; margin: 0 auto; padding: 2rem 1.25rem 4rem; background: #fbf7ee;
    color: #1d1a16; font: 1.1875rem/1.55 Georgia, 'Times New Roman', serif; overflow-wrap: anywhere; }
  a { color: #032557; }
  header { padding-bottom: 1rem; border-bottom: 4px double; text-align: center; }
  h1 { margin: 0; font-size: clamp(2rem, 8vw, 3.25rem); line-height: 1.15; }
  h2 { margin: 3rem 0 0.5rem; padding-bottom: 0.25rem; border-bottom: 2px solid; font-size: 1.875rem; }
  h3 { margin: 2rem 0 0; color: #8a3b00; font: 700 0.9375rem system-ui, sans-serif;
    letter-spacing: 0.08em; text-transform: uppercase; }
  h4 { margin: 0; font-size: 1.5rem; line-height: 1.25; }
  h2, h3, h4 { break-after: avoid; }
  p { margin: 0.5rem 0; }
  dl { display: grid; grid-template-columns: auto 1fr; gap: 0.25rem 1.5rem; overflow-wrap: break-word; }
  dd { margin: 0; min-width: 0; }
  article { padding: 1.25rem 0; border-bottom: 1px solid #d9d0bd; }
  figure { margin: 0; break-inside: avoid; }
  img { display: block; max-width: 100%; height: auto; max-height: 36rem; object-fit: contain; object-position: left; }
  .note, dt, figcaption { color: #5c5446; font: 1rem/1.45 system-ui, sans-serif; }
  dt { align-self: center; }
  figcaption { margin-top: 0.25rem; }
  .text { white-space: pre-wrap; }
  .photos { display: grid; grid-template-columns: repeat(auto-fit, minmax(14rem, 1fr)); gap: 1rem; margin-top: 1rem; }
  .issues { display: grid; grid-template-columns: repeat(auto-fill, minmax(13rem, 1fr)); gap: 1rem; margin-top: 1rem; }
  .issue { display: flex; flex-direction: column; gap: 0.5rem; padding: 0.875rem; border: 1px solid #d9d0bd;
    background: #fff; color: inherit; line-height: 1.3; text-decoration: none; break-inside: avoid; }
  .issue img { width: 100%; aspect-ratio: 4 / 3; object-fit: cover; }
  .issue u { margin-top: auto; color: #032557; font: 600 1rem system-ui, sans-serif; }
  aside { margin: 1rem 0; padding: 0.5rem 0.75rem; background: #f1e9d6; }
  @media print { body { background: none; font-size: 12pt; } aside { display: none; } }
`);

/** Returns the URL of an entry, relative to the start page. */
export function getEntryUrl(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

export interface StartPage {
  language: Language;
  title: string;
  /** `YYYY-MM-DD`. */
  date: string;
  body: Html;
}

/** Returns the export's readable page. It works offline, and has no script. */
export function renderStartPage({ language, title, date, body }: StartPage): string {
  const text = EXPORT_TEXTS[language];
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${STYLESHEET}
        </style>
      </head>
      <body>
        <header>
          <h1 dir="auto">${title}</h1>
          <p class="note">${text.formatSavedOn(getPaperText(language).formatDate(date))}</p>
        </header>
        <aside class="note">${text.unpackHint}</aside>
        <main>${body}</main>
      </body>
    </html>`.source;
}
