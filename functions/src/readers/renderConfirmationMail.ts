import { READER_CONFIRMATION_DAYS } from '@inkfold/core/contracts/emailReaders';
import type { Language } from '@inkfold/core/primitives';

import type { ReaderRecord } from '../database/serverDocuments';
import { renderMail } from '../mail/renderMail';
import type { Mail } from '../services/FunctionServices';
import type { CircleAccess } from '../shared/access';

const TEXTS = {
  en: {
    getSubject: (title: string) => `Would you like to get “${title}” by email?`,
    dateline: 'A private newspaper',
    headline: 'May we deliver it to you?',
    getGreeting: (name: string) => `Hello ${name},`,
    getRequest: (sender: string) => `${sender} would like you to get this paper.`,
    ownRequest: 'This paper has been ordered for you in the Inkfold app.',
    intervals: { 1: 'once a week', 2: 'every two weeks', 4: 'every four weeks' },
    getOffer: (interval: string) =>
      `It comes ${interval}, as a PDF to read or print. It is free, and you need no app and no account.`,
    button: 'Go to confirmation',
    footnote: `No issue is sent unless you confirm. Without an answer, we delete your address after ${READER_CONFIRMATION_DAYS} days. Sent with Inkfold: no ads, no tracking.`,
    decline: 'No, and don’t ask again',
  },
  de: {
    getSubject: (title: string) => `Möchtest du „${title}“ per E-Mail bekommen?`,
    dateline: 'Eine private Zeitung',
    headline: 'Dürfen wir sie dir zustellen?',
    getGreeting: (name: string) => `Hallo ${name},`,
    getRequest: (sender: string) => `${sender} möchte dir diese Zeitung schicken.`,
    ownRequest: 'diese Zeitung wurde in der Inkfold-App für dich bestellt.',
    intervals: { 1: 'einmal pro Woche', 2: 'alle zwei Wochen', 4: 'alle vier Wochen' },
    getOffer: (interval: string) =>
      `Sie kommt ${interval} als PDF zum Lesen oder Ausdrucken. Sie kostet nichts, und du brauchst weder App noch Konto.`,
    button: 'Zur Bestätigung',
    footnote: `Ohne deine Bestätigung verschicken wir keine Ausgabe. Antwortest du nicht, löschen wir deine Adresse nach ${READER_CONFIRMATION_DAYS} Tagen. Verschickt mit Inkfold: keine Werbung, kein Tracking.`,
    decline: 'Nein, bitte nicht mehr fragen',
  },
} satisfies Record<Language, unknown>;

interface ConfirmationMailInput extends CircleAccess {
  reader: ReaderRecord;
  pageUrl: string;
  unsubscribeUrl: string;
}

/** It holds nothing from an issue, because the address may be a stranger's. */
export function renderConfirmationMail(input: ConfirmationMailInput): Mail {
  const { circle, membership, reader } = input;
  const texts = TEXTS[circle.language];
  const request = reader.isOwnCopy ? texts.ownRequest : texts.getRequest(membership.displayName);
  const offer = texts.getOffer(texts.intervals[circle.intervalWeekCount]);
  return renderMail(reader.email, {
    language: circle.language,
    subject: texts.getSubject(circle.name),
    masthead: circle.name,
    dateline: texts.dateline,
    headline: texts.headline,
    paragraphs: [texts.getGreeting(reader.name), `${request} ${offer}`],
    button: { label: texts.button, url: input.pageUrl },
    footnote: texts.footnote,
    unsubscribeLink: { label: texts.decline, url: input.unsubscribeUrl },
  });
}
