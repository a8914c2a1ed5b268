import { View, type ViewProps } from 'react-native';
import { GLYPHS } from '@/domain/glyphs';
import type { Slot, SlotState } from '@/domain/statement';
import type { Words } from '@/i18n/words';
import { GRID_TEXT_SCALE } from '@/ui/month-grid';
import { Text } from '@/ui/text';
import { RADIUS, themedStyles, useColors, useFills, useInks, type Tint } from '@/ui/theme';

export const STATE_TINTS: Record<SlotState, Tint | null> = {
  PRESENT: 'green',
  ABSENT_UNPAID: 'red',
  PAID_LEAVE: 'blue',
  WEEKLY_OFF: 'violet',
  HOUSEHOLD_CANCELLED: 'amber',
  DAY_OFF: 'grey',
  NOT_MARKED: null,
  NOT_EMPLOYED: null,
};

type Shown = Pick<Slot, 'state'> & Partial<Pick<Slot, 'planned'>>;

/** `Absent`, or `Planned: Absent`. */
export const stateText = ({ t }: Words, { state, planned }: Shown) =>
  planned ? t('marking.planned', { status: t(`status.${planned}`) }) : t(`status.${state}`);

/** What a screen reader says for a shift: `10 June, morning, absent`. */
export const slotLabel = (words: Words, slot: Shown & Pick<Slot, 'date' | 'shift'>) =>
  `${words.day(slot.date)}, ${words.t(`shiftInSentence.${slot.shift}`)}, ${stateText(words, slot).toLowerCase()}`;

/** The side of a `small` mark. */
export const SMALL_MARK = 20;

type Props = Shown &
  Pick<ViewProps, 'style'> & {
    /** For a legend or a row of text. It has no room for its glyph to grow. */
    small?: boolean;
  };

/** A state's glyph on its colour. Not marked is an empty outline, and a plan is a glyph in one. */
export function StatusMark({ state, planned, small, style }: Props) {
  const styles = useStyles();
  const { tints } = useColors();
  const [fills, inks] = [useFills(), useInks()];
  const shown = planned ?? state;
  const tint = STATE_TINTS[shown];
  const look = planned
    ? [styles.outlined, tint && { borderColor: tints[tint].ink }]
    : tint
      ? fills[tint]
      : state === 'NOT_MARKED' && styles.outlined;
  return (
    <View aria-hidden style={[styles.mark, small && styles.small, look, style]}>
      {tint && (
        <Text
          maxFontSizeMultiplier={small ? 1 : GRID_TEXT_SCALE}
          style={[styles.glyph, inks[tint]]}
        >
          {GLYPHS[shown]}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mark: {
    width: 26,
    height: 26,
    borderRadius: RADIUS.cell,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: SMALL_MARK, height: SMALL_MARK, borderRadius: RADIUS.cell - 2 },
  outlined: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  glyph: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
}));
