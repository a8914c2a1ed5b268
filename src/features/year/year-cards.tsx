import { router } from 'expo-router';
import { Fragment } from 'react';
import { paidAs, type Year } from '@/documents/year';
import { totalPaise } from '@/domain/lists';
import { rupeesExact } from '@/domain/money';
import { PAYMENT_TYPES } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { Card, Column, Divider } from '@/ui/layout';
import { FigureRow } from '@/ui/rows';
import { Heading, Text } from '@/ui/text';
import { helperHref, hrefOf, open } from '../shared/routes';
import { ShiftCounts, TallyRow } from './tally-row';

type Props = { year: Year };

export function TotalCard({ year: { year, months, total } }: Props) {
  const { t, monthName } = useWords();
  const running = months.filter(({ counted, over }) => counted && !over);
  const rows = (['paid', 'fromAdvance', 'due', 'overpaid'] as const).filter(
    (key) => key === 'paid' || key === 'due' || total[key] > 0,
  );
  return (
    <Card gap="xs">
      <Column>
        <Text variant="caption" tone="muted">
          {t('year.pay', { year })}
        </Text>
        <Text variant="display" testID="year-payable">
          {rupeesExact(total.payable)}
        </Text>
        {running.length > 0 && (
          <Text variant="caption" tone="muted">
            {t('year.includes', {
              months: running.map(({ month }) => monthName(month)).join(', '),
            })}
          </Text>
        )}
      </Column>
      {rows.map((key) => (
        <FigureRow
          key={key}
          label={t(`year.${key}`)}
          value={rupeesExact(total[key])}
          testID={`year-${key}`}
        />
      ))}
    </Card>
  );
}

export function MonthsCard({ year: { helper, months, total } }: Props) {
  const { t, monthName } = useWords();
  const hrefFor = (month: string) =>
    helper ? helperHref(helper.id, 'salary', { month }) : hrefOf('/reports', { month });
  return (
    <Card gap="xs">
      <Heading>{t('year.months')}</Heading>
      <ShiftCounts named counts={total.counts} />
      {months.map((row) => (
        <Fragment key={row.month}>
          <Divider />
          <TallyRow
            label={monthName(row.month)}
            tally={row}
            onPress={() => open(hrefFor(row.month))}
          />
        </Fragment>
      ))}
    </Card>
  );
}

export function HelpersCard({ year: { helpers } }: Props) {
  const { t } = useWords();
  return (
    <Card gap="xs">
      <Heading>{t('year.helpers')}</Heading>
      {helpers.map(({ helper, total }, index) => (
        <Fragment key={helper.id}>
          {index > 0 && <Divider />}
          <TallyRow
            label={helper.name}
            tally={total}
            onPress={() => router.setParams({ helper: helper.id })}
          />
        </Fragment>
      ))}
    </Card>
  );
}

export function PaymentsCard({ year: { year, payments } }: Props) {
  const { t } = useWords();
  return (
    <Card gap="xs">
      <Heading>{t('year.handedOver', { year })}</Heading>
      <Text variant="caption" tone="muted">
        {payments.length > 0 ? t('year.handedOverHint') : t('year.noPayments', { year })}
      </Text>
      {payments.length > 0 && (
        <>
          {PAYMENT_TYPES.map((type) => (
            <FigureRow
              key={type}
              label={t(`paymentType.${type}`)}
              value={rupeesExact(paidAs(type, payments))}
            />
          ))}
          <FigureRow
            strong
            label={t('year.proof.total')}
            value={rupeesExact(totalPaise(payments))}
            testID="year-handed-over"
          />
        </>
      )}
    </Card>
  );
}
