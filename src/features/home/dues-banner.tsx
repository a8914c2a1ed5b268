import { isSquare, netOf, unsettledBefore, type Account } from '@/domain/account';
import { monthOf, yearOf, type Month } from '@/domain/calendar';
import { rupees } from '@/domain/money';
import { nextToSettle } from '@/domain/settlement';
import { useWords } from '@/i18n/use-words';
import { Banner } from '@/ui/notices';
import { useToday } from '@/ui/today';
import { helperHref, open } from '../shared/routes';

/** What is left over from before this month, with the one step that clears it. */
export function DuesBanner({ account }: { account: Account }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const { id, name, endDate } = account.helper;
  const monthText = (month: Month) =>
    yearOf(month) === yearOf(today) ? words.monthName(month) : words.month(month);
  const settle = (href: string) => ({
    label: t('home.settle'),
    spokenLabel: t('home.settleWith', { name }),
    onPress: () => open(href),
  });

  if (endDate !== null && endDate <= today) {
    if (isSquare(account)) return null;
    const net = netOf(account);
    const amount = rupees(Math.abs(net));
    const wording = net === 0 ? 'evenWith' : net < 0 ? 'owesYou' : 'finalDue';
    return (
      <Banner
        title={t(`home.${wording}`, { name, amount })}
        detail={t('home.finalDetail')}
        action={settle(helperHref(id, 'final'))}
      />
    );
  }

  const next = nextToSettle(account, today);
  const overpaid = unsettledBefore(account, monthOf(today)).find(({ balance }) => balance < 0);
  const details = next && [
    next.recovered > 0 && t('home.afterInstalment'),
    next.includesEarlier && t('home.withEarlier'),
    next.laterDue > 0 && t('home.laterDue', { amount: rupees(next.laterDue) }),
  ];
  return (
    <>
      {next && (
        <Banner
          title={t('home.due', { month: monthText(next.month), amount: rupees(next.due), name })}
          detail={details?.filter(Boolean).join(' · ') || undefined}
          action={settle(helperHref(id, 'settle', { month: next.month }))}
        />
      )}
      {overpaid && (
        <Banner
          tint="blue"
          title={t('home.overpaid', {
            month: monthText(overpaid.month),
            amount: rupees(-overpaid.balance),
            name,
          })}
          action={{
            label: t('home.review'),
            onPress: () => open(helperHref(id, 'payments', { month: overpaid.month })),
          }}
        />
      )}
    </>
  );
}
