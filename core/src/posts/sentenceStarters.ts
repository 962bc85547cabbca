import type { Occasion } from '../documents/circle';
import type { Language } from '../primitives';

type GuestPostKind = 'wish' | 'memory';

const SENTENCE_STARTERS: Record<Language, Record<Occasion, Record<GuestPostKind, string[]>>> = {
  en: {
    birthday: {
      wish: ['For the year ahead I wish you', 'What I admire about you is', 'Thank you for'],
      memory: ['The first time we met,', 'I still laugh about', 'You taught me'],
    },
    wedding: {
      wish: [
        'For your life together I wish you',
        'My best advice is',
        'You belong together because',
      ],
      memory: [
        'I knew it was serious when',
        'The first time I saw you together,',
        'I still laugh about',
      ],
    },
    farewell: {
      wish: ['For what comes next I wish you', 'What I will miss most is', 'Thank you for'],
      memory: ['On our first day together,', 'I will never forget', 'You taught me'],
    },
  },
  de: {
    birthday: {
      wish: ['Fürs neue Lebensjahr wünsche ich dir', 'An dir bewundere ich', 'Danke für'],
      memory: [
        'Als wir uns kennenlernten,',
        'Ich lache heute noch über',
        'Von dir habe ich gelernt,',
      ],
    },
    wedding: {
      wish: ['Für euren Weg wünsche ich euch', 'Mein bester Rat:', 'Ihr gehört zusammen, weil'],
      memory: [
        'Dass es ernst ist, wusste ich, als',
        'Als ich euch zum ersten Mal sah,',
        'Ich lache heute noch über',
      ],
    },
    farewell: {
      wish: ['Für die Zukunft wünsche ich dir', 'Am meisten vermissen werde ich', 'Danke für'],
      memory: ['An unserem ersten Tag', 'Nie vergessen werde ich,', 'Von dir habe ich gelernt,'],
    },
  },
};

/** Returns the openings that the app and the guest page offer. `language` is the edition's. */
export function listSentenceStarters(
  language: Language,
  occasion: Occasion,
  kind: GuestPostKind,
): readonly string[] {
  return SENTENCE_STARTERS[language][occasion][kind];
}
