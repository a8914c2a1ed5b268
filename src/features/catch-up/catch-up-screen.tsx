import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { monthOf, type Day } from '@/domain/calendar';
import { groupedBy, sortedBy } from '@/domain/lists';
import { useWords } from '@/i18n/use-words';
import { backlogQuery, type PastShift } from '@/ledger/queries/backlog';
import { statementQuery } from '@/ledger/queries/statements';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { EmptyState } from '@/ui/notices';
import { LinkRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { SPACE } from '@/ui/theme';
import { ShiftEditor } from '../attendance/shift-editor';
import { useAllCame } from '../attendance/use-marking';
import { stateText } from '../shared/status-mark';
import { useFinish } from '../shared/use-finish';
import { useLedgerQuery } from '../shared/use-ledger';
import { PlansToConfirm } from './plans-to-confirm';

type HelperDay = { helperId: string; date: Day };

function Exception({ helperId, date, onClose }: HelperDay & { onClose: () => void }) {
  const statement = useLedgerQuery(statementQuery(helperId, monthOf(date)));
  return statement && <ShiftEditor statement={statement} date={date} onClose={onClose} />;
}

export function CatchUpScreen() {
  const words = useWords();
  const { t, dayWithWeekday } = words;
  const allCame = useAllCame();
  const finish = useFinish();
  const backlogs = useLedgerQuery(backlogQuery);
  const [editing, setEditing] = useState<HelperDay | null>(null);
  const days = (backlogs ?? []).flatMap(({ helper, shifts }) =>
    [...groupedBy(shifts, ({ date }) => date)].map(([date, own]) => ({
      helper,
      date,
      shifts: own,
    })),
  );
  const rest = days.flatMap(({ helper, shifts }) =>
    shifts.flatMap((shift) => (shift.planned ? [] : { ...shift, helperId: helper.id })),
  );
  const shiftsText = (shifts: PastShift[]) =>
    [...groupedBy(shifts, ({ planned }) => planned)]
      .flatMap(([planned, alike]) => [
        alike.map(({ shift }) => t(`shift.${shift}`)).join(', '),
        ...(planned ? [stateText(words, { state: 'NOT_MARKED', planned })] : []),
      ])
      .join(' · ');
  return (
    <Screen
      title={t('home.catchUp')}
      subtitle={t('catchUp.hint')}
      scrolls={false}
      footer={
        rest.length > 0 && (
          <Button label={t('catchUp.rest')} onPress={() => void finish(() => allCame(rest))} />
        )
      }
    >
      <FlatList
        data={sortedBy(days, ({ date }) => date).reverse()}
        contentContainerStyle={styles.list}
        keyExtractor={({ helper, date }) => helper.id + date}
        ListHeaderComponent={
          <Column gap="sm">
            {backlogs?.map((backlog) => (
              <PlansToConfirm key={backlog.helper.id} {...backlog} />
            ))}
          </Column>
        }
        ListEmptyComponent={backlogs && <EmptyState icon={CheckCheck} title={t('catchUp.empty')} />}
        renderItem={({ item: { helper, date, shifts } }) => (
          <LinkRow
            label={`${dayWithWeekday(date)} · ${helper.name}`}
            detail={shiftsText(shifts)}
            onPress={() => setEditing({ helperId: helper.id, date })}
          />
        )}
      />
      {editing && <Exception {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACE.lg, paddingBottom: 80 } });
