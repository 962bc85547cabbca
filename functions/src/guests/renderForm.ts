import type { Circle } from '@inkfold/core/documents/circle';
import { LIMITS } from '@inkfold/core/limits';
import { listSentenceStarters } from '@inkfold/core/posts/sentenceStarters';

import { html, type Html } from '../links/html';
import type { FormFields } from './contributionForm';
import type { GuestError, GuestPageTexts } from './guestPageTexts';

const KINDS = ['wish', 'memory'] as const;

/** The field beside which an error appears. Any other error appears above the button. */
export const ERROR_FIELD_NAMES: Partial<Record<GuestError, 'displayName' | 'body'>> = {
  nameInvalid: 'displayName',
  bodyMissing: 'body',
  bodyTooLong: 'body',
};

export function getPrivatePath(token: string): string {
  return `/guest/${token}`;
}

export function getPhotoPath(token: string, photoKey: string): string {
  return `${getPrivatePath(token)}/photos/${photoKey}`;
}

function renderStarters({ occasion, language }: Circle, texts: GuestPageTexts): Html[] {
  if (!occasion) return [];
  return KINDS.map(
    (kind) =>
      html`<fieldset class="starters" data-kind="${kind}" hidden>
        <legend>${texts.startersLabel}</legend>
        <div class="choices" lang="${language}">
          ${listSentenceStarters(language, occasion, kind).map(
            (starter) => html`<button type="button" value="${starter}">${starter}&nbsp;…</button>`,
          )}
        </div>
      </fieldset>`,
  );
}

function renderPhotoFields({ token, keptPhotoKeys }: FormFields, texts: GuestPageTexts): Html {
  const removeButton = html`<button type="button" aria-label="${texts.removePhoto}">×</button>`;
  return html`<fieldset id="photo-fields" hidden>
    <legend>${texts.photosLabel}</legend>
    <ul id="photo-list" class="photos" aria-live="polite">
      ${keptPhotoKeys.map(
        (key) =>
          html`<li>
            <img src="${getPhotoPath(token, key)}" alt="${texts.photo}" />
            <input type="hidden" name="keptPhotoKeys" value="${key}" />${removeButton}
          </li>`,
      )}
    </ul>
    <template id="photo-template"
      ><li><img alt="${texts.photo}" />${removeButton}</li></template
    >
    <label class="button secondary picker">
      ${texts.addPhotos}<input id="photo-input" type="file" accept="image/*" multiple />
    </label>
    <p id="photo-error" class="error" role="alert"></p>
  </fieldset>`;
}

interface FormOptions {
  fields: FormFields;
  submitLabel: string;
  /** Absent in a refused form, which must not name the edition if its code has been replaced. */
  edition?: { circle: Circle; organiserName: string };
}

/** The form posts to the address of its page. */
export function renderForm(
  { fields, submitLabel, edition }: FormOptions,
  texts: GuestPageTexts,
): Html {
  return html`<form
    id="contribution"
    method="post"
    enctype="multipart/form-data"
    novalidate
    data-sending="${texts.sending}"
    data-unconfirmed="${texts.errors.unconfirmed}"
    data-photo-limit="${texts.errors.photoLimit}"
    data-photo-unreadable="${texts.errors.photoUnreadable}"
  >
    <input type="hidden" name="token" value="${fields.token}" />
    <label class="caption" for="displayName">${texts.nameLabel}</label>
    <input
      id="displayName"
      name="displayName"
      type="text"
      dir="auto"
      autocomplete="name"
      autocapitalize="words"
      required
      maxlength="${LIMITS.displayNameLength}"
      aria-describedby="displayName-error"
      value="${fields.displayName}"
    />
    <p id="displayName-error" class="error" role="alert"></p>
    <fieldset>
      <legend>${texts.kindLabel}</legend>
      <div class="choices">
        ${KINDS.map(
          (kind) =>
            html`<label>
              <input
                type="radio"
                name="kind"
                value="${kind}"
                ${kind === fields.kind && 'checked'}
              />
              ${texts.kinds[kind]}
            </label>`,
        )}
      </div>
    </fieldset>
    <label class="caption" for="body">${texts.bodyLabel}</label>
    <textarea id="body" name="body" rows="5" dir="auto" aria-describedby="body-error">
${fields.body}</textarea>
    <p id="body-error" class="error" role="alert"></p>
    ${edition && renderStarters(edition.circle, texts)} ${renderPhotoFields(fields, texts)}
    ${edition && html`<p class="note">${texts.formatVisibility(edition.organiserName)}</p>`}
    <p id="form-error" class="error" role="alert"></p>
    <button id="send" class="button">${submitLabel}</button>
  </form>`;
}
