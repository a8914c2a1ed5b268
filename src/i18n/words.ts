import './plural-rules';
import { createInstance, type TFunction } from 'i18next';
import { LANGUAGES, type Language } from '../domain/vocabulary';
import type { Catalogue } from './catalogue';
import { dateFormats } from './dates';
import { en } from './en';

/** A calendar asks for the same few words hundreds of times, and each look-up is slow. */
function remembering(translate: TFunction) {
  const lookUp = translate as unknown as (key: string, values?: object) => string;
  const known: Record<string, string> = {};
  return ((key: string, values?: object) =>
    values ? lookUp(key, values) : (known[key] ??= lookUp(key))) as unknown as TFunction;
}

function createWords(language: Language, catalogue: Catalogue) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: catalogue } },
    initAsync: false,
    // Text is escaped where it becomes markup, not here.
    interpolation: { escapeValue: false },
  });
  // A Marathi suffix joins a Devanagari word, and stands apart from a number or a Latin name.
  i18n.services.formatter?.add('stem', (word: string) =>
    /[\u0900-\u0963]$/.test(word) ? word : `${word} `,
  );
  const t = remembering(i18n.getFixedT(language));
  return { language, t, ...dateFormats(t) };
}

/** One language's translator and date formats. */
export type Words = ReturnType<typeof createWords>;

export const english = createWords('en', en);

export async function loadWords(language: Language): Promise<Words> {
  if (language === 'hi') return createWords('hi', (await import('./hi')).hi);
  if (language === 'mr') return createWords('mr', (await import('./mr')).mr);
  return english;
}

/** The first of the device's languages that the app speaks. */
export const bestLanguage = (preferred: (string | null)[]): Language =>
  preferred.flatMap((code) => LANGUAGES.filter((language) => language === code))[0] ?? 'en';

/** Each language in its own script, whatever the app's language is. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी', mr: 'मराठी' };
