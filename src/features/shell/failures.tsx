import { useQueryClient } from '@tanstack/react-query';
import { router, type ErrorBoundaryProps } from 'expo-router';
import AppWindow from 'lucide-react-native/icons/app-window';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Refusal } from '@/domain/refusal';
import { causeOf } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import { NewerDatabase } from '@/ledger/open-ledger';
import { Button } from '@/ui/button';
import type { IconShape } from '@/ui/icon';
import { layout } from '@/ui/layout';
import { EmptyState } from '@/ui/notices';
import { Text } from '@/ui/text';
import { SPACE, themedStyles } from '@/ui/theme';
import { RescueButton } from '../backup/rescue-button';

type Props = {
  kind: 'wontOpen' | 'newer' | 'elsewhere' | 'screen' | 'missing';
  error?: unknown;
  children?: ReactNode;
};

const ICONS: Partial<Record<Props['kind'], IconShape>> = { missing: SearchX, elsewhere: AppWindow };

function Failure({ kind, error, children }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <ScrollView role="main" style={styles.page} contentContainerStyle={styles.content}>
      <EmptyState
        icon={ICONS[kind] ?? TriangleAlert}
        title={t(`failures.${kind}.title`)}
        message={t(`failures.${kind}.message`)}
      >
        {children}
        {error !== undefined && (
          <Text variant="caption" tone="muted" selectable style={layout.centredText}>
            {causeOf(error)}
          </Text>
        )}
      </EmptyState>
    </ScrollView>
  );
}

export function OpenFailure({ error, retry }: { error: unknown; retry: () => void }) {
  const { t } = useWords();
  if (error instanceof NewerDatabase) return <Failure kind="newer" />;
  return (
    <Failure kind="wontOpen" error={error}>
      <Button label={t('common.retry')} onPress={retry} />
      <RescueButton />
    </Failure>
  );
}

export const OpenElsewhere = () => <Failure kind="elsewhere" />;

export function NothingHere() {
  const { t } = useWords();
  return (
    <Failure kind="missing">
      <Button label={t('common.home')} onPress={() => router.dismissTo('/')} />
    </Failure>
  );
}

export function ScreenFailure({ error, retry }: ErrorBoundaryProps) {
  const { t } = useWords();
  const client = useQueryClient();
  if (error instanceof Refusal && error.reason.code === 'notFound') return <NothingHere />;
  const readAgain = () => {
    client.removeQueries({ predicate: ({ state }) => state.status === 'error' });
    void retry();
  };
  return (
    <Failure kind="screen" error={error}>
      <Button label={t('common.retry')} onPress={readAgain} />
      <Button kind="text" label={t('common.home')} onPress={() => router.dismissTo('/')} />
    </Failure>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl },
}));
