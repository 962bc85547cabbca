import type { Language } from '@inkfold/core/primitives';

const ENGLISH_TEXTS = {
  kicker: 'Your paper by email',
  pages: {
    unconfirmed: {
      headline: 'Would you like this paper?',
      lead: 'Each issue comes by email, free of charge. You can stop it at any time.',
    },
    confirmed: {
      headline: 'You’re on the list',
      lead: 'The next issue will come to you by email. You can close this page.',
    },
    paused: {
      headline: 'Your delivery is paused',
      lead: 'You have confirmed, but the paper has more readers than its plan allows. Its editors can change that.',
    },
    unsubscribing: {
      headline: 'No more emails?',
      lead: 'We will delete your address and stop sending you this paper. It can’t ask you again unless you allow it.',
    },
    refused: {
      headline: 'You’re off the list',
      lead: 'We have deleted your address, and this paper can’t ask you again.',
    },
    unlisted: {
      headline: 'You’re not on the list',
      lead: 'This link belongs to no delivery. If you would like the paper, ask one of its editors to add you.',
    },
    expiredIssue: {
      headline: 'This link no longer works',
      lead: 'Ask someone who writes for the paper to send you the issue.',
    },
  },
  actions: {
    confirm: 'Yes, send me the paper',
    decline: 'No, thank you',
    unsubscribe: 'Unsubscribe',
    allow: 'Let this paper ask me again',
  },
  privacyNote:
    'We keep your name and address in Frankfurt, Germany, only to deliver this paper. Its members see your name, and its editors also your address.',
};

export type ReaderPageName = keyof typeof ENGLISH_TEXTS.pages;

export const READER_PAGE_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  de: {
    kicker: 'Deine Zeitung per E‑Mail',
    pages: {
      unconfirmed: {
        headline: 'Möchtest du diese Zeitung?',
        lead: 'Jede Ausgabe kommt per E‑Mail und kostet nichts. Du kannst die Zeitung jederzeit abbestellen.',
      },
      confirmed: {
        headline: 'Du stehst auf der Liste',
        lead: 'Die nächste Ausgabe kommt per E‑Mail zu dir. Du kannst diese Seite schließen.',
      },
      paused: {
        headline: 'Deine Zustellung pausiert',
        lead: 'Du hast bestätigt, aber die Zeitung geht an mehr Adressen, als ihr Tarif erlaubt. Die Redaktion kann das ändern.',
      },
      unsubscribing: {
        headline: 'Keine E‑Mails mehr?',
        lead: 'Wir löschen deine Adresse und schicken dir diese Zeitung nicht mehr. Sie kann dich nur wieder fragen, wenn du es erlaubst.',
      },
      refused: {
        headline: 'Du bist abgemeldet',
        lead: 'Wir haben deine Adresse gelöscht, und diese Zeitung kann dich nicht noch einmal fragen.',
      },
      unlisted: {
        headline: 'Du stehst nicht auf der Liste',
        lead: 'Zu diesem Link gibt es keine Zustellung. Wenn du die Zeitung möchtest, bitte ihre Redaktion, dich einzutragen.',
      },
      expiredIssue: {
        headline: 'Dieser Link gilt nicht mehr',
        lead: 'Bitte jemanden, der für die Zeitung schreibt, dir die Ausgabe zu schicken.',
      },
    },
    actions: {
      confirm: 'Ja, ich möchte die Zeitung',
      decline: 'Nein, danke',
      unsubscribe: 'Abbestellen',
      allow: 'Diese Zeitung darf mich wieder fragen',
    },
    privacyNote:
      'Wir speichern deinen Namen und deine Adresse in Frankfurt, nur um diese Zeitung zuzustellen. Ihre Mitglieder sehen deinen Namen, die Redaktion auch deine Adresse.',
  },
};
