import { hasYear } from '@inkfold/core/calendar/yearlyDates';
import type { CircleEvent } from '@inkfold/core/documents/event';
import type { User } from '@inkfold/core/documents/user';
import { getPaperText, type PaperText } from '@inkfold/core/paperText/getPaperText';
import { getLocalTime } from '@inkfold/core/time/zonedTime';

import { html, type Html } from '../../links/html';
import { EXPORT_TEXTS, type ExportText } from '../exportTexts';
import { renderStartPage, type StartPage } from '../renderStartPage';
import { listPhotos, type ExportedCircle, type ExportedPost } from './addPhotoPaths';
import { renderNote, renderPhotos, renderPost, renderText } from './renderPost';

interface Texts {
  text: ExportText;
  paperText: PaperText;
}

function renderMessage(notes: string[], message: string): Html {
  return html`<article>${renderNote(notes)} ${renderText(message)}</article>`;
}

function formatCalendarDate(date: string, paperText: PaperText): string {
  return hasYear(date) ? paperText.formatDate(date) : paperText.formatDayMonth(date);
}

function renderEvent(event: CircleEvent, { text, paperText }: Texts): Html {
  const { kind, title, date, time, location, repeatsUntil, homeOrAway } = event;
  return renderMessage(
    [
      formatCalendarDate(date, paperText),
      time,
      text.dateKinds[kind],
      location,
      repeatsUntil === null ? '' : text.formatRepetition(paperText.formatDate(repeatsUntil)),
    ],
    homeOrAway === null ? title : paperText.match.formatAgainst('', title),
  );
}

/** Returns the circle's sections that are not empty, as pairs of a heading and its items. */
function listSections(circle: ExportedCircle, { text, paperText }: Texts): [string, Html[]][] {
  const formatDay = (instant: number) =>
    paperText.formatDate(getLocalTime(instant, circle.timeZone).date);

  function formatDateline({ status, issueNumber, publishedAt, updatedAt }: ExportedPost): string {
    if (issueNumber === null || publishedAt === null) {
      return `${formatDay(updatedAt)} · ${status === 'draft' ? text.draft : text.unprinted}`;
    }
    const issue = circle.isSpecialEdition
      ? paperText.editions.special
      : paperText.formatIssueNumber(issueNumber);
    return `${formatDay(publishedAt)} · ${issue}`;
  }

  const posts = circle.posts.map((post) => renderPost(post, formatDateline(post), paperText));
  const letters = circle.letters.map(({ createdAt, postTitle, text: message }) =>
    renderMessage(
      [formatDay(createdAt), postTitle && paperText.formatLetterSubject(postTitle)],
      message,
    ),
  );
  const answers = circle.answers.map((answer) =>
    renderMessage([formatDay(answer.createdAt), answer.question], answer.text),
  );
  const questions = circle.questions.map((question) =>
    renderMessage([formatDay(question.createdAt)], question.text),
  );
  const votes = circle.votes
    .filter(({ option }) => option !== '')
    .map((vote) => renderMessage([formatDay(vote.updatedAt), vote.question], vote.option));
  const dates = circle.events.map((event) => renderEvent(event, { text, paperText }));
  const sections: [string, Html[]][] = [
    [text.posts, posts],
    [text.letters, letters],
    [text.answers, answers],
    [text.questions, questions],
    [text.votes, votes],
    [text.dates, dates],
    [
      text.otherPhotos,
      circle.otherPhotos.length > 0 ? [renderPhotos(circle.otherPhotos, paperText)] : [],
    ],
  ];
  return sections.filter(([, items]) => items.length > 0);
}

function renderCircle(circle: ExportedCircle, texts: Texts): Html {
  const { text, paperText } = texts;
  const { membership } = circle;
  const sections = listSections(circle, texts);
  const membershipNote = membership
    ? text.formatMembership(
        text.roles[membership.role],
        membership.displayName,
        paperText.formatDate(getLocalTime(membership.joinedAt, circle.timeZone).date),
      )
    : text.formerMember;
  return html`
    <h2 id="paper-${circle.id}" dir="auto">${circle.name}</h2>
    ${renderNote([membershipNote])} ${sections.length === 0 && renderText(text.nothingWritten)}
    ${sections.map(
      ([heading, items]) =>
        html`<h3>${heading}</h3>
          ${items}`,
    )}
  `;
}

function renderProfile(user: User, { text, paperText }: Texts): Html {
  const rows = [
    [text.name, user.displayName],
    [text.birthday, user.birthday && formatCalendarDate(user.birthday, paperText)],
    [text.createdAt, paperText.formatDate(getLocalTime(user.createdAt, user.timeZone).date)],
  ];
  return html`<h3>${text.profile}</h3>
    <dl>
      ${rows.map(
        ([label, value]) =>
          value &&
          html`<dt>${label}</dt>
            <dd>${value}</dd>`,
      )}
    </dl>`;
}

function renderContents(circles: ExportedCircle[], text: ExportText): Html {
  const items = circles.map(
    (circle) =>
      html`<p>
        <a href="#paper-${circle.id}" dir="auto">${circle.name}</a>&ensp;
        <span class="note">
          ${text.formatPostCount(circle.posts.length)},
          ${text.formatPhotoCount(listPhotos(circle).length)}
        </span>
      </p>`,
  );
  return html`<h3>${text.papers}</h3>
    ${items.length > 0 ? items : renderText(text.noPapers)}`;
}

/** Returns the page with the user's profile and all their contributions, by circle, the oldest first. */
export function renderAccountPage(
  page: Pick<StartPage, 'language' | 'date'>,
  user: User,
  circles: ExportedCircle[],
): string {
  const text = EXPORT_TEXTS[page.language];
  const texts = { text, paperText: getPaperText(page.language) };
  const hasPhotos = circles.some((circle) => listPhotos(circle).length > 0);
  const body = html`
    <p>${hasPhotos && text.photosIntro} ${text.dataIntro}</p>
    ${renderProfile(user, texts)} ${renderContents(circles, text)}
    ${circles.map((circle) => renderCircle(circle, texts))}
  `;
  return renderStartPage({ ...page, title: text.formatAccountHeading(user.displayName), body });
}
