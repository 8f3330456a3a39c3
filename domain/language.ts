export const languages = ['en', 'tr', 'ru', 'ar', 'es'] as const;
export type Language = (typeof languages)[number];

/** Each in its own language, so that anyone can find theirs. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  ru: 'Русский',
  ar: 'العربية',
  es: 'Español',
};

export const isRightToLeft = (language: Language) => language === 'ar';

export const languageOfLocale = (locale: string): Language => {
  const code = locale.split(/[-_]/)[0].toLowerCase();
  return languages.find(language => language === code) ?? 'en';
};

/** Keeps an address, model or measurement left to right inside Arabic text. */
export const leftToRight = (text: string) => `\u2066${text}\u2069`;
