export interface FontFace {
  /** The package's name after `@expo-google-fonts/`. */
  packageName: string;
  /** The font file's path in that package. */
  file: string;
  /** Above the baseline, in em (`hhea`). */
  ascent: number;
  /** Below the baseline, in em, positive (`hhea`). No paper font has a line gap. */
  descent: number;
  /** Height of capital letters, in em. */
  capHeight: number;
}

function createFamily(packageName: string, ascent: number, descent: number, capHeight: number) {
  const familyName = packageName
    .replace(/(?:^|-)(\w)/g, (_match, letter: string) => letter.toUpperCase())
    .replace('Ibm', 'IBM');
  return (variant: string): FontFace => ({
    packageName,
    file: `${variant}/${familyName}_${variant}.ttf`,
    ascent,
    descent,
    capHeight,
  });
}

const createAtkinsonFace = createFamily('atkinson-hyperlegible-next', 0.984, 0.316, 0.668);
const createBarlowFace = createFamily('barlow-condensed', 1, 0.2, 0.7);
const createCormorantFace = createFamily('cormorant-garamond', 0.924, 0.287, 0.63);
const createFrauncesFace = createFamily('fraunces', 0.978, 0.255, 0.7);
const createPlexFace = createFamily('ibm-plex-sans', 1.025, 0.275, 0.698);
const createFranklinFace = createFamily('libre-franklin', 0.966, 0.246, 0.742);
const createBlackletterFace = createFamily('manufacturing-consent', 0.917, 0.283, 0.72);
const createPlayfairFace = createFamily('playfair-display', 1.082, 0.251, 0.708);
const createSourceSerifFace = createFamily('source-serif-4', 1.036, 0.335, 0.67);

/** Every bundled font, by the name that its package exports. After a change, run `npm run fonts`. */
export const FONTS = {
  AtkinsonHyperlegibleNext_400Regular: createAtkinsonFace('400Regular'),
  AtkinsonHyperlegibleNext_700Bold: createAtkinsonFace('700Bold'),
  BarlowCondensed_700Bold: createBarlowFace('700Bold'),
  BarlowCondensed_800ExtraBold_Italic: createBarlowFace('800ExtraBold_Italic'),
  CormorantGaramond_500Medium_Italic: createCormorantFace('500Medium_Italic'),
  CormorantGaramond_600SemiBold: createCormorantFace('600SemiBold'),
  Fraunces_600SemiBold: createFrauncesFace('600SemiBold'),
  Fraunces_900Black: createFrauncesFace('900Black'),
  IBMPlexSans_600SemiBold: createPlexFace('600SemiBold'),
  LibreFranklin_700Bold: createFranklinFace('700Bold'),
  ManufacturingConsent_400Regular: createBlackletterFace('400Regular'),
  PlayfairDisplay_700Bold: createPlayfairFace('700Bold'),
  PlayfairDisplay_800ExtraBold: createPlayfairFace('800ExtraBold'),
  SourceSerif4_400Regular: createSourceSerifFace('400Regular'),
  SourceSerif4_400Regular_Italic: createSourceSerifFace('400Regular_Italic'),
  SourceSerif4_700Bold: createSourceSerifFace('700Bold'),
} satisfies Record<string, FontFace>;

export type FontId = keyof typeof FONTS;

const BOLD_WEIGHT = /_[6-9]00/;

export function isBoldFont(fontId: FontId): boolean {
  return BOLD_WEIGHT.test(fontId);
}
