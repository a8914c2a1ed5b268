import Receipt from 'lucide-react-native/icons/receipt-indian-rupee';
import type { Account } from '@/domain/account';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { useToday } from '@/ui/today';
import { helperHref, open } from '../shared/routes';

/** For the rest of the day on which a helper was paid, her slip is a tap away. */
export function PaidToday({ accounts }: { accounts: Account[] }) {
  const { t } = useWords();
  const today = useToday();
  const slips = accounts.flatMap(({ helper, months }) => {
    const month = months.filter(({ settledOn }) => settledOn === today).at(-1)?.month;
    return month ? { ...helper, month } : [];
  });
  if (slips.length === 0) return null;
  return (
    <Banner tint="green" title={t('home.paidToday')}>
      <Row wrap gap="xs" style={layout.shrink}>
        {slips.map(({ id, name, month }) => (
          <Button
            key={id}
            kind="text"
            icon={Receipt}
            label={name}
            aria-label={t('home.slipFor', { name })}
            onPress={() => open(helperHref(id, 'slip', { month }))}
          />
        ))}
      </Row>
    </Banner>
  );
}
