import { localDayOf, localTimeOf } from '../../domain/calendar';
import { sumOf } from '../../domain/lists';
import type { Settings, TableName } from '../../domain/records';

export const FORMAT = 'helper-ledger';
export const VERSION = 1;
export const BACKUP_TYPE = 'application/json';
export const MOST_BACKUP_BYTES = 100 * 1024 * 1024;

/** Each table's records as runs of JSON objects, each after a comma. */
export type TableTexts = [name: TableName, pages: string[]][];

/** The reader takes a bare U+FFFD for damage, so one that a user typed is escaped. */
const escaped = (json: string) => json.replaceAll('\uFFFD', '\\ufffd');

/** The file's text in parts, which a browser can write without joining them into one string. */
export function writeBackup(tables: TableTexts, settings: Settings, now: Date) {
  const head = { format: FORMAT, version: VERSION, exportedAt: now.toISOString(), settings };
  const parts = [JSON.stringify(head).slice(0, -1)];
  for (const [name, pages] of tables) {
    const [first = '', ...rest] = pages.map(escaped);
    parts.push(`,\n"${name}":[`, first.slice(1), ...rest, ']');
  }
  return [...parts, '}\n'];
}

/** Whether a file of these parts would be refused for its size when it is picked. */
export function isOverLimit(parts: string[]) {
  // A UTF-16 unit takes three bytes at most, so an ordinary backup need not be encoded.
  if (sumOf(parts, (part) => part.length * 3) <= MOST_BACKUP_BYTES) return false;
  return sumOf(parts, (part) => new TextEncoder().encode(part).length) > MOST_BACKUP_BYTES;
}

/** `2026-06-24-0905`, on the device's clock. */
export const stampOf = (now: Date) => `${localDayOf(now)}-${localTimeOf(now).replace(':', '')}`;

export const backupNameAt = (now: Date) =>
  `${FORMAT}-${stampOf(now)}${String(now.getSeconds()).padStart(2, '0')}.json`;
