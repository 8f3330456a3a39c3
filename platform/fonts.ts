/** The reports' fonts, and where each lies under `node_modules`. */
export const fontFiles = {
  IBMPlexSans_400Regular:
    '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  IBMPlexSans_700Bold:
    '@expo-google-fonts/ibm-plex-sans/700Bold/IBMPlexSans_700Bold.ttf',
  IBMPlexSansArabic_400Regular:
    '@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf',
  IBMPlexSansArabic_700Bold:
    '@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf',
} as const;

export type FontFace = keyof typeof fontFiles;

/** Reads `<face>.ttf` as the host ships it. */
export type FontLoader = (face: FontFace) => Promise<Uint8Array>;
