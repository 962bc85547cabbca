import { createWordSet, listLowerCaseWords } from './words';

/** Matches one of `expressions` as whole words at the start of a line. */
function createOpeningPattern(expressions: string[]): RegExp {
  return new RegExp(`^(?:${expressions.join('|')})(?![\\p{L}’-])`, 'iu');
}

/** Greets on its own, or with a name. */
const SALUTATION = createOpeningPattern([
  '(?:hi+|hiya|hello+|hey+|hallo+|moin)(?: (?:hi|hello|hey|hallo|moin))?',
  'hullo|heya|howdy|greetings|good (?:morning|afternoon|evening)',
  'hallöchen|hallihallo|huhu|servus|grüezi|grüß (?:gott|euch|dich)|guten (?:morgen|tag|abend)',
  '(?:meine|ihr) lieben|hola|bonjour|salut|ciao|hej|hoi|olá|merhaba|cześć',
  '(?:to )?(?:all|everyone|everybody|team|folks|guys|friends|colleagues|leute|freunde)(?=,)',
]);
/** Greets only with a name. */
const ADDRESS = createOpeningPattern([
  '(?:my )?dear(?:est)?|(?:meine? )?lieb(?:e[rs]?|ste[rn]?)|sehr geehrter?|querid[oa]s?|ch[eè]re?s?',
]);
/** Greets only with one of `ADDRESSEES`: `Morning all`, but not `Morning Run`. */
const TIME_OF_DAY = createOpeningPattern(['morning|afternoon|evening|nabend']);
/** The polite sentence that letters open with. */
const PLEASANTRY = createOpeningPattern([
  "(?:i |we )?hope (?:you(?:[’']re| are)|everyone(?:[’']s| is)|all is)(?: all| both| doing| keeping){0,2} (?:well|ok|okay|good)",
  'how are you(?: all)?|long time no see',
  "(?:ich hoffe|wir hoffen),? (?:es geht (?:euch|dir)|(?:euch|dir) geht(?: es|[’']?s))(?: allen)? gut",
]);

/** A greeting to these needs no punctuation after it. */
const ADDRESSEES = createWordSet(`
  all everyone everybody folks guys there family fam friends team people colleagues members parents
  carers both gang lovelies ones again zusammen alle allerseits lieben leute familie freunde
  kollegen kolleginnen mitglieder eltern miteinander todos tous tutti
`);
/** Names that are also typed in lower case. */
const RELATIVES = createWordSet('mum mom dad gran grandma grandad grandpa nan mama papa oma opa');
const CONNECTORS = createWordSet(`
  and to my you of dear lovely hi hello und an ihr meine liebe lieber liebes hallo y a à
`);
const MAX_ADDRESSEE_WORD_COUNT = 8;
const MAX_ADDRESSEE_LENGTH = 100;
const CLOSING_MARKS =
  /^(?: ?(?:[,!?.:;…)]|[–—-](?= |$)|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\ufe0f|\u200d))*/u;

/** Returns the index after the punctuation and emoji that start at `index`. */
function skipClosingMarks(line: string, index: number): number {
  return index + (CLOSING_MARKS.exec(line.slice(index))?.[0].length ?? 0);
}

/** Returns the index after the names that follow `startIndex`, or 0 if they are not addressed. */
function findNamesEnd(line: string, startIndex: number, allowsNames: boolean): number {
  const words = line
    .slice(startIndex, startIndex + MAX_ADDRESSEE_LENGTH)
    .matchAll(/\p{L}[\p{L}’*-]*/gu);
  let namesEnd = 0;
  let nameCount = 0;
  let isAfterMark = skipClosingMarks(line, startIndex) > startIndex;
  for (const { 0: word, index } of [...words].slice(0, MAX_ADDRESSEE_WORD_COUNT)) {
    const [key = ''] = listLowerCaseWords(word);
    if (CONNECTORS.has(key)) {
      nameCount = 0;
      continue;
    }
    const isAddressee = ADDRESSEES.has(key);
    const isName = allowsNames && (RELATIVES.has(key) || /^\p{Lu}/u.test(word));
    if (!isAddressee && !isName) break;
    if (!isAddressee) nameCount++;

    const wordEnd = startIndex + index + word.length;
    const marksEnd = skipClosingMarks(line, wordEnd);
    const isLineEnd = marksEnd === line.length;
    // After a comma the names go on only if they fill the line: `Dear Ann, Tom and Sue,`.
    // Two names without a mark after them are a title: `Hello Kitty Party`.
    const isComplete = isAfterMark
      ? isLineEnd && (isAddressee || line.endsWith(','))
      : nameCount === 0 || marksEnd > wordEnd || (isLineEnd && nameCount === 1);
    if (isComplete) namesEnd = marksEnd;
    isAfterMark ||= marksEnd > wordEnd;
  }
  return namesEnd;
}

/** Returns the index after `phrase`, which starts at `index`, if a mark or the line ends it; else 0. */
function findPhraseEnd(line: string, index: number, phrase: string | undefined): number {
  if (!phrase) return 0;
  const phraseEnd = index + phrase.length;
  const marksEnd = skipClosingMarks(line, phraseEnd);
  return marksEnd > phraseEnd || phraseEnd === line.length ? marksEnd : 0;
}

function getSalutationLength(line: string): number {
  const salutation = SALUTATION.exec(line)?.[0];
  const namedOpening = salutation ?? ADDRESS.exec(line)?.[0];
  const opening = namedOpening ?? TIME_OF_DAY.exec(line)?.[0];
  if (!opening) return 0;
  const namesEnd = findNamesEnd(line, opening.length, namedOpening !== undefined);
  return namesEnd || findPhraseEnd(line, 0, salutation);
}

/** Returns the length of the greeting that `line` starts with, with its punctuation; otherwise 0. */
export function getGreetingLength(line: string): number {
  const length = getSalutationLength(line);
  const nextIndex = line[length] === ' ' ? length + 1 : length;
  return findPhraseEnd(line, nextIndex, PLEASANTRY.exec(line.slice(nextIndex))?.[0]) || length;
}
