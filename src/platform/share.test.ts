import { File, Paths } from 'expo-file-system';
import { readdirSync } from 'node:fs';
import { sharingControl } from '@test/stand-ins/packages/expo-sharing';
import { shareFile, shareText } from './share';

test('text, a data URI and a temporary file are shared by name, and only the last is kept', async () => {
  const printed = new File(Paths.cache, 'random.pdf');
  await printed.write('page');
  await shareText({ name: 'ताई.csv', text: '\uFEFFखाडा', mimeType: 'text/csv' });
  await shareFile({ name: 'a.png', uri: 'data:image/png;base64,c2xpcA==', mimeType: 'image/png' });
  await shareFile({ name: 'June.pdf', uri: printed.uri, mimeType: 'application/pdf' });
  expect(sharingControl.shared).toMatchObject([
    { name: 'ताई.csv', text: '\uFEFFखाडा', mimeType: 'text/csv' },
    { name: 'a.png', text: 'slip' },
    { name: 'June.pdf', text: 'page' },
  ]);
  expect(readdirSync(Paths.cache.path, { recursive: true })).toEqual(['shared', 'shared/June.pdf']);
});
