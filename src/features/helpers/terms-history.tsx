import Trash from 'lucide-react-native/icons/trash';
import { shiftsOf, type Contract } from '@/domain/contract';
import { sortedBy } from '@/domain/lists';
import { rupees } from '@/domain/money';
import { useWords } from '@/i18n/use-words';
import { removeGap } from '@/ledger/commands/helpers';
import { deleteVersion } from '@/ledger/commands/terms';
import { IconButton } from '@/ui/button';
import { Card, Column, layout, Row } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import { useCommand } from '../shared/use-command';

type Entry = { from: string; text: string; onDelete?: () => void };

function History({ title, entries }: { title: string; entries: Entry[] }) {
  const { t, dayWithYear } = useWords();
  if (entries.length === 0) return null;
  return (
    <Card gap="xs">
      <Heading>{title}</Heading>
      {sortedBy(entries, ({ from }) => from)
        .reverse()
        .map(({ from, text, onDelete }) => (
          <Row key={from}>
            <Column style={layout.grow}>
              <Text>{text}</Text>
              <Text variant="caption" tone="muted">
                {t('helper.since', { date: dayWithYear(from) })}
              </Text>
            </Column>
            {onDelete && (
              <IconButton
                icon={Trash}
                label={t('helper.deleteVersion', { what: text })}
                onPress={onDelete}
              />
            )}
          </Row>
        ))}
    </Card>
  );
}

export function TermsHistory({ contract }: { contract: Contract }) {
  const { t, weekdayShort, dayWithYear } = useWords();
  const run = useCommand();
  const done = { done: t('helper.deleted') };
  const deleter = (table: 'salaryTerms' | 'schedules', id: string) =>
    contract[table].length > 1 ? () => void run(deleteVersion, { table, id }, done) : undefined;
  return (
    <>
      <History
        title={t('helper.salaryHistory')}
        entries={contract.salaryTerms.map((term) => ({
          from: term.effectiveFrom,
          text: [
            rupees(term.monthlyAmountPaise),
            ...(term.dayBasis === 'SCHEDULED' ? [] : [t(`helper.bases.${term.dayBasis}`)]),
            ...(term.paidLeaveDays === 0
              ? []
              : [t('salary.counts.PAID_LEAVE', { total: term.paidLeaveDays })]),
          ].join(' · '),
          onDelete: deleter('salaryTerms', term.id),
        }))}
      />
      <History
        title={t('helper.scheduleHistory')}
        entries={contract.schedules.map((schedule) => ({
          from: schedule.effectiveFrom,
          text: `${schedule.weekdays.map(weekdayShort).join(', ')} · ${shiftsOf(schedule)
            .map((shift) => t(`shift.${shift}`))
            .join(', ')}`,
          onDelete: deleter('schedules', schedule.id),
        }))}
      />
      <History
        title={t('helper.breaks')}
        entries={contract.helper.gaps.map(({ from, to }) => ({
          from,
          text: `${dayWithYear(from)} – ${dayWithYear(to)}`,
          onDelete: () => void run(removeGap, { helperId: contract.helper.id, from }, done),
        }))}
      />
    </>
  );
}
