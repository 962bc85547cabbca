import { LEADING_ABBREVIATIONS } from './abbreviations';
import { getGreetingLength } from './getGreetingLength';
import { isMailHeader, isSignOff } from './mailLines';
import { createWordSet, listLowerCaseWords } from './words';

/** Words that say nothing about a post, as in `and some more photos` or `Teil 2`. */
const FILLER_WORDS = createWordSet(`
  more some a few and the rest of them one another also here are is part continued cont photo
  photos pic pics picture pictures ok okay so well yes no oh lol haha wow sorry ps fyi x xx xxx
  mehr noch ein eins paar und der hier teil weiter weitere fortsetzung foto fotos bild bilder ja
  nein na naja tja
`);

/** A greeting, a mail header, `more` and `Capt` do not name a post. */
export function isMeaningfulTitle(text: string): boolean {
  if (getGreetingLength(text) === text.length || isMailHeader(text) || isSignOff(text))
    return false;
  return listLowerCaseWords(text).some(
    (word) => !FILLER_WORDS.has(word) && !LEADING_ABBREVIATIONS.has(word) && !/^\d$/.test(word),
  );
}
