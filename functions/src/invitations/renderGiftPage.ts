import type { Circle } from '@inkfold/core/documents/circle';
import type { Language, Photo } from '@inkfold/core/primitives';
import { punctuateLines } from '@inkfold/core/text/punctuateLines';

import { renderPdfLinks } from '../guests/editionPdf';
import { formatInstant } from '../links/formatInstant';
import { html, type Html } from '../links/html';
import type { Page } from '../links/PageRoute';
import { getPaperStylesheet } from '../links/paperLook';
import { renderAppOffer } from '../links/renderLandingPage';
import { renderSheet } from '../links/renderPage';
import type { LinkSettings } from '../services/FunctionServices';

const TEXTS = {
  en: {
    title: 'A gift for you',
    description: 'Open the link to find out more.',
    wrappedHeadline: 'Not yet!',
    wrappedLead: 'Something is waiting for you, and it is still wrapped.',
    wrappedImage: 'A wrapped gift',
    opensOn: 'It opens on',
    formatReturn: (time: string) => `Open this link again on that day, from ${time}.`,
    kicker: 'Special edition',
    formatHeadline: (honoree: string) => `For ${honoree}`,
    lead: 'A newspaper, from all of us.',
    coverPhoto: 'Cover photo',
  },
  de: {
    title: 'Ein Geschenk für dich',
    description: 'Öffne den Link, dann erfährst du mehr.',
    wrappedHeadline: 'Noch nicht!',
    wrappedLead: 'Etwas wartet auf dich, und es ist noch eingepackt.',
    wrappedImage: 'Ein eingepacktes Geschenk',
    opensOn: 'Es öffnet sich am',
    formatReturn: (time: string) => `Öffne diesen Link an dem Tag ab ${time} noch einmal.`,
    kicker: 'Sonder\u00adausgabe',
    formatHeadline: (honoree: string) => `Für ${honoree}`,
    lead: 'Eine Zeitung, von uns allen.',
    coverPhoto: 'Titelfoto',
  },
} satisfies Record<Language, unknown>;

const STYLESHEET = `
.parcel{display:block;width:min(220px,70%);margin:1.25rem auto}
.date{margin-top:.25rem;font:min(1.75rem,12vw)/1.15 Headline,var(--serif);font-variant-numeric:lining-nums;text-wrap:balance}
.cover{display:block;width:100%;height:auto;margin-top:1.25rem;padding:6px;border:1px solid var(--kicker)}
.dedication{margin:1.25rem 0 1.5rem;font:italic 1.25rem/1.45 var(--serif);white-space:pre-line;text-wrap:balance}
`;

function renderParcel(label: string): Html {
  return html`<svg class="parcel" viewBox="0 0 200 190" role="img" aria-label="${label}">
    <ellipse cx="100" cy="180" rx="86" ry="7" fill="#0002" />
    <rect x="28" y="84" width="144" height="96" rx="5" fill="#17427F" />
    <path d="M28 92h144v10H28z" fill="#032557" />
    <rect x="18" y="62" width="164" height="32" rx="5" fill="#2458A0" />
    <path
      d="M44 120h30M44 132h30M44 144h30M44 156h18M126 120h30M126 132h30M126 144h30M126 156h18"
      stroke="#A9C4F5"
      stroke-width="3"
      stroke-linecap="round"
      opacity=".55"
    />
    <path d="M88 62h24v118H88z" fill="#FA7C05" />
    <path d="M88 94h24v8H88z" fill="#C96200" />
    <path
      d="M98 58C84 18 46 12 48 38c1 17 28 20 50 20zm4 0c14-40 52-46 50-20-1 17-28 20-50 20z"
      fill="none"
      stroke="#FA7C05"
      stroke-width="9"
      stroke-linejoin="round"
    />
    <rect x="88" y="47" width="24" height="19" rx="7" fill="#FF9A3C" />
  </svg>`;
}

/** Shows only the date, in the same look for every edition. */
function renderWrappedGift(publishAt: number, timeZone: string, language: Language): Html {
  const texts = TEXTS[language];
  const { date, time } = formatInstant(publishAt, timeZone, language);
  return renderSheet(
    { kicker: texts.title, headline: texts.wrappedHeadline, lead: texts.wrappedLead },
    html`${renderParcel(texts.wrappedImage)}
      <p class="label">${texts.opensOn}</p>
      <p class="date">${date}</p>
      <p class="note">${texts.formatReturn(time)}</p>`,
  );
}

/** Not an `img`, because messengers take a page's first `img` for their link preview. */
function renderCoverPhoto({ width, height }: Photo, code: string, label: string): Html {
  return html`<svg class="cover" viewBox="0 0 ${width} ${height}" role="img" aria-label="${label}">
    <image href="/gift/${code}/cover" width="${width}" height="${height}" />
  </svg>`;
}

function renderCover(circle: Circle, code: string, language: Language): Html {
  const texts = TEXTS[language];
  const { name, honoree, coverPhoto } = circle;
  const dedication = punctuateLines(circle.dedication ?? '', circle.language);
  const headline = texts.formatHeadline(honoree ?? '');
  const photo = coverPhoto && renderCoverPhoto(coverPhoto, code, texts.coverPhoto);
  return renderSheet(
    { masthead: name, kicker: texts.kicker, headline, lead: texts.lead },
    html`${photo}
    ${dedication && html`<p class="dedication" dir="auto" lang="${circle.language}">${dedication}</p>`}
    ${renderPdfLinks(`/gift/${code}/pdf`, language)}`,
  );
}

/** The title and description never name the edition, so that a link preview does not spoil the gift. */
export function renderGiftPage(
  { circle, code }: { circle: Circle; code: string },
  language: Language,
  settings: LinkSettings,
): Page {
  const { title, description } = TEXTS[language];
  const { openIssue } = circle;
  return {
    language,
    title,
    description,
    stylesheet: STYLESHEET + getPaperStylesheet(openIssue ? 'celebration' : circle.style),
    body: openIssue
      ? renderWrappedGift(openIssue.publishAt, circle.timeZone, language)
      : html`${renderCover(circle, code, language)}${renderAppOffer(code, language, settings)}`,
  };
}
