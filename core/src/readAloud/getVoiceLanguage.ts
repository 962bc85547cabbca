import type { Language } from '../primitives';

/** The most widely spoken language of each script. The first match wins, so kana precede Han. */
const SCRIPT_LANGUAGES: [language: string, pattern: RegExp][] = [
  ['ja', /[\u3041-\u30fa]/],
  ['ko', /[\uac00-\ud7a3]/],
  ['zh', /[\u4e00-\u9fff]/],
  ['uk', /[ієїґ]/i],
  ['ru', /[\u0400-\u04ff]/],
  ['el', /[\u0370-\u03ff]/],
  ['hy', /[\u0531-\u0587]/],
  ['he', /[\u05d0-\u05ea]/],
  ['ur', /[ٹڈڑںے]/],
  ['fa', /[پچژگ]/],
  ['ar', /[\u0621-\u06d3]/],
  ['hi', /[\u0900-\u097f]/],
  ['bn', /[\u0980-\u09ff]/],
  ['pa', /[\u0a00-\u0a7f]/],
  ['gu', /[\u0a80-\u0aff]/],
  ['ta', /[\u0b80-\u0bff]/],
  ['te', /[\u0c00-\u0c7f]/],
  ['kn', /[\u0c80-\u0cff]/],
  ['ml', /[\u0d00-\u0d7f]/],
  ['si', /[\u0d80-\u0dff]/],
  ['th', /[\u0e00-\u0e7f]/],
  ['my', /[\u1000-\u109f]/],
  ['ka', /[\u10a0-\u10ff]/],
  ['am', /[\u1200-\u137f]/],
  ['km', /[\u1780-\u17ff]/],
];

function isMostlyLatin(text: string): boolean {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  const latinCount = text.match(/[A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ]/g)?.length ?? 0;
  return 2 * latinCount >= letterCount;
}

/** Returns the voice for one sentence of a passage. `passageLanguage` is `other` if it is unknown. */
export function getVoiceLanguage(
  sentence: string,
  passageLanguage: string,
  paperLanguage: Language,
): string {
  const knownLanguage = passageLanguage === 'other' ? paperLanguage : passageLanguage;
  if (passageLanguage === 'ja' || isMostlyLatin(sentence)) return knownLanguage;
  return SCRIPT_LANGUAGES.find(([, pattern]) => pattern.test(sentence))?.[0] ?? knownLanguage;
}
