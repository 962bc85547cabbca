import type { sample as english } from '../en/sample';

export const sample: typeof english = {
  title: 'Lindenstraßen-Bote',
  clubTitle: 'Der Gipfelruf',
  clubHeadline: 'Die Jugend ist ganz oben',
  editionTitle: 'Ruth wird 80',
  editionHeadline: 'In Liebe von uns allen',
  cat: {
    authorName: 'Maja',
    headline: 'Vermisster Kater lag im Wäscheschrank',
    body: 'Drei Tage lang haben wir Zettel aufgehängt, mit der Futterdose geklappert und unter jedes geparkte Auto gerufen. Am Donnerstag machte Mama den Wäscheschrank auf, und da schlief Keks auf den guten Handtüchern.\nZugenommen hat er auch. Die Nachbarn aus Nummer zwölf geben inzwischen zu, dass ein rothaariger Herr bei ihnen frühstückt und auf den Namen Rudolf hört.',
  },
  sheep: {
    authorName: 'Ben',
    headline: 'Abkürzung endet bei zweihundert Schafen',
    body: 'Der Feldweg spart zehn Minuten, hat Papa gesagt. Gekostet hat er vierzig. Theo zählte die Herde zweimal durch und schlief dann bis zur Küste.',
  },
  lighthouse: {
    authorName: 'Oma Ruth',
    headline: 'Nach fünfzig Jahren wieder am Leuchtturm',
    body: 'Die Treppe ist seit unserer Hochzeitsreise steiler geworden und der Tee teurer. Die Aussicht war noch genau da, wo wir sie gelassen hatten. Oben hat Walter meine Hand gehalten, angeblich wegen des Windes.',
  },
  cake: {
    authorName: 'Opa Walter',
    headline: 'Mokkatorte mit Walnüssen',
    ingredients:
      'Je 225 g Butter, Zucker und Mehl\n4 Eier\n2 TL Backpulver\n1 kleine Tasse starker Kaffee\nEine Handvoll Walnüsse',
    body: 'Butter und Zucker schaumig schlagen.\nAlles andere vorsichtig unterheben.\nBei 180 °C 25 Minuten backen und niemandem etwas sagen, bis sie abgekühlt ist.',
  },
  letter: {
    headline: 'Theos erster Zahn ist raus',
    text: 'Zu meiner Zeit zahlte die Zahnfee einen Groschen, und wir waren zufrieden. Gut gemacht, junger Mann.',
  },
  question: {
    text: 'Was wolltest du mit zehn werden?',
    answers: ['Tierärztin, aber nur für Pferde.', 'Der Mann, der das Müllauto fährt.', 'Elf.'],
  },
  poll: {
    question: 'Wo treffen wir uns im Sommer?',
    options: ['Am Meer', 'In den Bergen', 'Bei Oma'],
  },
};
