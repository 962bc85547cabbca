import { RENDITION_SIZES } from '@inkfold/core/contracts/media';
import { LIMITS } from '@inkfold/core/limits';
import { MINUTE_MS } from '@inkfold/core/time/durations';

// These scripts run in the guest's browser. Without them, the form still sends a name and a text.

const SEND_TIMEOUT_MS = 2 * MINUTE_MS;

/**
 * A browser can block its storage. The page then works without a draft and a stored link. A guest
 * link's entries are keyed by edition, so that they outlast its code.
 */
const STORAGE_SCRIPT = `
function withStorage(operation) {
  try {
    return operation(localStorage);
  } catch (error) {
    console.warn(error);
    return null;
  }
}
const previousLink = document.getElementById('previous-link');
const storageScope = previousLink ? previousLink.dataset.circleId : location.pathname;
const linkKey = 'link:' + storageScope;
const draftKey = 'draft:' + storageScope;
const storedDraft = withStorage((storage) => JSON.parse(storage.getItem(draftKey)));
const previousPath = withStorage((storage) => storage.getItem(linkKey));
if (previousLink && previousPath) {
  previousLink.href = previousPath;
  previousLink.hidden = false;
}
`;

/** The draft includes the token, so that a retry after a reload addresses the same contribution. */
const DRAFT_SCRIPT = `
const form = document.getElementById('contribution');
const fields = form.elements;
const DRAFT_FIELDS = ['token', 'displayName', 'kind', 'body'];
function updateStarters() {
  for (const group of form.querySelectorAll('.starters')) {
    group.hidden = fields.body.value !== '' || group.dataset.kind !== fields.kind.value;
  }
}
function saveDraft() {
  const draft = Object.fromEntries(DRAFT_FIELDS.map((name) => [name, fields[name].value]));
  withStorage((storage) => storage.setItem(draftKey, JSON.stringify(draft)));
  updateStarters();
}
if (storedDraft) {
  for (const name of DRAFT_FIELDS) fields[name].value = storedDraft[name];
  form.closest('details')?.setAttribute('open', '');
}
updateStarters();
form.addEventListener('input', saveDraft);
for (const button of form.querySelectorAll('.starters button')) {
  button.addEventListener('click', () => {
    fields.body.value = button.value + ' ';
    fields.body.focus();
    saveDraft();
  });
}
`;

const UNSENT_TEXT_SCRIPT = `
if (storedDraft?.body) {
  const unsentText = document.getElementById('unsent-text');
  unsentText.querySelector('blockquote p').textContent = storedDraft.body;
  unsentText.hidden = false;
}
`;

/** Photos are scaled to the largest rendition here, so that six fit one small request. */
const PHOTO_SCRIPT = `
const photoList = document.getElementById('photo-list');
const photoInput = document.getElementById('photo-input');
const photoError = document.getElementById('photo-error');
const blobsByItem = new WeakMap();
let pendingPhotos = Promise.resolve();
async function scalePhoto(file) {
  const image = new Image();
  image.src = URL.createObjectURL(file);
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const scale = Math.min(1, ${Math.max(...RENDITION_SIZES)} / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.9));
}
async function addPhotos(files) {
  photoError.textContent = '';
  for (const file of files) {
    if (photoList.children.length >= ${LIMITS.photosPerPost}) {
      photoError.textContent = form.dataset.photoLimit;
      return;
    }
    try {
      const blob = await scalePhoto(file);
      const item = document.getElementById('photo-template').content.firstElementChild.cloneNode(true);
      item.querySelector('img').src = URL.createObjectURL(blob);
      blobsByItem.set(item, blob);
      photoList.append(item);
    } catch {
      photoError.textContent = file.name + ': ' + form.dataset.photoUnreadable;
    }
  }
}
document.getElementById('photo-fields').hidden = false;
photoInput.addEventListener('change', () => {
  const files = [...photoInput.files];
  photoInput.value = '';
  pendingPhotos = pendingPhotos.then(() => addPhotos(files));
});
photoList.addEventListener('click', ({ target }) => {
  if (!target.matches('button')) return;
  target.closest('li').remove();
  photoError.textContent = '';
  photoInput.focus();
});
`;

const SUBMIT_SCRIPT = `
const sendButton = document.getElementById('send');
const sendLabel = sendButton.textContent;
async function sendForm() {
  await pendingPhotos;
  const body = new FormData(form);
  for (const item of photoList.children) {
    if (blobsByItem.has(item)) body.append('photos', blobsByItem.get(item));
  }
  const controller = new AbortController();
  setTimeout(() => controller.abort(), ${SEND_TIMEOUT_MS});
  const headers = { Accept: 'application/json' };
  return (await fetch(form.action, { method: 'POST', headers, body, signal: controller.signal })).json();
}
function showError(fieldName, message) {
  document.getElementById((fieldName ?? 'form') + '-error').textContent = message;
  fields[fieldName]?.setAttribute('aria-invalid', 'true');
  (fields[fieldName] ?? sendButton).focus();
}
form.addEventListener('submit', async (event) => {
  event.preventDefault();
  saveDraft();
  for (const error of form.querySelectorAll('.error')) error.textContent = '';
  for (const field of fields) field.removeAttribute('aria-invalid');
  sendButton.disabled = true;
  sendButton.textContent = form.dataset.sending;
  const result = await sendForm().catch(() => ({ message: form.dataset.unconfirmed }));
  if (result.privatePath) {
    withStorage((storage) => {
      storage.removeItem(draftKey);
      storage.setItem(linkKey, result.privatePath);
    });
    location.replace(result.privatePath);
    return;
  }
  sendButton.disabled = false;
  sendButton.textContent = sendLabel;
  showError(result.fieldName, result.message);
});
`;

/** Withdrawing also removes what the browser has stored about the private link. */
const PRIVATE_LINK_SCRIPT = `
const copyButton = document.getElementById('copy');
copyButton.hidden = !navigator.clipboard;
copyButton.addEventListener('click', async () => {
  await navigator.clipboard.writeText(document.getElementById('private-link').textContent);
  copyButton.textContent = copyButton.dataset.copied;
});
document.getElementById('withdrawal')?.addEventListener('submit', () => {
  withStorage((storage) => {
    for (const [key, value] of Object.entries(storage)) {
      if (key.endsWith(location.pathname) || value === location.pathname) storage.removeItem(key);
    }
  });
});
`;

/** Returns the script for the parts that a page has. A page without a form needs `renderUnsentText`. */
export function getGuestScript(parts: { hasForm: boolean; hasPrivateLink: boolean }): string {
  const formScript = parts.hasForm
    ? DRAFT_SCRIPT + PHOTO_SCRIPT + SUBMIT_SCRIPT
    : UNSENT_TEXT_SCRIPT;
  return STORAGE_SCRIPT + formScript + (parts.hasPrivateLink ? PRIVATE_LINK_SCRIPT : '');
}
