import { SIGN_IN_CODE_VALIDITY_MINUTES } from '@inkfold/core/contracts/auth';
import type { Language } from '@inkfold/core/primitives';

import type { Mail } from '../services/FunctionServices';
import { escapeHtml } from '../shared/escapeHtml';

const TEXTS = {
  en: {
    getSubject: (code: string) => `${code} is your Inkfold sign-in code`,
    tagline: 'The newspaper you write together',
    heading: 'Your sign-in code',
    instruction: 'Enter this code in the Inkfold app:',
    validity: `It works once, within ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes. Please don’t share it with anyone.`,
    notice:
      'Didn’t ask for a code? Then you can ignore this email. Nobody can sign in without the code.',
  },
  de: {
    getSubject: (code: string) => `${code} ist dein Anmeldecode für Inkfold`,
    tagline: 'Die Zeitung, die ihr gemeinsam schreibt',
    heading: 'Dein Anmeldecode',
    instruction: 'Gib diesen Code in der Inkfold-App ein:',
    validity: `Er ist ${SIGN_IN_CODE_VALIDITY_MINUTES} Minuten lang gültig und funktioniert nur einmal. Bitte gib ihn an niemanden weiter.`,
    notice:
      'Du hast keinen Code angefordert? Dann kannst du diese E-Mail ignorieren. Ohne den Code kann sich niemand anmelden.',
  },
} satisfies Record<Language, unknown>;

const SERIF = "font-family:Georgia,'Times New Roman',serif";
const SANS = "font-family:-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

/** Mail clients need tables and inline styles. The markup references no remote resource. */
function renderHtml(code: string, language: Language): string {
  const texts = TEXTS[language];
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(texts.heading)}</title>
</head>
<body style="margin:0;background:#F6F7F9">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0"><tr><td align="center" style="padding:24px 12px">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;text-align:center">
<tr><td style="padding:28px 24px 24px;background:#032557;border-radius:16px 16px 0 0;border-bottom:4px solid #FA7C05">
<div style="${SERIF};font-size:34px;font-weight:bold;color:#FFFFFF">Inkfold</div>
<div style="${SERIF};font-size:15px;font-style:italic;color:#A9C4F5;padding-top:4px">${escapeHtml(texts.tagline)}</div>
</td></tr>
<tr><td style="padding:32px 24px;background:#FBF7EE;border:1px solid #E5E7EB;border-top:0;border-radius:0 0 16px 16px;color:#1C1A17">
<h1 style="margin:0 0 8px;${SERIF};font-size:26px">${escapeHtml(texts.heading)}</h1>
<p style="margin:0 0 24px;${SANS};font-size:17px;line-height:1.5">${escapeHtml(texts.instruction)}</p>
<div style="padding:16px 0 16px 8px;border-top:4px double #1C1A17;border-bottom:1px solid #1C1A17;${SANS};font-size:40px;font-weight:bold;letter-spacing:8px;color:#032557">${escapeHtml(code)}</div>
<p style="margin:24px 0 0;${SANS};font-size:16px;line-height:1.5">${escapeHtml(texts.validity)}</p>
</td></tr>
<tr><td style="padding:20px 24px;${SANS};font-size:14px;line-height:1.5;color:#5B6472">${escapeHtml(texts.notice)}</td></tr>
</table>
</td></tr></table>
</body>
</html>`;
}

export function renderSignInMail(email: string, code: string, language: Language): Mail {
  const { getSubject, instruction, validity, notice, tagline } = TEXTS[language];
  return {
    to: email,
    subject: getSubject(code),
    text: [instruction, code, validity, notice, `Inkfold\n${tagline}\n`].join('\n\n'),
    html: renderHtml(code, language),
  };
}
