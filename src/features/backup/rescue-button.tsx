import { useEffect, useState } from 'react';
import { BACKUP_TYPE } from '@/documents/backup/writer';
import type { Copy } from '@/documents/backup/copy-names';
import { causeOf } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import { loadCopies } from '@/ledger/open-ledger';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { loadWork } from './load-work';

async function send({ name }: Copy) {
  const { readStored, shareText } = await loadWork();
  await shareText({ name, text: await readStored(name), mimeType: BACKUP_TYPE });
}

/** Gets the newest automatic copy off a device whose database won't open. */
export function RescueButton() {
  const { t, dayWithYear } = useWords();
  const [copy, setCopy] = useState<Copy>();
  const [cause, setCause] = useState<string>();
  useEffect(() => {
    loadCopies()
      .then(({ listCopies }) => listCopies())
      .then(
        ([newest]) => setCopy(newest),
        (error: unknown) => setCause(causeOf(error)),
      );
  }, []);
  return (
    <>
      {copy && (
        <Button
          kind="outline"
          label={t('copies.rescue', { date: dayWithYear(copy.day) })}
          onPress={() => void send(copy).catch((error: unknown) => setCause(causeOf(error)))}
        />
      )}
      {cause !== undefined && <Text tone="danger">{t('copies.unlisted', { cause })}</Text>}
    </>
  );
}
