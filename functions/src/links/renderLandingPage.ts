import { APP_ID } from '@inkfold/core/appIdentity';
import { formatInviteCode, getInviteAppLink } from '@inkfold/core/invites/inviteCode';
import type { Language } from '@inkfold/core/primitives';

import type { LinkSettings } from '../services/FunctionServices';
import { escapeHtml } from '../shared/escapeHtml';
import { COPY_SCRIPT, STYLESHEET } from './landingPageAssets';
import { LANDING_PAGE_TEXTS, type LandingPageTexts } from './landingPageTexts';

function renderCode(code: string, texts: LandingPageTexts): string {
  return `<div class="coupon">
<p class="label">${escapeHtml(texts.codeLabel)}</p>
<p id="code" translate="no">${escapeHtml(formatInviteCode(code))}</p>
<button id="copy" type="button" aria-live="polite" data-copied="${escapeHtml(texts.copied)}">${escapeHtml(texts.copy)}</button>
</div>
<a class="open" href="${escapeHtml(getInviteAppLink(code))}">${escapeHtml(texts.open)}</a>
<script>${COPY_SCRIPT}</script>`;
}

/**
 * With `code` null, the page says that the link is incomplete. It never reads the invite, so it
 * reveals no paper's name and cannot be used to test codes.
 */
export function renderLandingPage(
  code: string | null,
  language: Language,
  { appStoreId }: LinkSettings,
): string {
  const texts = LANDING_PAGE_TEXTS[language];
  const kicker = escapeHtml(code ? texts.kicker : texts.invalidKicker);
  const headline = escapeHtml(code ? texts.headline : texts.invalidHeadline);
  const lead = escapeHtml(code ? texts.lead : texts.invalidLead);
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="#032557">
<meta property="og:site_name" content="Inkfold">
<meta property="og:title" content="${headline}">
<meta property="og:description" content="${lead}">
<link rel="icon" href="data:,">
<title>${headline} · Inkfold</title>
<style>${STYLESHEET}</style>
</head>
<body>
<main>
<div class="sheet"><article>
<p class="masthead">Inkfold</p>
<p class="kicker">${kicker}</p>
<h1>${headline}</h1>
<p class="lead">${lead}</p>
${code ? renderCode(code, texts) : ''}
</article></div>
<h2>${escapeHtml(texts.installHeading)}</h2>
<p>${escapeHtml(texts.installStep)}</p>
<nav>
<a href="https://apps.apple.com/app/id${escapeHtml(appStoreId)}">App Store</a>
<a href="https://play.google.com/store/apps/details?id=${APP_ID}">Google Play</a>
</nav>
${code ? `<p>${escapeHtml(texts.returnStep)}</p>` : ''}
<footer>${escapeHtml(texts.footer)}</footer>
</main>
</body>
</html>`;
}
