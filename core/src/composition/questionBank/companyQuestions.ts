/** Questions for companies. */
export const COMPANY_QUESTIONS = [
  { en: 'What was your very first job?', de: 'Was war dein allererster Job?' },
  {
    en: 'How would you explain your work to a five-year-old?',
    de: 'Wie würdest du einem fünfjährigen Kind deine Arbeit erklären?',
  },
  {
    en: 'What is the oddest thing at your workplace?',
    de: 'Was ist der seltsamste Gegenstand an deinem Arbeitsplatz?',
  },
  {
    en: 'Whose job would you like to try for a day?',
    de: 'Mit wem würdest du gern für einen Tag den Job tauschen?',
  },
  {
    en: 'What is your best tip for the lunch break?',
    de: 'Was ist dein bester Tipp für die Mittagspause?',
  },
  {
    en: 'Which piece of office jargon should be retired?',
    de: 'Welche Bürofloskel gehört in den Ruhestand?',
  },
  {
    en: 'What is the best part of your way to work?',
    de: 'Was ist das Schönste an deinem Arbeitsweg?',
  },
  {
    en: 'Which mistake at work can you laugh about now?',
    de: 'Über welches Missgeschick bei der Arbeit kannst du heute lachen?',
  },
  { en: 'How do you switch off after work?', de: 'Wie schaltest du nach Feierabend ab?' },
  {
    en: 'Which compliment on your work has stayed with you?',
    de: 'Welches Lob für deine Arbeit ist dir in Erinnerung geblieben?',
  },
  {
    en: 'What would you be if you had chosen a different career?',
    de: 'Was wärst du in einem anderen Berufsleben geworden?',
  },
  {
    en: 'What gets you going on a Monday morning?',
    de: 'Was bringt dich am Montagmorgen in Schwung?',
  },
];
