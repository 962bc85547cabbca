import type { device as english } from '../en/device';

export const device: typeof english = {
  notNow: 'Jetzt nicht',
  notifications: {
    promptTitle: 'Keine Ausgabe verpassen',
    promptMessage: 'Wir sagen dir Bescheid, sobald „{{name}}“ erscheint. Nachts ganz ohne Ton.',
    promptMessageEditor:
      'Wir sagen dir Bescheid, wenn „{{name}}“ erscheint oder jemand etwas meldet. Nachts ganz ohne Ton.',
    allow: 'Ja, gern',
    silentChannel: '{{name}} (nachts)',
    channels: {
      issuePublished: 'Neue Ausgaben',
      reminder: 'Erinnerungen ans Schreiben',
      report: 'Gemeldete Beiträge',
      joinRefused: 'Zeitung ist voll',
      plan: 'Tarife',
      newEditor: 'Du übernimmst die Leitung',
    },
  },
  drafting: {
    start: 'KI-Entwurf',
    tooShort: 'Notiere zuerst ein paar Worte: wer, was und wo.',
    tooLong: 'Kürze deine Notizen zuerst auf {{limit}} Zeichen.',
    writing: 'Dein Entwurf entsteht …',
    onDevice: 'Der Entwurf entsteht auf diesem Handy. Nichts geht an einen KI-Dienst.',
    failed: 'Diesmal kam kein brauchbarer Entwurf heraus. Deine Notizen sind unverändert.',
    notesChanged: 'Deine Notizen haben sich geändert, daher ist das ein neuer Entwurf.',
    keepNotes: 'Notizen behalten',
    yourNotes: 'Deine Notizen',
    suggestion: 'Vorschlag',
    headline: 'Vorgeschlagene Überschrift',
    body: 'Vorgeschlagener Text',
    checkFacts: 'KI kann sich irren. Prüf Namen und Fakten.',
    accept: 'Entwurf übernehmen',
    edit: 'Bearbeiten',
    discard: 'Verwerfen',
    undo: 'KI-Entwurf zurücknehmen',
    undoTitle: 'Zurück zu deinen Notizen?',
    undoMessage: 'Deine Änderungen am Entwurf gehen dabei verloren.',
    undoConfirm: 'Notizen zurückholen',
  },
  widget: {
    signedOut: 'Melde dich an, dann steht hier deine neueste Ausgabe.',
    noCircle: 'Gründe eine Zeitung oder tritt einer bei.',
    firstIssue: 'Die erste Ausgabe ist in Arbeit.',
    quietWeek: 'Eine ruhige Woche',
    tones: {
      quiet: 'Neues aus der Woche',
      serious: 'Diese Ausgabe enthält eine ernste Nachricht.',
    },
    next: 'Nächste: {{time}}',
  },
};
