import type { PaperText } from '@inkfold/core/paperText/getPaperText';
import { formatMatchTitle } from '@inkfold/core/paperText/matchFormats';
import { findMatchResult } from '@inkfold/core/posts/matchResult';

import { html, type Html } from '../../links/html';
import { getEntryUrl } from '../renderStartPage';
import type { ExportedPhoto, ExportedPost } from './addPhotoPaths';

/** Renders a user's text with its line breaks. */
export function renderText(text: string): Html {
  return html`${text.trim() && html`<p class="text" dir="auto">${text.trim()}</p>`}`;
}

/** Renders small print from the `parts` that are not empty. */
export function renderNote(parts: string[]): Html {
  return html`<p class="note">${parts.filter(Boolean).join(' · ')}</p>`;
}

export function renderPhotos(photos: ExportedPhoto[], text: PaperText): Html {
  const figures = photos.map(({ path, caption, width, height }) => {
    const url = getEntryUrl(path);
    return html`<figure>
      <a href="${url}">
        <img
          src="${url}"
          alt="${caption || text.photo}"
          width="${width}"
          height="${height}"
          loading="lazy"
        />
      </a>
      ${caption && html`<figcaption dir="auto">${caption}</figcaption>`}
    </figure>`;
  });
  return html`${figures.length > 0 && html`<div class="photos">${figures}</div>`}`;
}

/** Renders the post as its author typed it, under `dateline`. */
export function renderPost(post: ExportedPost, dateline: string, text: PaperText): Html {
  const { kind, headline, body, bylineName, recipientName, eventTime, ingredients } = post;
  const result = findMatchResult(post);
  const kicker = result?.venue ? text.match.kickers[result.venue] : text.kickers[kind];
  return html`<article>
    ${renderNote([dateline, kicker, post.teamName, bylineName && text.formatByline(bylineName)])}
    ${headline && html`<h4 dir="auto">${headline}</h4>`}
    ${result && renderText(formatMatchTitle(result, text))}
    ${renderText(recipientName && text.formatRecipient(recipientName))}
    ${renderText(text.formatEventTime(eventTime))}
    ${ingredients && [renderNote([text.ingredients]), renderText(ingredients)]}
    ${ingredients && body && renderNote([text.method])} ${renderText(body)}
    ${renderPhotos(post.photos, text)}
  </article>`;
}
