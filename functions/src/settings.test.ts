import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PRODUCTION_SETTINGS } from '../../test/support/productionSettings';
import { readSettings, SECRETS } from './settings';

beforeEach(() => {
  Object.assign(process.env, PRODUCTION_SETTINGS);
});

it('normalizes LINK_ORIGIN', () => {
  expect(readSettings().LINK_ORIGIN).toBe('https://inkfold.example');
});

it('splits APPLE_ROOT_CERTIFICATES into a list', () => {
  expect(readSettings().APPLE_ROOT_CERTIFICATES).toEqual(['AAAA', 'BBBB']);
});

it.each(Object.keys(PRODUCTION_SETTINGS))('names %s when it is missing', (name) => {
  process.env[name] = '';

  expect(readSettings).toThrow(`${name} is missing`);
});

it('rejects an SMTP_URL without TLS and does not quote it', () => {
  process.env.SMTP_URL = 'smtp://user:password@127.0.0.1';

  expect(readSettings).toThrow(
    new Error(
      'Invalid settings: SMTP_URL is invalid (expected smtps://, or smtp:// with ?requireTLS=true)',
    ),
  );
});

it('lists every setting that is not a secret in .env.example', () => {
  const example = readFileSync(path.join(__dirname, '../.env.example'), 'utf8');

  const names = [...example.match(/^\w+(?==)/gm), ...SECRETS.map(({ name }) => name)];

  expect(names).toEqual(Object.keys(readSettings()));
});
