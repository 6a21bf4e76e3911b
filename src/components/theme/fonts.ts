import { IBMPlexSansCondensed_500Medium } from '@expo-google-fonts/ibm-plex-sans-condensed/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { Platform } from 'react-native';

export const fontFiles = {
  PlexRegular: IBMPlexSans_400Regular,
  PlexSemiBold: IBMPlexSans_600SemiBold,
  PlexCondensed: IBMPlexSansCondensed_500Medium,
};

/** A browser would otherwise draw Japanese and Chinese in a serif face. */
function family(name: keyof typeof fontFiles): string {
  return Platform.OS === 'web' ? `${name}, sans-serif` : name;
}

/** All three have digits of equal width, so a countdown does not shuffle. */
const fonts = {
  regular: family('PlexRegular'),
  strong: family('PlexSemiBold'),
  digits: family('PlexCondensed'),
} as const;

/** Widths in the digits' face, as parts of the font size. */
export const digitsWidth = { digit: 0.55, colon: 0.3 } as const;

export const typeScale = {
  title: { fontFamily: fonts.strong, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.strong, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  tiny: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 15 },
  figure: { fontFamily: fonts.digits, fontSize: 24, lineHeight: 30 },
  display: { fontFamily: fonts.digits, fontSize: 36, lineHeight: 44 },
} as const;
