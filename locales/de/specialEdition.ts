import type { specialEdition as english } from '../en/specialEdition';

export const specialEdition: typeof english = {
  title: 'Sonderausgabe',
  intro:
    'Gäste schicken heimlich Glückwünsche und Erinnerungen. Am großen Tag wird eine Zeitung daraus.',
  occasion: 'Anlass',
  occasions: {
    birthday: {
      name: 'Geburtstag',
      honoree: 'Wer hat Geburtstag?',
      honoreeExample: 'Ruth',
      title: 'Alles Gute, {{honoree}}',
    },
    wedding: {
      name: 'Hochzeit',
      honoree: 'Wer heiratet?',
      honoreeExample: 'Mia und Jonas',
      title: '{{honoree}} sagen Ja',
    },
    farewell: {
      name: 'Abschied',
      honoree: 'Wer wird verabschiedet?',
      honoreeExample: 'Henrik',
      title: 'Mach’s gut, {{honoree}}',
    },
  },
  previewHeadline: 'Glückwünsche und Erinnerungen',
  form: {
    name: 'Titel',
    nameHint: 'Diesen Titel drucken wir, wenn du keinen eigenen schreibst.',
    dedication: 'Widmung (optional)',
    dedicationPlaceholder: 'Ein paar Worte für die Titelseite',
    addCover: 'Titelfoto wählen',
    changeCover: 'Foto ändern',
    removeCover: 'Entfernen',
    permissionDenied: 'Inkfold darf deine Fotos nicht öffnen. Es geht auch ohne Titelfoto.',
    schedule: 'Wann erscheint sie?',
    date: 'Erscheinungstag',
    dateMissing: 'Wähl den Tag, an dem die Ausgabe erscheint.',
    dateHint: 'Sie erscheint einmal, um {{time}}. Bis dahin können die Gäste schreiben.',
    printingAdvice:
      'Du willst sie gedruckt überreichen? Wähl einen Tag etwa eine Woche vor der Feier, dann bleibt Zeit für den Druck.',
    language: 'Sprache der Ausgabe',
    invalid: 'Bitte prüf die markierten Felder.',
    freeLimit:
      'Kostenlos für bis zu {{guestLimit}} Gäste, Fotos sind {{dayCount}} Tage sichtbar. Als Andenken (einmaliger Kauf) sind {{paidGuestLimit}} Gäste und alle Stile möglich, und die Fotos bleiben für immer.',
    paidLimit: 'Platz für {{guestLimit}} Gäste. Die Fotos bleiben für immer.',
    paidStyleNote: 'Diesen Stil gibt es mit dem Andenken. Du kannst später wechseln.',
    create: 'Anlegen und Gäste einladen',
    saved: 'Änderungen gespeichert',
    partlySaved: 'Die Ausgabe ist angelegt, aber noch nicht alles ist gespeichert.',
  },
  closed: {
    title: 'Schon im Druck',
    message: 'Die Ausgabe lässt sich nicht mehr ändern.',
    read: 'Ausgabe lesen',
  },
  movedEarlier: {
    title: 'Erscheint früher: {{date}}',
    message:
      'Geplant war der {{previousDate}}. Schick deine Wünsche und Erinnerungen vor dem neuen Termin.',
  },
  invite: {
    earlyTitle: 'Dein Geschenk ist noch verpackt',
    earlyMessage: 'Dein Code stimmt. Am {{date}} ab {{time}} kannst du dein Geschenk damit öffnen.',
    lateTitle: 'Leider zu spät',
    checkAgain: 'Noch einmal nachsehen',
  },
  write: {
    closed: '„{{name}}“ ist erschienen. Es lässt sich nichts mehr hinzufügen.',
    otherTitle: 'Stattdessen für „{{name}}“ schreiben?',
    otherConfirm: 'Beitrag schreiben',
    noPaper: 'Gründe zuerst eine Zeitung oder tritt einer bei. Dann kannst du dafür schreiben.',
  },
  panel: {
    title: 'Organisation',
    guests: '{{guestCount}} von {{guestLimit}} Gästen',
    full: 'Die Gästeliste ist voll. Es kann niemand mehr dazukommen.',
    invite: 'Gäste einladen',
    edit: 'Ausgabe bearbeiten',
    editHint: 'Titelseite, Widmung, Tag und Stil',
    upgrade: 'Zum Andenken machen',
    upgradeHint: '{{guestLimit}} Gäste, alle Stile, Fotos für immer',
    photoExpiry: 'Sonst sind die Fotos nur bis zum {{date}} sichtbar',
  },
  contributors: {
    title: 'Wer schon geschrieben hat',
    hint: 'Nur die Namen, nie der Inhalt',
    summary: 'Bisher {{writerCount}} von {{totalCount}}',
    secret:
      'Du siehst, wer geschrieben hat. Beiträge aus der App bleiben bis zum Erscheinen geheim, auch für dich.',
    written: 'Schon dabei',
    waiting: 'Noch offen',
    postCount_one: '1 Beitrag',
    postCount_other: '{{count}} Beiträge',
  },
  browserPosts: {
    title: 'Im Browser geschrieben',
    hint: 'Lesen oder weglassen',
    explanation:
      'Mit dem Gästelink können alle schreiben. Deshalb kannst du diese Beiträge lesen und weglassen. Gäste können sie bis zum Erscheinen ändern. Beiträge aus der App bleiben geheim.',
    emptyTitle: 'Noch nichts da',
    emptyMessage:
      'Gäste brauchen keine App: Dein Gästelink öffnet ein Formular im Browser. Was sie senden, erscheint hier.',
    excluded: 'Weggelassen',
    excludedHint:
      'Der Beitrag wird nicht gedruckt und belegt keinen Platz auf der Gästeliste. Der Gast kann sehen, dass er weggelassen ist.',
    unlisted:
      'Gäste, die im Browser geschrieben haben, zählen mit, stehen aber nicht in dieser Liste.',
    exclude: 'Weglassen',
    include: 'Wieder aufnehmen',
  },
  gift: {
    title: 'Geschenklink und Karte',
    hint: 'Für {{honoree}}',
    shortcut: 'An {{honoree}} verschenken',
    pitch: 'Für {{honoree}},\nvon uns allen.',
    qrLabel: 'QR-Code des Geschenklinks',
    opensOn: 'Lässt sich ab dem {{date}} öffnen',
    opensNow: 'Bereit zum Auspacken',
    explanation:
      'Dieser Link ist für {{honoree}}, nicht für Gäste. Er funktioniert auch bei voller Gästeliste.',
    share: 'Geschenklink teilen',
    subject: 'Ein Geschenk für dich: {{name}}',
    message: 'Wir haben eine Zeitung nur für dich gemacht: „{{name}}“.\n{{link}}\nCode: {{code}}',
    print: 'Karte drucken',
    sharePdf: 'Karte als PDF teilen',
    regenerate: 'Neuen Geschenklink erstellen',
    regenerateTitle: 'Neuen Geschenklink erstellen?',
    regenerateMessage: 'Der bisherige Link gilt dann nicht mehr, auch nicht auf gedruckten Karten.',
  },
};
