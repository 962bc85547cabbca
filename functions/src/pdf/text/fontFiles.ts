import { readFileSync } from 'node:fs';

import { FONTS, isBoldFont, type FontId } from '@inkfold/core/typesetting/fonts';
import { create, type Font } from 'fontkit';

interface FallbackFamily {
  /** The file is opened only for graphemes that match. */
  pattern: RegExp;
  packageName: string;
  familyName: string;
  hasBold: boolean;
}

function createFamily(pattern: RegExp, familyName: string, hasBold = true): FallbackFamily {
  const packageName = familyName.toLowerCase().replaceAll(' ', '-');
  return { pattern, packageName, familyName: familyName.replaceAll(' ', ''), hasBold };
}

const ANY_CHARACTER = /./su;
const NOTO_SERIF = createFamily(ANY_CHARACTER, 'Noto Serif');

/** Each script of a language with over five million speakers, apart from those below. */
const SCRIPT_FAMILIES = [
  createFamily(/\p{scx=Arabic}/u, 'Noto Naskh Arabic'),
  createFamily(/\p{scx=Devanagari}/u, 'Noto Serif Devanagari'),
  createFamily(/\p{scx=Adlam}/u, 'Noto Sans Adlam'),
  createFamily(/\p{sc=Armenian}/u, 'Noto Sans Armenian'),
  createFamily(/\p{scx=Bengali}/u, 'Noto Sans Bengali'),
  createFamily(/\p{sc=Ethiopic}/u, 'Noto Sans Ethiopic'),
  createFamily(/\p{scx=Georgian}/u, 'Noto Sans Georgian'),
  createFamily(/\p{sc=Gujarati}/u, 'Noto Sans Gujarati'),
  createFamily(/\p{sc=Gurmukhi}/u, 'Noto Sans Gurmukhi'),
  createFamily(/\p{sc=Hangul}/u, 'Noto Sans KR'),
  createFamily(/\p{sc=Hebrew}/u, 'Noto Serif Hebrew'),
  createFamily(/\p{scx=Javanese}/u, 'Noto Sans Javanese'),
  createFamily(/\p{scx=Kannada}/u, 'Noto Sans Kannada'),
  createFamily(/\p{sc=Khmer}/u, 'Noto Sans Khmer'),
  createFamily(/\p{sc=Lao}/u, 'Noto Sans Lao'),
  createFamily(/\p{sc=Malayalam}/u, 'Noto Sans Malayalam'),
  createFamily(/[\u1800-\u18af]/u, 'Noto Sans Mongolian', false),
  createFamily(/\p{sc=Myanmar}/u, 'Noto Sans Myanmar'),
  createFamily(/\p{sc=Nko}/u, 'Noto Sans NKo', false),
  createFamily(/\p{sc=Ol_Chiki}/u, 'Noto Sans Ol Chiki'),
  createFamily(/\p{sc=Oriya}/u, 'Noto Sans Oriya'),
  createFamily(/\p{sc=Sinhala}/u, 'Noto Sans Sinhala'),
  createFamily(/\p{sc=Syloti_Nagri}/u, 'Noto Sans Syloti Nagri', false),
  createFamily(/\p{sc=Tamil}/u, 'Noto Sans Tamil'),
  createFamily(/\p{sc=Telugu}/u, 'Noto Sans Telugu'),
  createFamily(/[\u0e00-\u0e7f]/u, 'Noto Sans Thai'),
  createFamily(/\p{sc=Tibetan}/u, 'Noto Serif Tibetan'),
  createFamily(/\p{sc=Tifinagh}/u, 'Noto Sans Tifinagh', false),
];

/** In order of preference. Noto Sans SC also covers traditional characters and many symbols. */
const FALLBACK_FAMILIES = [
  ...SCRIPT_FAMILIES,
  NOTO_SERIF,
  createFamily(/[\p{S}\p{P}]/u, 'Noto Sans Symbols 2', false),
  createFamily(ANY_CHARACTER, 'Noto Sans SC'),
];
const JAPANESE_FAMILIES = [
  createFamily(/[\p{sc=Han}\u3000-\u30ff\uff00-\uffef]/u, 'Noto Sans JP'),
  ...FALLBACK_FAMILIES,
];

/** Joiners, variation selectors and direction marks need no glyph. */
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;

const openFonts = new Map<string, Font>();

function openFont(packageName: string, file: string): Font {
  const specifier = `@expo-google-fonts/${packageName}/${file}`;
  const font = openFonts.get(specifier) ?? create(readFileSync(require.resolve(specifier)));
  if ('fonts' in font) throw new TypeError(`${specifier} is a font collection`);
  openFonts.set(specifier, font);
  return font;
}

export function openPaperFont(fontId: FontId): Font {
  return openFont(FONTS[fontId].packageName, FONTS[fontId].file);
}

function openFallbackFont(family: FallbackFamily, fontId: FontId): Font {
  const variant = family.hasBold && isBoldFont(fontId) ? '700Bold' : '400Regular';
  return openFont(family.packageName, `${variant}/${family.familyName}_${variant}.ttf`);
}

/** Returns the font that has U+FFFD, in the weight of `fontId`. */
export function openReplacementFont(fontId: FontId): Font {
  return openFallbackFont(NOTO_SERIF, fontId);
}

/** Returns the paper font if it has `grapheme`, else a fallback of similar weight, else null. */
export function findFont(grapheme: string, fontId: FontId, isJapanese = false): Font | null {
  const characters = [...grapheme.replace(IGNORABLE_CHARACTERS, '')];
  const hasGrapheme = (font: Font) =>
    characters.every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
  const paperFont = openPaperFont(fontId);
  if (hasGrapheme(paperFont)) return paperFont;
  const fallbackFamily = (isJapanese ? JAPANESE_FAMILIES : FALLBACK_FAMILIES).find(
    (family) => family.pattern.test(grapheme) && hasGrapheme(openFallbackFont(family, fontId)),
  );
  return fallbackFamily ? openFallbackFont(fallbackFamily, fontId) : null;
}
