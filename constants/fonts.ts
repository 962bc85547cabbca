import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { BarlowCondensed_800ExtraBold_Italic } from '@expo-google-fonts/barlow-condensed/800ExtraBold_Italic';
import { CormorantGaramond_500Medium_Italic } from '@expo-google-fonts/cormorant-garamond/500Medium_Italic';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_900Black } from '@expo-google-fonts/fraunces/900Black';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { LibreFranklin_700Bold } from '@expo-google-fonts/libre-franklin/700Bold';
import { ManufacturingConsent_400Regular } from '@expo-google-fonts/manufacturing-consent/400Regular';
import { PlayfairDisplay_700Bold } from '@expo-google-fonts/playfair-display/700Bold';
import { PlayfairDisplay_800ExtraBold } from '@expo-google-fonts/playfair-display/800ExtraBold';
import { SourceSerif4_400Regular } from '@expo-google-fonts/source-serif-4/400Regular';
import { SourceSerif4_400Regular_Italic } from '@expo-google-fonts/source-serif-4/400Regular_Italic';
import { SourceSerif4_700Bold } from '@expo-google-fonts/source-serif-4/700Bold';
import type { FontId } from '@inkfold/core/typesetting/fonts';

/** Imported one weight at a time, because a package index would bundle all of its weights. */
export const FONT_ASSETS: Record<FontId, number> = {
  AtkinsonHyperlegibleNext_400Regular,
  AtkinsonHyperlegibleNext_700Bold,
  BarlowCondensed_700Bold,
  BarlowCondensed_800ExtraBold_Italic,
  CormorantGaramond_500Medium_Italic,
  CormorantGaramond_600SemiBold,
  Fraunces_600SemiBold,
  Fraunces_900Black,
  IBMPlexSans_600SemiBold,
  LibreFranklin_700Bold,
  ManufacturingConsent_400Regular,
  PlayfairDisplay_700Bold,
  PlayfairDisplay_800ExtraBold,
  SourceSerif4_400Regular,
  SourceSerif4_400Regular_Italic,
  SourceSerif4_700Bold,
};

/** The paper fonts that screens use. Other text uses the system font. */
export const APP_FONTS = {
  title: 'PlayfairDisplay_700Bold',
  wordmark: 'PlayfairDisplay_800ExtraBold',
  masthead: 'ManufacturingConsent_400Regular',
  prose: 'SourceSerif4_400Regular',
  quote: 'SourceSerif4_400Regular_Italic',
  label: 'LibreFranklin_700Bold',
} satisfies Record<string, FontId>;
