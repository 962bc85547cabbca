import type { Language } from '@inkfold/core/primitives';

const ENGLISH_TEXTS = {
  kicker: 'Your invitation',
  headline: 'Stop the press: you’re invited',
  lead: 'Someone would like you to be part of their private newspaper.',
  paperLead: 'A private newspaper that its readers write together.',
  formatPaperTitle: (name: string) => `You’re invited to ${name}`,
  appHeading: 'Prefer the app?',
  expiredHeadline: 'This link no longer works',
  expiredLead: 'It has expired, or has been replaced or withdrawn. Please ask for a new one.',
  codeLabel: 'Your code',
  copy: 'Copy code',
  copied: 'Copied',
  open: 'Open in Inkfold',
  installHeading: 'New to Inkfold?',
  installStep: 'Get the free app:',
  returnStep: 'Then tap the invitation link again, or choose “Join with code” in the app.',
  invalidKicker: 'Correction',
  invalidHeadline: 'This link is missing something',
  invalidLead: 'Ask for the invitation again, or type its eight-character code into the app.',
};

export type LandingPageTexts = typeof ENGLISH_TEXTS;

export const LANDING_PAGE_TEXTS: Record<Language, LandingPageTexts> = {
  en: ENGLISH_TEXTS,
  de: {
    kicker: 'Deine Einladung',
    headline: 'Extrablatt: Du\u00a0bist eingeladen',
    lead: 'Jemand hätte dich gern bei einer privaten Zeitung dabei.',
    paperLead: 'Eine private Zeitung, an der alle mitschreiben.',
    formatPaperTitle: (name) => `Deine Einladung: ${name}`,
    appHeading: 'Lieber in der App?',
    expiredHeadline: 'Dieser Link gilt nicht mehr',
    expiredLead:
      'Er ist abgelaufen oder wurde ersetzt oder zurückgezogen. Bitte frag nach einem neuen.',
    codeLabel: 'Dein Code',
    copy: 'Code kopieren',
    copied: 'Kopiert',
    open: 'In Inkfold öffnen',
    installHeading: 'Neu bei Inkfold?',
    installStep: 'Hol dir die kostenlose App:',
    returnStep: 'Tippe danach noch einmal auf den Link oder wähle in der App „Mit Code beitreten“.',
    invalidKicker: 'Berichtigung',
    invalidHeadline: 'Diesem Link fehlt etwas',
    invalidLead:
      'Lass dir die Einladung noch einmal schicken oder gib den achtstelligen Code in der App ein.',
  },
};
