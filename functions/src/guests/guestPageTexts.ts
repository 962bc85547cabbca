import { LIMITS } from '@inkfold/core/limits';
import type { Language } from '@inkfold/core/primitives';

const ENGLISH_TEXTS = {
  // A link preview names nobody, because the honoree may read the chat.
  title: 'A few words from you',
  description: 'Open the link to take part. No app or account needed.',
  kicker: 'Shh, it’s a surprise',
  formatHeadline: (honoree: string) => `Write something for ${honoree}`,
  formatLead: (organiser: string) =>
    `${organiser} is collecting wishes and memories for a newspaper.`,
  formatDeadline: (date: string, time: string) => `You can write until ${date}, ${time}.`,
  previousLink: 'Open what you sent from this device',
  unsentTextHint: 'This browser has kept what you last typed, so that you can copy it.',

  nameLabel: 'Your name',
  kindLabel: 'What would you like to share?',
  kinds: { wish: 'A wish', memory: 'A memory' },
  bodyLabel: 'Your words',
  startersLabel: 'Need a start?',
  photosLabel: `Photos (up to ${LIMITS.photosPerPost}, optional)`,
  addPhotos: 'Add photos',
  photo: 'Photo',
  removePhoto: 'Remove photo',
  formatVisibility: (organiser: string) =>
    `Anyone with the guest link can write, so ${organiser} and any co-organisers can read your contribution beforehand and leave it out. Once the edition is out, everyone who receives it can read it.`,
  send: 'Send',
  save: 'Save changes',
  sending: 'Sending…',
  privacyHeading: 'Your privacy',
  privacy:
    'We store your name, text and photos in Frankfurt, Germany, until you withdraw them or the edition is deleted. Photos lose their location and other hidden details. To limit abuse, we keep a fingerprint of your IP address for about a day. This browser keeps your unsent text and your private link. There are no cookies and no tracking.',

  closedKicker: 'Gone to press',
  closedHeadline: 'The deadline has passed',
  closedLead: 'Nothing more can be added. If you have written, your private link still works.',
  fullKicker: 'Full house',
  fullHeadline: 'The guest list is full',
  formatFullLead: (organiser: string) => `Ask ${organiser} to make room for one more.`,

  privateTitle: 'Your private link',
  privateKicker: 'Your contribution',
  formatThanks: (name: string) => `Thank you, ${name}`,
  states: {
    open: 'It has arrived. Come back to this page to read the edition when it is out.',
    printing: 'The edition is going to press. Come back in a few minutes to read it.',
    published: 'The edition is out, and you are in it.',
    excluded: 'The organiser has left your contribution out of the edition.',
    removed: 'Your contribution has been removed from the edition.',
  },
  excludedHint: 'Only they can put it back in. Changing it doesn’t do that.',
  formatChangeDeadline: (date: string, time: string) =>
    `You can make changes until ${date}, ${time}.`,
  linkHeading: 'Keep your private link',
  linkHint:
    'It leads back to this page, and we can’t send it to you again. Anyone who has it can act in your name.',
  copyLink: 'Copy link',
  copied: 'Copied',
  change: 'Change it',
  withdraw: 'Withdraw it',
  withdrawHint: 'This deletes your name, text and photos, and your private link stops working.',
  withdrawPrintedHint: 'Copies that someone has already saved or printed stay as they are.',
  confirmWithdrawal: 'Withdraw for good',
  withdrawnHeadline: 'Withdrawn',
  withdrawnLead: 'Your name, text and photos have been deleted.',

  errors: {
    nameInvalid: `Please enter your name, in up to ${LIMITS.displayNameLength} characters.`,
    bodyMissing: 'Please write a few words or add a photo.',
    bodyTooLong: `Please shorten your text to ${LIMITS.bodyLength} characters.`,
    photoLimit: `There is room for ${LIMITS.photosPerPost} photos.`,
    photoTooLarge: 'A photo is too large. Please choose a smaller one.',
    photoUnreadable: 'A photo couldn’t be read. Please choose it again as a JPEG or PNG.',
    photoFormatUnsupported: 'A photo’s format isn’t supported. Please use JPEG or PNG.',
    circleFull:
      'Not sent: the guest list is full. Your text is still here. Please tell the organiser.',
    issueClosed: 'Not sent: the deadline has passed. Your text is still here to copy.',
    inviteExpired: 'Not sent: this link no longer works. Copy your text and ask for a new link.',
    notFound: 'Not sent: this link no longer works. Your text is still here to copy.',
    rateLimited: 'Not sent: there have been too many attempts. Please try again in an hour.',
    unconfirmed:
      'We couldn’t confirm that it arrived. Your text is still here: check your connection and send it again.',
  },
};

export type GuestPageTexts = typeof ENGLISH_TEXTS;
export type GuestError = keyof GuestPageTexts['errors'];

