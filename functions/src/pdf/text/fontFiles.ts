import { readFileSync } from 'node:fs';

import { FONTS, type FontId } from '@inkfold/core/typesetting/fonts';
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

/** In order of preference. Noto Sans SC also covers kana, traditional characters and many symbols. */
const FALLBACK_FAMILIES = [
  createFamily(/\p{scx=Arabic}/u, 'Noto Naskh Arabic'),
  createFamily(/\p{sc=Hebrew}/u, 'Noto Serif Hebrew'),
  createFamily(/\p{scx=Devanagari}/u, 'Noto Serif Devanagari'),
  createFamily(/\p{sc=Hangul}/u, 'Noto Sans KR'),
  NOTO_SERIF,
  createFamily(/[\p{S}\p{P}]/u, 'Noto Sans Symbols 2', false),
  createFamily(ANY_CHARACTER, 'Noto Sans SC'),
];

/** Joiners, variation selectors and direction marks need no glyph. */
const IGNORABLE_CHARACTERS = /\p{Default_Ignorable_Code_Point}/gu;
const BOLD_FONT_ID = /_[6-9]00/;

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
  const variant = family.hasBold && BOLD_FONT_ID.test(fontId) ? '700Bold' : '400Regular';
  return openFont(family.packageName, `${variant}/${family.familyName}_${variant}.ttf`);
}

/** Returns the font that has U+FFFD, in the weight of `fontId`. */
export function openReplacementFont(fontId: FontId): Font {
  return openFallbackFont(NOTO_SERIF, fontId);
}

/** Returns the paper font if it has `grapheme`, else a fallback of similar weight, else null. */
export function findFont(grapheme: string, fontId: FontId): Font | null {
  const characters = [...grapheme.replace(IGNORABLE_CHARACTERS, '')];
  const hasGrapheme = (font: Font) =>
    characters.every((character) => font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0));
  const paperFont = openPaperFont(fontId);
  if (hasGrapheme(paperFont)) return paperFont;
  const fallbackFamily = FALLBACK_FAMILIES.find(
    (family) => family.pattern.test(grapheme) && hasGrapheme(openFallbackFont(family, fontId)),
  );
  return fallbackFamily ? openFallbackFont(fallbackFamily, fontId) : null;
}
