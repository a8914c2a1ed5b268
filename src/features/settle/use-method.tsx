import { useState } from 'react';
import { METHODS, type Method } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { lastMethodQuery } from '@/ledger/queries/accounts';
import { Choice } from '@/ui/choices';
import { useLedgerQuery } from '../shared/use-ledger';

/** How she is paid, starting from last time's method, with the control that changes it. */
export function useMethod(helperId: string) {
  const { t } = useWords();
  const last = useLedgerQuery(lastMethodQuery(helperId));
  const [chosen, setChosen] = useState<Method>();
  const method = chosen ?? last;
  const options = METHODS.map((value) => ({ value, label: t(`method.${value}`) }));
  return {
    method,
    methodChoice: (
      <Choice label={t('settle.by')} options={options} value={method} onChange={setChosen} />
    ),
  };
}
