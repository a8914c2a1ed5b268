import { useWords } from '@/i18n/use-words';
import { useOverlays } from '@/ui/overlays';

export function useConfirmDiscard() {
  const { t } = useWords();
  const { confirm } = useOverlays();
  return () =>
    confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    });
}
