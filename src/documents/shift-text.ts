// Two shifts' texts in one cell: "AM: …" and "PM: …", each on a line of its own. The label also
// keeps a spreadsheet from taking `=1+1` or `-2 rotis` for a formula.
import { SHIFTS, type Shift } from '../domain/vocabulary';

export const tidy = (text: string) => text.replace(/\r\n?/g, '\n').trim();

export const joinShifts = (textOf: (shift: Shift) => string | null | undefined) =>
  SHIFTS.flatMap((shift) => {
    // A line of the text that looks like a label is indented, so that it reads back as text.
    const text = tidy(textOf(shift) ?? '').replace(/\n(?= *[AP]M:)/g, '\n ');
    return text === '' ? [] : `${shift}: ${text}`;
  }).join('\n');

/** What comes before any label is under `unlabelled`. */
export function splitShifts(cell: string) {
  const lines = { unlabelled: [] as string[], AM: [] as string[], PM: [] as string[] };
  let current = lines.unlabelled;
  for (const line of tidy(cell).split('\n')) {
    const shift = SHIFTS.find((label) => line.startsWith(`${label}:`));
    if (shift) current = lines[shift];
    current.push(shift ? line.slice('AM:'.length) : line.replace(/^ (?= *[AP]M:)/, ''));
  }
  const textOf = (part: keyof typeof lines) => lines[part].join('\n').trim();
  return { unlabelled: textOf('unlabelled'), AM: textOf('AM'), PM: textOf('PM') };
}
