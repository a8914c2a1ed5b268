import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { isDay, type Day } from '@/domain/calendar';
import { contractDay, isEmployed, type Contract } from '@/domain/contract';
import { useWords } from '@/i18n/use-words';
import { swapDayOff } from '@/ledger/commands/mark-range';
import { contractQuery } from '@/ledger/queries/contracts';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-picker';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useCommand } from '../shared/use-command';
import { useFinish } from '../shared/use-finish';
import { useLedgerQuery } from '../shared/use-ledger';

function SwapForm({ contract, date }: { contract: Contract; date: Day | null }) {
  const { t } = useWords();
  const run = useCommand();
  const finish = useFinish();
  const { helper } = contract;
  const isWorking = (day: Day) => contractDay(contract, day).shifts.length > 0;
  const isOff = (day: Day) => isEmployed(helper, day) && !isWorking(day);
  const [worksOn, setWorksOn] = useState(date && isOff(date) ? date : null);
  const [restsOn, setRestsOn] = useState(date && isWorking(date) ? date : null);
  const save = () => {
    if (!worksOn || !restsOn) return;
    const swap = { helperId: helper.id, worksOn, restsOn };
    void finish(() => run(swapDayOff, swap, { done: t('swap.saved') }));
  };
  return (
    <Screen
      leave="close"
      title={t('marking.swap')}
      subtitle={helper.name}
      footer={<Button label={t('common.save')} disabled={!worksOn || !restsOn} onPress={save} />}
    >
      <DateField label={t('swap.worksOn')} value={worksOn} allows={isOff} onChange={setWorksOn} />
      <DateField
        label={t('swap.restsOn')}
        value={restsOn}
        allows={isWorking}
        onChange={setRestsOn}
      />
      <Text tone="muted">{t('swap.hint')}</Text>
    </Screen>
  );
}

export function SwapScreen() {
  const { id, date = '' } = useLocalSearchParams<{ id: string; date?: string }>();
  const contract = useLedgerQuery(contractQuery(id));
  return contract && <SwapForm contract={contract} date={isDay(date) ? date : null} />;
}
