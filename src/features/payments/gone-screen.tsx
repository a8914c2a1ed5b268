import SearchX from 'lucide-react-native/icons/search-x';
import { useWords } from '@/i18n/use-words';
import { EmptyState } from '@/ui/notices';
import { Screen } from '@/ui/screen';

export function GoneScreen({ title }: { title: string }) {
  const { t } = useWords();
  return (
    <Screen title={title}>
      <EmptyState icon={SearchX} title={t('payments.gone')} message={t('payments.goneHint')} />
    </Screen>
  );
}
