import type { Summary } from '@/documents/backup/format';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { Progress } from './progress';
import type { Ready, Restore } from './use-restore';

function Contents({ title, summary: { helpers, range } }: { title: string; summary: Summary }) {
  const { t, dayWithYear } = useWords();
  return (
    <Column>
      <Text variant="label">{title}</Text>
      <Text>{t('backup.helpers', { count: helpers })}</Text>
      {range && (
        <Text tone="muted">
          {t('backup.range', { from: dayWithYear(range.from), to: dayWithYear(range.to) })}
        </Text>
      )}
    </Column>
  );
}

function Preview({ summary, onDevice, newer }: Ready) {
  const { t } = useWords();
  const lines = newer.map(({ table, count }) => `${t(`backup.tables.${table}`)}:\u00A0${count}`);
  return (
    <Column gap="md" testID="restore-summary">
      <Contents title={t('backup.inFile')} summary={summary} />
      {onDevice.helpers > 0 && (
        <>
          <Contents title={t('backup.onDevice')} summary={onDevice} />
          {lines.length > 0 && <Banner title={t('backup.newer')} detail={lines.join(' · ')} />}
          <Text tone="muted">{t('backup.warning')}</Text>
        </>
      )}
    </Column>
  );
}

/** The sheet in which a restore is checked, confirmed and run, and afterwards its outcome. */
export function RestoreFlow({ restore }: { restore: Restore }) {
  const { t, instant } = useWords();
  const { stage } = restore;
  if (stage.name === 'refused') {
    return (
      <Column role="alert">
        <Banner testID="restore-error" tint="red" title={t('backup.refused')} detail={stage.why} />
      </Column>
    );
  }
  if (stage.name === 'done') {
    const { undoWith } = stage;
    const undo = undoWith && { label: t('common.undo'), onPress: () => restore.openCopy(undoWith) };
    return (
      <Column role="alert">
        <Banner
          testID="restore-done"
          tint="green"
          title={t('backup.done')}
          action={undo || undefined}
        />
      </Column>
    );
  }
  if (stage.name === 'working') {
    return (
      <Sheet title={t('backup.restore')} onClose={restore.cancel}>
        <Progress label={t(`backup.steps.${stage.step}`)} fraction={stage.fraction} />
      </Sheet>
    );
  }
  if (stage.name !== 'ready') return null;
  return (
    <Sheet
      title={t('backup.restore')}
      subtitle={t('backup.madeAt', { when: instant(stage.backup.exportedAt) })}
      onClose={restore.cancel}
      footer={
        <Column gap="xs">
          <Button
            testID="restore-confirm"
            label={t('backup.replace')}
            onPress={() => restore.replace(stage)}
          />
          <Button kind="text" label={t('backup.keep')} onPress={restore.cancel} />
        </Column>
      }
    >
      <Preview {...stage} />
    </Sheet>
  );
}
