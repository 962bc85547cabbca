import type { Language } from '../../primitives';
import { ENGLISH_DEFINITIONS } from './english';
import { GERMAN_DEFINITIONS } from './german';

/** Each line is an answer, a space and its clue. */
function parseDefinitions(lines: string): ReadonlyMap<string, string> {
  const matches = [...lines.matchAll(/^([A-Z]+) (.+)$/gm)];
  return new Map(matches.map(([, answer = '', text = '']) => [answer, text]));
}

const DEFINITIONS = {
  en: parseDefinitions(ENGLISH_DEFINITIONS),
  de: parseDefinitions(GERMAN_DEFINITIONS),
};

export function findDefinition(answer: string, language: Language): string | undefined {
  return DEFINITIONS[language].get(answer);
}
