/** Questions for families. */
export const FAMILY_QUESTIONS = [
  {
    en: 'Which saying does only our family understand?',
    de: 'Welchen Spruch versteht nur unsere Familie?',
  },
  { en: 'What did your grandparents teach you?', de: 'Was hast du von deinen Großeltern gelernt?' },
  {
    en: 'Which family recipe must never be lost?',
    de: 'Welches Familienrezept darf nie verloren gehen?',
  },
  {
    en: 'Who in the family do you take after, and how can you tell?',
    de: 'Nach wem in der Familie kommst du, und woran merkt man das?',
  },
  {
    en: 'Which story gets told at every family gathering?',
    de: 'Welche Geschichte wird bei jedem Familienfest erzählt?',
  },
  {
    en: 'Which of our traditions should still be going in fifty years?',
    de: 'Welche unserer Traditionen soll es in fünfzig Jahren noch geben?',
  },
  {
    en: 'What was your favourite bedtime story?',
    de: 'Was war deine liebste Gutenachtgeschichte?',
  },
  {
    en: 'What do you remember about your first day at school?',
    de: 'Woran erinnerst du dich von deinem ersten Schultag?',
  },
  {
    en: 'Which rule at home did you find the most unfair?',
    de: 'Welche Regel zu Hause fandest du besonders ungerecht?',
  },
  { en: 'What is your very first memory?', de: 'Was ist deine allererste Erinnerung?' },
  { en: 'Which toy went everywhere with you?', de: 'Welches Spielzeug musste überallhin mit?' },
  {
    en: 'What would you like to ask one of our ancestors?',
    de: 'Was würdest du unsere Vorfahren gern fragen?',
  },
];
