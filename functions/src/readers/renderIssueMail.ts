import type { Cover } from '@inkfold/core/documents/issue';
import { listStories, type IssueContent } from '@inkfold/core/issue/IssueContent';
import type { Language } from '@inkfold/core/primitives';
import { uniq } from 'es-toolkit';

import type { ReaderRecord } from '../database/serverDocuments';
import { renderMail } from '../mail/renderMail';
import type { Mail, MailAttachment } from '../services/FunctionServices';

export const ISSUE_LINK_VALIDITY_DAYS = 30;

const MAX_AUTHOR_COUNT = 6;
const COVER_CID = 'cover@inkfold';

const TEXTS = {
  en: {
    locale: 'en-GB',
    getNumber: (number: number) => `No. ${number}`,
    plainHeadline: 'The new issue',
    getByline: (names: string) => `With stories by ${names}`,
    others: 'others',
    getGreeting: (name: string) => `Hello ${name},`,
    attached: 'The new issue is attached as a PDF, to read or print.',
    linked: `The new issue is too large to attach. The link below opens it for ${ISSUE_LINK_VALIDITY_DAYS} days.`,
    closings: {
      regular: 'Enjoy your paper!',
      quiet: '',
      serious: 'It has serious news, so you may want to read it in a quiet moment.',
    },
    open: 'Open the issue',
    footnote:
      'You get this paper because you confirmed your address. A reply to this email doesn’t reach its writers. Sent with Inkfold: no ads, no tracking.',
    unsubscribe: 'Unsubscribe',
  },
  de: {
    locale: 'de-DE',
    getNumber: (number: number) => `Nr. ${number}`,
    plainHeadline: 'Die neue Ausgabe',
    getByline: (names: string) => `Mit Beiträgen von ${names}`,
    others: 'anderen',
    getGreeting: (name: string) => `Hallo ${name},`,
    attached: 'die neue Ausgabe findest du im Anhang, als PDF zum Lesen oder Ausdrucken.',
    linked: `die neue Ausgabe ist zu groß für einen Anhang. Der Link unten öffnet sie ${ISSUE_LINK_VALIDITY_DAYS} Tage lang.`,
    closings: {
      regular: 'Viel Freude beim Lesen!',
      quiet: '',
      serious: 'Sie enthält eine ernste Nachricht. Lies sie am besten in einem ruhigen Moment.',
    },
    open: 'Ausgabe öffnen',
    footnote:
      'Du bekommst diese Zeitung, weil du deine Adresse bestätigt hast. Eine Antwort auf diese E-Mail erreicht die Schreibenden nicht. Verschickt mit Inkfold: keine Werbung, kein Tracking.',
    unsubscribe: 'Abbestellen',
  },
} satisfies Record<Language, unknown>;

interface IssueMailInput {
  reader: Pick<ReaderRecord, 'name' | 'email'>;
  content: IssueContent;
  cover: Cover;
  coverPhoto: Buffer | null;
  issueNumber: number;
  pdf: { url: string } | { content: Buffer; filename: string };
  unsubscribeUrl: string;
}

function getByline(content: IssueContent): string | undefined {
  const texts = TEXTS[content.language];
  const stories = listStories(content).filter(({ isRemoved }) => !isRemoved);
  const names = uniq(stories.map(({ authorName }) => authorName));
  if (names.length === 0) return undefined;
  const listedNames =
    names.length > MAX_AUTHOR_COUNT ? [...names.slice(0, MAX_AUTHOR_COUNT), texts.others] : names;
  return texts.getByline(new Intl.ListFormat(texts.locale).format(listedNames));
}

/** With sensitive news it shows neither headline nor photo, so that no inbox preview breaks the news. */
export function renderIssueMail(input: IssueMailInput): Mail {
  const { reader, content, cover, pdf } = input;
  const texts = TEXTS[cover.language];
  const isRegular = cover.tone === 'regular';
  const coverPhoto = isRegular ? input.coverPhoto : null;
  const number = texts.getNumber(input.issueNumber);
  const date = new Date(cover.date).toLocaleDateString(texts.locale, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });

  const attachments: MailAttachment[] = [];
  if ('content' in pdf) attachments.push({ ...pdf, contentType: 'application/pdf' });
  if (coverPhoto) {
    const contentType = 'image/jpeg';
    attachments.push({ filename: 'cover.jpg', contentType, content: coverPhoto, cid: COVER_CID });
  }
  const mail = renderMail(reader.email, {
    language: cover.language,
    subject: `${cover.title}, ${number}`,
    masthead: cover.title,
    dateline: `${number} · ${date}`,
    headline: (isRegular ? cover.headline : null) ?? texts.plainHeadline,
    photoCid: coverPhoto ? COVER_CID : undefined,
    byline: getByline(content),
    paragraphs: [
      texts.getGreeting(reader.name),
      `${'url' in pdf ? texts.linked : texts.attached} ${texts.closings[cover.tone]}`.trim(),
    ],
    button: 'url' in pdf ? { label: texts.open, url: pdf.url } : undefined,
    footnote: texts.footnote,
    unsubscribeLink: { label: texts.unsubscribe, url: input.unsubscribeUrl },
  });
  return { ...mail, attachments };
}
