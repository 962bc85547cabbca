import type { dataExport as english } from '../en/dataExport';

export const dataExport: typeof english = {
  account: {
    title: 'Meine Daten herunterladen',
    shortTitle: 'Meine Daten',
    hint: 'Alles, was du geschrieben hast, und alle deine Fotos',
    heading: 'Das gehört dir',
    message:
      'Eine Datei mit dem, was du an deine Zeitungen geschickt hast, auch an frühere. Kostenlos.',
    texts: {
      title: 'Beiträge, Leserbriefe und Antworten',
      hint: 'Mit Entwürfen, Stimmen und Terminen, auf einer Seite, die jeder Browser öffnet',
    },
    photos: { title: 'Alle deine Fotos', hint: 'Egal wie alt, so groß, wie wir sie speichern' },
    profile: { title: 'Dein Profil', hint: 'Und alles noch einmal als JSON, für andere Programme' },
    unsent_one: 'Ein Text von dir liegt bisher nur auf diesem Handy und ist nicht dabei.',
    unsent_other:
      '{{count}} Texte von dir liegen bisher nur auf diesem Handy und sind nicht dabei.',
    retention:
      'Wir löschen die vorbereitete Datei nach einem Tag. Früher, wenn in einer deiner Zeitungen etwas entfernt oder korrigiert wird, oder wenn dein Konto oder eine dieser Zeitungen gelöscht wird. Was du heruntergeladen hast, bleibt dir.',
    expiryOffer: 'Mit allen deinen eigenen Fotos, egal wie alt.',
    deletionNote:
      'Warte, bis der Download fertig ist: Eine vorbereitete Datei wird mit deinem Konto gelöscht.',
  },
  paper: {
    title: 'Ganze Zeitung herunterladen',
    shortTitle: 'Die ganze Zeitung',
    hint: 'Jede Ausgabe als PDF, mit den Fotos',
    heading: '{{name}} zum Aufheben',
    message: 'Alle Ausgaben in einer Datei. Kostenlos.',
    issues: { title: 'Jede Ausgabe als PDF', hint: 'Mit einer Übersicht nach Jahren' },
    photos: {
      title: 'Alle gedruckten Fotos',
      hint: 'Benannt nach Datum und Person, so groß, wie wir sie speichern',
    },
    recentPhotos: {
      title: 'Die Fotos der letzten {{dayCount}} Tage',
      hint: 'Ältere fehlen, auch in den PDFs, solange die Zeitung keinen Tarif hat. Die eigenen finden alle unter „Meine Daten herunterladen“.',
    },
    hiddenItems: 'Was in der Zeitung für dich ausgeblendet ist, fehlt auch hier.',
    retention:
      'Wir löschen die vorbereitete Datei nach einem Tag. Früher, wenn etwas entfernt oder korrigiert wird, oder wenn die Zeitung oder dein Konto gelöscht wird. Was du heruntergeladen hast, bleibt dir.',
    expiryOffer: 'Sichere jede Ausgabe, und die Fotos, solange sie zu sehen sind.',
    deletionNote:
      'Lass einen Download erst fertig werden: Eine vorbereitete Datei wird mitgelöscht.',
    emptyTitle: 'Noch nichts gedruckt',
    emptyMessage: 'Sobald die erste Ausgabe erschienen ist, kannst du die Zeitung herunterladen.',
  },
  edition: {
    hint: 'Die Sonderausgabe als PDF, mit den Fotos',
    message: 'Die Sonderausgabe und ihre Fotos in einer Datei. Kostenlos.',
    issues: { title: 'Die Sonderausgabe als PDF', hint: 'Zum Lesen, Drucken und Weitergeben' },
    recentPhotos: {
      title: 'Die Fotos, bis {{dayCount}} Tage nach dem Erscheinen',
      hint: 'Danach fehlen sie, auch im PDF, solange die Sonderausgabe keinen Tarif hat. Die eigenen finden alle unter „Meine Daten herunterladen“.',
    },
    expiryOffer: 'Sichere die Sonderausgabe, und die Fotos, solange sie zu sehen sind.',
    emptyMessage: 'Sobald die Sonderausgabe erschienen ist, kannst du sie herunterladen.',
  },
  beforeDeletion: 'Vorher eine Kopie sichern',
  downloadFirst: 'Erst herunterladen',
  contents: 'Das ist drin',
  prepare: 'Download vorbereiten',
  prepareAgain: 'Neu vorbereiten',
  building: 'Deine Datei wird gepackt',
  buildingHint: 'Das kann ein paar Minuten dauern. Es geht weiter, wenn du die Seite verlässt.',
  ready: 'Deine Datei ist fertig',
  readyMessage: 'Dein Browser lädt sie herunter. Entpacke sie und öffne „Hier anfangen“.',
  file: 'ZIP-Datei, {{size}}',
  availableUntil: 'Verfügbar bis {{weekday}}, {{time}}',
  preparedAt: 'Diese ist von {{weekday}}, {{time}}.',
  download: 'Herunterladen',
  shareLink: 'Link an einen Computer senden',
  shareLinkHint: 'Wer den Link hat, kann die Datei 15 Minuten lang herunterladen.',
  linkSubject: 'Dein Download von Inkfold',
  failed: 'Die Datei ist nicht fertig geworden. Bitte versuche es noch einmal.',
  outdated:
    'Etwas wurde entfernt, korrigiert oder für dich ausgeblendet. Deshalb haben wir die vorbereitete Datei gelöscht.',
};
