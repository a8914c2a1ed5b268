import { fileNameOf } from './file-name';

test.each([
  [['Cook', '2026-06'], 'Cook-2026-06'],
  [['स्वयंपाकी ताई', '2026-06'], 'स्वयंपाकी-ताई-2026-06'],
  [['../a/b\\c: "d"?*<>|%#\n.exe', 'slip'], 'a-b-c-d-exe-slip'],
  [['🙂\u202E', 'slip'], 'slip'],
  [['क'.repeat(60), '2026'], `${'क'.repeat(40)}-2026`],
])('%j is named %s', (parts, name) => expect(fileNameOf(...parts)).toBe(name));
