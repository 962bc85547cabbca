import type { ENGLISH_DELETION } from '../en/deletion';

export const GERMAN_DELETION: typeof ENGLISH_DELETION = {
  intro:
    'Das lässt sich nicht rückgängig machen. Lade vorher deine Daten herunter, und speichere Ausgaben, die du behalten möchtest, als PDF.',
  subscription:
    'Dein Abo endet nicht mit dem Konto. Kündige es im App Store oder bei Google Play, sonst wird weiter abgebucht.',
  deleted: 'Das wird gelöscht',
  kept: 'Das bleibt',
  profile: { title: 'Dein Profil', hint: 'Name, Geburtstag, Anmeldung und Mitteilungen' },
  content: {
    title: 'Deine Beiträge',
    hint: 'Texte, Fotos, Leserbriefe, Antworten und Stimmen. In den Ausgaben steht dann „entfernt“.',
  },
  events: {
    title: 'Meine Termine der Zeitung überlassen',
    keptHint:
      'Geburtstage und Termine, die du eingetragen hast, erscheinen weiter, ohne Bezug zu dir.',
    deletedHint:
      'Geburtstage und Termine, die du eingetragen hast, werden gelöscht, auch aus bisherigen Ausgaben.',
  },
  soloPapers: { title: 'Zeitungen, in denen nur du bist', hint: 'Mit allen Ausgaben' },
  papers: {
    title: 'Gemeinsame Zeitungen',
    hint: 'Leitest du die Redaktion, übernimmt eine Stellvertretung oder wer am längsten dabei ist.',
  },
  copies: {
    title: 'Exportierte und gedruckte Ausgaben',
    hint: 'Und was andere über dich geschrieben haben',
  },
  backups: 'Aus unseren Sicherungskopien verschwinden gelöschte Daten innerhalb von 7 Tagen.',
  submit: 'Mein Konto löschen',
};
