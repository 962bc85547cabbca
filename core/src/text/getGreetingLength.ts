import { createWordSet, listLowerCaseWords } from './words';

/** Greets on its own, or with any name. */
const SALUTATION =
  /^(?:hi+|hiya|hello+|hullo|hey+|heya|howdy|greetings|good (?:morning|afternoon|evening)|hall(?:o+|öchen|ihallo)|huhu|moin(?: moin)?|servus|grüezi|grüß (?:gott|euch|dich)|guten (?:morgen|tag|abend)|hola|bonjour|salut|ciao|hej|hoi|olá|merhaba|cześć)(?![\p{L}’-])/iu;
/** Greets only with a name. */
const ADDRESS =
  /^(?:(?:my )?dear(?:est)?|(?:meine? |ihr )?lieb(?:e[rsn]?|ste[rn]?)|sehr geehrter?|querid[oa]s?|ch[eè]re?s?)(?![\p{L}’-])/iu;
/** Greets only with one of `ADDRESSEES`: `Morning all`, but not `Morning Run`. */
const TIME_OF_DAY = /^(?:morning|afternoon|evening|nabend)(?!\p{L})/iu;
/** A greeting to these needs no punctuation after it. */
const ADDRESSEES = createWordSet(`
  all everyone everybody folks guys there family fam friends team people colleagues members parents
  both gang lovelies ones again zusammen alle allerseits lieben leute familie freunde kollegen
  kolleginnen mitglieder eltern miteinander todos tous tutti
`);
const CONNECTORS = createWordSet(`
  and to my you of dear lovely y hi hello und an ihr meine liebe lieber liebes hallo a à
`);
const MAX_ADDRESSEE_WORD_COUNT = 8;
const MAX_GREETING_LENGTH = 100;
const CLOSING_MARK = /[,!.:;…–—)\p{Extended_Pictographic}]/u;

/** Returns the length of the punctuation and emoji at the start of `text`. */
function getClosingLength(text: string): number {
  return (
    /^(?: ?(?:[,!.:;…)]|[–—-](?= |$)|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\ufe0f|\u200d))*/u.exec(
      text,
    )?.[0].length ?? 0
  );
}

/** Returns the length of the greeting that `line` starts with, with its punctuation; otherwise 0. */
export function getGreetingLength(line: string): number {
  const salutation = SALUTATION.exec(line)?.[0];
  const opening = salutation ?? ADDRESS.exec(line)?.[0] ?? TIME_OF_DAY.exec(line)?.[0];
  if (!opening) return 0;
  const allowsNames = !TIME_OF_DAY.test(line);
  const rest = line.slice(opening.length, MAX_GREETING_LENGTH);
  const withClosing = (index: number) => index + getClosingLength(line.slice(index));
  const isClosed = (index: number) => CLOSING_MARK.test(line.slice(index, withClosing(index)));

  const standsAlone = salutation !== undefined || /lieben$/i.test(opening);
  let length =
    standsAlone && (rest === '' || isClosed(opening.length)) ? withClosing(opening.length) : 0;
  let nameCount = 0;
  const words = [...rest.matchAll(/\p{L}[\p{L}’*-]*/gu)].slice(0, MAX_ADDRESSEE_WORD_COUNT);
  let hasPunctuation = length > 0;
  for (const { 0: word, index } of words) {
    const [key = ''] = listLowerCaseWords(word);
    if (CONNECTORS.has(key)) {
      nameCount = 0;
      continue;
    }
    const isAddressee = ADDRESSEES.has(key);
    if (!isAddressee && !(allowsNames && /^\p{Lu}/u.test(word))) break;
    nameCount += isAddressee ? 0 : 1;
    const endIndex = opening.length + index + word.length;
    const isLineEnd = withClosing(endIndex) === line.length;
    // After a comma the names go on only if they fill the line: `Dear Ann, Tom and Sue,`.
    const isEnd = hasPunctuation
      ? isLineEnd && (line.endsWith(',') || isAddressee)
      : (isAddressee && nameCount === 0) || isClosed(endIndex) || (isLineEnd && nameCount < 2);
    if (isEnd) length = withClosing(endIndex);
    hasPunctuation ||= isClosed(endIndex);
  }
  return length;
}
