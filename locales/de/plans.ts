import type { plans as english } from '../en/plans';

export const plans: typeof english = {
  title: 'Tarife',
  tiers: { free: 'Gratis', plus: 'Plus', club: 'Club', special: 'Andenken' },
  stores: { apple: 'App Store', google: 'Google Play' },
  hero: {
    subscription: 'Ein Tarif für alle bei\n{{name}}',
    subscriptionMessage: 'Eine Person zahlt, der ganze Kreis hat etwas davon.',
    special: 'Ein Andenken, das bleibt',
    specialMessage: 'Einmal zahlen für diese Ausgabe. Kein Abo.',
    active: '{{tier}} für {{name}}',
    activeMessage: 'Der Tarif gilt für den ganzen Kreis.',
    activeSpecial: 'Diese Ausgabe bleibt',
    activeSpecialMessage: 'Mit allen Fotos, für immer und ohne weitere Kosten.',
  },
  choose: 'Tarif wählen',
  change: 'Tarif wechseln',
  periods: { month: 'Monatlich', year: 'Jährlich' },
  perPeriod: { month: 'im Monat', year: 'im Jahr' },
  saving: '{{percent}} % günstiger',
  audience: {
    plus: 'Familie und Freunde, bis {{limit}} Personen',
    club: 'Vereine und Firmen, bis {{limit}} Personen',
  },
  yourPlan: 'Dein Tarif',
  benefits: {
    title: 'Das bekommen alle',
    members: 'Personen',
    guests: 'Gäste',
    emailReaders: 'Abos per E‑Mail',
    photos: 'Fotos sichtbar',
    days: '{{dayCount}} Tage',
    permanent: 'Immer',
    styles: 'Stile',
    allStyles: 'Alle {{styleCount}}',
    myPaper: 'Meine Zeitung: alle Kreise in einer Ausgabe',
    yearbook: 'Jahrbuch zum Drucken',
    cartoon: 'Cartoon und Comic der Woche',
    included: 'Enthalten',
    excluded: 'Nicht enthalten',
  },
  photoRule:
    'Im Gratistarif werden Fotos {{dayCount}} Tage nach Erscheinen durch Platzhalter ersetzt. Die Texte bleiben, und auch ein späterer Kauf holt alle Fotos zurück.',
  lapseRule:
    'Endet ein Tarif, bleiben alle dabei. Ab {{limit}} Personen kann dann niemand mehr beitreten, und ein kostenpflichtiger Stil wechselt zum Standardstil.',
  subscribe: 'Für {{price}} {{period}} abonnieren',
  switchPlan: 'Wechseln für {{price}} {{period}}',
  buyOnce: 'Für einmalig {{price}} kaufen',
  renewalHint: 'Läuft weiter, bis du kündigst.',
  assign: 'Für „{{name}}“ verwenden',
  end: {
    upcomingTitle: '{{tier}} endet am {{date}}',
    upcomingMessage: {
      free: 'Fotos sind dann nur {{dayCount}} Tage sichtbar, ältere nicht mehr. Jedes Mitglied kann den Tarif übernehmen.',
      plus: 'Danach gilt Plus. Alle Mitglieder und Fotos bleiben, aber ab {{limit}} Personen kann niemand mehr beitreten.',
    },
    upcomingDetails:
      'Alle bleiben dabei, aber auch Jahrbuch, Cartoons und bezahlte Stile entfallen.',
    upcomingReaderLimit: 'Per E‑Mail geht die Zeitung dann noch an höchstens {{limit}} Adressen.',
    endedTitle: '{{tier}} endete am {{date}}',
    endedMessage: {
      free: 'Fotos, die älter als {{dayCount}} Tage sind, sind nicht mehr zu sehen. Nichts ist gelöscht: Ein neuer Tarif holt alle zurück.',
      plus: 'Jetzt gilt Plus. Alle Mitglieder und Fotos bleiben, aber ab {{limit}} Personen kann niemand mehr beitreten.',
    },
    photosReturn: '{{tier}} ist beendet. Ein neuer Tarif holt die Fotos zurück',
  },
  paidTwice: {
    title: 'Ihr zahlt doppelt',
    message:
      'Für diese Zeitung läuft auch das Abo eines anderen Mitglieds. Eines davon könnt ihr kündigen oder auf eine andere Zeitung übertragen.',
  },
  exit: {
    ownSubscription:
      'Dein Abo endet damit nicht. In den Einstellungen kannst du es übertragen oder kündigen.',
    otherSubscription: 'Ein Abo läuft weiter, bis es im Store gekündigt wird.',
    keepsake:
      'Diese Ausgabe ist ein bezahltes Andenken. Der Kauf wird nicht erstattet und gilt für keine andere Ausgabe.',
    openedGift:
      'Sie wurde als Geschenk geöffnet und geht auch für {{honoree}} verloren. Teil vorher das PDF, um eine Kopie zu behalten.',
    giftLink: 'Der Geschenklink gilt dann nicht mehr, auch nicht auf gedruckten Karten.',
  },
  notices: {
    takeover: 'Dein Abo beginnt heute und wird ab heute berechnet. So geht es ohne Lücke weiter.',
    switchOverlap:
      'Jemand anderes zahlt hier schon für {{tier}}. Wenn du wechselst, zahlt ihr beide für dasselbe. Du kannst stattdessen kündigen.',
    covered: 'Für diese Zeitung ist schon bezahlt. Du musst nichts kaufen.',
    secondPlan:
      'Jemand anderes zahlt hier für Plus. Das Abo läuft bis zur Kündigung weiter, sag also Bescheid.',
    otherStore:
      'Ändere oder kündige den Tarif auf dem Handy, mit dem du ihn gekauft hast ({{store}}).',
    tooSmall:
      'Ihr seid {{memberCount}} Personen. Mit Plus bleiben alle dabei, aber niemand kann neu beitreten.',
    unusedPurchase: 'Du hast ein Andenken bezahlt und noch nicht eingelöst.',
    notSold: 'Das wird in deinem Store zurzeit nicht angeboten.',
    offline: 'Für Preise und Käufe brauchst du eine Verbindung zu Inkfold.',
    gracePeriod:
      'Die letzte Zahlung ist fehlgeschlagen. Aktualisiere deine Zahlungsart, damit der Tarif bleibt.',
  },
  results: {
    pending:
      'Der Store wartet auf die Freigabe oder Zahlung. Danach wird alles von selbst freigeschaltet.',
    canceled: 'Kauf abgebrochen. Es wurde nichts abgebucht.',
    failed: 'Der Kauf hat nicht geklappt. Prüf deine Zahlungsart und versuch es noch einmal.',
    alreadyOwned:
      'Das hast du mit diesem Store-Konto schon gekauft. Wähl „Käufe wiederherstellen“.',
    unconfirmed:
      'Du hast bezahlt, aber wir konnten den Kauf noch nicht bestätigen. Wir bleiben dran, und du zahlst nicht doppelt.',
    unassigned:
      'Dein Kauf bleibt dir erhalten, aber diese Zeitung braucht ihn nicht. Du kannst ihn für eine andere verwenden.',
    scheduled: 'Dein Tarif wechselt zum Ende der aktuellen Laufzeit.',
  },
  retryDeclined: 'Abgelehnt? Neu anfangen',
  thanks: 'Vielen Dank!',
  subscription: {
    title: 'Dein Abo',
    renews: 'Verlängert sich am {{date}}',
    ends: 'Endet am {{date}}',
    changes: 'Wechselt am {{date}} zu {{tier}}',
    covers: 'Gilt für „{{name}}“',
    coversFormer: 'Gilt für eine Zeitung, die du verlassen hast',
    coversNone: 'Gilt noch für keine Zeitung',
    manage: 'Verwalten oder kündigen',
    move: 'Auf andere Zeitung übertragen',
    moveTitle: 'Tarif auf „{{name}}“ übertragen?',
    moveMessage: {
      last: '„{{name}}“ verliert {{tier}} sofort. Fotos, die älter als {{dayCount}} Tage sind, sieht dort niemand mehr, bis es wieder einen Tarif gibt. Die Mitglieder bleiben.',
      shared:
        '„{{name}}“ verliert deinen Tarif sofort. Die Fotos bleiben sichtbar, solange das {{tier}}-Abo eines anderen Mitglieds läuft.',
      former:
        'Die Zeitung, die du verlassen hast, verliert {{tier}} sofort. Zahlt dort niemand sonst, sind Fotos, die älter als {{dayCount}} Tage sind, nicht mehr zu sehen.',
    },
    moveConfirm: 'Tarif übertragen',
    moved: 'Dein Kauf gilt jetzt für „{{name}}“',
  },
  restore: 'Käufe wiederherstellen',
  restored: 'Deine Käufe sind wiederhergestellt.',
  nothingToRestore: 'In diesem Store-Konto gibt es nichts wiederherzustellen.',
  terms:
    'Bezahlt wird über dein Store-Konto ({{store}}). Das Abo verlängert sich zum selben Preis um dieselbe Laufzeit, wenn du es dort nicht spätestens 24 Stunden vor Ablauf kündigst. Es gilt für eine Zeitung, die du wechseln kannst.',
  termsOnce:
    'Bezahlt wird einmalig über dein Store-Konto ({{store}}). Der Kauf gilt für diese Ausgabe.',
  termsLink: 'Nutzungsbedingungen',
  privacyLink: 'Datenschutz',
  yearbook: {
    title: 'Jahrbuch',
    cover: 'Jahrbuch {{year}}',
    heading: 'Ein Jahr {{name}}',
    message:
      'Die Beiträge, Fotos, Leserbriefe, Antworten und Rezepte des Jahres als Buch, mit einem Kapitel für jeden Monat und einem Personenregister.',
    year: 'Jahr',
    yearSoFar: '{{year}} bis heute',
    largePrintHint: 'Eine breite Spalte in großer Schrift',
    build: 'Jahrbuch erstellen',
    building: 'Die Seiten werden gesetzt',
    buildingHint: 'Das kann ein paar Minuten dauern. Du musst hier nicht warten.',
    ready: 'Dein Jahrbuch {{year}} ist fertig.',
    bindingHint: 'Ein Copyshop kann es binden. Bitte dort um beidseitigen Druck in Originalgröße.',
    failed: 'Das Jahrbuch ist nicht fertig geworden. Bitte versuch es noch einmal.',
    noStories: 'Im Jahr {{year}} sind keine Beiträge erschienen.',
    share: 'PDF teilen',
    print: 'Drucken',
    emptyTitle: 'Noch nichts zu binden',
    emptyMessage: 'Sobald die erste Ausgabe erschienen ist, kannst du ein Jahrbuch erstellen.',
    planNote: 'Das Jahrbuch gibt es mit Plus und Club. Eine Person zahlt, alle bekommen es.',
    seePlans: 'Tarife ansehen',
  },
};
