import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Account } from '@/domain/account';
import { totalLeft } from '@/domain/advances';
import { rupees } from '@/domain/money';
import { dayIn, type Statement } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { IconButton } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { SPACE, TARGET } from '@/ui/theme';
import { useToday } from '@/ui/today';
import { ShiftEditor } from '../attendance/shift-editor';
import { TodayTiles } from '../attendance/today-tiles';
import { balanceText } from '../shared/balance-text';
import { helperHref, open } from '../shared/routes';

export function HelperCard({ statement, account }: { statement: Statement; account?: Account }) {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const [editing, setEditing] = useState(false);
  const { helper, month, balance } = statement;
  const day = dayIn(statement, today);
  const advanceLeft = totalLeft(account?.advances ?? []);
  const absence =
    helper.endDate !== null && helper.endDate < today
      ? t('home.left', { date: words.dayWithYear(helper.endDate) })
      : helper.joinDate > today
        ? t('home.starts', { date: words.dayWithYear(helper.joinDate) })
        : t('home.onBreak');

  return (
    <Card gap="xs" style={styles.card}>
      <Row wrap style={styles.top}>
        <Tappable
          style={styles.name}
          onPress={() => open(helperHref(helper.id, 'calendar', { month }))}
        >
          <Text variant="heading">{helper.name}</Text>
          {advanceLeft > 0 && (
            <Text variant="caption" tone="muted">
              {t('home.advanceLeft', { amount: rupees(advanceLeft) })}
            </Text>
          )}
        </Tappable>
        <Tappable
          aria-label={t('home.balanceLabel', {
            name: helper.name,
            month: words.monthName(month),
            amount: balanceText(words, balance),
          })}
          style={styles.balance}
          onPress={() => open(helperHref(helper.id, 'salary', { month }))}
        >
          <Text variant="caption" tone="muted">
            {words.monthName(month)} <Text variant="label">{balanceText(words, balance)}</Text>
          </Text>
        </Tappable>
      </Row>
      {day?.employed ? (
        <Row style={styles.tiles}>
          <TodayTiles
            onHome
            helper={helper}
            day={day}
            locked={statement.finalised}
            onEdit={() => setEditing(true)}
          />
          <IconButton
            icon={EllipsisVertical}
            label={t('home.moreFor', { name: helper.name })}
            onPress={() => setEditing(true)}
          />
        </Row>
      ) : (
        <Column>
          <Text tone="muted">{absence}</Text>
        </Column>
      )}
      {editing && (
        <ShiftEditor statement={statement} date={today} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  top: { rowGap: 0 },
  name: { flexGrow: 1, flexShrink: 1, paddingTop: SPACE.sm },
  balance: { flexShrink: 1, minWidth: TARGET, alignItems: 'flex-end', paddingTop: SPACE.sm },
  tiles: { columnGap: 0, marginRight: -SPACE.md },
});
