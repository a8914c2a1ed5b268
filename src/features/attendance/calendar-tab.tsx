import type { Statement } from '@/domain/statement';
import { ScreenScroll } from '@/ui/screen';

export const CalendarTab = (_: { statement: Statement }) => <ScreenScroll>{null}</ScreenScroll>;
