import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import type { Helper } from '@/domain/records';
import { LANGUAGES } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { LANGUAGE_NAMES, type Words } from '@/i18n/words';
import { editProfile } from '@/ledger/commands/helpers';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choices';
import { Sheet } from '@/ui/sheet';
import { useCommand } from '../shared/use-command';

export const slipLanguageField = ({ t }: Words) => ({
  label: t('slip.language'),
  options: [
    { value: null, label: t('slip.sameAsApp') },
    ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ],
});

/** Changes the language of all her slips. */
export function SlipLanguageButton({ helper }: { helper: Helper }) {
  const words = useWords();
  const run = useCommand();
  const [choosing, setChoosing] = useState(false);
  const name = LANGUAGE_NAMES[helper.language ?? words.language];
  async function choose(language: Helper['language']) {
    if (await run(editProfile, { ...helper, helperId: helper.id, language })) setChoosing(false);
  }
  return (
    <>
      <Button
        kind="text"
        icon={Languages}
        label={name}
        aria-label={words.t('slip.languageIs', { language: name })}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={helper.name} onClose={() => setChoosing(false)}>
          <Choice
            {...slipLanguageField(words)}
            value={helper.language}
            onChange={(language) => void choose(language)}
          />
        </Sheet>
      )}
    </>
  );
}
