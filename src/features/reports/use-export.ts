import { useState } from 'react';
import { csvOf } from '@/documents/csv';
import { fileNameOf } from '@/documents/file-name';
import { statementPage } from '@/documents/pdf/statement';
import type { Month } from '@/domain/calendar';
import type { Statement } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { statementQuery } from '@/ledger/queries/statements';
import { sharePdf } from '@/platform/print';
import { shareText } from '@/platform/share';
import { useToday } from '@/ui/today';
import { useLedger } from '../shared/use-ledger';
import { useSharing } from '../shared/use-sharing';

type Kind = 'csv' | 'pdf';

/** Makes a month's files and hands them over, one at a time however often a button is tapped. */
export function useExport(helperId: string, month: Month) {
  const words = useWords();
  const { t } = words;
  const ledger = useLedger();
  const today = useToday();
  const sharing = useSharing((cause) => t('reports.failed', { cause }));
  const [preparing, setPreparing] = useState<Kind | null>(null);

  const hand = (kind: Kind, share: (statement: Statement, name: string) => Promise<void>) =>
    sharing(() => {
      setPreparing(kind);
      const title = t(kind === 'csv' ? 'reports.attendance' : 'reports.statement');
      // Read afresh, since the screen holds the last month's statement while another loads.
      return ledger
        .read(statementQuery(helperId, month))
        .then((statement) =>
          share(statement, `${fileNameOf(statement.helper.name, month, title)}.${kind}`),
        )
        .finally(() => setPreparing(null));
    });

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
