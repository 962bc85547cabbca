/** Questions for families and friends. */
export const PRIVATE_QUESTIONS = [
  {
    en: 'Which day would you like to live again?',
    de: 'Welchen Tag würdest du gern noch einmal erleben?',
  },
  {
    en: 'Which of our trips do you think of most often?',
    de: 'An welchen gemeinsamen Ausflug denkst du am häufigsten?',
  },
  { en: 'What did your childhood bedroom look like?', de: 'Wie sah dein Kinderzimmer aus?' },
  {
    en: 'Which prank have you never owned up to?',
    de: 'Welchen Streich hast du bis heute nicht gebeichtet?',
  },
  {
    en: 'What would you tell your fifteen-year-old self?',
    de: 'Was würdest du deinem fünfzehnjährigen Ich sagen?',
  },
  {
    en: 'What should we all do together at least once?',
    de: 'Was sollten wir unbedingt einmal alle zusammen machen?',
  },
  {
    en: 'Which photo of us is your favourite, and what happened just before it?',
    de: 'Welches Foto von uns magst du am liebsten, und was geschah kurz davor?',
  },
  { en: 'How did you get your nickname?', de: 'Wie bist du zu deinem Spitznamen gekommen?' },
  {
    en: 'What is the bravest thing you have ever done?',
    de: 'Was war das Mutigste, das du je getan hast?',
  },
  { en: 'Which birthday will you never forget?', de: 'Welchen Geburtstag wirst du nie vergessen?' },
  {
    en: 'What can you not bring yourself to throw away?',
    de: 'Was kannst du einfach nicht wegwerfen?',
  },
  {
    en: 'What do you remember about the first home of your own?',
    de: 'Woran erinnerst du dich aus deinen ersten eigenen vier Wänden?',
  },
];
