import { useState } from 'react';
import { addDays, type Day } from '@/domain/calendar';
import type { Helper } from '@/domain/records';
import { useWords } from '@/i18n/use-words';
import { archiveHelper, rejoinHelper, unarchiveHelper } from '@/ledger/commands/helpers';
import { Button } from '@/ui/button';
import { DatePicker } from '@/ui/date-picker';
import { Sheet } from '@/ui/sheet';
import { DeleteHelperButton } from '../backup/delete-helper-button';
import { useCommand } from '../shared/use-command';

export function EmploymentActions({ helper }: { helper: Helper }) {
  const { t } = useWords();
  const run = useCommand();
  const [askingDate, setAskingDate] = useState(false);
  const { id: helperId, name, joinDate, endDate, archived } = helper;
  const saved = { done: t('helper.saved') };
  const archive = (lastDay?: Day) =>
    void run(archiveHelper, { helperId, lastDay }, { done: t('helper.archived', { name }) });
  const pick = (date: Day) => {
    setAskingDate(false);
    if (endDate === null) archive(date);
    else void run(rejoinHelper, { helperId, date }, saved);
  };
  return (
    <>
      {endDate !== null && (
        <Button kind="outline" label={t('helper.rejoin')} onPress={() => setAskingDate(true)} />
      )}
      {archived ? (
        <Button
          kind="text"
          label={t('helper.unarchive')}
          onPress={() => void run(unarchiveHelper, { helperId }, saved)}
        />
      ) : (
        <Button
          kind="text"
          label={t('helper.archive')}
          onPress={() => (endDate === null ? setAskingDate(true) : archive())}
        />
      )}
      <DeleteHelperButton helper={helper} />
      {askingDate && (
        <Sheet
          title={t(endDate === null ? 'helper.askLastDay' : 'helper.askRejoin')}
          onClose={() => setAskingDate(false)}
        >
          <DatePicker
            value={null}
            min={endDate === null ? joinDate : addDays(endDate, 1)}
            onPick={pick}
          />
        </Sheet>
      )}
    </>
  );
}
