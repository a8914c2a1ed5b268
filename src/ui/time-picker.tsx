import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { twoDigits } from '@/domain/calendar';
import { useWords } from '@/i18n/use-words';
import { Button } from './button';
import { Chip } from './choices';
import { Field, type FieldProps } from './field';
import { Row } from './layout';
import { PickerCell } from './picker-cell';
import { PickerField } from './picker-field';
import { Sheet } from './sheet';

const TWELVE = Array.from({ length: 12 }, (_, index) => index);

type GridProps = {
  label: string;
  texts: string[];
  chosen: number;
  onPick: (index: number) => void;
};

const Grid = ({ label, texts, chosen, onPick }: GridProps) => (
  <Field label={label}>
    <View style={styles.grid}>
      {texts.map((text, index) => (
        <View key={text} style={styles.cell}>
          <PickerCell
            text={text}
            label={`${label} ${text}`}
            chosen={index === chosen}
            onPress={() => onPick(index)}
          />
        </View>
      ))}
    </View>
  </Field>
);

type Props = FieldProps & {
  /** `HH:mm` */
  value: string | null;
  /** Where the picker opens while there is no value. */
  startAt?: string;
  onChange: (time: string) => void;
  /** Makes the time optional. */
  onClear?: () => void;
};

function TimeSheet({
  label,
  value,
  startAt = '08:00',
  onChange,
  onClear,
  close,
}: Props & { close: () => void }) {
  const { t, time } = useWords();
  const [draft, setDraft] = useState(value ?? startAt);
  const [hour, minute] = [Number(draft.slice(0, 2)), Number(draft.slice(3))];
  const set = (toHour: number, toMinute = minute) =>
    setDraft(`${twoDigits(toHour)}:${twoDigits(toMinute)}`);
  const finish = (save: () => void) => () => {
    close();
    save();
  };
  return (
    <Sheet
      title={time(draft)}
      subtitle={label}
      onClose={close}
      footer={
        <Row wrap style={styles.buttons}>
          {onClear && value && (
            <Button kind="text" label={t('common.clear')} onPress={finish(onClear)} />
          )}
          <Button label={t('common.done')} onPress={finish(() => onChange(draft))} />
        </Row>
      }
    >
      <Row wrap role="radiogroup" aria-label={label}>
        <Chip
          role="radio"
          label={t('common.beforeNoon')}
          checked={hour < 12}
          onPress={() => set(hour % 12)}
        />
        <Chip
          role="radio"
          label={t('common.afterNoon')}
          checked={hour >= 12}
          onPress={() => set((hour % 12) + 12)}
        />
      </Row>
      <Grid
        label={t('common.hour')}
        texts={TWELVE.map((index) => String(index || 12))}
        chosen={hour % 12}
        onPick={(index) => set(hour - (hour % 12) + index)}
      />
      <Grid
        label={t('common.minute')}
        texts={TWELVE.map((index) => twoDigits(index * 5))}
        chosen={minute / 5}
        onPick={(index) => set(hour, index * 5)}
      />
    </Sheet>
  );
}

export function TimeField(props: Props) {
  const { time } = useWords();
  const { label, error, hint, value } = props;
  return (
    <PickerField
      {...{ label, error, hint }}
      icon={Clock}
      text={value && time(value)}
      renderSheet={(close) => <TimeSheet {...props} close={close} />}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${100 / 6}%` },
  buttons: { justifyContent: 'flex-end' },
});
