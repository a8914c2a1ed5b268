import { useWords } from '@/i18n/use-words';
import { answerOffer } from '@/ledger/commands/backup-status';
import { backupOfferQuery } from '@/ledger/queries/backup-status';
import { canShare } from '@/platform/backup-file';
import { Button } from '@/ui/button';
import { layout, Row } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';
import { Progress } from './progress';
import { useBackup } from './use-backup';

export function BackupOffer() {
  const { t } = useWords();
  const run = useCommand();
  const reason = useLedgerQuery(backupOfferQuery);
  const { progress, save, share } = useBackup();
  if (!reason) return null;
  if (progress !== null) return <Progress label={t('backup.steps.saving')} fraction={progress} />;
  return (
    <Banner
      testID="backup-offer"
      tint="blue"
      title={t(`backup.offer.${reason}`)}
      detail={t('backup.hint')}
    >
      <Row wrap style={layout.shrink}>
        <Button
          kind="text"
          label={t('backup.offer.later')}
          onPress={() => void run(answerOffer, undefined)}
        />
        <Button
          kind="text"
          label={t(canShare ? 'backup.share' : 'backup.save')}
          onPress={canShare ? share : save}
        />
      </Row>
    </Banner>
  );
}
