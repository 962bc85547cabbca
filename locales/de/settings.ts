import { GERMAN_DELETION } from '@inkfold/core/legal/de/deletion';

import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  sections: {
    profile: 'Über dich',
    notifications: 'Mitteilungen',
    display: 'Darstellung',
    about: 'Inkfold',
    account: 'Konto',
  },
  name: {
    title: 'Name',
    hint: 'Er steht unter deinen Beiträgen, außer du hast für eine Zeitung einen anderen gewählt.',
  },
  birthday: {
    title: 'Geburtstag',
    hint: 'In der Zeitung steht nur der Tag, nie dein Alter.',
    remove: 'Geburtstag entfernen',
  },
  notifications: {
    requestable: 'Inkfold darf dir noch keine Mitteilungen schicken.',
    blocked: 'Mitteilungen von Inkfold sind auf diesem Handy ausgeschaltet.',
    allow: 'Mitteilungen erlauben',
    openSettings: 'Handy-Einstellungen öffnen',
    issuePublished: { title: 'Neue Ausgaben', hint: 'Wenn eine Zeitung erscheint' },
    reminder: {
      title: 'Erinnerungen',
      hint: 'Wenn vor Redaktionsschluss dein Beitrag fehlt oder sich der Termin ändert',
    },
    report: { title: 'Meldungen', hint: 'Für die Leitung: wenn etwas gemeldet wird' },
    joinRefused: {
      title: 'Zeitung ist voll',
      hint: 'Für die Leitung: wenn jemand nicht beitreten kann',
    },
    plan: { title: 'Tarifänderungen', hint: 'Wenn ein Tarif endet oder doppelt bezahlt wird' },
  },
  appearance: { system: 'Automatisch', light: 'Hell', dark: 'Dunkel' },
  language: { title: 'Sprache der App', system: 'Wie auf dem Handy' },
  plans: { title: 'Tarife', hint: 'Für „{{name}}“' },
  rate: 'Inkfold bewerten',
  version: 'Inkfold {{version}}',
  email: {
    title: 'E-Mail-Adresse',
    currentHint: 'Mit dieser Adresse meldest du dich an.',
    unknown: 'Auf diesem Handy nicht gespeichert',
    unknownHint:
      'Gib unten deine jetzige Adresse ein, um sie hier zu sehen, oder eine neue, um zu wechseln.',
    label: 'Neue Adresse',
    explanation:
      'Wir schicken einen Code an die neue Adresse; dein altes Postfach brauchst du nicht. Deine Zeitungen und Käufe bleiben dir. Die alte Adresse öffnet dieses Konto danach nicht mehr.',
    takenHint:
      'Nimm eine andere Adresse. Oder lösche das andere Konto auf unserer Website, falls du es nicht brauchst, und komm dann hierher zurück. Bleib so lange auf diesem Handy angemeldet.',
    deleteOther: 'Das andere Konto löschen',
    copiesHint: 'Abos per E-Mail gehen weiter an die Adresse, für die du sie bestellt hast.',
    confirmed: 'Du meldest dich mit {{email}} an',
  },
  blocks: {
    title: 'Blockierte Mitglieder',
    action: 'Dieses Mitglied blockieren',
    confirmTitle: '{{name}} blockieren?',
    confirmMessage:
      'Beiträge, Leserbriefe, Antworten und Termine dieser Person werden für dich in jeder Zeitung ausgeblendet, auch in neuen PDFs. {{name}} erfährt das nicht und sieht weiter, was du schreibst. In den Optionen kannst du es zurücknehmen.',
    confirm: 'Blockieren',
    blocked: '{{name}} ist für dich ausgeblendet',
    hint: 'Diese Liste siehst nur du. Tippe auf einen Namen, um die Blockierung aufzuheben.',
    blockedOn: 'Blockiert am {{date}}',
    emptyTitle: 'Niemand ist blockiert',
    emptyMessage:
      'Möchtest du von jemandem nichts mehr lesen, tippe in der Zeitung auf einen Beitrag der Person und wähle „Dieses Mitglied blockieren“.',
    unblockTitle: '{{name}} wieder anzeigen?',
    unblockMessage:
      'Du siehst wieder, was diese Person schreibt, auch in alten Ausgaben. Was du gemeldet hast, bleibt ausgeblendet.',
    unblock: 'Blockierung aufheben',
    unblocked: '{{name}} wird wieder angezeigt',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    message:
      'Deine Zeitungen werden von diesem Handy entfernt. Nach der nächsten Anmeldung sind sie wieder da.',
    unsentMessage_one:
      'Ein Eintrag von dir liegt nur auf diesem Handy. Wenn du dich jetzt abmeldest, geht er verloren. Schau lieber erst mit Verbindung zu Inkfold in die Redaktion.',
    unsentMessage_other:
      '{{count}} Einträge von dir liegen nur auf diesem Handy. Wenn du dich jetzt abmeldest, gehen sie verloren. Schau lieber erst mit Verbindung zu Inkfold in die Redaktion.',
    mailbox:
      'Zum Anmelden brauchst du einen Code, der an {{email}} geht. Kommst du an dieses Postfach nicht mehr heran, ändere zuerst deine Adresse.',
    unknownMailbox:
      'Zum Anmelden brauchst du einen Code, der an deine E-Mail-Adresse geht. Kommst du an dieses Postfach nicht mehr heran, ändere zuerst deine Adresse.',
    confirmLoss: 'Trotzdem abmelden',
  },
  deletion: {
    ...GERMAN_DELETION,
    action: 'Konto löschen',
    confirmTitle: 'Konto endgültig löschen?',
    confirmMessage: 'Dein Profil und alle deine Beiträge verschwinden aus jeder Zeitung.',
    confirmMessageKeepingEvents:
      'Dein Profil und alle deine Beiträge verschwinden aus jeder Zeitung. Deine eingetragenen Termine bleiben.',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht',
  },
  licenses: {
    title: 'Lizenzen',
    intro: 'In Inkfold steckt die Arbeit vieler Menschen. Danke!',
    credits: 'Daten und Bilder',
    fonts: 'Schriften',
    libraries: 'Software',
    holidays: {
      title: 'Feiertage',
      text: 'Aus date-holidays von commenthol, nach Artikeln der Wikipedia, unter CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0). Die Quellen stehen unten beim Eintrag.',
    },
    emoji: {
      title: 'Emojis in PDFs',
      text: 'Noto Emoji von Google (github.com/googlefonts/noto-emoji), unter der Apache License 2.0.',
    },
    icons: {
      title: 'Symbole',
      text: 'Material Design Icons von Pictogrammers, unter der Apache License 2.0.',
    },
    places: {
      title: 'Städte und Zeitzonen',
      text: 'Von GeoNames (geonames.org), unter CC BY 4.0.',
    },
    hyphenation: {
      title: 'Silbentrennung',
      text: 'Die TeX-Trennmuster aus hyph-utf8 (hyphenation.org). Urheber und Lizenzen stehen in den letzten Einträgen unten.',
    },
  },
};
