import { useRef, useState } from 'react';
import type { BackupFile, BackupProblem, Summary } from '@/documents/backup/format';
import { MOST_BACKUP_BYTES } from '@/documents/backup/writer';
import { causeOf, failureText } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import type { RestorePreview } from '@/ledger/queries/restore-preview';
import { pickTextFile } from '@/platform/pick-file';
import { useOverlays } from '@/ui/overlays';
import { useLedger } from '../shared/use-ledger';
import { loadWork } from './load-work';
import { problemText } from './problem-text';

export type Ready = RestorePreview & { backup: BackupFile; summary: Summary; copyName?: string };
type Step = 'checking' | 'copying' | 'restoring';

type Stage =
  | { name: 'idle' | 'picking' }
  | { name: 'working'; step: Step; fraction: number }
  | ({ name: 'ready' } & Ready)
  | { name: 'refused'; why: string }
  /** `undoWith` names the copy of what was replaced. */
  | { name: 'done'; undoWith?: string };

/** Thrown from a report of progress, which stops the work and rolls a restore back. */
class Stopped extends Error {}

export type Restore = ReturnType<typeof useRestore>;

export function useRestore() {
  const ledger = useLedger();
  const { toast, confirm } = useOverlays();
  const words = useWords();
  const { t } = words;
  const [stage, setStage] = useState<Stage>({ name: 'idle' });
  const stopping = useRef(false);

  const refusal = (problem: BackupProblem): Stage => ({
    name: 'refused',
    why: problemText(words, problem),
  });
  const unreadable = (error: unknown) => refusal({ code: 'unreadable', name: causeOf(error) });
  const failed = (error: unknown): Stage => ({ name: 'refused', why: failureText(words, error) });

  function start(work: () => Promise<Stage>, onError: (error: unknown) => Stage) {
    stopping.current = false;
    void work().then(setStage, (error: unknown) =>
      setStage(error instanceof Stopped ? { name: 'idle' } : onError(error)),
    );
  }
  function begin(step: Step) {
    const onProgress = (fraction: number) => {
      if (stopping.current) throw new Stopped();
      setStage({ name: 'working', step, fraction });
    };
    onProgress(0);
    return onProgress;
  }

  async function check(text: string, copyName?: string): Promise<Stage> {
    const onProgress = begin('checking');
    const work = await loadWork();
    const reading = await work.readWithProgress(text, onProgress);
    if ('problem' in reading) return refusal(reading.problem);
    const preview = await ledger.read(work.restorePreviewQuery(reading.backup));
    return { name: 'ready', ...reading, ...preview, copyName };
  }

  async function pick(): Promise<Stage> {
    setStage({ name: 'picking' });
    const file = await pickTextFile(MOST_BACKUP_BYTES);
    if (file === null) return { name: 'idle' };
    return file === 'tooLarge' ? refusal({ code: file }) : check(file.text);
  }

  async function openCopy(name: string) {
    begin('checking');
    return check(await (await loadWork()).readStored(name), name);
  }

  /** Damaged records can't be copied, and a restore is how they are mended. */
  const goesOnWithoutCopy = (error: unknown) =>
    confirm({
      title: t('backup.noCopy.title'),
      message: t('backup.noCopy.message', { cause: causeOf(error) }),
      confirmLabel: t('backup.noCopy.confirm'),
      cancelLabel: t('backup.keep'),
      destructive: true,
    });

  async function replace({ backup, copyName }: Ready): Promise<Stage> {
    // An Undo still on screen would belong to the records being replaced.
    toast(null);
    const copying = { onProgress: begin('copying'), sparing: copyName };
    const work = await loadWork();
    const copy = await work.makeSafetyCopy(ledger, 'restore', copying).then(
      (made) => ({ undoWith: made?.name }),
      async (error: unknown) => (!stopping.current && (await goesOnWithoutCopy(error)) ? {} : null),
    );
    if (!copy) return { name: 'idle' };
    const savedAt = copyName ? undefined : new Date(backup.exportedAt);
    await ledger.run(work.restore, { ...backup, savedAt, onProgress: begin('restoring') });
    return { name: 'done', ...copy };
  }

  return {
    stage,
    pick: () => start(pick, unreadable),
    openCopy: (name: string) => start(() => openCopy(name), unreadable),
    replace: (ready: Ready) => start(() => replace(ready), failed),
    /** Work under way ends at its next step, and until then nothing else can be done. */
    cancel() {
      stopping.current = true;
      if (stage.name !== 'working') setStage({ name: 'idle' });
    },
  };
}
