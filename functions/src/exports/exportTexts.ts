import type { EventKind } from '@inkfold/core/documents/event';
import type { Role } from '@inkfold/core/documents/membership';
import { createCountFormat } from '@inkfold/core/paperText/formats';
import type { Language } from '@inkfold/core/primitives';

const ENGLISH = {
  accountTitle: 'Inkfold my data',
  files: { start: 'Start here.html', data: 'data.json', photos: 'Photos', issues: 'Issues' },
  unpackHint:
    'Photos or links not working? Unpack the whole ZIP file first, then open this page again.',
  profile: 'Your profile',
  name: 'Name',
  birthday: 'Birthday',
  createdAt: 'With Inkfold since',
  papers: 'Your papers',
  noPapers: 'You haven’t contributed to a paper yet.',
  nothingWritten: 'You haven’t written anything for this paper yet.',
  formerMember: 'You are no longer a member',
  roles: {
    editor: 'Editor',
    coEditor: 'Co-editor',
    member: 'Member',
    guest: 'Guest',
    honoree: 'Guest of honour',
  } satisfies Record<Role, string>,
  dateKinds: {
    event: '',
    holiday: 'Holiday',
    anniversary: 'Anniversary',
    workAnniversary: 'Work anniversary',
    birthday: 'Birthday',
  } satisfies Record<EventKind, string>,
  posts: 'Posts',
  letters: 'Letters',
  answers: 'Answers',
  questions: 'Questions you asked',
  votes: 'Votes',
  dates: 'Dates you entered',
  otherPhotos: 'Other pictures',
  portrait: 'Portrait',
  draft: 'Draft',
  unprinted: 'Not printed',
  openPdf: 'Read the PDF',
  issuesIntro: 'Every issue is a PDF in the folder “Issues”.',
  editionIntro: 'The special edition is a PDF in the folder “Issues”.',
  photosIntro: 'The photos are in the folder “Photos”.',
  dataIntro:
    'The file “data.json” holds your data in full, in a form that other programs can read.',
  expiredPhotos:
    'The photos of older issues aren’t included, because the paper no longer showed them. Everyone finds their own under “Download my data” in Inkfold.',
  expiredEditionPhotos:
    'The photos aren’t included, because the edition no longer showed them. Everyone finds their own under “Download my data” in Inkfold.',
  formatAccountHeading: (name: string) => (name ? `Written by ${name}` : 'Your data'),
  formatSavedOn: (date: string) => `Saved from Inkfold on ${date}`,
  formatMembership: (role: string, name: string, date: string) =>
    `${role}, as ${name}. Joined on ${date}`,
  formatRepetition: (date: string) => `Every week until ${date}`,
  formatPostCount: createCountFormat('post', 'posts'),
  formatPhotoCount: createCountFormat('photo', 'photos'),
  formatIssueCount: createCountFormat('issue', 'issues'),
};

export type ExportText = typeof ENGLISH;

const GERMAN: ExportText = {
  accountTitle: 'Inkfold meine Daten',
  files: { start: 'Hier anfangen.html', data: 'data.json', photos: 'Fotos', issues: 'Ausgaben' },
  unpackHint:
    'Fehlen Fotos, oder geht ein Link nicht? Entpacke zuerst die ganze ZIP-Datei und öffne diese Seite dann neu.',
  profile: 'Dein Profil',
  name: 'Name',
  birthday: 'Geburtstag',
  createdAt: 'Bei Inkfold seit',
  papers: 'Deine Zeitungen',
  noPapers: 'Du hast noch zu keiner Zeitung beigetragen.',
  nothingWritten: 'Du hast für diese Zeitung noch nichts geschrieben.',
  formerMember: 'Du bist kein Mitglied mehr',
  roles: {
    editor: 'Redaktionsleitung',
    coEditor: 'Stellvertretung',
    member: 'Mitglied',
    guest: 'Gast',
    honoree: 'Ehrengast',
  },
  dateKinds: {
    event: '',
    holiday: 'Feiertag',
    anniversary: 'Jahrestag',
    workAnniversary: 'Dienstjubiläum',
    birthday: 'Geburtstag',
  },
  posts: 'Beiträge',
  letters: 'Leserbriefe',
  answers: 'Antworten',
  questions: 'Deine Fragen',
  votes: 'Abstimmungen',
  dates: 'Deine Termine',
  otherPhotos: 'Weitere Bilder',
  portrait: 'Porträt',
  draft: 'Entwurf',
  unprinted: 'Nicht gedruckt',
  openPdf: 'PDF lesen',
  issuesIntro: 'Jede Ausgabe liegt als PDF im Ordner „Ausgaben“.',
  editionIntro: 'Die Sonderausgabe liegt als PDF im Ordner „Ausgaben“.',
  photosIntro: 'Die Fotos liegen im Ordner „Fotos“.',
  dataIntro: 'Die Datei „data.json“ enthält deine Daten vollständig, lesbar für andere Programme.',
  expiredPhotos:
    'Die Fotos älterer Ausgaben fehlen, weil die Zeitung sie nicht mehr gezeigt hat. Die eigenen finden alle in Inkfold unter „Meine Daten herunterladen“.',
  expiredEditionPhotos:
    'Die Fotos fehlen, weil die Sonderausgabe sie nicht mehr gezeigt hat. Die eigenen finden alle in Inkfold unter „Meine Daten herunterladen“.',
  formatAccountHeading: (name) => (name ? `Geschrieben von ${name}` : 'Deine Daten'),
  formatSavedOn: (date) => `Am ${date} aus Inkfold gesichert`,
  formatMembership: (role, name, date) => `${role}, als ${name}. Dabei seit dem ${date}`,
  formatRepetition: (date) => `Jede Woche bis ${date}`,
  formatPostCount: createCountFormat('Beitrag', 'Beiträge'),
  formatPhotoCount: createCountFormat('Foto', 'Fotos'),
  formatIssueCount: createCountFormat('Ausgabe', 'Ausgaben'),
};

export const EXPORT_TEXTS: Record<Language, ExportText> = { en: ENGLISH, de: GERMAN };
