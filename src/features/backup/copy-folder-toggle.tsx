import { useState } from 'react';
import { causeOf } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import { setCopyFolder } from '@/ledger/commands/backup-status';
import { loadCopies } from '@/ledger/open-ledger';
import { copyFolderQuery } from '@/ledger/queries/backup-status';
import { pickFolder } from '@/platform/backup-file';
import { useOverlays } from '@/ui/overlays';
import { Toggle } from '@/ui/toggle';
import { useCommand } from '../shared/use-command';
import { useLedger, useLedgerQuery } from '../shared/use-ledger';

export function CopyFolderToggle() {
  const { t } = useWords();
  const ledger = useLedger();
  const run = useCommand();
  const { toast } = useOverlays();
  const folder = useLedgerQuery(copyFolderQuery);
  const [busy, setBusy] = useState(false);

  async function choose() {
    const picked = await pickFolder();
    if (picked) await (await loadCopies()).keepCopiesIn(ledger, picked);
  }
  function change(on: boolean) {
    setBusy(true);
    void (on ? choose() : run(setCopyFolder, null))
      .catch((error: unknown) =>
        toast({ message: t('copies.folder.refused', { cause: causeOf(error) }), failure: true }),
      )
      .finally(() => setBusy(false));
  }
  return (
    <Toggle
      label={t('copies.folder.label')}
      hint={folder ? t('copies.folder.in', { name: folder.name }) : t('copies.folder.hint')}
      value={!!folder}
      disabled={busy}
      onChange={change}
    />
  );
}
