/** `words` is a list with white space between its entries. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Returns the runs of letters and digits of `text`, in lower case. */
export function listLowerCaseWords(text: string): string[] {
  return text.toLowerCase().match(WORD) ?? [];
}

/** English and German words that lead into the next word, so that no phrase ends with one. */
export const LEADING_WORDS = createWordSet(`
  a an the my our your his her their its and or but of to in on at for with from by as that than
  is are was were has have had will would i we he she they very so because if when into about
  der die das den dem des ein eine einen einem einer eines mein meine meinen meinem meiner unser
  unsere unseren unserem unserer sein seine seinen seinem ihre ihren ihrem und oder aber von vom
  zu zum zur im am ins beim mit für bei nach aus auf über dass weil wenn als ich wir sehr
`);

export const MONTH_NAMES = createWordSet(`
  januar jänner februar märz april mai juni juli august september oktober november dezember
  january february march may june july october december jan feb mär apr jun jul aug sep sept okt
  oct nov dez dec
`);

export function startsWithLowerCase(text: string): boolean {
  return /^[("'“„‘*_]?\p{Ll}/u.test(text);
}
