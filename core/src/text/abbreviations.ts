import { createWordSet } from './words';

/** Abbreviations that lead into the next word, and so end no sentence. Lower case, without the stop. */
export const LEADING_ABBREVIATIONS = createWordSet(`
  mr mrs ms mx dr prof rev revd sgt capt cpt lt col maj cpl pte cdr adm gov sen hon cllr insp supt
  mt messrs mme mlle approx vs cf incl excl feat esp e.g i.e
  hr hrn frl fam pfr dipl ing mag hl nr ca bzw gg ggf ggü evtl inkl exkl zzgl bzgl vgl sog geb gest
  verh verw bspw insb einschl lt wg tel z.b z.t d.h u.a v.a
`);

/** Abbreviations that can also be the last word of a sentence. */
export const AMBIGUOUS_ABBREVIATIONS = createWordSet(`
  etc st rd ave jr sr jnr snr inc ltd co corp dept est ft lb lbs oz tsp tbsp hrs mins min sec
  feb apr jun jul aug sep sept oct nov dec mon tue tues thu thur thurs fri utd gen vol pp
  usw uvm str std sek mio mrd tsd pkt pck päck el tl msp gr kl stk abs abt bd jh jhd chr okt dez
  mo di mi fr sa mind eigtl vllt urspr allg
`);

/** Abbreviations that are also a word or a name. They continue a sentence only before a number. */
export const NUMBER_ABBREVIATIONS = createWordSet('no max jan');

/** Words that are capitalised only at the start of a sentence. */
export const SENTENCE_OPENERS = createWordSet(`
  the a an i we you he she it they this that these those there then but and so my our his her
  their what who how when now please everyone nobody after if in on at no not thanks see come bring
  der die das ein eine ich wir du er sie es ihr dann danach aber und mein meine unser unsere was
  wer wie wenn jetzt bitte alle am im da dort hier leider zum heute gestern nun danke kommt
`);

/** German words before an ordinal: `am 3.`, `zum 80.`. */
export const ORDINAL_DETERMINERS = createWordSet(`
  der die das den dem des am im vom zum zur beim ins ans ab jeden jedem jede mein meine meinen
  meinem sein seine seinen seinem seiner ihr ihre ihren ihrem ihrer unser unsere unseren unserem
  unserer euren eurem dein deinen deinem
`);

/** German words after an ordinal: `1. FC`, `80. Geburtstag`. */
export const ORDINAL_NOUNS = createWordSet(`
  fc sv geburtstag hochzeitstag todestag jubiläum platz preis mannschaft herren damen liga
  bundesliga klasse advent stock etage runde spieltag minute halbzeit mal tag woche jahrhundert und
  bis oder
`);
