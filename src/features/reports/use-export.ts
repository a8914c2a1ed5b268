import { useRef, useState } from 'react';
import { csvOf } from '@/documents/csv';
import { fileNameOf } from '@/documents/file-name';
import { statementPage } from '@/documents/pdf';
import type { Month } from '@/domain/calendar';
import type { Statement } from '@/domain/statement';
import { causeOf } from '@/i18n/problems';
import { useWords } from '@/i18n/use-words';
import { statementQuery } from '@/ledger/queries/statements';
import { sharePdf } from '@/platform/print';
import { shareText } from '@/platform/share';
import { useOverlays } from '@/ui/overlays';
import { useToday } from '@/ui/today';
import { useLedger } from '../shared/use-ledger';

type Kind = 'csv' | 'pdf';

/** Makes a month's files and hands them over, one at a time however often a button is tapped. */
export function useExport(helperId: string, month: Month) {
  const words = useWords();
  const { t } = words;
  const ledger = useLedger();
  const today = useToday();
  const { toast } = useOverlays();
  const running = useRef(false);
  const [preparing, setPreparing] = useState<Kind | null>(null);

  async function hand(kind: Kind, share: (statement: Statement, name: string) => Promise<void>) {
    if (running.current) return;
    running.current = true;
    setPreparing(kind);
    toast(null);
    const title = t(kind === 'csv' ? 'reports.attendance' : 'reports.statement');
    // Read afresh, since the screen holds the last month's statement while another loads.
    await ledger
      .read(statementQuery(helperId, month))
      .then((statement) =>
        share(statement, `${fileNameOf(statement.helper.name, month, title)}.${kind}`),
      )
      .catch((error: unknown) =>
        toast({ message: t('reports.failed', { cause: causeOf(error) }), failure: true }),
      );
    running.current = false;
    setPreparing(null);
  }

  return {
    preparing,
    csv: (withDetails: boolean) =>
      hand('csv', (statement, name) =>
        shareText({ name, text: csvOf(words, statement, { withDetails }), mimeType: 'text/csv' }),
      ),
    pdf: (withNotes: boolean) =>
      hand('pdf', (statement, name) =>
        sharePdf({ name, html: statementPage(words, statement, { today, withNotes }) }),
      ),
  };
}