const GERMAN_TEXTS: GuestPageTexts = {
  title: 'Ein paar Worte von dir',
  description: 'Öffne den Link und mach mit. Ohne App und ohne Konto.',
  kicker: 'Psst, Über\u00adraschung',
  formatHeadline: (honoree) => `Schreib etwas für ${honoree}`,
  formatLead: (organiser) => `${organiser} sammelt Wünsche und Erinnerungen für eine Zeitung.`,
  formatDeadline: (date, time) => `Du kannst bis ${date}, ${time} schreiben.`,
  previousLink: 'Deinen Beitrag von diesem Gerät öffnen',
  unsentTextHint: 'Dieser Browser hat deinen letzten Text aufgehoben. Du kannst ihn kopieren.',

  nameLabel: 'Dein Name',
  kindLabel: 'Was möchtest du beitragen?',
  kinds: { wish: 'Glückwunsch', memory: 'Erinnerung' },
  bodyLabel: 'Deine Worte',
  startersLabel: 'Wie wäre es mit diesem Anfang?',
  photosLabel: `Fotos (bis zu ${LIMITS.photosPerPost}, optional)`,
  addPhotos: 'Fotos wählen',
  photo: 'Foto',
  removePhoto: 'Foto entfernen',
  formatVisibility: (organiser) =>
    `Mit dem Gästelink können alle schreiben. Deshalb können ${organiser} und alle, die mitorganisieren, deinen Beitrag vorab lesen und weglassen. Nach dem Erscheinen lesen ihn alle, die die Ausgabe bekommen.`,
  send: 'Senden',
  save: 'Änderungen speichern',
  sending: 'Wird gesendet …',
  privacyHeading: 'Daten\u00adschutz',
  privacy:
    'Wir speichern Namen, Text und Fotos in Frankfurt, bis du sie zurückziehst oder die Ausgabe gelöscht wird. Fotos verlieren ihren Aufnahmeort und andere versteckte Angaben. Gegen Missbrauch behalten wir etwa einen Tag lang einen Fingerabdruck deiner IP-Adresse. Dieser Browser merkt sich deinen ungesendeten Text und deinen privaten Link. Es gibt keine Cookies und kein Tracking.',

  closedKicker: 'Im Druck',
  closedHeadline: 'Die Frist ist vorbei',
  closedLead:
    'Es kann nichts mehr dazukommen. Wenn du geschrieben hast, gilt dein privater Link weiter.',
  fullKicker: 'Volles Haus',
  fullHeadline: 'Die Gästeliste ist voll',
  formatFullLead: (organiser) => `Frag ${organiser}, ob sich noch ein Platz schaffen lässt.`,

  privateTitle: 'Dein privater Link',
  privateKicker: 'Dein Beitrag',
  formatThanks: (name) => `Danke, ${name}`,
  states: {
    open: 'Dein Beitrag ist angekommen. Sobald die Ausgabe erscheint, kannst du sie hier lesen.',
    printing: 'Die Ausgabe geht gerade in den Druck. In ein paar Minuten kannst du sie hier lesen.',
    published: 'Die Ausgabe ist erschienen, und du bist dabei.',
    excluded: 'Die Organisation hat deinen Beitrag aus der Ausgabe genommen.',
    removed: 'Dein Beitrag wurde aus der Ausgabe entfernt.',
  },
  excludedHint: 'Nur sie kann ihn wieder aufnehmen. Eine Änderung bewirkt das nicht.',
  formatChangeDeadline: (date, time) => `Du kannst ihn bis ${date}, ${time} ändern.`,
  linkHeading: 'Heb deinen privaten Link auf',
  linkHint:
    'Er führt zu dieser Seite zurück, und wir können ihn dir nicht noch einmal schicken. Wer ihn hat, kann in deinem Namen handeln.',
  copyLink: 'Link kopieren',
  copied: 'Kopiert',
  change: 'Ändern',
  withdraw: 'Zurück\u00adziehen',
  withdrawHint: 'Das löscht Namen, Text und Fotos, und dein privater Link gilt nicht mehr.',
  withdrawPrintedHint: 'Schon gespeicherte oder gedruckte Exemplare bleiben, wie sie sind.',
  confirmWithdrawal: 'Endgültig zurückziehen',
  withdrawnHeadline: 'Zurückgezogen',
  withdrawnLead: 'Dein Name, dein Text und deine Fotos sind gelöscht.',

  errors: {
    nameInvalid: `Bitte gib deinen Namen ein, mit höchstens ${LIMITS.displayNameLength} Zeichen.`,
    bodyMissing: 'Bitte schreib ein paar Worte oder wähle ein Foto.',
    bodyTooLong: `Bitte kürze deinen Text auf ${LIMITS.bodyLength} Zeichen.`,
    photoLimit: `Es ist Platz für ${LIMITS.photosPerPost} Fotos.`,
    photoTooLarge: 'Ein Foto ist zu groß. Bitte wähle ein kleineres.',
    photoUnreadable: 'Ein Foto ließ sich nicht lesen. Bitte wähle es als JPEG oder PNG.',
    photoFormatUnsupported: 'Das Format eines Fotos passt nicht. Bitte nimm JPEG oder PNG.',
    circleFull:
      'Nicht gesendet: Die Gästeliste ist voll. Dein Text ist noch da. Bitte sag der Organisation Bescheid.',
    issueClosed: 'Nicht gesendet: Die Frist ist vorbei. Du kannst deinen Text noch kopieren.',
    inviteExpired:
      'Nicht gesendet: Dieser Link gilt nicht mehr. Kopiere deinen Text und bitte um einen neuen Link.',
    notFound: 'Nicht gesendet: Dieser Link gilt nicht mehr. Du kannst deinen Text noch kopieren.',
    rateLimited:
      'Nicht gesendet: Es gab zu viele Versuche. Bitte versuche es in einer Stunde wieder.',
    unconfirmed:
      'Wir wissen nicht, ob dein Beitrag angekommen ist. Dein Text ist noch da: Prüfe deine Verbindung und sende ihn noch einmal.',
  },
};

export const GUEST_PAGE_TEXTS: Record<Language, GuestPageTexts> = {
  en: ENGLISH_TEXTS,
  de: GERMAN_TEXTS,
};
