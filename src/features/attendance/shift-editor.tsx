import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactNode } from 'react';
import type { Day } from '@/domain/calendar';
import { worthOfShifts } from '@/domain/pay';
import { dayIn, type Statement } from '@/domain/statement';
import { SHIFTS, type Shift, type Status } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { Column, Divider } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { LinkRow } from '@/ui/rows';
import { Sheet } from '@/ui/sheet';
import { useToday } from '@/ui/today';
import { helperHref, open } from '../shared/routes';
import { ExtraOffer } from './extra-offer';
import { ShiftRow } from './shift-row';
import { StatusGrid } from './status-grid';
import { areVisitsMadeUp } from './swapped';
import { useMarking } from './use-marking';

type Props = { statement: Statement; date: Day; onClose: () => void };

/** A day's sheet: both shifts' statuses, with their details and the day's other actions below. */
export function ShiftEditor({ statement, date, onClose }: Props) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const { helper, month, finalised } = statement;
  const mark = useMarking(helper);
  const [offering, setOffering] = useState(false);
  const day = dayIn(statement, date);
  if (!day) return null;

  const goTo = (page: Parameters<typeof helperHref>[1], params: Record<string, string>) => () => {
    onClose();
    open(helperHref(helper.id, page, params));
  };
  const hasExtra = statement.extras.some(
    (extra) => extra.date === date && extra.kind === 'EXTRA_WORK',
  );
  const pick = (shifts: readonly Shift[], status: Status) => {
    // A planned visit is one half of a swap, and is paid by the day off that it replaces.
    const isNewVisit = (shift: Shift) => day[shift].state === 'DAY_OFF' && !day[shift].planned;
    const offers = status === 'PRESENT' && !hasExtra && shifts.some(isNewVisit);
    if (!offers) onClose();
    void mark(shifts.map((shift) => ({ date, shift, status }))).then((done) =>
      setOffering(offers && done !== null),
    );
  };
  const sheet = (content: ReactNode) => (
    <Sheet title={helper.name} subtitle={words.dayWithWeekday(date)} onClose={onClose}>
      {content}
    </Sheet>
  );
  const readOnlyShifts = SHIFTS.map((shift) => <ShiftRow key={shift} slot={day[shift]} />);
  const awayRow = (
    <LinkRow
      icon={CalendarRange}
      label={t('marking.away')}
      onPress={goTo('range', { near: date })}
    />
  );
  const swapRow = (
    <LinkRow icon={ArrowLeftRight} label={t('marking.swap')} onPress={goTo('swap', { date })} />
  );
  const advanceRow = (
    <LinkRow
      icon={HandCoins}
      label={t('marking.giveAdvance')}
      onPress={goTo('payment', { type: 'ADVANCE', month })}
    />
  );

  if (!day.employed) {
    return sheet(
      <Banner
        tint="grey"
        title={t('refusals.notEmployed', { date: words.day(date) })}
        action={{ label: t('marking.editDates'), onPress: goTo('edit', {}) }}
      />,
    );
  }
  if (finalised) {
    return sheet(
      <>
        <Banner
          tint="grey"
          title={t('marking.locked', { month: words.month(month) })}
          detail={t('marking.lockedWhy')}
          action={{ label: t('marking.openSalary'), onPress: goTo('salary', { month }) }}
        />
        {readOnlyShifts}
      </>,
    );
  }
  if (date > today) {
    const planned = SHIFTS.filter((shift) => day[shift].planned ?? day[shift].mark);
    return sheet(
      <>
        <Banner
          tint="grey"
          title={t('marking.future')}
          action={
            planned.length > 0
              ? { label: t('marking.removePlan'), onPress: () => pick(planned, 'NOT_MARKED') }
              : undefined
          }
        />
        {readOnlyShifts}
        <Column>
          <LinkRow
            icon={CalendarRange}
            label={t('marking.planLeave')}
            onPress={goTo('range', { from: date })}
          />
          {swapRow}
        </Column>
      </>,
    );
  }

  const extraVisits = SHIFTS.filter(
    (shift) => !day[shift].scheduled && day[shift].state === 'PRESENT',
  );
  const worth = worthOfShifts(day, extraVisits.length);
  const payExtra = goTo('extra', { month, date, kind: 'EXTRA_WORK', paise: String(worth) });
  if (offering) return sheet(<ExtraOffer worth={worth} onAccept={payExtra} onDecline={onClose} />);
  return sheet(
    <>
      <StatusGrid statement={statement} day={day} onPick={pick} />
      <Divider />
      <Column>
        {extraVisits.length > 0 && !hasExtra && !areVisitsMadeUp(statement) && (
          <LinkRow icon={Gift} label={t('marking.payVisit')} onPress={payExtra} />
        )}
        {awayRow}
        {date === today && advanceRow}
        {SHIFTS.map((shift) => (
          <ShiftRow key={shift} slot={day[shift]} onPress={goTo('shift', { date, shift })} />
        ))}
        {swapRow}
      </Column>
    </>,
  );
}
