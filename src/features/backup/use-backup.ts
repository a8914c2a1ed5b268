import { useState } from 'react';
import {
  summaryOf,
  writeBackup,
  type Backup,
  type BackupProblem,
  type Summary,
} from '@/documents/backup-format';
import { readBackup } from '@/documents/backup-reader';
import { localDayOf } from '@/domain/calendar';
import { causeOf } from '@/i18n/problems';
import { restore } from '@/ledger/commands/restore';
import { backupQuery } from '@/ledger/queries/backup';
import { saveBackupFile } from '@/platform/backup-file';
import { pickTextFile } from '@/platform/pick-file';
import { useWords } from '@/i18n/use-words';
import { useOverlays } from '@/ui/overlays';
import { useCommand } from '../shared/use-command';
import { useLedger } from '../shared/use-ledger';

const MOST_BYTES = 100 * 1024 * 1024;

type Stage =
  | { name: 'idle' | 'done' }
  | { name: 'refused'; problem: BackupProblem }
  | { name: 'ready'; backup: Backup; inFile: Summary; onDevice: Summary };

const fileNameAt = (now: Date) =>
  `helper-ledger-${localDayOf(now)}-${now.toTimeString().slice(0, 8).replaceAll(':', '')}.json`;

export function useBackup() {
  const ledger = useLedger();
  const run = useCommand();
  const { toast } = useOverlays();
  const { t } = useWords();
  const [stage, setStage] = useState<Stage>({ name: 'idle' });
  const [busy, setBusy] = useState(false);

  function whileBusy(work: () => Promise<void>) {
    setBusy(true);
    void work().finally(() => setBusy(false));
  }

  async function save() {
    const now = new Date();
    const name = fileNameAt(now);
    try {
      const text = writeBackup(await ledger.read(backupQuery), now);
      if (await saveBackupFile(name, text)) toast({ message: t('backup.saved', { name }) });
    } catch (error) {
      toast({ message: t('backup.notSaved', { cause: causeOf(error) }), failure: true });
    }
  }

  async function pick(): Promise<Stage> {
    const file = await pickTextFile(MOST_BYTES);
    if (file === null) return { name: 'idle' };
    if (file === 'tooLarge') return { name: 'refused', problem: { code: file } };
    const read = readBackup(file.text);
    if ('problem' in read) return { name: 'refused', ...read };
    const onDevice = summaryOf(await ledger.read(backupQuery));
    return { name: 'ready', ...read, inFile: summaryOf(read.backup), onDevice };
  }

  return {
    stage,
    busy,
    save: () => whileBusy(save),
    pick: () =>
      whileBusy(() =>
        pick().then(setStage, () => setStage({ name: 'refused', problem: { code: 'unreadable' } })),
      ),
    replace: (backup: Backup) =>
      whileBusy(async () => {
        // An Undo still on screen would belong to the records being replaced.
        toast(null);
        if (await run(restore, backup)) setStage({ name: 'done' });
      }),
    cancel: () => setStage({ name: 'idle' }),
  };
}
