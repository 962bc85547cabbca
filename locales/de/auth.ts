import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Eine echte Zeitung von euch, für euch. In eurem Rhythmus.',
  invited: 'Du bist eingeladen. Melde dich an und mach mit.',
  email: 'E-Mail',
  emailPlaceholder: 'du@beispiel.de',
  emailInvalid: 'Gib deine E-Mail-Adresse ein, etwa name@beispiel.de.',
  sendCode: 'Code schicken',
  termsNotice: 'Wenn du fortfährst, akzeptierst du unsere',
  terms: 'Nutzungsbedingungen.',
  newTerms: {
    message: 'Bitte lies und akzeptiere die neuen Bedingungen.',
    accept: 'Bedingungen akzeptieren',
  },
  sample: 'In der Probeausgabe blättern',
  privacy: 'Ohne Werbung, ohne Tracking. Nur dein Kreis liest mit.',
  code: {
    sent: {
      title: 'Schau in dein Postfach',
      message: 'Wir haben einen sechsstelligen Code an {{email}} geschickt. Er gilt 10 Minuten.',
    },
    earlier: {
      title: 'Noch kein neuer Code',
      message:
        'An {{email}} ging gerade erst einer. Gib ihn ein, wenn du ihn noch nicht benutzt hast, oder fordere unten einen neuen an.',
    },
    expired: {
      title: 'Dein Code ist abgelaufen',
      message: 'Der Code für {{email}} war 10 Minuten gültig.',
    },
    signIn: {
      label: 'Anmeldecode',
      submit: 'Anmelden',
      changeAddress: 'Adresse ändern',
    },
    emailChange: {
      label: 'Bestätigungscode',
      submit: 'Adresse bestätigen',
      changeAddress: 'Andere Adresse verwenden',
    },
    incomplete: 'Der Code hat sechs Ziffern.',
    resend: 'Neuen Code schicken',
    resendIn: 'Neuer Code in {{seconds}} Sek.',
    resent: 'Ein neuer Code ist unterwegs.',
  },
  name: {
    title: 'Wie dürfen wir dich nennen?',
    message: 'Dein Name steht bei allem, was du schreibst.',
    label: 'Dein Name',
    placeholder: 'Anna oder Oma Ruth',
    byline: 'Von {{name}}',
    bylinePlaceholder: 'dir',
    newAccount: 'Das ist ein neues Konto für {{email}}.',
    otherAddress: 'Andere Adresse verwenden',
    sampleHeadline: 'Verstärkung für die Redaktion',
  },
};
