import Papa from 'papaparse';
import type { Statement } from '../domain/statement';
import type { Words } from '../i18n/words';
import { columnsOf } from './table';

/** Without this mark, Excel reads the file in the system's code page and garbles Devanagari. */
const BYTE_ORDER_MARK = '\uFEFF';

/** A month's attendance, one row a day. */
export function csvOf(words: Words, { days }: Statement, options?: { withDetails: boolean }) {
  const columns = columnsOf(words, options);
  const rows = [
    columns.map(({ header }) => header),
    ...days.map((day) => columns.map(({ accessorFn }) => accessorFn(day))),
  ];
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { quotes: true, newline: '\r\n' })}\r\n`;
}
