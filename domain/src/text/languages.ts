export const LANGUAGES = ['en', 'ms', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** The language that a tag such as `ms-MY` asks for, or English. */
export function languageOf(tag: string | null | undefined): Language {
  return (
    LANGUAGES.find(language => tag?.startsWith(language)) ?? DEFAULT_LANGUAGE
  );
}
