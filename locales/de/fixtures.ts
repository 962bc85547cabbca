import type { fixtures as english } from '../en/fixtures';

export const fixtures: typeof english = {
  noTeam: 'Kein Team',
  weeklyUntil: 'Jede Woche bis {{date}}',
  matchKinds: { home: 'Heimspiel', away: 'Auswärtsspiel', unknown: 'Spiel' },
  form: {
    time: 'Uhrzeit (optional)',
    removeTime: 'Uhrzeit entfernen',
    repeat: 'Jede Woche',
    until: 'Bis',
    endsBeforeStart: 'Das Ende liegt vor dem ersten Tag. Wähl ein späteres Ende.',
    team: 'Team',
    location: 'Ort (optional)',
    homeOrAway: 'Heim oder auswärts',
    homeOrAwayOptions: { home: 'Heim', away: 'Auswärts', unknown: 'Weder noch' },
    boxHint: 'Steht im „Spielplan“, in bis zu zwei Ausgaben vor dem Tag.',
    missed:
      'Vor diesem Tag erscheint keine Ausgabe mehr, also steht der Termin nicht in der Zeitung.',
  },
  dates: {
    title: 'Spielplan und Termine',
    subtitle: 'Spiele, Training und Geburtstage',
    emptyTitle: 'Noch kein Spielplan',
    emptyMessage:
      'Trag Spiele, Training und Geburtstage ein oder importiere eine ganze Saison. Die Zeitung kündigt alles rechtzeitig an.',
  },
  import: {
    title: 'Spielplan importieren',
    link: 'Aus einer Tabelle oder dem Kalender der Liga',
    heading: 'Die ganze Saison auf einmal',
    intro: 'Bis zu {{limit}} Termine pro Import. Du prüfst sie, bevor etwas gespeichert wird.',
    example: {
      label: 'Beispiel: eine Tabelle mit den Spalten Datum, Zeit, Gegner und Heim oder auswärts',
      header: 'Datum|Zeit|Gegner|H/A',
      first: 'Sa 16.01.|14:00|TSV Au|H',
      second: 'So 24.01.|10:30|SV Lohr|A',
    },
    paste: 'Kopierte Zeilen einfügen',
    pasteHint: 'Kopiere sie samt Überschriften',
    chooseFile: 'Datei auswählen',
    chooseFileHint: 'Ein Kalender (.ics) oder eine Tabelle (.csv)',
    field: 'Oder Zeilen hier tippen und korrigieren',
    showPreview: 'Vorschau zeigen',
  },
  listErrors: {
    noFixtures: 'Keine Termine gefunden. Jede Zeile braucht ein Datum und einen Gegner.',
    headerMissing:
      'Die Spalten sind nicht zu erkennen. Setz eine Zeile mit Überschriften davor, etwa Datum, Zeit, Gegner, H/A, Team und Ort.',
    columnsRepeated:
      'Hier stehen zwei Tabellen nebeneinander. Setz sie untereinander oder importiere eine nach der anderen.',
    calendarUnreadable:
      'Diese Kalenderdatei ist beschädigt oder unvollständig. Lade sie noch einmal herunter.',
    encodingUnsupported:
      'Diese Datei ist nicht lesbar. Wähl eine .ics-Datei, speichere die Tabelle als „CSV UTF-8“ oder kopiere ihre Zeilen und füge sie ein.',
    tooManyFixtures:
      'Das sind mehr als {{limit}} Termine. Importiere ein Team oder eine Halbserie nach der anderen.',
    tooLarge: 'Das ist mehr als 1 MB. Importiere ein Team oder eine Saison nach der anderen.',
  },
  unreadable: {
    sheet_one: '1 Zeile ist nicht lesbar und wird nicht gespeichert.',
    sheet_other: '{{count}} Zeilen sind nicht lesbar und werden nicht gespeichert.',
    calendar_one: '1 Eintrag ist nicht lesbar und wird nicht gespeichert.',
    calendar_other: '{{count}} Einträge sind nicht lesbar und werden nicht gespeichert.',
  },
  rowLabels: { sheet: 'Zeile {{rowNumber}}:', calendar: 'Eintrag {{rowNumber}}:' },
  rowErrors: {
    dateMissing: '„{{value}}“ hat kein Datum.',
    dateUnreadable: 'Prüf das Datum in „{{value}}“. Schreib es wie 16. Januar 2027.',
    weekdayMismatch: 'In „{{value}}“ passt der Wochentag nicht zum Datum.',
    timeUnreadable: '„{{value}}“ ist keine Uhrzeit. Schreib sie wie 14:00.',
    timeAmbiguous:
      'Ist „{{value}}“ morgens oder abends? Schreib die Stunde zweistellig, wie 07:30 oder 19:30.',
    titleMissing: '„{{value}}“ nennt keinen Gegner.',
    titleTooLong: '„{{value}}“ ist länger als {{limit}} Zeichen.',
    homeOrAwayUnreadable: 'Heißt „{{value}}“ Heim oder auswärts? Schreib H oder A.',
    cellsUnreadable:
      '„{{value}}“ passt nicht zu den Spalten. Prüf Kommas, Lücken und Anführungszeichen.',
    timeZoneUnknown: 'Die Zeitzone „{{value}}“ ist unbekannt.',
    repetitionUnsupported:
      'Die Wiederholung von „{{value}}“ lässt sich nicht importieren. Trag den Termin von Hand ein.',
  },
  questions: {
    dateOrder: 'Welcher Tag ist {{text}}?',
    dayFirst: 'Der Tag steht vorn',
    monthFirst: 'Der Monat steht vorn',
    ownName: 'Ihr spielt als',
    ownNameOf: '{{teamName}} spielt als',
    keepTitles: 'Keiner: Titel unverändert lassen',
    team: 'Team in eurer Zeitung',
    teamOf: 'Team für „{{teamName}}“',
    unknownTeams:
      'Eure Zeitung hat kein Team namens {{names}}, also erscheinen diese Termine ohne Team. Die Redaktion kann Teams in den Einstellungen der Zeitung anlegen.',
  },
  actions: {
    create: 'Neu',
    update: 'Geändert',
    delete: 'Abgesagt, wird gelöscht',
    keep: 'Schon in der Liste',
    skip: 'Abgesagt, ausgelassen',
    deny: 'Nur die Redaktion kann das ändern',
  },
  preview: {
    title: 'Spielplan prüfen',
    offline:
      'Keine Verbindung zu Inkfold. Prüfen kannst du jetzt, speichern, sobald sie wieder steht.',
    undecided: 'Wähl unten aus, um die Termine zu sehen.',
    inferredYears: 'In der Liste fehlen Jahreszahlen. Prüf die unten gezeigten.',
    otherMatches_one: '1 Spiel anderer Teams wird ausgelassen: {{title}}',
    otherMatches_other: '{{count}} Spiele anderer Teams werden ausgelassen, etwa {{title}}',
    previous: 'Bisher: {{values}}',
    nothingToSave: 'Es gibt nichts Neues zu speichern.',
    showAll: 'Alle zeigen',
    changeSource: 'Eingabe ändern',
    save_one: '1 Termin speichern',
    save_other: '{{count}} Termine speichern',
    saved: 'Spielplan gespeichert',
  },
};
