import { useRef, useState } from 'react';
import { shiftsOf } from '@/domain/contract';
import { GLYPHS } from '@/domain/glyphs';
import { rupees } from '@/domain/money';
import { worthOfShifts } from '@/domain/pay';
import type { Helper } from '@/domain/records';
import type { Slot, StatementDay } from '@/domain/statement';
import { SHIFTS, type Status } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { DOUBLE_TAP_MS } from '@/ui/double-tap';
import { layout, Row, useRoomForText } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { RADIUS, themedStyles, useColors } from '@/ui/theme';
import { STATE_TINTS, stateText } from '../shared/status-mark';
import { useMarking } from './use-marking';

type Props = {
  helper: Helper;
  day: StatementDay;
  locked: boolean;
  /** On Home, which is all about today, a tile is named by its shift alone. */
  onHome?: boolean;
  onEdit: () => void;
};

function Tile({ helper, day, slot, locked, onHome, onEdit }: Props & { slot: Slot }) {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const colors = useColors();
  const room = useRoomForText(110);
  const mark = useMarking(helper);
  // Shown from the tap until the write is read back. If the write fails, the tile goes back.
  const [saving, setSaving] = useState<Status | null>(null);
  const markedAt = useRef(-Infinity);

  const state = saving ?? slot.state;
  const planned = saving ? null : slot.planned;
  const awaitsTap = !locked && (state === 'NOT_MARKED' || planned !== null);

  function onPress() {
    if (saving || performance.now() - markedAt.current < DOUBLE_TAP_MS) return;
    if (!awaitsTap) return onEdit();
    const status = planned ?? 'PRESENT';
    markedAt.current = performance.now();
    setSaving(status);
    void mark([{ date: slot.date, shift: slot.shift, status }]).then(() => setSaving(null));
  }

  const tintName = awaitsTap ? null : STATE_TINTS[state];
  const tint = tintName && colors.tints[tintName];
  const name = onHome ? t(`shift.${slot.shift}`) : t(`marking.today.${slot.shift}`);
  const cost = state === 'ABSENT_UNPAID' && slot.scheduled ? rupees(-worthOfShifts(day, 1)) : '';
  const stated = stateText(words, { state, planned });
  const prompt = t(planned ? 'marking.tapToConfirm' : 'marking.tapIfCame');
  return (
    <Tappable
      testID={onHome ? `shift-${helper.id}-${slot.shift}` : undefined}
      aria-label={`${helper.name}, ${name.toLowerCase()}, ${stated.toLowerCase()}${awaitsTap ? `. ${prompt}` : cost && ` · ${cost}`}`}
      onPress={onPress}
      style={[
        room,
        styles.tile,
        tint ? { backgroundColor: tint.fill, borderColor: tint.fill } : styles.unmarked,
      ]}
    >
      <Text variant="caption" color={tint?.ink ?? colors.muted}>
        {planned ? `${name} · ${stated}` : name}
      </Text>
      {/* Within one text, a line could break between the minus sign and its amount. */}
      <Row wrap style={styles.stated}>
        <Text variant="label" color={tint?.ink} style={layout.shrink}>
          {awaitsTap ? prompt : `${GLYPHS[state]} ${stated}`.trim()}
        </Text>
        {!awaitsTap && cost !== '' && <Text color={tint?.ink}>{cost}</Text>}
      </Row>
    </Tappable>
  );
}

/** Today's shifts. One tap marks an unmarked one Present, and a marked one opens the editor. */
export function TodayTiles(props: Props) {
  const { day } = props;
  const active = SHIFTS.filter((shift) => day[shift].state !== 'DAY_OFF' || day[shift].planned);
  const usual = shiftsOf(day.schedule);
  return (
    <Row wrap style={[layout.grow, useStyles().tiles]}>
      {SHIFTS.filter((shift) => active.includes(shift) || usual.includes(shift)).map((shift) => (
        <Tile key={day.date + shift} {...props} slot={day[shift]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    minHeight: 58,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    paddingHorizontal: 10,
    paddingVertical: 6,
    justifyContent: 'flex-start',
  },
  stated: { rowGap: 0 },
  unmarked: { borderColor: colors.outline, backgroundColor: colors.surface },
}));
