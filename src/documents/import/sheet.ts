// Splits a CSV file into rows of cells whose columns are known.
import Papa from 'papaparse';
import type { Heading, Vocabulary } from './vocabulary';

/** Why nothing can be read from a file. Each code is a key of `importing.problems`. */
export type FileProblem = {
  code:
    | 'notCsv'
    | 'noHeader'
    | 'tooManyRows'
    | 'columnTwice'
    | 'openQuote'
    | 'severalHelpers'
    | 'mixedDates';
  row?: number;
  text?: string;
};

export type Cell = Heading & { text: string };
/** `row` is the number that a spreadsheet shows. Blank cells are left out. */
export type SheetRow = { row: number; cells: Cell[]; surplus?: string };

const DELIMITERS = [',', ';', '\t', '|'];
/** How far into the file the headings are looked for, in characters. */
const HEADINGS_WITHIN = 20_000;
/** More than 10 MB of real rows can hold, and few enough to keep in a phone's memory. */
const MOST_ROWS = 250_000;

type Header = {
  names: string[];
  /** Undefined for a column that isn't read. */
  headings: (Heading | undefined)[];
  dateAt: number;
  /** A second column of dates or statuses. Reading either could be wrong. */
  repeated?: string;
};

function headerOf(names: string[], vocabulary: Vocabulary): Header | null {
  const all = names.map(vocabulary.heading);
  const dateAt = all.findIndex((heading) => heading?.field === 'date');
  const statuses = all.filter((heading) => heading?.field === 'status');
  if (dateAt < 0 || statuses.length === 0) return null;

  const isByShift = statuses.some((heading) => heading?.shift);
  const chosen = new Map<string, number>();
  let repeated: string | undefined;
  all.forEach((heading, index) => {
    // Beside the shifts' own columns, a plain "Status" is a summary of them.
    if (!heading || (isByShift && heading.field === 'status' && !heading.shift)) return;
    const key = heading.field + (heading.shift ?? '');
    const rival = all[chosen.get(key) ?? -1];
    if (rival && (heading.field === 'date' || heading.field === 'status'))
      repeated ??= names[index];
    // "Notes" is read in preference to "Remarks".
    if (!rival || (heading.isExported && !rival.isExported)) chosen.set(key, index);
  });
  const read = new Set(chosen.values());
  const headings = all.map((heading, index) => (read.has(index) ? heading : undefined));
  return { names, headings, dateAt, repeated };
}

/** Papa's own guess goes by the first rows, which a title above the headings leads astray. */
function delimiterOf(text: string, vocabulary: Vocabulary) {
  const lines = text.slice(0, HEADINGS_WITHIN).split('\n');
  return DELIMITERS.find((delimiter) =>
    lines.some((line) => headerOf(line.split(delimiter), vocabulary)),
  );
}

/** A blank heading goes by its column's letter. */
const nameOf = ({ names }: Header, index: number) =>
  names[index]?.trim() || (index < 26 ? String.fromCharCode(65 + index) : '…');

function rowOf(
  row: number,
  texts: string[],
  header: Header,
  delimiter: string,
  unread: Set<string>,
) {
  const { headings } = header;
  const last = headings.length - 1;
  const surplus = texts.slice(last + 1).find((text) => text.trim() !== '');
  // Someone typing a note by hand doesn't put quotes round its commas.
  const isOneNote = surplus !== undefined && headings[last]?.field === 'notes';
  const own = texts.slice(0, last + 1);
  if (isOneNote) own[last] = texts.slice(last).join(delimiter);
  const cells: Cell[] = [];
  own.forEach((raw, index) => {
    const [text, heading] = [raw.trim(), headings[index]];
    if (text === '') return;
    if (heading) cells.push({ field: heading.field, shift: heading.shift, text });
    else unread.add(nameOf(header, index));
  });
  return { row, cells, surplus: isOneNote ? undefined : surplus };
}

export function readSheet(
  file: string,
  vocabulary: Vocabulary,
): { rows: SheetRow[]; unread: string[] } | { problem: FileProblem } {
  // A workbook or UTF-16 text, read as UTF-8, has NULs in it.
  if (file.includes('\0')) return { problem: { code: 'notCsv' } };
  // Exports pasted one after another each bring their own byte order mark and line ends.
  const text = file.replace(/\r\n?/g, '\n').replace(/^\uFEFF/gm, '');
  const delimiter = delimiterOf(text, vocabulary);
  if (!delimiter) return { problem: { code: 'noHeader' } };

  const rows: SheetRow[] = [];
  const unread = new Set<string>();
  let header: Header | null = null;
  let problem: FileProblem | undefined;
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      row++;
      if (errors.length === 0 && data.every((cell) => cell === '')) return;
      const mayBeHeader =
        !header || vocabulary.heading(data[header.dateAt] ?? '')?.field === 'date';
      const next = mayBeHeader && headerOf(data, vocabulary);
      const repeated = next ? next.repeated : undefined;
      if (errors.length > 0) problem = { code: 'openQuote', row };
      else if (repeated !== undefined) problem = { code: 'columnTwice', row, text: repeated };
      else if (next) header = next;
      else if (header) {
        const read = rowOf(row, data, header, delimiter, unread);
        if (read.cells.length > 0) rows.push(read);
        if (rows.length > MOST_ROWS) problem = { code: 'tooManyRows' };
      }
      if (problem) parser.abort();
    },
  });
  if (problem) return { problem };
  return header ? { rows, unread: [...unread] } : { problem: { code: 'noHeader' } };
}
