import type { BackupProblem, Summary } from '@/documents/backup-format';
import { useWords } from '@/i18n/use-words';
import type { Words } from '@/i18n/words';
import { Button } from '@/ui/button';
import { Card, Column, Row } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { Heading, Text } from '@/ui/text';
import { useBackup } from './use-backup';

function problemText({ t }: Words, { code, name = '', at }: BackupProblem) {
  const problem = t(`backup.problems.${code}`, { name });
  return at
    ? t('backup.record', { table: t(`backup.tables.${at.table}`), number: at.number, problem })
    : problem;
}

function Contents({ title, summary: { helpers, range } }: { title: string; summary: Summary }) {
  const words = useWords();
  return (
    <Column>
      <Text variant="label">{title}</Text>
      <Text>{words.t('backup.helpers', { count: helpers })}</Text>
      {range && (
        <Text tone="muted">
          {words.t('backup.range', {
            from: words.dayWithYear(range.from),
            to: words.dayWithYear(range.to),
          })}
        </Text>
      )}
    </Column>
  );
}

export function BackupSection() {
  const words = useWords();
  const { t } = words;
  const { stage, busy, save, pick, replace, cancel } = useBackup();
  return (
    <Column gap="sm">
      <Heading>{t('backup.title')}</Heading>
      <Text tone="muted">{t('backup.hint')}</Text>
      <Row wrap>
        <Button
          testID="backup-save"
          kind="outline"
          label={t('backup.save')}
          disabled={busy}
          onPress={save}
        />
        <Button
          testID="restore-pick"
          kind="outline"
          label={t('backup.pick')}
          disabled={busy}
          onPress={pick}
        />
      </Row>
      <Column aria-live="polite">
        {stage.name === 'refused' && (
          <Banner
            testID="restore-error"
            title={t('backup.refused')}
            detail={problemText(words, stage.problem)}
          />
        )}
        {stage.name === 'done' && (
          <Banner testID="restore-done" tint="green" title={t('backup.done')} />
        )}
        {stage.name === 'ready' && (
          <Card testID="restore-summary">
            <Contents title={t('backup.inFile')} summary={stage.inFile} />
            <Contents title={t('backup.onDevice')} summary={stage.onDevice} />
            {stage.onDevice.helpers > 0 && <Banner title={t('backup.warning')} />}
            <Row wrap>
              <Button
                testID="restore-confirm"
                label={t('backup.replace')}
                disabled={busy}
                onPress={() => replace(stage.backup)}
              />
              <Button kind="text" label={t('backup.keep')} disabled={busy} onPress={cancel} />
            </Row>
          </Card>
        )}
      </Column>
    </Column>
  );
}
