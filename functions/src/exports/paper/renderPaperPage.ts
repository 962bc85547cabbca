import { groupItems } from '@inkfold/core/composition/groupItems';
import { getPaperText } from '@inkfold/core/paperText/getPaperText';
import type { Language } from '@inkfold/core/primitives';
import { sumBy } from 'es-toolkit';

import { html, type Html } from '../../links/html';
import { EXPORT_TEXTS } from '../exportTexts';
import { getEntryUrl, renderStartPage, type StartPage } from '../renderStartPage';

export interface ExportedIssue {
  date: string;
  label: string;
  headline: string | null;
  pdfPath: string;
  /** The front page's photo, if the export has it. */
  photoPath: string | undefined;
  photoCount: number;
  hasExpiredPhotos: boolean;
}

function renderIssue(issue: ExportedIssue, language: Language): Html {
  const { date, label, headline, pdfPath, photoPath } = issue;
  return html`<a class="issue" href="${getEntryUrl(pdfPath)}">
    <span class="note">${label} · ${getPaperText(language).formatDate(date)}</span>
    ${photoPath && html`<img src="${getEntryUrl(photoPath)}" alt="" loading="lazy" />`}
    ${headline && html`<b dir="auto">${headline}</b>`}
    <u>${EXPORT_TEXTS[language].openPdf}</u>
  </a>`;
}

/** Returns the page that lists `issues` by year, each with a link to its PDF. */
export function renderPaperPage(
  page: Omit<StartPage, 'body'>,
  issues: ExportedIssue[],
  isSpecialEdition: boolean,
): string {
  const text = EXPORT_TEXTS[page.language];
  const photoCount = sumBy(issues, (issue) => issue.photoCount);
  const years = [...groupItems(issues, ({ date }) => date.slice(0, 4))];
  const issueSummary = html`<b
      >${text.formatIssueCount(issues.length)}, ${text.formatPhotoCount(photoCount)}.</b
    >
    ${text.issuesIntro}`;
  const body = html`
    <p>
      ${isSpecialEdition ? text.editionIntro : issueSummary} ${photoCount > 0 && text.photosIntro}
    </p>
    ${
      issues.some((issue) => issue.hasExpiredPhotos) &&
      html`<p class="note">${isSpecialEdition ? text.expiredEditionPhotos : text.expiredPhotos}</p>`
    }
    ${
      years.length > 1 &&
      html`<p>${years.map(([year]) => html`<a href="#year-${year}">${year}</a> &ensp;`)}</p>`
    }
    ${years.map(
      ([year, yearIssues]) => html`
        <h2 id="year-${year}">${year}</h2>
        <div class="issues">${yearIssues.map((issue) => renderIssue(issue, page.language))}</div>
      `,
    )}
  `;
  return renderStartPage({ ...page, body });
}
