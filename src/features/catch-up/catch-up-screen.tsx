import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { monthOf, type Day } from '@/domain/calendar';
import { groupedBy, sortedBy } from '@/domain/lists';
import { useWords } from '@/i18n/use-words';
import { markShifts } from '@/ledger/commands/mark-shifts';
import { backlogQuery } from '@/ledger/queries/backlog';
import { statementQuery } from '@/ledger/queries/statements';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/notices';
import { LinkRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { SPACE } from '@/ui/theme';
import { ShiftEditor } from '../attendance/shift-editor';
import { useFinish } from '../shared/use-finish';
import { useLedgerQuery } from '../shared/use-ledger';

type HelperDay = { helperId: string; date: Day };

function Exception({ helperId, date, onClose }: HelperDay & { onClose: () => void }) {
  const statement = useLedgerQuery(statementQuery(helperId, monthOf(date)));
  return statement && <ShiftEditor statement={statement} date={date} onClose={onClose} />;
}

export function CatchUpScreen() {
  const { t, dayWithWeekday } = useWords();
  const finish = useFinish();
  const backlogs = useLedgerQuery(backlogQuery);
  const [editing, setEditing] = useState<HelperDay | null>(null);
  const days = (backlogs ?? []).flatMap(({ helper, shifts }) => {
    const unplanned = shifts.filter(({ planned }) => !planned);
    return [...groupedBy(unplanned, ({ date }) => date)].map(([date, own]) => ({
      helper,
      date,
      shifts: own.map(({ shift }) => shift),
    }));
  });
  const markings = days.flatMap(({ helper, date, shifts }) =>
    shifts.map((shift) => ({ helperId: helper.id, date, shift, status: 'PRESENT' as const })),
  );
  const markRest = () =>
    void finish(
      markShifts,
      { markings, onlyUnmarked: true },
      { done: (count) => t('home.markedPresent', { count }) },
    );
  return (
    <Screen
      title={t('home.catchUp')}
      subtitle={t('catchUp.hint')}
      scrolls={false}
      footer={days.length > 0 && <Button label={t('catchUp.rest')} onPress={markRest} />}
    >
      <FlatList
        data={sortedBy(days, ({ date }) => date).reverse()}
        contentContainerStyle={styles.list}
        keyExtractor={({ helper, date }) => helper.id + date}
        ListEmptyComponent={backlogs && <EmptyState icon={CheckCheck} title={t('catchUp.empty')} />}
        renderItem={({ item: { helper, date, shifts } }) => (
          <LinkRow
            label={`${dayWithWeekday(date)} · ${helper.name}`}
            detail={shifts.map((shift) => t(`shift.${shift}`)).join(', ')}
            onPress={() => setEditing({ helperId: helper.id, date })}
          />
        )}
      />
      {editing && <Exception {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACE.lg, paddingBottom: 80 } });
