import { useQuery } from '@tanstack/react-query';
import { causeOf } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import { loadCopies } from '@/ledger/open-ledger';
import { Column } from '@/ui/layout';
import { LinkRow } from '@/ui/rows';
import { Text } from '@/ui/text';

const copiesQuery = {
  queryKey: ['copies'],
  queryFn: async () => (await loadCopies()).listCopies(),
  // A commit follows each new copy.
  meta: { isAffected: () => true },
  staleTime: 0,
  throwOnError: false,
};

export function CopyList({ onPick }: { onPick: (name: string) => void }) {
  const { t, dayWithYear, time } = useWords();
  const { data: copies, error } = useQuery(copiesQuery);
  return (
    <Column>
      <Text variant="caption" tone="muted">
        {t('copies.hint')}
      </Text>
      {error && <Text tone="danger">{t('copies.unlisted', { cause: causeOf(error) })}</Text>}
      {copies?.length === 0 && <Text>{t('copies.none')}</Text>}
      {copies?.map((copy) => (
        <LinkRow
          key={copy.name}
          label={`${dayWithYear(copy.day)}, ${time(copy.time)}`}
          detail={t(`copies.reasons.${copy.reason}`)}
          onPress={() => onPick(copy.name)}
        />
      ))}
    </Column>
  );
}
