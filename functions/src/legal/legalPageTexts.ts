import { SIGN_IN_CODE_VALIDITY_MINUTES } from '@inkfold/core/contracts/auth';
import type { Language } from '@inkfold/core/primitives';

const ENGLISH_TEXTS = {
  languageName: 'English',
  deletionTitle: 'Delete account',
  addressHeadline: 'Delete your Inkfold account',
  emailLabel: 'The email address you sign in with',
  sendCode: 'Send me a code',
  lostMailbox:
    'Lost that mailbox? If you are still signed in, delete the account in the app’s Settings.',
  codeHeadline: 'Check your email',
  formatCodeLead: (email: string) =>
    `Enter the six-digit code we sent to ${email}. It is valid for ${SIGN_IN_CODE_VALIDITY_MINUTES} minutes.`,
  codeLabel: 'Your code',
  subscriberLabel: 'If you pay for a plan:',
  restart: 'Ask for a new code',
  deletedHeadline: 'Your account has been deleted',
  deletedLead:
    'Your contributions are now being removed from every paper. Thank you for writing with us.',
  missingHeadline: 'No account has this address',
  missingLead: 'It may have been deleted already, or you sign in with another address.',
  errors: {
    emailInvalid: 'Enter your email address, like name@example.com.',
    codeInvalid: 'The code has six digits.',
    signInCodeWrong: 'That code isn’t right. Check the latest email.',
    signInCodeExpired: 'That code has expired or has been used. Ask for a new one.',
    signInAttemptsExceeded: 'Too many wrong codes. Ask for a new one.',
    signInResendTooSoon: 'We had only just sent a code. Enter that one, or ask again in a minute.',
    signInDailyLimit: 'There have been too many tries for this address today. Try again tomorrow.',
    signInUnavailable: 'Codes aren’t working right now. Please try again later.',
    rateLimited: 'Too many attempts. Please wait a while and try again.',
    mailDeliveryFailed: 'We couldn’t send the email. Check the address and try again.',
  },
};

export type DeletionPageError = keyof typeof ENGLISH_TEXTS.errors;

/** What the pages say besides the texts that they share with the app. */
export const LEGAL_PAGE_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  de: {
    languageName: 'Deutsch',
    deletionTitle: 'Konto löschen',
    addressHeadline: 'Dein Inkfold-Konto löschen',
    emailLabel: 'Die E-Mail-Adresse deiner Anmeldung',
    sendCode: 'Code schicken',
    lostMailbox:
      'Das Postfach gibt es nicht mehr? Bist du noch angemeldet, lösche das Konto in den Optionen der App.',
    codeHeadline: 'Schau in dein Postfach',
    formatCodeLead: (email) =>
      `Gib den sechsstelligen Code ein, den wir an ${email} geschickt haben. Er gilt ${SIGN_IN_CODE_VALIDITY_MINUTES} Minuten.`,
    codeLabel: 'Dein Code',
    subscriberLabel: 'Falls du einen Tarif bezahlst:',
    restart: 'Neuen Code anfordern',
    deletedHeadline: 'Dein Konto wurde gelöscht',
    deletedLead:
      'Deine Beiträge werden jetzt aus allen Zeitungen entfernt. Danke, dass du mitgeschrieben hast.',
    missingHeadline: 'Zu dieser Adresse gibt es kein Konto',
    missingLead:
      'Vielleicht ist es schon gelöscht, oder du meldest dich mit einer anderen Adresse an.',
    errors: {
      emailInvalid: 'Gib deine E-Mail-Adresse ein, etwa name@beispiel.de.',
      codeInvalid: 'Der Code hat sechs Ziffern.',
      signInCodeWrong: 'Der Code stimmt nicht. Schau in die neueste E-Mail.',
      signInCodeExpired: 'Der Code ist abgelaufen oder schon benutzt. Fordere einen neuen an.',
      signInAttemptsExceeded: 'Zu viele falsche Codes. Fordere einen neuen an.',
      signInResendTooSoon:
        'Wir haben gerade erst einen Code geschickt. Gib ihn ein oder fordere in einer Minute einen neuen an.',
      signInDailyLimit:
        'Für diese Adresse gab es heute zu viele Versuche. Probiere es morgen wieder.',
      signInUnavailable: 'Codes funktionieren gerade nicht. Bitte versuche es später noch einmal.',
      rateLimited: 'Zu viele Versuche. Bitte warte eine Weile.',
      mailDeliveryFailed:
        'Wir konnten die E-Mail nicht senden. Prüfe die Adresse und versuche es noch einmal.',
    },
  },
};
