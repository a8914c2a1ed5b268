import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { addDays, isDay, monthOf, type Day } from '@/domain/calendar';
import { rupees } from '@/domain/money';
import { previewRange, type Range, type RangeStatus } from '@/domain/range';
import { LIMITS } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { markRange } from '@/ledger/commands/mark-range';
import { booksQuery } from '@/ledger/queries/statements';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choices';
import { DatePicker } from '@/ui/date-picker';
import { FigureRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { useToday } from '@/ui/today';
import { useFinish } from '../shared/use-finish';
import { useLedgerQuery } from '../shared/use-ledger';

const OTHER_STATUSES = [
  'ABSENT_UNPAID',
  'PAID_LEAVE',
  'HOUSEHOLD_CANCELLED',
  'PRESENT',
  'NOT_MARKED',
] as const;

function SaveRange({ helperId, range }: { helperId: string; range: Range }) {
  const { t } = useWords();
  const today = useToday();
  const finish = useFinish();
  const [book] =
    useLedgerQuery(booksQuery({ from: monthOf(range.from), to: monthOf(range.to) }, helperId)) ??
    [];
  const preview = book && previewRange(book, range, today);
  const save = () =>
    void finish(
      markRange,
      { helperId, ...range },
      { done: (total) => t('range.saved', { total }) },
    );
  return (
    <>
      {preview && (
        <FigureRow
          strong
          label={t('range.now')}
          value={rupees(preview.effectNow)}
          notes={preview.replaced > 0 ? [t('range.replaces', { total: preview.replaced })] : []}
        />
      )}
      {preview && preview.planned > 0 && (
        <FigureRow label={t('range.later')} value={rupees(preview.effectOnceConfirmed)} />
      )}
      <Button label={t('common.save')} onPress={save} />
    </>
  );
}

export function RangeScreen() {
  const { t } = useWords();
  const params = useLocalSearchParams<{ id: string; from?: string; near?: string }>();
  const [start, near] = [params.from, params.near].map((text) =>
    text !== undefined && isDay(text) ? text : undefined,
  );
  const [from, setFrom] = useState<Day | null>(start ?? null);
  const [to, setTo] = useState<Day | null>(null);
  const [status, setStatus] = useState<RangeStatus>('AWAY');
  const pick = (date: Day) => {
    const endsRange = from !== null && to === null && date >= from;
    if (!endsRange) setFrom(date);
    setTo(endsRange ? date : null);
  };
  return (
    <Screen
      leave="close"
      title={t('range.title')}
      subtitle={t('range.pick')}
      footer={from && <SaveRange helperId={params.id} range={{ from, to: to ?? from, status }} />}
    >
      <DatePicker
        value={from}
        until={to}
        startAt={near}
        max={from && !to ? addDays(from, LIMITS.rangeDays - 1) : undefined}
        onPick={pick}
      />
      <Choice<RangeStatus>
        label={t('marking.status')}
        options={[
          { value: 'AWAY', label: t('range.away') },
          ...OTHER_STATUSES.map((value) => ({ value, label: t(`status.${value}`) })),
        ]}
        value={status}
        onChange={setStatus}
      />
    </Screen>
  );
}
