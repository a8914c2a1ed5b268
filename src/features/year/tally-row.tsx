import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import type { Tally } from '@/documents/year';
import { rupees, rupeesExact } from '@/domain/money';
import { STATUSES } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { Icon } from '@/ui/icon';
import { Column, layout, Row, useRoomForText } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { SPACE, useColors } from '@/ui/theme';
import { StatusMark } from '../shared/status-mark';

type Props = {
  label: string;
  tally: Tally & { counted?: boolean; over?: boolean };
  onPress: () => void;
};

const statusesIn = (counts: Tally['counts']) => STATUSES.filter((status) => counts[status] > 0);

/** Each status's mark with its count. `named` adds its word, which makes it the others' legend. */
export function ShiftCounts({ counts, named }: Pick<Tally, 'counts'> & { named?: boolean }) {
  const { t } = useWords();
  return (
    <Row wrap gap="md" style={styles.tight}>
      {statusesIn(counts).map((status) => (
        <Row key={status} gap="xs" style={layout.shrink}>
          <StatusMark small state={status} />
          <Text variant="caption" tone="muted" style={layout.shrink}>
            {named ? t(`salary.counts.${status}`, { total: counts[status] }) : counts[status]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** A month's or a helper's pay and shifts. It leads to their detail. */
export function TallyRow({ label, tally, onPress }: Props) {
  const { t } = useWords();
  const room = useRoomForText(120);
  const { muted } = useColors();
  const { payable, due, overpaid, counts, counted = true, over } = tally;
  const pay = counted ? rupeesExact(payable) : '';
  const notes = [
    !counted && t('year.notCounted'),
    counted && over === false && t('year.notOver'),
    due > 0 && t('year.dueAmount', { amount: rupees(due) }),
    overpaid > 0 && t('common.overpaidBy', { amount: rupees(overpaid) }),
  ].filter(Boolean);
  const spoken = statusesIn(counts).map((status) =>
    t(`salary.counts.${status}`, { total: counts[status] }),
  );
  return (
    <Tappable
      aria-label={[label, pay, ...notes, ...spoken].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Column style={layout.grow}>
        <Row wrap style={[styles.tight, styles.top]}>
          <Text style={room}>{label}</Text>
          <Text variant="label" style={styles.pay}>
            {pay}
          </Text>
        </Row>
        <ShiftCounts counts={counts} />
        {notes.length > 0 && (
          <Text variant="caption" tone={over && due > 0 ? 'danger' : 'muted'}>
            {notes.join(' · ')}
          </Text>
        )}
      </Column>
      <Icon shape={ChevronRight} size={18} color={muted} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.xs },
  top: { alignItems: 'flex-start' },
  tight: { rowGap: 0 },
  pay: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
