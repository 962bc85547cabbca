import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  offline:
    'Dafür brauchst du eine Verbindung zu Inkfold. Versuch es gleich noch einmal oder in einem anderen Netz.',
  timeout: 'Das hat zu lange gedauert. Prüf deine Verbindung und versuch es noch einmal.',
  internal: 'Das hat nicht geklappt. Bitte versuch es noch einmal.',
  invalidInput: 'An deiner Eingabe stimmt etwas nicht. Bitte sieh sie noch einmal durch.',
  unauthenticated: 'Bitte melde dich noch einmal an.',
  permissionDenied: 'Dafür fehlt dir die Berechtigung.',
  notFound: 'Das gibt es nicht mehr.',
  rateLimited: 'Zu viele Versuche. Bitte warte eine Weile und versuch es dann noch einmal.',
  signInCodeWrong: 'Der Code stimmt nicht. Sieh in der neuesten E-Mail nach.',
  signInCodeExpired:
    'Der Code ist abgelaufen oder wurde schon benutzt. Lass dir einen neuen schicken.',
  signInAttemptsExceeded: 'Zu viele falsche Codes. Lass dir einen neuen schicken.',
  signInResendTooSoon: 'Einen neuen Code kannst du in {{retryAfterSeconds}} Sek. anfordern.',
  signInDailyLimit:
    'Für diese Adresse gab es heute zu viele Versuche. Probiere es in einem anderen Netz oder morgen wieder.',
  signInUnavailable:
    'Codes funktionieren gerade nicht. Das liegt an uns. Bitte versuche es später noch einmal.',
  emailTaken: 'Zu dieser Adresse gibt es schon ein Inkfold-Konto.',
  mailDeliveryFailed:
    'Die E-Mail ließ sich nicht senden. Prüf die Adresse und versuch es noch einmal.',
  notMember: 'Du bist bei dieser Zeitung nicht mehr dabei.',
  editorRequired: 'Das darf nur die Redaktionsleitung.',
  inviteUnknown: 'Diesen Code kennen wir nicht. Prüf ihn noch einmal oder lass dich neu einladen.',
  inviteExpired: 'Diese Einladung ist abgelaufen. Lass dir eine neue schicken.',
  inviteNotAllowed: 'Bei dieser Zeitung darf nur die Redaktionsleitung einladen.',
  circleFull:
    'Diese Zeitung ist voll. Die Redaktionsleitung kann Platz für weitere Leute schaffen.',
  circleLimit:
    'Du kannst bei höchstens {{limit}} Zeitungen dabei sein. Verlass zuerst eine andere.',
  memberBlocked:
    'Du wurdest aus dieser Zeitung entfernt. Die Redaktionsleitung muss dich erst wieder zulassen.',
  teamNameTaken: 'So heißt schon ein anderes Team.',
  teamLimit: 'Eine Zeitung kann höchstens {{limit}} Teams haben.',
  readerLimit: 'Mit ihrem Tarif kann diese Zeitung an {{limit}} E-Mail-Adressen gehen.',
  readerExists: 'Diese Person steht schon auf der Liste.',
  readerRefused:
    'Diese Adresse hat die Zeitung abbestellt. Wem sie gehört, kann das über den Abmeldelink in unserer letzten E-Mail ändern.',
  confirmationLimit:
    'Es wurden zu viele Bestätigungs-E-Mails verschickt. Versuche es an einem anderen Tag.',
  postLimit: 'Pro Ausgabe kannst du {{limit}} Beiträge einreichen. Heb diesen für die nächste auf.',
  photoLimit: 'Mehr als {{limit}} Fotos sind nicht möglich.',
  photoTooLarge: 'Dieses Foto ist zu groß. Möglich sind 10 MB und 50 Megapixel.',
  photoUnreadable: 'Dieses Foto lässt sich nicht öffnen. Versuch es mit einem anderen.',
  photoFormatUnsupported:
    'Fotos im Format {{format}} können wir nicht drucken. Wähl ein JPEG oder PNG.',
  issueClosed: 'Diese Ausgabe ist schon im Druck.',
  publicationInProgress:
    'Die Ausgabe wird gerade gedruckt. Versuch es in einer Minute noch einmal.',
  editionDatePassed:
    'Die Ausgabe erscheint um 8 Uhr, dafür ist es an diesem Tag zu spät. Wähl einen späteren Tag.',
  editionNotPublished:
    'Dein Geschenk ist noch nicht fertig. Öffne den Link am großen Tag noch einmal.',
  correctionClosed:
    'Ein Beitrag lässt sich {{limit}} Tage nach dem Erscheinen korrigieren. Diese Zeit ist um.',
  postReported:
    'Dieser Beitrag wurde gemeldet, deshalb ist deine Korrektur nicht erschienen. Versuch es wieder, sobald über die Meldung entschieden ist.',
  editionClosed:
    'Diese Ausgabe ist schon im Druck. Gäste können nicht mehr beitreten oder schreiben. Bitte die Person, die sie organisiert, um das PDF.',
  giftLimit:
    'Dieses Geschenk haben schon {{limit}} Personen geöffnet, mehr lässt der Link nicht zu. Bitte die Person, die es organisiert, um das PDF.',
  planRequired: 'Das gibt es nur mit einem kostenpflichtigen Tarif.',
  receiptInvalid: 'Der Store konnte diesen Kauf nicht bestätigen.',
  receiptExpired: 'Dieser Kauf ist abgelaufen oder wurde erstattet.',
  testPurchaseRefused: 'Das war ein Testkauf. Er hat nichts gekostet und schaltet nichts frei.',
  purchaseOwnedByOtherUser: 'Dieser Kauf gehört zu einem anderen Inkfold-Konto.',
  purchaseAlreadyUsed: 'Dieser Kauf wurde schon für eine andere Zeitung eingelöst.',
  circleAlreadyCovered: 'Diese Zeitung hat schon einen Tarif.',
  storeUnavailable: 'Der Store ist gerade nicht erreichbar. Versuch es später noch einmal.',
  updateRequired:
    'Das stammt aus einer neueren Version von Inkfold. Aktualisiere die App, um es zu öffnen.',
  storageFull:
    'Auf deinem Handy ist kein Platz mehr. Gib Speicher frei und versuch es noch einmal.',
};
