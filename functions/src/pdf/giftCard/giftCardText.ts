import type { Language } from '@inkfold/core/primitives';

interface GiftCardText {
  kicker: string;
  instruction: string;
  codeLabel: string;
  fileSuffix: string;
  formatAvailability(date: string): string;
}

export const GIFT_CARD_TEXT: Record<Language, GiftCardText> = {
  en: {
    kicker: 'A special edition for',
    instruction:
      'We have written you a newspaper. Point your phone’s camera at the code to read it.',
    codeLabel: 'Or enter this code in the Inkfold app',
    fileSuffix: 'gift card',
    formatAvailability: (date) => `Yours to read from ${date}`,
  },
  de: {
    kicker: 'Eine Sonderausgabe für',
    instruction:
      'Wir haben eine Zeitung geschrieben. Zum Lesen einfach die Handykamera auf den Code richten.',
    codeLabel: 'Oder diesen Code in der App Inkfold eingeben',
    fileSuffix: 'Geschenkkarte',
    formatAvailability: (date) => `Zu lesen ab ${date}`,
  },
};
