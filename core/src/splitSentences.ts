/** Initials (`J.`, `z.B.`), ordinals (`10.`) and common abbreviations end no sentence. */
const ABBREVIATION =
  /^(?:\p{L}\.)+$|^(?:\d{1,2}|Mrs?|Ms|Dr|Prof|Rev|Sgt|St|Mt|Nr|Fr|Hr|ca|bzw|vs)\.$/u;
/** Ends at a space, or at a terminator that needs no space after it. `No. 12` is one token. */
const TOKEN = /No\. \d[^ ]*|[^ 。！？।؟]*[。！？।؟]+[」』）”]*|[^ ]+/g;
const SENTENCE_END = /[.!?…。！？।؟]["'”“’»«)」』）]*$/;

export interface Sentence {
  text: string;
  /** The index of `text` in the line. */
  offset: number;
}

/** Splits a single-spaced `line`. Text after the last terminator is a sentence too. */
export function splitSentences(line: string): Sentence[] {
  const endIndexes = [...line.matchAll(TOKEN)]
    .filter(([token]) => SENTENCE_END.test(token) && !ABBREVIATION.test(token))
    .map((match) => match.index + match[0].length);
  return [0, ...endIndexes].flatMap((startIndex, index) => {
    const text = line.slice(startIndex, endIndexes[index]).trim();
    return text === '' ? [] : { text, offset: line.indexOf(text, startIndex) };
  });
}
