import { difference } from 'es-toolkit/array/difference';

import type { Language } from '../primitives';

// All lists are spelled as `normalizeLetters` returns them, apart from the case.

const ENGLISH_FUNCTION_WORDS = `
  about above across after again against all almost along already also although always among and
  another any anyone anything are around because been before behind being below beside between
  both but can cannot could did does doing done down during each either else enough even ever
  every everyone everything few for from get gets got had has have having her here hers herself
  him himself his how however into its itself just least less let many may might mine more most
  mostly much must myself near neither never nobody none nor not nothing now off once one only
  onto other others our ours ourselves out over own per quite rather really same shall she should
  since some someone something still such than that the their theirs them themselves then there
  these they this those though through till too toward towards under unless until upon versus
  very via was were what when where whether which while who whom whose why will with within
  without would yes yet you your yours yourself
`;

const ENGLISH_FILLERS = `
  absolutely actually anyway apparently away awesome back basically best better big bit came come
  comes coming dear definitely etc finally getting give gives goes going gone good great guys hello
  honestly kind last later like literally little look looks lot lots lovely made make makes maybe
  new next nice obviously okay perhaps please pretty probably put said say says see seems simply
  somehow sometimes soon sorry sort stuff sure take takes thank thanks thing things today tomorrow
  tonight took totally two use used want way well went whatever whole yesterday
  arent cant couldnt didnt doesnt dont hadnt hasnt havent hes isnt ive shes shouldnt thats theres
  theyre theyve wasnt werent weve whats wont wouldnt youre youve
`;

const GERMAN_FUNCTION_WORDS = `
  aber alle allem allen aller alles als also ans auch auf aufs aus bei beide beim bereits bin bis
  bist dabei dafuer daher damit dann daran darauf darf darum das dass davon dazu dein deine deinem
  deinen deiner dem den denen denn der deren des dessen dich die dies diese diesem diesen dieser
  dieses dir doch dort durch eben ein eine einem einen einer eines einige einmal etwa etwas euch
  euer eure eurem euren eurer fast fuer fuers ganz gar gegen gewesen gibt hab habe haben habt
  hast hat hatte hatten hier hin hinter ich ihm ihn ihnen ihr ihre ihrem ihren ihrer ihres immer
  ins ist jede jedem jeden jeder jedes jetzt kann kein keine keinem keinen keiner koennen konnte
  mal man mehr mein meine meinem meinen meiner meines mich mir mit muessen muss musste nach neben
  nein nicht nichts nie noch nun nur oder ohne schon sehr seid sein seine seinem seinen seiner
  seines seit selbst sich sie sind soll sollen sondern sonst trotz ueber uebers ums und uns unser
  unsere unserem unseren unserer unseres unter viel viele vom von vor waehrend wann war waren
  warum was wegen weil welche welcher welches wem wen wenn wer werde werden wie wieder will wir
  wird wollen wollte worden wurde wurden zum zur zwischen
`;

const GERMAN_FILLERS = `
  allerdings andere anderen bald beste besten bester bestes bisschen bitte bloss danke ding dinge
  drauf drin echt egal eigentlich einfach endlich erst erste ersten erster erstes ganze ganzen geht gehts genau gerade gern
  gerne gestern gibts ging gleich grad gut gute guten guter gutes hallo halt heute irgendwie jemand
  kam kommen kommt leider letzte letzten letzter liebe lieben lieber machen macht naja natuerlich
  neu neue neuem neuen neuer neues nix nochmal quasi raus rein richtig sache sachen sagt schaut
  schoen schoene schoenen sogar sowieso statt steht super toll tolle total uebrig uebrigens vielleicht
  voll wars weiter wirklich wohl ziemlich zurueck zwar zwei
`;

/** Chat slang, interjections, abbreviations and swearing. */
const CHAT_WORDS = `
  aka asap brb btw bzw capt congrats cos coz cuz dunno evtl fyi gonna gotta hey hiya idk imo inkl
  juhu kinda lmao lol nah nope omg ooh oops pic pics pls plz prof rofl soo tbh tho thru thx tja ugh
  ups usw wanna whoa woohoo wow wtf yay yeah yep yup
  arsch arse crap damn fuck fucking kacke piss scheiss scheisse shit verdammt
`;

const FREQUENT_MISSPELLINGS = `
  adn alot becuase beatiful beleive brithday definately freind freinds happend recieve recieved
  seperate suprise teh thier tommorow tomorow untill wierd
  garnicht naehmlich nciht standart vieleicht vorraus warscheinlich wiederrum ziehmlich
`;

/** Content words of one language that are function words or fillers in the other. */
const HOMOGRAPHS = { en: 'bin den fast hat man nun super war', de: 'kind mine not see' };

function splitWords(words: string): string[] {
  return words.trim().toUpperCase().split(/\s+/);
}

const ALL_WORDS = [
  ENGLISH_FUNCTION_WORDS,
  ENGLISH_FILLERS,
  GERMAN_FUNCTION_WORDS,
  GERMAN_FILLERS,
  CHAT_WORDS,
  FREQUENT_MISSPELLINGS,
].flatMap(splitWords);

/** Words that are never an answer. Both languages' lists apply, because members mix them. */
export const STOP_WORDS: Record<Language, ReadonlySet<string>> = {
  en: new Set(difference(ALL_WORDS, splitWords(HOMOGRAPHS.en))),
  de: new Set(difference(ALL_WORDS, splitWords(HOMOGRAPHS.de))),
};
