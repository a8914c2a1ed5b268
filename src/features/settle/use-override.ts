import { useState } from 'react';
import { parseAmount, type Paise } from '@/domain/money';
import { useWords } from '@/i18n/use-words';

const ZERO = /^\s*₹?\s*[0०]+(\.[0०]*)?\s*$/;

export type Override = {
  /** Null while the field is closed. */
  text: string | null;
  setText: (text: string | null) => void;
  typed: boolean;
  paise?: Paise;
  error?: string;
};

/** A typed amount that takes the place of a proposed one. Blank keeps the proposal; zero is allowed. */
export function useOverride(): Override {
  const { t } = useWords();
  const [text, setText] = useState<string | null>(null);
  const read = !text?.trim() ? null : ZERO.test(text) ? { paise: 0 } : parseAmount(text);
  return {
    text,
    setText,
    typed: read !== null,
    paise: read && 'paise' in read ? read.paise : undefined,
    error: read && 'problem' in read ? t(`fields.${read.problem}`) : undefined,
  };
}
