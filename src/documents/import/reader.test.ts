import { readFileSync } from 'node:fs';
import { LANGUAGES } from '../../domain/vocabulary';
import { loadWords } from '../../i18n/words';
import { readAttendance } from './reader';

let languages;
beforeAll(async () => (languages = await Promise.all(LANGUAGES.map(loadWords))));

const read = (text, order) => readAttendance(text, languages, order);
const said = (text, order) =>
  read(text, order).entries.map(({ date, shift = 'day', value }) => `${date} ${shift} ${value}`);
const skipped = (text) => read(text).skips.map(({ row, code }) => `${row} ${code}`);
const withDates = (...dates) => `Date,Status\n${dates.map((date) => `"${date}",P`).join('\n')}`;

test.each([
  ['plain', 'Date,AM status,PM status\n2026-06-25,Present,Absent'],
  ['typed', ' date , morning , evening \n25/6/26 , p , a \n'],
  ['semicolons and a title', 'Cook, June\r\n\r\nDate;AM;PM\r\n25.06.2026;P;A\r\n;;\r\n'],
  ['a sep= line', 'sep=;\nDate;AM;PM\n25-06-2026;P;A'],
  ['tabs and old Mac line ends', 'Date\tStatus (AM)\tStatus (PM)\r25-Jun-26\t✓\t✗'],
  ['columns in another order', 'PM,Date (dd/mm/yyyy),AM\nA,25/06/2026,P'],
  ['Hindi without its dots', 'तारीख,सुबह,शाम\n२५/०६/२०२६,हाजिर,गैरहाजिर'],
  ['Marathi', 'दिनांक,सकाळ,संध्याकाळ\n25 जून 2026,हजर,खाडा'],
  ['a row for each shift', 'Date,Shift,Status\n25/06/2026,Morning,P\n25/06/2026,pm,A'],
  ['a summary column', 'Date,AM,PM,Status\n25/06/2026,P,A,Half day'],
  ['two files pasted together', 'Date,AM\n2026-06-25,P\n\uFEFF"Date","PM"\r\n2026-06-25,A'],
])('%s', (_, text) => {
  expect(said(text).sort()).toEqual(['2026-06-25 AM PRESENT', '2026-06-25 PM ABSENT_UNPAID']);
  expect(skipped(text)).toEqual([]);
});

test('an export in Marathi reads the same after LibreOffice has saved it', () => {
  const text = readFileSync('test/fixtures/csv/saved-by-libreoffice.csv', 'utf8');
  expect(said(text).slice(0, 10)).toEqual([
    '2026-06-01 AM PRESENT',
    '2026-06-01 AM 07:45',
    '2026-06-01 PM PRESENT',
    '2026-06-01 AM आज उशीर झाला',
    '2026-06-01 PM दाल, "तड़का"\nकल छुट्टी 🙏',
    '2026-06-01 AM 4',
    '2026-06-01 AM cooking,dishes',
    '2026-06-01 AM पोहे, चहा',
    '2026-06-02 AM PRESENT',
    '2026-06-02 AM =1+1',
  ]);
  expect(skipped(text)).toEqual([]);
});

