import { useState } from 'react';
import { View } from 'react-native';
import type { Entry } from '@/documents/import/cells';
import { DATE_ORDERS } from '@/documents/import/dates';
import { planImport, spanOf } from '@/documents/import/plan';
import { causeOf } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import { importAttendance } from '@/ledger/commands/import-attendance';
import { contractQuery } from '@/ledger/queries/contracts';
import { booksQuery } from '@/ledger/queries/statements';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choices';
import { layout, Row } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { useOverlays } from '@/ui/overlays';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { useToday } from '@/ui/today';
import { useSafetyCopy } from '../backup/use-safety-copy';
import { useHelperParams } from '../shared/routes';
import { useCommand } from '../shared/use-command';
import { useFinish } from '../shared/use-finish';
import { useLedgerQuery } from '../shared/use-ledger';
import { ImportGuide } from './import-guide';
import { ImportPreview } from './import-preview';
import { excerpt } from './import-text';
import { useCsvFile } from './use-csv-file';

/** Copies the ledger, imports and closes the screen, once however often it is called. */
function useImport(helperId: string) {
  const { t, language } = useWords();
  const { toast } = useOverlays();
  const makeSafetyCopy = useSafetyCopy();
  const finish = useFinish();
  const run = useCommand();
  const [saving, setSaving] = useState(false);

  async function copyAndImport(entries: Entry[]) {
    setSaving(true);
    const done = (count: number) => t('importing.done', { count });
    const outcome = await makeSafetyCopy('import').then(
      () => run(importAttendance, { helperId, entries, language }, { done }),
      (error: unknown) =>
        toast({ message: t('importing.noCopy', { cause: causeOf(error) }), failure: true }),
    );
    setSaving(false);
    return outcome;
  }
  return { saving, save: (entries: Entry[]) => finish(() => copyAndImport(entries)) };
}

const NO_ENTRIES: Entry[] = [];

export function ImportScreen() {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const { helperId } = useHelperParams();
  const { picked, reading, problem, isReading, pick, chooseOrder } = useCsvFile();
  const { saving, save } = useImport(helperId);
  const contract = useLedgerQuery(contractQuery(helperId));
  const entries = reading?.entries ?? NO_ENTRIES;
  const book = useLedgerQuery(booksQuery(spanOf(entries, today), helperId))?.[0];
  const plan = book && reading?.order && planImport(book, entries, today, words.language);
  const count = plan && !isReading ? plan.shifts.length : 0;
  const doubt = reading?.doubt;
  const pickButton = (
    <Button
      testID="import-pick"
      kind={reading ? 'text' : 'primary'}
      label={t(`importing.${isReading ? 'reading' : picked || problem ? 'pickAnother' : 'pick'}`)}
      disabled={saving}
      onPress={pick}
    />
  );
  const importButton = count > 0 && (
    <Button
      testID="import-confirm"
      label={saving ? t('importing.saving') : t('importing.confirm', { count })}
      onPress={() => void save(entries)}
    />
  );

  return (
    <Screen
      title={t('importing.title')}
      subtitle={contract?.helper.name}
      leave="close"
      footer={reading ? importButton : pickButton}
    >
      {picked && (
        <Row wrap gap="xs" style={layout.spread}>
          <Text variant="label" style={layout.shrink}>
            {picked.name}
          </Text>
          {reading && pickButton}
        </Row>
      )}
      {problem && (
        <View role="alert">
          <Banner
            tint="red"
            testID="import-error"
            title={t(`importing.problems.${problem.code}`, {
              row: problem.row ?? '',
              text: excerpt(problem.text),
            })}
          />
        </View>
      )}
      {doubt && (
        <Choice
          label={t('importing.dateOrder', { text: doubt.text, row: doubt.row })}
          options={DATE_ORDERS.map((value) => ({
            value,
            label: words.dayWithYear(doubt[value] ?? ''),
          }))}
          value={reading.order}
          onChange={chooseOrder}
        />
      )}
      {plan && <ImportPreview helperId={helperId} reading={reading} plan={plan} />}
      {!reading && <ImportGuide />}
    </Screen>
  );
}
