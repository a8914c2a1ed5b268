import type { Statement } from '@/domain/statement';
import { ScreenScroll } from '@/ui/screen';

export const ExtrasTab = (_: { statement: Statement }) => <ScreenScroll>{null}</ScreenScroll>;
