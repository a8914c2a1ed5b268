import FileText from 'lucide-react-native/icons/file-text';
import { fileNameOf } from '@/documents/file-name';
import type { Year } from '@/documents/year';
import { yearPdfOf } from '@/documents/pdf/year-payments';
import { useWords } from '@/i18n/use-words';
import { sharePdf } from '@/platform/print';
import { Button } from '@/ui/button';
import { useSharing } from '../shared/use-sharing';

export function PdfButton({ year }: { year: Year }) {
  const words = useWords();
  const { t } = words;
  const sharing = useSharing((cause) => t('year.notShared', { cause }));
  const name = fileNameOf(
    year.helper?.name ?? t('year.household'),
    t('year.proof.title', { year: year.year }),
  );
  const share = () =>
    sharing(async () => sharePdf({ name: `${name}.pdf`, html: yearPdfOf(words, year) }));
  return <Button icon={FileText} label={t('year.pdf')} testID="year-pdf" onPress={share} />;
}
