import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '@test/render-app';
import { pickerControl } from '@test/stand-ins/packages/expo-document-picker';
import { fileControl } from '@test/stand-ins/packages/expo-file-system';
import { printControl } from '@test/stand-ins/packages/expo-print';
import { sharingControl } from '@test/stand-ins/packages/expo-sharing';
import { listCopies } from '@/ledger/copies';

const openAt = (url) => renderApp({ prepare: (home) => home.hire({ name: 'Cook / ताई' }), url });
const press = async (testID) => fireEvent.press(await screen.findByTestId(testID));
const unpaid = async (app) => (await app.statement(app.prepared, '2026-06')).figures.deduction;
const fillTheDisk = () => {
  const { beforeWrite } = fileControl;
  fileControl.beforeWrite = () => {
    throw new Error('No space left on device');
  };
  return () => (fileControl.beforeWrite = beforeWrite);
};

// The share sheet resolves the same when it is cancelled, so a second export stands for a retry.
test('the CSV and the PDF go to the share sheet by name, and a failure can be retried', async () => {
  await openAt((id) => `/reports?helper=${id}&month=2026-06`);
  const makeRoom = fillTheDisk();
  await press('export-csv');
  expect(await screen.findByText(/couldn’t be made.*No space left/)).toBeOnTheScreen();
  makeRoom();
  printControl.failure = new Error('An error occurred while writing the PDF data');
  await press('export-pdf');
  expect(await screen.findByText(/couldn’t be made.*writing the PDF/)).toBeOnTheScreen();
  expect(sharingControl.shared).toEqual([]);

  printControl.failure = null;
  for (const [index, testID] of ['export-csv', 'export-pdf', 'export-pdf'].entries()) {
    await press(testID);
    await waitFor(() => expect(sharingControl.shared).toHaveLength(index + 1));
    await waitFor(() => expect(screen.queryByText('Preparing…')).toBeNull());
  }
  const pdf = {
    name: 'Cook-ताई-2026-06-Salary-statement.pdf',
    mimeType: 'application/pdf',
    text: expect.stringContaining('₹6,000.00'),
  };
  expect(sharingControl.shared).toMatchObject([
    { name: 'Cook-ताई-2026-06-Attendance.csv', mimeType: 'text/csv' },
    pdf,
    pdf,
  ]);
  expect([...sharingControl.shared[0].bytes.subarray(0, 4)]).toEqual([0xef, 0xbb, 0xbf, 0x22]);
  expect(printControl.printed[0]).toMatchObject({ width: 595, height: 842 });
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('a cell of the table edits its shift', async () => {
  const app = await openAt((id) => `/helpers/${id}/table`);
  await fireEvent.press(await screen.findByLabelText('20 June, evening, not marked'));
  await fireEvent.press(await screen.findByLabelText('Evening: Absent'));
  expect(await screen.findByLabelText('20 June, evening, absent')).toBeOnTheScreen();
  expect(await unpaid(app)).toBe(115_38);
  await fireEvent.press(screen.getByLabelText('PM arrival, 20 June: Not set'));
  expect(await screen.findByText('Food prepared')).toBeOnTheScreen();
});

test('an import waits for a readable file and a safety copy, and can be undone', async () => {
  const app = await openAt((id) => `/helpers/${id}/import`);
  await press('import-pick');
  expect(screen.queryByTestId('import-error')).toBeNull();
  for (const [picked, message] of [
    [new Error('The provider is gone'), /couldn’t be read: The provider is gone/],
    [{ name: 'film.mp4', content: '', size: 10 * 1024 * 1024 + 1 }, /over 10 MB/],
    [{ name: 'a.csv', content: Buffer.from('Date,AM', 'utf16le') }, /isn’t a CSV file in UTF-8/],
    [{ name: 'a.csv', content: 'Date,AM\n6/1/2026,A\n6/2/2026,P' }, /Which day is 6\/1\/2026/],
  ]) {
    pickerControl.picked = picked;
    await press('import-pick');
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByTestId('import-confirm')).toBeNull();
  }
  await fireEvent.press(screen.getByText('1 June 2026'));
  expect(await screen.findByText('Row 2 · 1 June 2026, morning')).toBeOnTheScreen();

  const makeRoom = fillTheDisk();
  await press('import-confirm');
  expect(await screen.findByText(/safety copy couldn’t be made/)).toBeOnTheScreen();
  expect(await unpaid(app)).toBe(0);
  makeRoom();
  await press('import-confirm');
  expect(await screen.findByText('2 shifts imported')).toBeOnTheScreen();
  expect(await unpaid(app)).toBe(115_38);
  expect((await listCopies()).map(({ reason }) => reason)).toContain('import');

  await fireEvent.press(screen.getByText('Undo'));
  await screen.findByText('Undone');
  expect(await unpaid(app)).toBe(0);
});
