import { useWords } from '@/i18n/use-words';
import { copyFolderQuery } from '@/ledger/queries/backup-status';
import { Banner } from '@/ui/notices';
import { useLedgerQuery } from '../shared/use-ledger';
import { useDailyCopyFailure } from './daily-copies';

/** Copies are made unseen, so one that fails has to be said. */
export function CopyFailure() {
  const { t } = useWords();
  const cause = useDailyCopyFailure();
  const folder = useLedgerQuery(copyFolderQuery);
  if (cause !== null) {
    return <Banner title={t('copies.failed')} detail={t('copies.failedHint', { cause })} />;
  }
  if (folder?.failure === undefined) return null;
  return (
    <Banner
      title={t('copies.folder.failed', { name: folder.name })}
      detail={t('copies.folder.failedHint', { cause: folder.failure })}
    />
  );
}
