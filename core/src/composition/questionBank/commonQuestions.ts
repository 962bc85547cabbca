/** Questions for every kind of circle. */
export const COMMON_QUESTIONS = [
  { en: 'What has made you laugh lately?', de: 'Worüber hast du zuletzt gelacht?' },
  {
    en: 'Which smell takes you straight back to childhood?',
    de: 'Welcher Duft versetzt dich sofort zurück in die Kindheit?',
  },
  {
    en: 'What did you want to be when you grew up?',
    de: 'Was wolltest du als Kind einmal werden?',
  },
  {
    en: 'What did you buy with the first money you earned?',
    de: 'Was hast du dir vom ersten selbst verdienten Geld gekauft?',
  },
  { en: 'Which song do you always turn up?', de: 'Bei welchem Lied drehst du immer lauter?' },
  {
    en: 'What is the best advice you ever ignored?',
    de: 'Was war der beste Rat, den du nie befolgt hast?',
  },
  { en: 'Which dish could you eat every day?', de: 'Welches Gericht könntest du jeden Tag essen?' },
  {
    en: 'What can you see from your window right now?',
    de: 'Was siehst du gerade, wenn du aus dem Fenster schaust?',
  },
  { en: 'What is your most useless talent?', de: 'Was ist dein nutzlosestes Talent?' },
  {
    en: 'Which teacher do you still think about, and why?',
    de: 'An welche Lehrerin oder welchen Lehrer denkst du heute noch, und warum?',
  },
  {
    en: 'Where would you go if you could leave tomorrow?',
    de: 'Wohin würdest du reisen, wenn es morgen losgehen könnte?',
  },
  { en: 'What was your greatest kitchen disaster?', de: 'Was war deine größte Küchenpanne?' },
  {
    en: 'Which book would you like to read again for the first time?',
    de: 'Welches Buch würdest du gern noch einmal zum ersten Mal lesen?',
  },
  {
    en: 'What does a perfect Sunday look like?',
    de: 'Wie sieht für dich ein perfekter Sonntag aus?',
  },
  {
    en: 'What is the oldest thing you still use?',
    de: 'Was ist das älteste Ding, das du noch benutzt?',
  },
  { en: 'What would you still like to learn?', de: 'Was möchtest du unbedingt noch lernen?' },
  {
    en: 'Which film have you seen more often than any other?',
    de: 'Welchen Film hast du öfter gesehen als jeden anderen?',
  },
  {
    en: 'When did a stranger last make your day?',
    de: 'Wann hat dir zuletzt ein fremder Mensch den Tag gerettet?',
  },
  {
    en: 'What did you firmly believe as a child that turned out to be nonsense?',
    de: 'An welchen Unsinn hast du als Kind felsenfest geglaubt?',
  },
  {
    en: 'Which small pleasure would you never give up?',
    de: 'Auf welche kleine Freude würdest du nie verzichten?',
  },
  { en: 'What are you looking forward to?', de: 'Worauf freust du dich gerade?' },
  {
    en: 'Who, from any age, would you invite to dinner?',
    de: 'Wen würdest du gern zum Essen einladen, egal aus welcher Zeit?',
  },
  {
    en: 'Which fashion did you follow and now regret?',
    de: 'Welche Modesünde hast du mitgemacht?',
  },
  {
    en: 'Where is your favourite spot within ten minutes of home?',
    de: 'Wo ist dein Lieblingsplatz, keine zehn Minuten von zu Hause?',
  },
  {
    en: 'What is the best thing you ever made with your own hands?',
    de: 'Was ist das Schönste, das du je selbst gemacht hast?',
  },
  { en: 'Which word do you like far too much?', de: 'Welches Wort magst du viel zu gern?' },
  { en: 'What was your first concert?', de: 'Was war dein erstes Konzert?' },
  {
    en: 'Which animal has left the biggest impression on you?',
    de: 'Welches Tier wirst du nie vergessen?',
  },
  {
    en: 'What always helps after a bad day?',
    de: 'Was hilft dir nach einem schlechten Tag immer?',
  },
  { en: 'When were you most thoroughly lost?', de: 'Wo hast du dich einmal so richtig verlaufen?' },
  {
    en: 'Which invention is the world still waiting for?',
    de: 'Welche Erfindung fehlt der Welt noch?',
  },
  { en: 'What would the title of your memoirs be?', de: 'Welchen Titel hätten deine Memoiren?' },
  {
    en: 'Which food did you once hate and now love?',
    de: 'Was mochtest du früher gar nicht und isst es heute gern?',
  },
  {
    en: 'What is the best present you have ever been given?',
    de: 'Was war das schönste Geschenk, das du je bekommen hast?',
  },
  {
    en: 'Which everyday trick should everybody know?',
    de: 'Welchen Alltagstrick sollten alle kennen?',
  },
  {
    en: 'What would you do with an extra hour every day?',
    de: 'Was würdest du mit einer Stunde mehr am Tag anfangen?',
  },
  {
    en: 'Which game did you play until it got dark?',
    de: 'Was hast du früher gespielt, bis es dunkel wurde?',
  },
  {
    en: 'What have you changed your mind about lately?',
    de: 'Worüber denkst du heute anders als noch vor Kurzem?',
  },
  { en: 'Which sound makes you happy?', de: 'Welches Geräusch macht dich glücklich?' },
  {
    en: 'What is the wildest weather you have ever been out in?',
    de: 'Was war das wildeste Wetter, in das du je geraten bist?',
  },
];
