import { rupees, type Paise } from '@/domain/money';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';

type Props = { worth: Paise; onAccept: () => void; onDecline: () => void };

/** Follows the marking of a visit that isn't on the schedule. */
export function ExtraOffer({ worth, onAccept, onDecline }: Props) {
  const { t } = useWords();
  return (
    <>
      <Text aria-live="polite">{t('marking.offSchedule')}</Text>
      <Button label={t('marking.payAmount', { amount: rupees(worth) })} onPress={onAccept} />
      <Button kind="text" label={t('marking.noExtra')} onPress={onDecline} />
    </>
  );
}
