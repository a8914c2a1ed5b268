import { rupees, type Paise } from '@/domain/money';
import type { Words } from '@/i18n/words';

export const balanceText = ({ t }: Words, balance: Paise, format = rupees) =>
  balance < 0 ? t('common.overpaidBy', { amount: format(-balance) }) : format(balance);
