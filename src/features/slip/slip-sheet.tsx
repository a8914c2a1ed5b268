import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, type ViewProps } from 'react-native';
import type { Slip } from '@/documents/slip/slip';
import type { SlipLine } from '@/documents/slip/pay';
import { signed } from '@/documents/sum-text';
import { rupees, rupeesExact } from '@/domain/money';
import { useWords } from '@/i18n/use-words';
import { Icon } from '@/ui/icon';
import { Column, Divider, layout, Row, useRoomForText } from '@/ui/layout';
import { RADIUS, SPACE, useColors, type Tint } from '@/ui/theme';
import { SMALL_MARK, StatusMark } from '../shared/status-mark';
import { SlipCalendar } from './slip-calendar';
import { SlipText } from './slip-text';

type LineProps = SlipLine & { format?: typeof rupees; strong?: boolean; testID?: string };

/** A word joiner keeps `15–20` on one line. */
const withWholeRanges = (text: string) => text.replaceAll('–', '–\u2060');

function Line({ label, paise, notes, status, format = rupeesExact, strong, testID }: LineProps) {
  const { t } = useWords();
  const room = useRoomForText(110);
  const variant = strong ? 'heading' : 'body';
  return (
    <Column>
      <Row wrap style={styles.line}>
        {status && <StatusMark small state={status} style={styles.swatch} />}
        <SlipText variant={variant} style={room}>
          {withWholeRanges(label)}
        </SlipText>
        <SlipText variant={variant} testID={testID} style={styles.value}>
          {status && paise === 0 ? t('slip.notCut') : format(paise)}
        </SlipText>
      </Row>
      {notes?.map((note) => (
        <SlipText key={note} variant="caption" tone="muted" style={status && styles.indented}>
          {note}
        </SlipText>
      ))}
    </Column>
  );
}

/** Every line after the first says whether it is added or taken off. */
const Sum = ({ lines }: { lines: SlipLine[] }) =>
  lines.map((line, index) => (
    <Line key={index} {...line} format={index === 0 ? rupeesExact : signed} testID="slip-line" />
  ));

function Panel({ tint, ...props }: ViewProps & { tint: Tint }) {
  const backgroundColor = useColors().tints[tint].fill;
  return <Column {...props} style={[styles.panel, { backgroundColor }]} />;
}

function Headline({ slip: { headline, receipts } }: { slip: Slip }) {
  const { ink } = useColors().tints.green;
  const [only] = receipts.length === 1 ? receipts : [];
  return (
    <Panel tint={receipts.length > 0 ? 'green' : 'grey'} testID="slip-headline">
      <Row wrap gap="xs" style={styles.caption}>
        {receipts.length > 0 && <Icon shape={CircleCheck} size={18} color={ink} />}
        <SlipText variant="label">{headline.label}</SlipText>
        {only && <SlipText style={layout.shrink}>· {only.label}</SlipText>}
      </Row>
      <SlipText variant="display">{rupees(headline.paise)}</SlipText>
      {only
        ? only.notes?.map((note) => (
            <SlipText key={note} variant="caption">
              {note}
            </SlipText>
          ))
        : receipts.map((receipt, index) => <Line key={index} {...receipt} />)}
    </Panel>
  );
}

/** The slip, as it is shown and as it is shared. */
export function SlipSheet({ slip }: { slip: Slip }) {
  const words = useWords();
  const { headline, receipts, rest, advance } = slip;
  return (
    <Column gap="sm">
      <Row wrap style={[layout.spread, styles.caption]}>
        <SlipText variant="title" style={layout.shrink}>
          {slip.name}
        </SlipText>
        <SlipText variant="label">{words.month(slip.month)}</SlipText>
      </Row>
      <Headline slip={slip} />
      {slip.notices.map((notice) => (
        <SlipText key={notice} variant="caption">
          {notice}
        </SlipText>
      ))}
      <SlipCalendar slip={slip} />
      <Divider />
      <Column gap="xs" testID="slip-sum">
        <Sum lines={slip.lines} />
        <Divider />
        <Line {...slip.total} strong testID="slip-total" />
        {rest && receipts.length > 0 && <Line label={headline.label} paise={-headline.paise} />}
        {rest && <Line {...rest} strong testID="slip-rest" />}
      </Column>
      {advance && (
        <Panel tint="amber" testID="slip-advance">
          <SlipText variant="caption">{advance.title}</SlipText>
          <Sum lines={advance.lines} />
          <Line {...advance.left} strong testID="slip-advance-left" />
        </Panel>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: RADIUS.control, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  caption: { rowGap: 0 },
  line: { alignItems: 'flex-start', columnGap: 6, rowGap: 0 },
  value: { marginLeft: 'auto', textAlign: 'right', fontVariant: ['tabular-nums'] },
  swatch: { marginTop: 2 },
  indented: { marginLeft: SMALL_MARK + 6 },
});
