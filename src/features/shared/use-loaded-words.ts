import { useEffect, useState } from 'react';
import type { Language } from '@/domain/vocabulary';
import { english, loadWords } from '@/i18n/words';

/** Keeps the last language on screen until the next one has loaded. */
export function useLoadedWords(language: Language) {
  const [words, setWords] = useState(language === 'en' ? english : null);
  useEffect(() => {
    let wanted = true;
    void loadWords(language)
      // A catalogue that can't be fetched must not keep anyone from their records.
      .catch(() => english)
      .then((loaded) => wanted && setWords(loaded));
    return () => {
      wanted = false;
    };
  }, [language]);
  return words;
}
