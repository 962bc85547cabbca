import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'Eine echte Zeitung von euch, für euch. Jede Woche neu.',
  invited: 'Du bist eingeladen. Melde dich an und mach mit.',
  email: 'E-Mail',
  emailPlaceholder: 'du@beispiel.de',
  emailInvalid: 'Gib deine E-Mail-Adresse ein, etwa name@beispiel.de.',
  sendCode: 'Code schicken',
  sample: 'In der Probeausgabe blättern',
  privacy: 'Ohne Werbung, ohne Tracking. Nur dein Kreis liest mit.',
  code: {
    title: 'Schau in dein Postfach',
    sentTo: 'Wir haben einen sechsstelligen Code an {{email}} geschickt. Er gilt 10 Minuten.',
    label: 'Anmeldecode',
    incomplete: 'Der Code hat sechs Ziffern.',
    submit: 'Anmelden',
    resend: 'Neuen Code schicken',
    resendIn: 'Neuer Code in {{seconds}} Sek.',
    resent: 'Ein neuer Code ist unterwegs.',
    changeAddress: 'Adresse ändern',
  },
  name: {
    title: 'Wie dürfen wir dich nennen?',
    message: 'Dein Name steht bei allem, was du schreibst.',
    label: 'Dein Name',
    placeholder: 'Anna oder Oma Ruth',
    byline: 'Von {{name}}',
    bylinePlaceholder: 'dir',
    sampleHeadline: 'Verstärkung für die Redaktion',
  },
};
