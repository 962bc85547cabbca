import { readFileSync } from 'node:fs';
import path from 'node:path';

import { declaredParams } from 'firebase-functions/params';

import { PRODUCTION_SETTINGS } from '../../test/support/productionSettings';
import { readSetting, readSettings, SECRETS } from './settings';

const NAMES = Object.keys(PRODUCTION_SETTINGS);

beforeEach(() => {
  Object.assign(process.env, PRODUCTION_SETTINGS);
});

it('normalizes LINK_ORIGIN', () => {
  expect(readSetting('LINK_ORIGIN')).toBe('https://inkfold.example');
});

it('splits APPLE_ROOT_CERTIFICATES into a list', () => {
  expect(readSetting('APPLE_ROOT_CERTIFICATES')).toEqual(['AAAA', 'BBBB']);
});

it.each([
  ['', []],
  ['Review@Example.com, ben@example.com', ['review@example.com', 'ben@example.com']],
])('reads SANDBOX_TESTER_EMAILS %j as %j', (value, expectedEmails) => {
  process.env.SANDBOX_TESTER_EMAILS = value;

  expect(readSetting('SANDBOX_TESTER_EMAILS')).toEqual(expectedEmails);
});

it('names each missing setting of a group', () => {
  Object.assign(process.env, { SMTP_URL: '', MAIL_FROM: '' });

  expect(() => readSettings('SMTP_URL', 'MAIL_FROM')).toThrow(
    'SMTP_URL is missing; MAIL_FROM is missing',
  );
});

it.each(NAMES.filter((name) => name !== 'SANDBOX_TESTER_EMAILS'))(
  'names %s when it is missing',
  (name) => {
    process.env[name] = '';

    expect(() => readSetting(name)).toThrow(`${name} is missing`);
  },
);

it('rejects an SMTP_URL without TLS and does not quote it', () => {
  process.env.SMTP_URL = 'smtp://user:password@127.0.0.1';

  expect(() => readSetting('SMTP_URL')).toThrow(
    new Error(
      'Invalid settings: SMTP_URL is invalid (expected smtps://, or smtp:// with ?requireTLS=true)',
    ),
  );
});

it('lists every setting that is not a secret in .env.example', () => {
  const example = readFileSync(path.join(__dirname, '../.env.example'), 'utf8');

  const names = [...example.match(/^\w+(?==)/gm), ...SECRETS.map(({ name }) => name)];

  expect(names.sort()).toEqual(declaredParams.map(({ name }) => name).sort());
});