describe('dates', () => {
  test.each([
    '2026/6/25',
    '6/25/2026',
    'June 25, 2026',
    'Thursday, 25th June 2026',
    '2026-06-25 00:00:00',
    '6/25/26 12:00 AM',
    '20260625',
    '46198',
  ])('%s', (date) => expect(said(withDates(date))).toEqual(['2026-06-25 day PRESENT']));

  test.each(['31/06/2026', '25-Jun', 'Jun-26', '25', '2026-06-24T18:30:00Z', 'Total'])(
    '%s is skipped',
    (date) => expect(skipped(withDates(date))).toEqual(['2 badDate']),
  );

  test.each([
    ['a day past the 12th', ['1/6/2026', '13/6/2026'], 'dayFirst', false],
    ['an American month', ['6/1/2026', '6/2/2026', '6/13/2026'], 'monthFirst', false],
    ['early days only', ['1/6/2026', '2/6/2026'], 'dayFirst', true],
    ['early days, American', ['6/1/2026', '6/2/2026'], undefined, true],
    ['one slip in a day-first file', ['1/6/2026', '2/6/2026', '6/13/2026'], undefined, true],
  ])('the order of %s', (_, dates, order, asks) => {
    const reading = read(withDates(...dates));
    expect([reading.order, reading.doubt !== undefined]).toEqual([order, asks]);
    expect(reading.entries).toHaveLength(order ? dates.length : 0);
  });

  test('the user’s answer, or a weekday column, settles the order', () => {
    expect(said(withDates('6/1/2026'), 'monthFirst')).toEqual(['2026-06-01 day PRESENT']);
    expect(said('Date,Day,Status\n6/1/2026,Mon,P')).toEqual(['2026-06-01 day PRESENT']);
    expect(said('Date,Day,Status\n6/1/2026,Tue,P')).toEqual(['2026-01-06 day PRESENT']);
  });
});

test.each([
  ['7:45', '07:45', '19:45'],
  ['07:45', '07:45', '07:45'],
  ['7.45 p.m.', '19:45', '19:45'],
  ['12:05:00\u202FAM', '00:05', '00:05'],
  ['7am', '07:00', '07:00'],
  ['१८:३०', '18:30', '18:30'],
])('the time %s', (text, value, evening) => {
  expect(read(`Date,Status,Time\n2026-06-25,,${text}`).entries).toMatchObject([{ value, evening }]);
});

test('what could mean two things is skipped by its row in the spreadsheet', () => {
  const text = [
    'Date,Weekday,AM,PM,AM arrival,AM members,Notes,Milk',
    '2026-06-01,Mon,P,leave,,,"two\nlines",1',
    '',
    '2026-06-02,Mon,P,P,,,,',
    '2026-06-03,Wed,P,-,0.32,31,,',
    ',,P,P,,,,',
    '2026-06-04,Thu,P,P,,,,,surplus',
  ].join('\n');
  expect(skipped(text)).toEqual([
    '2 badStatus',
    '4 wrongWeekday',
    '5 badTime',
    '5 badMembers',
    '6 noDate',
    '7 extraCells',
  ]);
  expect(said(text)).toEqual(['2026-06-03 AM PRESENT']);
  expect(read(text).unread).toEqual(['Milk']);
});

test('a typed note keeps its commas, and is read in preference to remarks', () => {
  const text = 'Date,Status,Remarks,Notes\n2026-06-25,,fine,late, no bus';
  expect([said(text), read(text).unread]).toEqual([['2026-06-25 day late, no bus'], ['Remarks']]);
});

test.each([
  ['', { code: 'noHeader' }],
  ['2026-06-25,P,A', { code: 'noHeader' }],
  ['{"format":"helper-ledger"}', { code: 'noHeader' }],
  ['PK\x03\x04\0\0', { code: 'notCsv' }],
  ['Date,AM,Morning\n', { code: 'columnTwice', row: 1, text: 'Morning' }],
  ['Date,AM,Notes\n2026-06-24,P,"late\n2026-06-25,A,', { code: 'openQuote', row: 2 }],
  [
    'Date,Name,AM\n2026-06-24,Cook,P\n2026-06-25,Nanny,A',
    { code: 'severalHelpers', row: 3, text: 'Nanny' },
  ],
  [withDates('13/6/2026', '6/14/2026'), { code: 'mixedDates', row: 3, text: '6/14/2026' }],
])('%j is refused', (text, problem) => expect(read(text)).toEqual({ problem }));

test('more rows than a ledger could hold are refused', () => {
  expect(read(`Date,AM\n${'x\n'.repeat(250_001)}`)).toEqual({ problem: { code: 'tooManyRows' } });
});
