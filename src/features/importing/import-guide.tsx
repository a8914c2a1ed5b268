import { StyleSheet } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Card, Divider, layout, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const EXAMPLE = [
  ['24/06/2026', 'P', 'P'],
  ['25/06/2026', 'A', 'P'],
];

/** What a sheet should look like, shown until one has been read. */
export function ImportGuide() {
  const { t } = useWords();
  const line = (cells: string[], variant: 'label' | 'body') => (
    <Row key={cells[0]} gap="xs">
      {cells.map((cell, index) => (
        <Text
          key={index}
          variant={variant}
          maxFontSizeMultiplier={1.1}
          style={index === 0 ? styles.date : layout.grow}
        >
          {cell}
        </Text>
      ))}
    </Row>
  );
  return (
    <>
      <Text>{t('importing.intro')}</Text>
      <Card gap="xs">
        <Text variant="caption" tone="muted">
          {t('importing.example')}
        </Text>
        {line([t('table.date'), t('shift.AM'), t('shift.PM')], 'label')}
        <Divider />
        {EXAMPLE.map((cells) => line(cells, 'body'))}
      </Card>
      <Text variant="caption" tone="muted">
        {t('importing.legend')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ date: { flex: 1.25 } });
