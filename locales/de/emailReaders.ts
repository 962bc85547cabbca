import type { emailReaders as english } from '../en/emailReaders';

export const emailReaders: typeof english = {
  title: 'Abos per E‑Mail',
  hint: 'Die Zeitung für alle ohne App',
  emptyTitle: 'Es geht auch ohne App',
  emptyMessage:
    'Die Oma, ein Nachbar oder eine frühere Kollegin können jede Ausgabe per E‑Mail bekommen, als PDF zum Lesen oder Ausdrucken.',
  count: '{{readerCount}} von {{limit}} Abos',
  visibility: 'Alle Mitglieder sehen diese Liste. Fremde Adressen sieht nur die Redaktionsleitung.',
  full: 'Die Liste ist voll: Der Tarif dieser Zeitung erlaubt {{limit}} Abos per E‑Mail.',
  overLimit:
    'Der Tarif dieser Zeitung erlaubt {{limit}} Abos per E‑Mail. Nur die {{limit}} zuerst bestätigten werden beliefert.',
  seePlans: 'Tarife ansehen',
  add: 'Person eintragen',
  order: 'An mich schicken',
  ownCopy: 'Eigenes Abo eines Mitglieds',
  addedBy: 'Eingetragen von {{name}}',
  addedByFormerMember: 'Eingetragen von einem früheren Mitglied',
  statuses: {
    unconfirmed: 'Wartet auf Bestätigung',
    paused: 'Pausiert',
    confirmed: 'Bestätigt',
    sending: 'Nr. {{issueNumber}} wird gesendet',
    sent: 'Nr. {{issueNumber}} gesendet',
    failed: 'Nr. {{issueNumber}} fehlgeschlagen',
  },
  explanations: {
    unconfirmed:
      'Ausgaben verschicken wir erst, wenn die Adresse bestätigt ist. Vielleicht liegt unsere E‑Mail im Spam-Ordner.',
    paused:
      'Die Liste ist länger, als der Tarif erlaubt. Entferne ein Abo oder wähle einen größeren Tarif.',
    confirmed: 'Die nächste Ausgabe geht an diese Adresse.',
    sending: 'Die E‑Mail wird vorbereitet.',
    sent: 'Der Mailserver hat sie angenommen. Ist sie nicht angekommen, liegt sie vielleicht im Spam-Ordner.',
    failed:
      'Wir konnten sie nicht senden und versuchen es nicht weiter. Vielleicht ist das Postfach voll oder geschlossen.',
    willRetry: 'Wir konnten sie nicht senden und versuchen es von selbst wieder.',
  },
  resendConfirmation: 'Bestätigung noch einmal senden',
  retry: 'Jetzt noch einmal versuchen',
  confirmationSent: 'E‑Mail zur Bestätigung an {{email}} gesendet',
  remove: 'Von der Liste entfernen',
  removeTitle: '{{name}} entfernen?',
  removeMessage: 'An {{email}} geht keine Ausgabe mehr, und wir löschen die Adresse.',
  removeConfirm: 'Entfernen',
  removed: '{{name}} wurde entfernt',
  format: {
    largePrint: 'Großdruck',
    largePrintHint: 'Eine Spalte und große Schrift',
    paperSize: 'Papierformat',
    paperSizes: { a4: 'DIN A4', letter: 'US Letter' },
  },
  form: {
    name: 'Name',
    email: 'E‑Mail-Adresse',
    readerHint:
      'Zuerst bitten wir per E‑Mail um eine Bestätigung. Danach kommt jede neue Ausgabe als PDF.',
    ownHint:
      'Bestätige unsere E‑Mail, dann kommt jede neue Ausgabe als PDF. Die Redaktionsleitung sieht diese Adresse.',
    submit: 'Bestätigung anfragen',
  },
};
