/** Questions for clubs. */
export const CLUB_QUESTIONS = [
  {
    en: 'Who or what brought you to the club?',
    de: 'Wer oder was hat dich in den Verein gebracht?',
  },
  {
    en: 'Which ritual do you follow before a big day?',
    de: 'Welches Ritual hast du vor einem großen Tag?',
  },
  {
    en: 'Which club trip is still talked about?',
    de: 'Von welcher Vereinsfahrt wird heute noch erzählt?',
  },
  {
    en: 'What is always in your bag on club days?',
    de: 'Was hast du an Vereinstagen immer in der Tasche?',
  },
  {
    en: 'Which setback taught you the most?',
    de: 'Aus welchem Rückschlag hast du am meisten gelernt?',
  },
  {
    en: 'Who was your idol when you started?',
    de: 'Wer war dein Vorbild, als du angefangen hast?',
  },
  { en: 'What belongs in our club museum?', de: 'Was gehört in unser Vereinsmuseum?' },
  {
    en: 'What gets you off the sofa when it is raining?',
    de: 'Was holt dich auch bei Regen vom Sofa?',
  },
  {
    en: 'What is the best excuse for being late that you have heard here?',
    de: 'Was war die beste Ausrede fürs Zuspätkommen, die du bei uns gehört hast?',
  },
  {
    en: 'What should the club do with a surprise donation?',
    de: 'Was sollte der Verein mit einer unverhofften Spende machen?',
  },
  {
    en: 'Which song should play when we walk in?',
    de: 'Welches Lied sollte laufen, wenn wir einziehen?',
  },
  {
    en: 'Which moment in the club gave you goosebumps?',
    de: 'Bei welchem Moment im Verein hattest du Gänsehaut?',
  },
];
