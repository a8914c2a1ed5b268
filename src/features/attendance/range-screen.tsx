import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { addDays, earlier, isDay, later, monthOf, type Day } from '@/domain/calendar';
import { isEmployed } from '@/domain/contract';
import { rupees } from '@/domain/money';
import { previewRange, type Range, type RangeStatus } from '@/domain/range';
import { LIMITS } from '@/domain/vocabulary';
import { refusalText } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import { markRange } from '@/ledger/commands/mark-range';
import { contractQuery } from '@/ledger/queries/contracts';
import { booksQuery } from '@/ledger/queries/statements';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choices';
import { DatePicker } from '@/ui/date-picker';
import { ErrorText } from '@/ui/field';
import { FigureRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { useToday } from '@/ui/today';
import { useCommand } from '../shared/use-command';
import { useFinish } from '../shared/use-finish';
import { useLedgerQuery } from '../shared/use-ledger';

const OTHER_STATUSES = [
  'ABSENT_UNPAID',
  'PAID_LEAVE',
  'HOUSEHOLD_CANCELLED',
  'PRESENT',
  'NOT_MARKED',
] as const;

type SaveProps = { helperId: string; range: Range; onSave: () => void };

/** What the range would do to her pay, or why it can't be saved, above the button that saves it. */
function SaveRange({ helperId, range, onSave }: SaveProps) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const span = { from: monthOf(range.from), to: monthOf(range.to) };
  const [book] = useLedgerQuery(booksQuery(span, helperId)) ?? [];
  const save = (disabled: boolean) => (
    <Button label={t('common.save')} disabled={disabled} onPress={onSave} />
  );
  if (!book) return save(true);

  const preview = previewRange(book, range, today);
  const { markings, lockedMonth, planned, replaced } = preview;
  if (lockedMonth || markings.length === 0) {
    return (
      <>
        <ErrorText>
          {refusalText(
            words,
            lockedMonth
              ? { code: 'monthFinalised', month: lockedMonth }
              : { code: 'nothingToMark' },
          )}
        </ErrorText>
        {save(true)}
      </>
    );
  }
  const paid = markings.filter(({ status }) => status === 'PAID_LEAVE').length;
  const notes = [
    ...(range.status === 'AWAY' && paid > 0
      ? [t('range.split', { paid, unpaid: markings.length - paid })]
      : []),
    ...(replaced > 0 ? [t('range.replaces', { total: replaced })] : []),
  ];
  const allPlanned = planned === markings.length;
  return (
    <>
      {!allPlanned && (
        <FigureRow strong label={t('range.now')} value={rupees(preview.effectNow)} notes={notes} />
      )}
      {planned > 0 && (
        <FigureRow
          strong={allPlanned}
          label={t('range.later')}
          value={rupees(preview.effectOnceConfirmed)}
          notes={allPlanned ? notes : []}
        />
      )}
      {save(false)}
    </>
  );
}

export function RangeScreen() {
  const { t } = useWords();
  const params = useLocalSearchParams<{ id: string; from?: string; near?: string }>();
  const run = useCommand();
  const finish = useFinish();
  const helper = useLedgerQuery(contractQuery(params.id))?.helper;
  const [start, near] = [params.from, params.near].map((text) =>
    text !== undefined && isDay(text) ? text : undefined,
  );
  const [from, setFrom] = useState<Day | null>(start ?? null);
  const [to, setTo] = useState<Day | null>(null);
  const [status, setStatus] = useState<RangeStatus>('AWAY');
  // The ends may come in either order, which saves turning the month back and forth.
  const anchor = to === null ? from : null;
  const pick = (date: Day) => {
    setFrom(earlier(anchor ?? date, date));
    setTo(anchor && later(anchor, date));
  };
  if (!helper) return null;

  const range = from === null ? null : { from, to: to ?? from, status };
  const save = (chosen: Range) =>
    run(
      markRange,
      { helperId: helper.id, ...chosen },
      { done: (total) => t('range.saved', { total }) },
    );
  return (
    <Screen
      leave="close"
      title={t('range.title')}
      subtitle={`${helper.name} · ${t('range.pick')}`}
      footer={
        range && (
          <SaveRange
            helperId={helper.id}
            range={range}
            onSave={() => void finish(() => save(range))}
          />
        )
      }
    >
      <DatePicker
        value={from}
        until={to}
        startAt={near}
        min={anchor ? addDays(anchor, 1 - LIMITS.rangeDays) : undefined}
        max={anchor ? addDays(anchor, LIMITS.rangeDays - 1) : undefined}
        allows={(date) => isEmployed(helper, date)}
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
