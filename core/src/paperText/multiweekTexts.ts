import { ENGLISH_TEXT } from './english';
import { GERMAN_TEXT } from './german';

// The texts of a paper whose interval is longer than a week. They name no period.

export const ENGLISH_MULTIWEEK_TEXT: typeof ENGLISH_TEXT = {
  ...ENGLISH_TEXT,
  kickers: { ...ENGLISH_TEXT.kickers, cartoon: 'Cartoon', comic: 'Comic' },
  featuredKickers: {
    recipe: 'Featured recipe',
    photo: 'Featured photo',
    applause: 'Special applause',
  },
  sections: { ...ENGLISH_TEXT.sections, recall: 'One year ago' },
  quietWeek: {
    headline: 'All Quiet, Sources Confirm',
    body: 'Our correspondents report that nothing has happened lately that could not wait for a cup of tea. The editors take this to be good news.\nThe next issue is already open. A photo and two lines are all it takes to make the front page.',
  },
  alsoThisWeek: 'In other news',
  weeklyQuestion: 'We asked',
  quietCircle: 'All quiet. The latest issue had no stories.',
};

export const GERMAN_MULTIWEEK_TEXT: typeof ENGLISH_TEXT = {
  ...GERMAN_TEXT,
  kickers: { ...GERMAN_TEXT.kickers, cartoon: 'Cartoon', comic: 'Comic' },
  featuredKickers: {
    recipe: 'Rezept der Ausgabe',
    photo: 'Foto der Ausgabe',
    applause: 'Besonderer Applaus',
  },
  sections: { ...GERMAN_TEXT.sections, recall: 'Vor einem Jahr' },
  quietWeek: {
    headline: 'Alles ruhig, heißt es aus sicherer Quelle',
    body: 'Wie unsere Korrespondenten melden, ist in letzter Zeit nichts passiert, was nicht bis nach dem Kaffee warten könnte. Die Redaktion hält das für eine gute Nachricht.\nDie nächste Ausgabe ist schon in Arbeit. Ein Foto und zwei Zeilen genügen für die Titelseite.',
  },
  alsoThisWeek: 'Weitere Nachrichten',
  weeklyQuestion: 'Wir haben gefragt',
  quietCircle: 'Alles ruhig. Die letzte Ausgabe hatte keine Beiträge.',
};
