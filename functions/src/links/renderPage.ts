import { createHash } from 'node:crypto';

import type { Language } from '@inkfold/core/primitives';

import { html, Html } from './html';
import type { Page } from './PageRoute';
import { PAGE_STYLESHEET } from './pageStylesheet';

const FOOTERS: Record<Language, string> = {
  en: 'Inkfold. No ads, no tracking.',
  de: 'Inkfold. Keine Werbung, kein Tracking.',
};

interface SheetContent {
  /** The paper's name. */
  masthead?: string;
  kicker: string;
  headline: string;
  lead: string;
}

/** Renders the sheet of paper with which a page opens. It holds the page's `h1`. */
export function renderSheet(
  { masthead = 'Inkfold', kicker, headline, lead }: SheetContent,
  content?: Html,
): Html {
  return html`<div class="sheet">
    <article>
      <p class="masthead" dir="auto" translate="no">${masthead}</p>
      <p class="kicker">${kicker}</p>
      <h1>${headline}</h1>
      <p class="lead">${lead}</p>
      ${content}
    </article>
  </div>`;
}

function getStylesheet(page: Page): string {
  return PAGE_STYLESHEET + (page.stylesheet ?? '');
}

function getSourceHash(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

/** Allows the page's own stylesheet and script, and no request to another origin. */
export function getContentSecurityPolicy(page: Page): string {
  return [
    "default-src 'none'",
    `style-src ${getSourceHash(getStylesheet(page))}`,
    `script-src ${page.script ? getSourceHash(page.script) : "'none'"}`,
    "img-src 'self' data: blob:",
    "font-src 'self'",
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

export function renderPage(page: Page): string {
  const { language, title, description, body, script } = page;
  // Built outside the template, where the formatter would add whitespace and change the hashes.
  const styleElement = new Html(`<style>${getStylesheet(page)}</style>`);
  const scriptElement = script && new Html(`<script>${script}</script>`);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="robots" content="noindex" />
        <meta name="theme-color" content="#032557" />
        <meta property="og:site_name" content="Inkfold" />
        <meta property="og:title" content="${title}" />
        ${description && html`<meta property="og:description" content="${description}" />`}
        <link rel="icon" href="data:," />
        <title>${title} · Inkfold</title>
        ${styleElement}
      </head>
      <body>
        <main>${body}</main>
        <footer>${FOOTERS[language]}</footer>
        ${scriptElement}
      </body>
    </html>`.source;
}
