const CAPITALIZED_WORD = /^(?:\P{L}*|\p{Ll}['’])(\p{Lu}\p{L}*)/u;
const ENGLISH_CALENDAR_WORD =
  /^(?:(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days?|(?:Janu|Febru)ary|(?:Septem|Octo|Novem|Decem)ber|Christmas)$/;
const NON_GERMAN_LETTER = /[^A-Za-zÄÖÜäöüß]/;
/** German capitalises every noun. A shorter one is kept whole too, which covers most first names. */
const MIN_GERMAN_NOUN_LENGTH = 7;
/** The common German first names that are at least that long. */
const LONG_FIRST_NAMES = new Set(
  `Alexander Alexandra Andreas Angelika Annegret Anneliese Annemarie Annette Antonia Barbara Benedikt
  Benjamin Bernhard Bettina Brigitte Carolin Caroline Charlotte Christa Christian Christiane Christina
  Christine Christoph Christopher Claudia Clemens Constantin Corinna Cornelia Daniela Dietmar Dietrich
  Dominik Dorothea Elfriede Elisabeth Ferdinand Florian Franziska Friederike Friedrich Gabriel Gabriele
  Gerhard Gertrud Günther Hannelore Hartmut Heinrich Henriette Herbert Hermann Hildegard Ingeborg
  Irmgard Isabell Isabella Jacqueline Jennifer Jessica Joachim Johanna Johannes Jonathan Josephine
  Juliane Karsten Katharina Kathrin Kerstin Kirsten Konstantin Leonard Leopold Lieselotte Magdalena
  Manfred Manuela Margarete Marianne Marlene Martina Mathias Mathilda Matthias Maximilian Melanie
  Michael Michaela Michelle Mohammed Natalie Nikolaus Norbert Patricia Patrick Philipp Raphael Rebecca
  Reinhard Richard Rosemarie Rüdiger Sabrina Sebastian Siegfried Stefanie Stephan Stephanie Susanne
  Theodor Theresa Thorsten Torsten Valentin Vanessa Veronika Victoria Viktoria Vincent Waltraud Wilhelm
  Wolfgang`.split(/\s+/),
);
const GERMAN_TITLE = /^(?:Herrn?|Frau|Familie|Oma|Opa|Onkel|Tante|Dr\.|Prof\.|St\.)$/;

/** Whether `word` may be a name, which is not hyphenated. */
export function mayBeName(word: string, language: string): boolean {
  const letters = CAPITALIZED_WORD.exec(word)?.[1];
  if (letters === undefined || ENGLISH_CALENDAR_WORD.test(letters)) return false;
  if (language !== 'de' || letters.length < MIN_GERMAN_NOUN_LENGTH) return true;
  const isFirstName = [letters, letters.replace(/s$/, '')].some((name) =>
    LONG_FIRST_NAMES.has(name),
  );
  return isFirstName || NON_GERMAN_LETTER.test(letters);
}

/** Whether a title or a first name before `word` makes it a surname, which in German looks like a noun. */
export function isSurname(word: string, previousWord: string, language: string): boolean {
  if (language !== 'de') return false;
  const followsName = GERMAN_TITLE.test(previousWord) || LONG_FIRST_NAMES.has(previousWord);
  return followsName && CAPITALIZED_WORD.test(word);
}
