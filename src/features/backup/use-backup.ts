import { useState } from 'react';
import { BACKUP_TYPE, backupNameAt, isOverLimit } from '@/documents/backup/writer';
import { causeOf } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import { now } from '@/platform/clock';
import { useOverlays } from '@/ui/overlays';
import { useLedger } from '../shared/use-ledger';
import { loadWork } from './load-work';

/** `progress` is null unless a backup is being made. */
export function useBackup() {
  const ledger = useLedger();
  const { toast, confirm } = useOverlays();
  const { t } = useWords();
  const [progress, setProgress] = useState<number | null>(null);

  async function send(name: string, parts: string[]) {
    const text = parts.join('');
    await (await loadWork()).shareText({ name, text, mimeType: BACKUP_TYPE });
    // The share sheet reports the same whether the file was sent or not.
    return confirm({
      title: t('backup.sent.title'),
      message: t('backup.sent.message'),
      confirmLabel: t('backup.sent.yes'),
      cancelLabel: t('backup.sent.no'),
    });
  }

  async function make(how: 'save' | 'share') {
    const work = await loadWork();
    const { parts, at, revision } = await work.exportBackup(
      work.readerOf(ledger),
      now,
      setProgress,
    );
    const name = backupNameAt(at);
    if (!(await (how === 'save' ? work.saveBackupFile : send)(name, parts))) return;
    if (isOverLimit(parts)) return toast({ message: t('backup.overLimit'), failure: true });
    await ledger.run(work.noteBackup, { at, revision });
    if (how === 'save') toast({ message: t('backup.saved', { name }) });
  }

  function start(how: 'save' | 'share') {
    if (progress !== null) return;
    setProgress(0);
    void make(how)
      .catch((error: unknown) =>
        toast({ message: t('backup.notSaved', { cause: causeOf(error) }), failure: true }),
      )
      .finally(() => setProgress(null));
  }

  return { progress, save: () => start('save'), share: () => start('share') };
}
