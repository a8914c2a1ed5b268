import { router } from 'expo-router';
import { useState } from 'react';
import type { Helper } from '@/domain/records';
import { causeOf } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import { belongingsQuery, deleteHelper } from '@/ledger/commands/delete-helper';
import { Button } from '@/ui/button';
import { useOverlays } from '@/ui/overlays';
import { useCommand } from '../shared/use-command';
import { useLedger } from '../shared/use-ledger';
import { useSafetyCopy } from './use-safety-copy';

const COUNTED = ['attendance', 'payments', 'extras', 'periods'] as const;

export function DeleteHelperButton({ helper: { id: helperId, name } }: { helper: Helper }) {
  const { t } = useWords();
  const ledger = useLedger();
  const run = useCommand();
  const makeCopy = useSafetyCopy();
  const { confirm, toast } = useOverlays();
  const [busy, setBusy] = useState(false);

  async function remove() {
    const counts = await ledger.read(belongingsQuery(helperId));
    const lines = COUNTED.filter((table) => counts[table] > 0).map(
      (table) => `• ${t(`copies.delete.${table}`, { count: counts[table] })}`,
    );
    const goes = [t('copies.delete.goes'), `• ${t('copies.delete.terms')}`, ...lines].join('\n');
    const agreed = await confirm({
      title: t('copies.delete.title', { name }),
      message: `${goes}\n\n${t('copies.delete.advice')}`,
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!agreed) return;
    await makeCopy('delete');
    // Her screens close first, or they would show that she is missing.
    router.dismissTo('/');
    await run(deleteHelper, { helperId }, { done: t('copies.delete.done', { name }) });
  }
  function start() {
    setBusy(true);
    void remove()
      .catch((error: unknown) =>
        toast({ message: t('copies.delete.failed', { cause: causeOf(error) }), failure: true }),
      )
      .finally(() => setBusy(false));
  }
  return <Button kind="danger" label={t('copies.delete.button')} disabled={busy} onPress={start} />;
}
