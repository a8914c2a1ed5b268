import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { RestoreFlow } from './restore-flow';
import { useRestore } from './use-restore';

/** For a new phone. The restored helpers take its place on Home. */
export function FirstRestore() {
  const { t } = useWords();
  const restore = useRestore();
  return (
    <Column gap="sm">
      <Button
        kind="text"
        label={t('backup.firstRun')}
        disabled={restore.stage.name === 'picking'}
        onPress={restore.pick}
      />
      <RestoreFlow restore={restore} />
    </Column>
  );
}
