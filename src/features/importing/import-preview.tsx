import { useState } from 'react';
import type { Reading } from '@/documents/import/reader';
import { runsOf, type ImportPlan } from '@/documents/import/plan';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Card, Column } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { FigureRow } from '@/ui/rows';
import { Heading, Text } from '@/ui/text';
import { helperHref, open } from '../shared/routes';
import { excerpt, shiftLines, skipLines } from './import-text';

const FIRST_SHOWN = 10;
const MORE_SHOWN = 50;
const MOST_COLUMNS_NAMED = 10;

type GroupProps<Item> = {
  title: string;
  items: Item[];
  linesOf: (item: Item) => { where: string; what: string };
};

function Group<Item>({ title, items, linesOf }: GroupProps<Item>) {
  const { t } = useWords();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (items.length === 0) return null;
  return (
    <Card>
      <Heading>{title}</Heading>
      {items
        .slice(0, shown)
        .map(linesOf)
        .map(({ where, what }, index) => (
          <Column key={index}>
            <Text variant="caption" tone="muted">
              {where}
            </Text>
            <Text>{what}</Text>
          </Column>
        ))}
      {items.length > shown && (
        <Button
          kind="text"
          label={t('importing.showMore', { total: items.length - shown })}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Card>
  );
}

type Props = { helperId: string; reading: Reading; plan: ImportPlan };

/** What needs a look comes first: the skipped rows, then what is overwritten, then what is new. */
export function ImportPreview({ helperId, reading, plan }: Props) {
  const words = useWords();
  const { t } = words;
  const skips = [...reading.skips, ...plan.skips];
  const added = plan.shifts.filter(({ before }) => !before);
  const changed = plan.shifts.filter(({ before }) => before);
  const counts = {
    added: added.length,
    changed: changed.length,
    unchanged: plan.unchanged,
    skipped: new Set(skips.map(({ row }) => row)).size,
  };
  const unread = reading.unread.slice(0, MOST_COLUMNS_NAMED).map((name) => excerpt(name));
  return (
    <>
      <Card gap="xs">
        {plan.shifts.length === 0 && <Heading>{t('importing.nothing')}</Heading>}
        {(['added', 'changed', 'unchanged', 'skipped'] as const).map((key) => (
          <FigureRow
            key={key}
            label={t(`importing.counts.${key}`)}
            value={String(counts[key])}
            testID={`import-${key}`}
          />
        ))}
      </Card>
      {unread.length > 0 && <Banner title={t('importing.unread', { names: unread.join(', ') })} />}
      {skips.some(({ code }) => code === 'notEmployed') && (
        <Banner
          title={t('importing.outside')}
          action={{
            label: t('marking.editDates'),
            onPress: () => open(helperHref(helperId, 'edit')),
          }}
        />
      )}
      <Group
        title={t('importing.skipped')}
        items={runsOf(skips)}
        linesOf={(run) => skipLines(words, run)}
      />
      <Group
        title={t('importing.changed')}
        items={changed}
        linesOf={(shift) => shiftLines(words, shift)}
      />
      <Group
        title={t('importing.added')}
        items={added}
        linesOf={(shift) => shiftLines(words, shift)}
      />
    </>
  );
}
