import { router, useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-indian-rupee';
import { useState } from 'react';
import { yearOf, type Month } from '@/domain/calendar';
import { rupeesExact } from '@/domain/money';
import type { Statement } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { statementsQuery } from '@/ledger/queries/statements';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choices';
import { Card, layout, Row } from '@/ui/layout';
import { MonthSelector } from '@/ui/month-picker';
import { Badge, EmptyState } from '@/ui/notices';
import { FigureRow, LinkRow } from '@/ui/rows';
import { Screen } from '@/ui/screen';
import { Heading } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { helperHref, hrefOf, open, useHelperParams } from '../shared/routes';
import { useLedgerQuery } from '../shared/use-ledger';
import { NothingHere } from '../shell/failures';
import { useExport } from './use-export';

type Props = { statement: Statement; month: Month };

function Files({ statement, month }: Props) {
  const { t } = useWords();
  const { preparing, csv, pdf } = useExport(statement.helper.id, month);
  const [withNotes, setWithNotes] = useState(false);
  const [withDetails, setWithDetails] = useState(false);
  return (
    <>
      <Card gap="xs">
        <Row wrap style={layout.spread}>
          <Heading style={layout.shrink}>{t('reports.statement')}</Heading>
          {statement.finalised ? (
            <Badge tint="green" label={t('period.FINALISED')} />
          ) : (
            <Badge label={t('pdf.draft')} />
          )}
        </Row>
        <FigureRow label={t('salary.payable')} value={rupeesExact(statement.figures.payable)} />
        <Toggle label={t('reports.withNotes')} value={withNotes} onChange={setWithNotes} />
        <Button
          testID="export-pdf"
          icon={FileText}
          label={t(preparing === 'pdf' ? 'reports.preparing' : 'reports.createPdf')}
          onPress={() => pdf(withNotes)}
        />
      </Card>
      <Card gap="xs">
        <Heading>{t('reports.attendance')}</Heading>
        <Toggle label={t('reports.withDetails')} value={withDetails} onChange={setWithDetails} />
        <Button
          testID="export-csv"
          kind="outline"
          icon={FileSpreadsheet}
          label={t(preparing === 'csv' ? 'reports.preparing' : 'reports.exportCsv')}
          onPress={() => csv(withDetails)}
        />
      </Card>
    </>
  );
}

function Links({ statement: { helper }, month }: Props) {
  const { t } = useWords();
  const year = String(yearOf(month));
  return (
    <Card gap="xs">
      <LinkRow
        icon={ReceiptText}
        label={t('reports.shareSlip')}
        onPress={() => open(helperHref(helper.id, 'slip', { month }))}
      />
      <LinkRow
        icon={ChartColumn}
        label={t('reports.year', { name: helper.name, year })}
        onPress={() => open(hrefOf('/year', { helper: helper.id, year }))}
      />
      <LinkRow
        icon={House}
        label={t('reports.householdYear')}
        onPress={() => open(hrefOf('/year', { year }))}
      />
      <LinkRow
        icon={FileInput}
        label={t('importing.title')}
        detail={t('importing.hint')}
        onPress={() => open(helperHref(helper.id, 'import'))}
      />
    </Card>
  );
}

export function ReportsScreen() {
  const { t } = useWords();
  const { month } = useHelperParams();
  const { helper: helperId } = useLocalSearchParams<{ helper?: string }>();
  const all = useLedgerQuery(statementsQuery(month), { keepPrevious: true });
  if (!all) return <Screen title={t('reports.title')} />;
  if (all.length === 0) {
    return (
      <Screen title={t('reports.title')}>
        <EmptyState icon={FileText} title={t('reports.empty')} message={t('reports.emptyHint')}>
          <Button label={t('home.addHelper')} onPress={() => open('/helpers/new')} />
        </EmptyState>
      </Screen>
    );
  }

  const statements = [...all].sort((a, b) => Number(a.helper.archived) - Number(b.helper.archived));
  const statement = statements.find(({ helper }) => !helperId || helper.id === helperId);
  if (!statement) return <NothingHere />;
  return (
    <Screen title={t('reports.title')}>
      <Choice
        label={t('reports.helper')}
        options={statements.map(({ helper }) => ({ value: helper.id, label: helper.name }))}
        value={statement.helper.id}
        onChange={(helper) => router.setParams({ helper })}
      />
      <MonthSelector value={month} onChange={(to) => router.setParams({ month: to })} />
      <Files statement={statement} month={month} />
      <Links statement={statement} month={month} />
    </Screen>
  );
}
