import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share-2';
import { useWords } from '@/i18n/use-words';
import { lastBackupQuery } from '@/ledger/queries/backup-status';
import { canKeepFolder, canShare } from '@/platform/backup-file';
import { Button } from '@/ui/button';
import { Card, Column, Divider } from '@/ui/layout';
import { Disclosure } from '@/ui/rows';
import { Heading, Text } from '@/ui/text';
import { useLedgerQuery } from '../shared/use-ledger';
import { CopyFolderToggle } from './copy-folder-toggle';
import { CopyFailure } from './copy-failure';
import { CopyList } from './copy-list';
import { Progress } from './progress';
import { RestoreFlow } from './restore-flow';
import { useBackup } from './use-backup';
import { useRestore } from './use-restore';

export function BackupSection() {
  const { t, instant } = useWords();
  const { progress, save, share } = useBackup();
  const restore = useRestore();
  const lastAt = useLedgerQuery(lastBackupQuery);
  const busy = progress !== null || restore.stage.name === 'picking';
  const last = lastAt ? t('backup.last', { when: instant(lastAt) }) : t('backup.never');
  return (
    <Card>
      <Heading>{t('backup.title')}</Heading>
      <Column>
        <Text>{lastAt === undefined ? ' ' : last}</Text>
        <Text variant="caption" tone="muted">
          {t('backup.hint')}
        </Text>
      </Column>
      <Button
        testID="backup-save"
        icon={Download}
        label={t('backup.save')}
        disabled={busy}
        onPress={save}
      />
      {canShare && (
        <Button
          kind="outline"
          icon={Share}
          label={t('backup.share')}
          disabled={busy}
          onPress={share}
        />
      )}
      <Button
        testID="restore-pick"
        kind="outline"
        icon={FolderOpen}
        label={t('backup.pick')}
        disabled={busy}
        onPress={restore.pick}
      />
      {progress !== null && <Progress label={t('backup.steps.saving')} fraction={progress} />}
      <RestoreFlow restore={restore} />
      <Divider />
      <CopyFailure />
      {canKeepFolder && <CopyFolderToggle />}
      <Disclosure label={t('copies.title')}>
        <CopyList onPick={restore.openCopy} />
      </Disclosure>
    </Card>
  );
}
