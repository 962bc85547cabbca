import { renderCodeMail } from './renderCodeMail';

const SCOPE = { purpose: 'signIn', email: 'anna@example.com' };

it.each(['en', 'de'])('puts the code in the subject and both bodies in %s', (language) => {
  const { subject, text, html } = renderCodeMail(SCOPE, '012345', language);

  expect([subject, text, html]).toEqual(Array(3).fill(expect.stringContaining('012345')));
});

it('references no remote resource', () => {
  const { html } = renderCodeMail(SCOPE, '012345', 'en');

  expect(html).not.toMatch(/https?:|src=|href=|url\(/);
});
