import { router } from 'expo-router';
import type { Month } from '@/domain/calendar';
import { rupees } from '@/domain/money';
import { settlementOf } from '@/domain/settlement';
import { useWords } from '@/i18n/use-words';
import { settlingQuery } from '@/ledger/queries/accounts';
import { Banner } from '@/ui/notices';
import { useToday } from '@/ui/today';
import { helperHref } from '../shared/routes';
import { useLedgerQuery } from '../shared/use-ledger';

type Props = { helperId: string; month: Month; onMonth: (month: Month) => void };

/** Why the salary about to be paid may be for the wrong month, or more than Home said was due. */
export function SalaryNotices({ helperId, month, onMonth }: Props) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const standing = useLedgerQuery(settlingQuery(helperId, month));
  if (!standing) return null;
  const { earlierDues, recovered } = settlementOf(standing, month, {}, today);
  const unpaid = earlierDues.at(-1);
  if (unpaid) {
    const texts = { month: words.monthName(unpaid.month), amount: rupees(unpaid.balance) };
    return (
      <Banner
        title={t('payments.earlierDue', texts)}
        action={{ label: t('payments.payFor', texts), onPress: () => onMonth(unpaid.month) }}
      />
    );
  }
  if (recovered === 0) return null;
  const settle = () => router.replace(helperHref(helperId, 'settle', { month }));
  return (
    <Banner
      title={t('payments.instalmentDue', { amount: rupees(recovered) })}
      action={{ label: t('home.settle'), onPress: settle }}
    />
  );
}
