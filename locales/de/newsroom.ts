import type { newsroom as english } from '../en/newsroom';

export const newsroom: typeof english = {
  invite: 'Einladen',
  settings: 'Zeitung verwalten',
  header: {
    weekly: {
      countdown: 'Bis zur Nr. {{number}} noch',
      printing: 'Nr. {{number}} wird gerade gedruckt',
      secret: 'Bis {{time}} bleibt alles geheim.',
      closed: 'Neue Beiträge kommen in die nächste Ausgabe.',
    },
    edition: {
      countdown: 'Bis zum Druck noch',
      printing: 'Die Sonderausgabe wird gerade gedruckt',
      secret: 'Was du hier schreibst, bleibt bis {{time}} geheim.',
      closed: 'In wenigen Minuten ist sie fertig.',
    },
  },
  newIssue: { title: 'Nr. {{number}} ist da', hint: 'Zum Lesen tippen' },
  posts: 'Deine Beiträge',
  unprinted: 'Nicht gedruckt',
  issueNames: {
    numbered: 'Nr.\u00a0{{number}}',
    edition: 'der Sonderausgabe',
    earlier: 'einer früheren Ausgabe',
  },
  status: {
    unsaved: 'Nicht auf dem Handy gespeichert',
    refused: 'Nicht gesendet',
    held: 'Nicht gesendet',
    waiting: 'Wartet auf Verbindung',
    retrying: 'Noch nicht gesendet',
    sending: 'Wird gesendet',
    inIssue: 'In {{issueName}}',
    inOpenIssue: '{{weekday}} in Nr. {{number}}',
    inNextIssue: 'In der nächsten Ausgabe, Nr. {{number}}',
    printed: 'Gedruckt in {{issueName}}',
    changesNotSent: 'Änderungen nicht gesendet',
    withdrawalNotSent: 'Rücknahme noch nicht gesendet',
    deletionNotSent: 'Löschung noch nicht gesendet',
    removalTooLate: 'Gedruckt in {{issueName}}',
    checking: 'Wird geprüft …',
    localDraft: 'Entwurf · auf diesem Handy',
    syncedDraft: 'Entwurf',
  },
  consequences: {
    deferred: 'Die letzte Ausgabe war voll, deshalb wartet dieser Beitrag auf {{issueName}}.',
    changesNotSent: 'Noch nicht gesendet: In {{issueName}} erscheint die frühere Fassung.',
    withdrawalNotSent:
      'Er erscheint trotzdem in {{issueName}}, wenn Inkfold das nicht vorher senden kann.',
    deletionNotSent:
      'Er erscheint trotzdem in {{issueName}}, wenn Inkfold das nicht vorher senden kann.',
    unconfirmed: 'Das wird wirksam, sobald Inkfold geöffnet und verbunden ist.',
    removalTooLate:
      'Du hast den Beitrag zurückgenommen, aber das kam zu spät an. Er steht in {{issueName}}.',
    published: 'Die frühere Fassung steht in {{issueName}}. Deine Änderung kam zu spät.',
    conflict: 'Die Fassung von deinem anderen Handy ist in {{issueName}}, diese hier nicht.',
    secondVersion:
      'Das ist eine zweite Fassung eines deiner Beiträge. Sie bleibt als Entwurf erhalten.',
    withdrawn:
      'Dieser Beitrag ist nicht mehr eingereicht und wird nicht gedruckt. Vielleicht wurde er auf einem anderen Handy zurückgezogen oder gelöscht.',
  },
  decide: 'Jetzt entscheiden',
  series: 'Bildergeschichte · {{photoCount}}\u00a0Fotos',
  attention_one: 'Bei einem deiner Beiträge hakt es.',
  attention_other: 'Bei {{count}} deiner Beiträge hakt es.',
  draftsDue_one: 'Bald ist Redaktionsschluss. Dein Entwurf erscheint nur, wenn du ihn einreichst.',
  draftsDue_other:
    'Bald ist Redaktionsschluss. Deine {{count}} Entwürfe erscheinen nur, wenn du sie einreichst.',
  options: 'Optionen für {{title}}',
  edit: 'Bearbeiten',
  withdraw: 'Zurückziehen',
  withdrawHint: 'Er bleibt als Entwurf hier und wird nicht gedruckt.',
  copy: 'Text kopieren',
  copied: 'Text kopiert',
  dismiss: 'Ausblenden',
  delete: 'Löschen',
  deleteTitle: 'Diesen Beitrag löschen?',
  deleteMessage: 'Text und Fotos werden aus Inkfold entfernt.',
  deleteSubmittedMessage:
    'Text und Fotos werden gelöscht, sobald Inkfold verbunden ist. Erscheint die Ausgabe vorher, wird der Beitrag trotzdem gedruckt.',
  view: 'Ansehen',
  discardTitle: 'Änderungen verwerfen?',
  discardMessage: 'Der Beitrag ist dann wieder so, wie du ihn eingereicht hast.',
  empty: {
    weekly: {
      title: 'Was gibt es Neues bei dir?',
      title_multiweek: 'Was gibt es Neues bei dir?',
      message: 'Ein Foto und eine Zeile genügen. Die besten Geschichten schreibt der Alltag.',
      action: 'Beitrag schreiben',
    },
    edition: {
      title: 'Ein paar Worte für {{name}}',
      message: 'Schick einen Glückwunsch, eine Erinnerung oder ein Lieblingsfoto.',
      action: 'Etwas schreiben',
    },
  },
  guide: {
    kicker: 'Erste Schritte',
    title: 'Auf dem Weg zur Nr. 1',
    invite: {
      title: 'Lade die anderen ein',
      hint: 'Teile den Code oder einen Link.',
      done: 'Ihr seid schon {{memberCount}}.',
    },
    write: {
      title: 'Schreib den ersten Beitrag',
      hint: 'Ein Foto und eine Zeile genügen.',
      done: 'Erledigt. Schreib gern noch mehr.',
    },
    read: { title: 'Sieh, was daraus wird', hint: 'Blättere in der Probeausgabe.' },
  },
  published: {
    title: 'Die Sonderausgabe ist da',
    message: 'Sie ist am {{date}} erschienen. Neue Beiträge sind nicht mehr möglich.',
    action: 'Sonderausgabe lesen',
  },
  former: { title: 'Aus früheren Zeitungen', post: 'Beitrag nicht gedruckt' },
  refused: {
    heart: {
      title: 'Herz nicht gesendet',
      denied: 'Es wurde schon gedruckt, oder der Beitrag wurde entfernt.',
    },
    letter: {
      title: 'Leserbrief nicht gesendet',
      denied: 'Er wurde schon gedruckt, oder der Beitrag wurde entfernt.',
    },
    answer: {
      title: 'Antwort nicht gesendet',
      denied: 'Die Ausgabe war schon im Druck, oder die Frage wurde ersetzt.',
    },
    vote: {
      title: 'Stimme nicht gezählt',
      denied: 'Die Ausgabe war schon im Druck, oder die Umfrage wurde ersetzt.',
    },
    question: { title: 'Frage nicht gesendet', denied: 'Die Ausgabe war schon im Druck.' },
    event: {
      title: 'Termin nicht gespeichert',
      denied: 'In dieser Zeitung kannst du keine Termine mehr ändern.',
    },
    report: { title: 'Meldung nicht gesendet', denied: 'Das lässt sich nicht mehr melden.' },
    block: {
      title: 'Blockierung nicht geändert',
      denied: 'Du bist nicht mehr Mitglied dieser Zeitung.',
    },
    correction: {
      title: 'Beitrag nicht korrigiert',
      denied: 'Nur wer einen Beitrag geschrieben hat, kann ihn korrigieren.',
    },
    removal: {
      title: 'Nicht entfernt',
      denied: 'Entfernen kann das nur die Redaktionsleitung oder wer es geschrieben hat.',
    },
  },
};
