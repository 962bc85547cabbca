import { SIGN_IN_CODE_VALIDITY_MINUTES } from '@inkfold/core/contracts/auth';
import type { Language } from '@inkfold/core/primitives';

import { renderMail } from '../mail/renderMail';
import type { Mail } from '../services/FunctionServices';
import type { CodeScope } from './codeState';

const TEXTS = {
  en: {
    tagline: 'The newspaper you write together',
    validity: `It works once, within ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes. Please don’t share it with anyone.`,
    unrequested: 'Didn’t ask for a code? Then you can ignore this email.',
    signIn: {
      subject: 'is your Inkfold sign-in code',
      headline: 'Your sign-in code',
      instruction: 'Enter this code in the Inkfold app.',
      assurance: 'Nobody can sign in without the code.',
    },
    emailChange: {
      subject: 'confirms your new address for Inkfold',
      headline: 'Confirm your new address',
      instruction: 'Enter this code in the Inkfold app to sign in with this address from now on.',
      assurance: 'Nobody can use your address without the code.',
    },
    accountDeletion: {
      subject: 'is the code to delete your Inkfold account',
      headline: 'Delete your account?',
      instruction:
        'If this address has an Inkfold account, entering this code on our website deletes it for good.',
      assurance: 'Nothing is deleted without the code.',
    },
  },
  de: {
    tagline: 'Die Zeitung, die ihr gemeinsam schreibt',
    validity: `Er ist ${SIGN_IN_CODE_VALIDITY_MINUTES} Minuten lang gültig und funktioniert nur einmal. Bitte gib ihn an niemanden weiter.`,
    unrequested: 'Du hast keinen Code angefordert? Dann kannst du diese E-Mail ignorieren.',
    signIn: {
      subject: 'ist dein Anmeldecode für Inkfold',
      headline: 'Dein Anmeldecode',
      instruction: 'Gib diesen Code in der Inkfold-App ein.',
      assurance: 'Ohne den Code kann sich niemand anmelden.',
    },
    emailChange: {
      subject: 'bestätigt deine neue Adresse für Inkfold',
      headline: 'Bestätige deine neue Adresse',
      instruction:
        'Gib diesen Code in der Inkfold-App ein, um dich künftig mit dieser Adresse anzumelden.',
      assurance: 'Ohne den Code kann niemand deine Adresse verwenden.',
    },
    accountDeletion: {
      subject: 'ist der Code zum Löschen deines Inkfold-Kontos',
      headline: 'Konto löschen?',
      instruction:
        'Gibt es zu dieser Adresse ein Inkfold-Konto, löschst du es mit diesem Code auf unserer Website endgültig.',
      assurance: 'Ohne den Code wird nichts gelöscht.',
    },
  },
} satisfies Record<Language, unknown>;

export function renderCodeMail(
  { purpose, email }: CodeScope,
  code: string,
  language: Language,
): Mail {
  const { tagline, validity, unrequested } = TEXTS[language];
  const { subject, headline, instruction, assurance } = TEXTS[language][purpose];
  return renderMail(email, {
    language,
    subject: `${code} ${subject}`,
    masthead: 'Inkfold',
    dateline: tagline,
    headline,
    paragraphs: [`${instruction} ${validity}`],
    code,
    footnote: `${unrequested} ${assurance}`,
  });
}
