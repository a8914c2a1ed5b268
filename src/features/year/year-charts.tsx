import type { Year } from '@/documents/year';
import { rupees } from '@/domain/money';
import { useWords } from '@/i18n/use-words';
import { Card } from '@/ui/layout';
import { ColumnChart } from './column-chart';

export function YearCharts({ year: { year, months } }: { year: Year }) {
  const { t } = useWords();
  return (
    <Card gap="lg">
      <ColumnChart
        title={t('year.payChart')}
        year={year}
        months={months}
        format={rupees}
        series={[
          {
            label: t('year.settled'),
            pattern: 'solid',
            valueOf: ({ payable, due }) => payable - due,
          },
          { label: t('year.due'), pattern: 'dashed', valueOf: ({ due }) => due },
        ]}
      />
      <ColumnChart
        title={t('year.attendanceChart')}
        year={year}
        months={months}
        format={String}
        series={[
          { label: t('status.PRESENT'), pattern: 'solid', valueOf: ({ counts }) => counts.PRESENT },
          {
            label: t('year.paidOff'),
            pattern: 'pale',
            valueOf: ({ counts }) =>
              counts.PAID_LEAVE + counts.WEEKLY_OFF + counts.HOUSEHOLD_CANCELLED,
          },
          {
            label: t('status.ABSENT_UNPAID'),
            pattern: 'striped',
            valueOf: ({ counts }) => counts.ABSENT_UNPAID,
          },
          {
            label: t('status.NOT_MARKED'),
            pattern: 'dashed',
            valueOf: ({ counts }) => counts.NOT_MARKED,
          },
        ]}
      />
    </Card>
  );
}
