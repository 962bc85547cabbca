import type { composer as english } from '../en/composer';

export const composer: typeof english = {
  kind: 'Art des Beitrags',
  kinds: {
    story: 'Geschichte',
    recipe: 'Rezept',
    photo: 'Foto der Woche',
    project: 'Projektstand',
    applause: 'Applaus',
    event: 'Termin',
    serious: 'Gedenken oder ernste Nachricht',
    wish: 'Glückwunsch',
    memory: 'Erinnerung',
    cartoon: 'Cartoon',
    comic: 'Comic',
  },
  placeholders: {
    story: 'Was ist passiert? Ein paar Zeilen genügen.',
    recipe: 'Wie wird es gemacht?',
    photo: 'Was ist hier zu sehen?',
    project: 'Wie ist der Stand, und wie geht es weiter?',
    applause: 'Wofür gibt es Applaus?',
    event: 'Was ist geplant, und wo?',
    serious: 'Nimm dir Zeit. Ein paar schlichte Worte genügen.',
    wish: 'Was wünschst du {{name}}?',
    memory: 'Erzähl von einem Erlebnis mit {{name}}.',
    cartoon: 'Bildunterschrift',
    comic: 'Bildunterschrift',
  },
  headline: 'Überschrift',
  proposalHint: 'Optional. Sonst nehmen wir deine ersten Worte.',
  body: 'Text',
  steps: 'Zubereitung',
  fields: {
    bylineName: { label: 'Von wem stammt der Beitrag?', placeholder: 'Name' },
    recipientName: { label: 'Für wen?', placeholder: 'Eine Person oder ein Team' },
    ingredients: { label: 'Zutaten', placeholder: 'Eine pro Zeile' },
  },
  eventDate: 'Datum',
  eventTime: 'Uhrzeit (optional)',
  removeEventTime: 'Uhrzeit weglassen',
  overLimit_one: '1 Zeichen zu viel. Erlaubt sind {{limit}}.',
  overLimit_other: '{{count}} Zeichen zu viel. Erlaubt sind {{limit}}.',
  team: 'Team',
  noTeam: 'Kein Team',
  byline: 'Schreibst du für jemanden?',
  bylineHint: 'Beide Namen werden gedruckt.',
  pin: 'Zum Aufmacher machen',
  pinHint: 'Ganz oben auf der Titelseite.',
  privateUntil: 'Bis {{time}} siehst nur du diesen Beitrag.',
  offline: 'Du bist offline. Alles wird auf diesem Handy gespeichert.',
  saved: 'Gespeichert',
  unsaved: 'Nicht gespeichert',
  preview: 'Vorschau',
  previewHint: 'Platz und Größe in der Ausgabe hängen von den anderen Beiträgen ab.',
  submit: 'Einreichen',
  update: 'Übernehmen',
  openSettings: 'Handy-Einstellungen öffnen',
  validationErrors: {
    empty: 'Schreib zuerst eine Zeile oder füg ein Foto hinzu.',
    tooLong: 'Dein Text ist zu lang. Kürze das markierte Feld.',
    photoMissing: 'Zum Foto der Woche fehlt noch das Foto.',
    recipientMissing: 'Schreib dazu, für wen der Applaus ist.',
    eventDateMissing: 'Wähl das Datum des Termins.',
  },
  photos: {
    title: 'Fotos · {{photoCount}} von {{limit}}',
    library: 'Foto wählen',
    camera: 'Kamera',
    number: 'Foto {{number}}',
    waiting: 'wartet aufs Hochladen',
    uploading: 'wird hochgeladen',
    uploaded: 'hochgeladen',
    failed: 'Hochladen fehlgeschlagen',
    makeFirst: 'Als Hauptfoto verwenden',
    moveEarlier: 'Weiter nach vorn',
    moveLater: 'Weiter nach hinten',
    remove: 'Foto entfernen',
    permissionDenied:
      'Inkfold darf die Kamera nicht verwenden. Wähl ein vorhandenes Foto oder mach ohne weiter.',
    unreadable_one: 'Ein Foto ließ sich nicht öffnen. Versuch es mit einem anderen.',
    unreadable_other: '{{count}} Fotos ließen sich nicht öffnen. Versuch es mit anderen.',
  },
  notices: {
    unsaved:
      'Deine letzten Änderungen ließen sich auf diesem Handy nicht speichern. Gib Speicherplatz frei, bevor du die App schließt.',
    kept: 'Dein Text bleibt erhalten.',
    uploadFailed:
      'Ein Foto ließ sich nicht hochladen. Dein Beitrag ist gespeichert, wir versuchen es weiter.',
    sendFailed: 'Noch nicht angekommen. Dein Beitrag ist gespeichert, wir versuchen es weiter.',
    conflict:
      'Dieser Beitrag wurde auch auf einem anderen Handy geändert. Die Fassung von diesem Handy bleibt als Entwurf erhalten.',
    published:
      'Der Beitrag ging in den Druck, bevor deine Änderung ankam. Deine Fassung bleibt als neuer Entwurf erhalten.',
  },
  result: {
    submitted: {
      title: 'Ab in die Zeitung!',
      message:
        'Dein Beitrag erscheint in Nr. {{number}} am {{time}}. Bis dahin kannst du ihn ändern.',
    },
    edition: {
      title: 'Danke!',
      message: 'Deine Worte für {{name}} erscheinen am {{date}}. Bis dahin kannst du sie ändern.',
    },
    sending: {
      title: 'Unterwegs',
      message: 'Lass Inkfold noch kurz geöffnet. Du kannst inzwischen ruhig weitermachen.',
    },
    waiting: {
      title: 'Wartet auf Verbindung',
      message:
        'Dein Beitrag ist gespeichert. Er wird gesendet, sobald Inkfold geöffnet und wieder online ist.',
    },
    failed: { title: 'Nicht gesendet', message: 'Dein Beitrag ist nicht in der Zeitung.' },
    another: 'Noch einen schreiben',
    edit: 'Zurück zum Beitrag',
  },
  dictation: {
    start: 'Diktieren',
    finish: 'Beenden',
    restart: 'Neu aufnehmen',
    retry: 'Diktat erneut versuchen',
    typeInstead: 'Lieber tippen',
    level: 'Mikrofonpegel',
    privacy: 'Deine Stimme bleibt auf diesem Handy.',
    check: 'Eingefügt. Lies den Text bitte noch einmal durch.',
    starting: 'Einen Moment …',
    recording: 'Aufnahme läuft. Sprich ganz normal.',
    transcribing: 'Wird in Text umgewandelt …',
    recordingFailed: 'Das Mikrofon ließ sich nicht starten. Nutzt es gerade eine andere App?',
    transcriptionFailed: 'Das ließ sich nicht in Text umwandeln. Deine Aufnahme ist noch da.',
    noSpeech: 'Wir haben nichts verstanden. Halt das Handy etwas näher.',
    permissionDenied:
      'Inkfold darf das Mikrofon nicht verwenden. Du kannst es in den Einstellungen deines Handys erlauben oder stattdessen tippen.',
    unavailable:
      'Dieses Handy kann die Sprache der Zeitung nicht selbst in Text umwandeln, und Inkfold verschickt deine Stimme nie. Du kannst stattdessen tippen.',
  },
  promptsTitle: 'Wie wäre es mit diesem Anfang?',
  prompts: {
    birthday: {
      wish: {
        first: 'Fürs neue Lebensjahr wünsche ich dir',
        second: 'An dir bewundere ich',
        third: 'Danke für',
      },
      memory: {
        first: 'Als wir uns kennenlernten,',
        second: 'Ich lache heute noch über',
        third: 'Von dir habe ich gelernt,',
      },
    },
    wedding: {
      wish: {
        first: 'Für euren Weg wünsche ich euch',
        second: 'Mein bester Rat:',
        third: 'Ihr gehört zusammen, weil',
      },
      memory: {
        first: 'Dass es ernst ist, wusste ich, als',
        second: 'Als ich euch zum ersten Mal sah,',
        third: 'Ich lache heute noch über',
      },
    },
    farewell: {
      wish: {
        first: 'Für die Zukunft wünsche ich dir',
        second: 'Am meisten vermissen werde ich',
        third: 'Danke für',
      },
      memory: {
        first: 'An unserem ersten Tag',
        second: 'Nie vergessen werde ich,',
        third: 'Von dir habe ich gelernt,',
      },
    },
  },
};
