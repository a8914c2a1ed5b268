import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Slot } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { Icon } from '@/ui/icon';
import { Column, layout, Row } from '@/ui/layout';
import { Tappable } from '@/ui/tappable';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { stateText, StatusMark } from '../shared/status-mark';
import { detailsSummary } from './details-summary';

/** A shift with everything noted about it. With `onPress`, it leads to editing those details. */
export function ShiftRow({ slot, onPress }: { slot: Slot; onPress?: () => void }) {
  const words = useWords();
  const { t } = words;
  const colors = useColors();
  const { mark } = slot;
  const summary = mark ? detailsSummary(words, mark) : '';
  const row = (
    <Row gap="md">
      <StatusMark {...slot} />
      <Column style={layout.grow}>
        <Text>
          {onPress
            ? t(`marking.details.${slot.shift}`)
            : `${t(`shift.${slot.shift}`)}: ${stateText(words, slot)}`}
        </Text>
        {summary !== '' && (
          <Text variant="caption" tone="muted">
            {summary}
          </Text>
        )}
        {mark?.notes ? (
          <Text variant="caption" tone="muted" language={mark.notesLang}>
            {mark.notes}
          </Text>
        ) : null}
      </Column>
      {onPress && <Icon shape={ChevronRight} size={18} color={colors.muted} />}
    </Row>
  );
  if (!onPress) return row;
  // VoiceOver reads a button as one piece, in the button's own language.
  const language = mark?.notes ? mark.notesLang : undefined;
  return (
    <Tappable accessibilityLanguage={language} onPress={onPress}>
      {row}
    </Tappable>
  );
}
