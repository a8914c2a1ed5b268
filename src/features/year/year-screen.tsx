import { router, useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { Year } from '@/documents/year';
import { isMonth, yearOf } from '@/domain/calendar';
import { useWords } from '@/i18n/use-words';
import { yearQuery } from '@/ledger/queries/year';
import { IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Row } from '@/ui/layout';
import { EmptyState } from '@/ui/notices';
import { Screen, ScreenScroll } from '@/ui/screen';
import { SPACE, TARGET } from '@/ui/theme';
import { useToday } from '@/ui/today';
import { useLedgerQuery } from '../shared/use-ledger';
import { PdfButton } from './pdf-button';
import { HelpersCard, MonthsCard, PaymentsCard, TotalCard } from './year-cards';
import { YearCharts } from './year-charts';

/** The helper and year in the address. A missing or malformed year is the current one. */
function useYearParams() {
  const { helper, year } = useLocalSearchParams<{ helper?: string; year?: string }>();
  const today = useToday();
  return {
    helperId: typeof helper === 'string' && helper !== '' ? helper : undefined,
    year: typeof year === 'string' && isMonth(`${year}-01`) ? Number(year) : yearOf(today),
  };
}

function WhoseYear({ household, helperId }: Pick<Year, 'household'> & { helperId?: string }) {
  const { t } = useWords();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  // A helper's year can be opened from elsewhere, with her chip past the edge of the screen.
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ x: Math.max(0, layout.x - TARGET), animated: false });
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.switch}
    >
      <Row role="radiogroup" aria-label={t('year.whose')} style={styles.chips}>
        {[{ id: undefined, name: t('year.household') }, ...household].map(({ id, name }) => (
          <View key={id ?? ''} onLayout={id === helperId ? reveal : undefined}>
            <Chip
              role="radio"
              label={name}
              checked={id === helperId}
              onPress={() => router.setParams({ helper: id })}
            />
          </View>
        ))}
      </Row>
    </ScrollView>
  );
}

function YearContent({ year }: { year: Year }) {
  const { t } = useWords();
  if (year.months.length + year.payments.length === 0) {
    return (
      <EmptyState
        icon={CalendarOff}
        title={t('year.empty', { year: year.year })}
        message={t('year.emptyHint')}
      />
    );
  }
  const hasMonths = year.months.length > 0;
  return (
    <>
      {hasMonths && <TotalCard year={year} />}
      {hasMonths && <YearCharts year={year} />}
      {hasMonths && <MonthsCard year={year} />}
      {!year.helper && year.helpers.length > 1 && <HelpersCard year={year} />}
      <PaymentsCard year={year} />
    </>
  );
}

export function YearScreen() {
  const { t } = useWords();
  const { helperId, year } = useYearParams();
  const report = useLedgerQuery(yearQuery(year, helperId), { keepPrevious: true });
  if (!report) return null;

  const { helper, household, today } = report;
  const firstYear = Math.min(...household.map(({ joinDate }) => yearOf(joinDate)));
  const stepTo = (to: number) => () => router.setParams({ year: String(to) });
  return (
    <Screen
      title={String(year)}
      subtitle={helper?.name ?? t('year.household')}
      scrolls={false}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            label={t('common.previousYear')}
            disabled={year <= firstYear}
            onPress={stepTo(year - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t('common.nextYear')}
            disabled={year >= yearOf(today)}
            onPress={stepTo(year + 1)}
          />
        </>
      }
      footer={report.payments.length > 0 && <PdfButton year={report} />}
      toolbar={household.length > 0 && <WhoseYear household={household} helperId={helperId} />}
    >
      {/* Another helper's year starts at its top. */}
      <ScreenScroll key={helper?.id}>
        <YearContent year={report} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  switch: { flexGrow: 0, flexShrink: 0 },
  chips: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
