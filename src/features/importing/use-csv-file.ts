import { useRef, useState } from 'react';
import type { DateOrder } from '@/documents/import/dates';
import { MOST_CSV_BYTES, readAttendance, type Reading } from '@/documents/import/reader';
import type { FileProblem } from '@/documents/import/sheet';
import { LANGUAGES } from '@/domain/vocabulary';
import { causeOf } from '@/i18n/problems';
import { loadWords } from '@/i18n/words';
import { pickTextFile } from '@/platform/pick-file';

type Picked = { name: string; text: string };
type Problem = Omit<FileProblem, 'code'> & {
  code: FileProblem['code'] | 'tooLarge' | 'unreadable';
};
type CsvFile = { picked?: Picked; reading?: Reading; problem?: Problem };

/** Lets "Reading…" be drawn before a large file takes the thread. */
const nextFrame = () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

/** The file that the user picked, as read. Cancelling the picker keeps the one before. */
export function useCsvFile() {
  const [file, setFile] = useState<CsvFile>({});
  const [isReading, setReading] = useState(false);
  const busy = useRef(false);

  async function read(source: Picked | 'tooLarge' | null, order?: DateOrder) {
    if (source === null) return;
    if (source === 'tooLarge') return setFile({ problem: { code: source } });
    setReading(true);
    const [languages] = await Promise.all([Promise.all(LANGUAGES.map(loadWords)), nextFrame()]);
    const result = readAttendance(source.text, languages, order);
    setFile({ picked: source, ...('problem' in result ? result : { reading: result }) });
  }

  async function oneAtATime(work: () => Promise<void>) {
    if (busy.current) return;
    busy.current = true;
    await work().catch((error: unknown) =>
      setFile({ problem: { code: 'unreadable', text: causeOf(error) } }),
    );
    busy.current = false;
    setReading(false);
  }

  return {
    ...file,
    isReading,
    pick: () => void oneAtATime(async () => read(await pickTextFile(MOST_CSV_BYTES))),
    chooseOrder: (order: DateOrder) => void oneAtATime(() => read(file.picked ?? null, order)),
  };
}
