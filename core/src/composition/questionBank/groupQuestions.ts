/** Questions for clubs and companies. */
export const GROUP_QUESTIONS = [
  {
    en: 'What do you remember about your first day with us?',
    de: 'Woran erinnerst du dich von deinem ersten Tag bei uns?',
  },
  {
    en: 'Who deserves a thank-you right now, and what for?',
    de: 'Wer hat gerade ein Dankeschön verdient, und wofür?',
  },
  {
    en: 'What would you tell someone who joins us tomorrow?',
    de: 'Was würdest du jemandem mitgeben, der morgen bei uns anfängt?',
  },
  {
    en: 'Which hobby of yours would surprise us?',
    de: 'Mit welchem Hobby würdest du uns überraschen?',
  },
  { en: 'Where should our next outing go?', de: 'Wohin soll unser nächster Ausflug gehen?' },
  {
    en: 'How would you describe us in three words?',
    de: 'Wie würdest du uns in drei Worten beschreiben?',
  },
  {
    en: 'Which shared success are you proudest of?',
    de: 'Auf welchen gemeinsamen Erfolg bist du besonders stolz?',
  },
  {
    en: 'Which small change would make a big difference here?',
    de: 'Welche kleine Änderung würde bei uns viel bewirken?',
  },
  {
    en: 'What could you teach the rest of us in ten minutes?',
    de: 'Was könntest du uns in zehn Minuten beibringen?',
  },
  { en: 'What should our mascot be?', de: 'Was sollte unser Maskottchen sein?' },
  {
    en: 'What do you bring when everyone brings a dish?',
    de: 'Was bringst du mit, wenn alle etwas fürs Buffet beisteuern?',
  },
  {
    en: 'Which headline about us would you like to read next year?',
    de: 'Welche Schlagzeile über uns möchtest du nächstes Jahr lesen?',
  },
];
