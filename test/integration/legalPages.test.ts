import { LEGAL_TEXTS } from '@inkfold/core/legal/legalTexts';

import { getPageUrl } from '../support/browserGuests';
import { createTestBackend } from '../support/createTestBackend';
import { servePages } from '../support/servePages';
import { getWrongCode, readLatestCode, requestSignInCode, signIn } from '../support/signIn';

const EMAIL = 'anna@example.com';

let backend, server;
beforeEach(async () => {
  backend = await createTestBackend();
  server = await servePages(backend);
});
afterEach(() => server.close());

async function readPage(path, options) {
  return (await fetch(getPageUrl(backend, path), options)).text();
}

function postForm(path, fields) {
  return readPage(path, { method: 'POST', body: new URLSearchParams(fields) });
}

describe.each(['privacy', 'terms'])('/%s', (name) => {
  it.each(['en', 'de'])('has each paragraph of the app’s text in %s', async (language) => {
    const page = await readPage(`/${name}`, { headers: { 'Accept-Language': language } });

    const topics = Object.values(LEGAL_TEXTS[language][name].topics);
    const paragraphs = topics.flatMap(({ text }) => text.split('\n\n'));
    expect(paragraphs.filter((paragraph) => !page.includes(paragraph))).toEqual([]);
  });

  it('names the operator', async () => {
    expect(await readPage(`/${name}`)).toContain('Example Press GmbH');
  });

  it('prefers the lang parameter to the browser’s language', async () => {
    expect(await readPage(`/${name}?lang=de`)).toContain('<html lang="de">');
  });
});

describe('/delete-account', () => {
  let userId;
  beforeEach(async () => {
    userId = await signIn(backend, EMAIL);
  });

  async function requestCode(email = EMAIL) {
    await postForm('/delete-account', { email });
    return readLatestCode(backend);
  }

  function confirmDeletion(code, fields = {}) {
    return postForm('/delete-account/confirm', { email: EMAIL, code, ...fields });
  }

  async function hasUser() {
    return (await backend.services.db.users.doc(userId).get()).exists;
  }

  it('deletes the account for an untidy address and code', async () => {
    const code = await requestCode(' Anna <ANNA@example.com> ');

    const page = await confirmDeletion(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(page).toContain('Your account has been deleted');
    expect(await hasUser()).toBe(false);
  });

  it.each([
    [{ keepsEvents: 'on' }, true],
    [{}, false],
  ])('passes the fields %j on as keepsEvents %s', async (fields, keepsEvents) => {
    await confirmDeletion(await requestCode(), fields);

    const deletion = await backend.services.db.accountDeletions.doc(userId).get();
    expect(deletion.data()).toMatchObject({ keepsEvents });
  });

  it('keeps the account for a wrong code', async () => {
    const page = await confirmDeletion(getWrongCode(await requestCode()));

    expect(page).toContain('That code isn’t right.');
    expect(await hasUser()).toBe(true);
  });

  it('keeps the account for a sign-in code', async () => {
    backend.now += 60_000;

    await confirmDeletion(await requestSignInCode(backend, EMAIL));

    expect(await hasUser()).toBe(true);
  });

  it('answers a request alike, whether or not the address has an account', async () => {
    const annaPage = await postForm('/delete-account', { email: EMAIL });
    const benPage = await postForm('/delete-account', { email: 'ben@example.com' });

    expect(benPage.replaceAll('ben@', 'anna@')).toBe(annaPage);
  });

  it('says that an address has no account for the right code', async () => {
    const email = 'ben@example.com';

    const page = await confirmDeletion(await requestCode(email), { email });

    expect(page).toContain('No account has this address');
  });

  it('offers the code field when a request is too soon', async () => {
    await requestCode();

    expect(await postForm('/delete-account', { email: EMAIL })).toContain('name="code"');
  });

  it('keeps a malformed address in its field, as text', async () => {
    const page = await postForm('/delete-account', { email: '"><b>' });

    expect(page).toContain('value="&#34;&#62;&#60;b&#62;"');
  });
});
