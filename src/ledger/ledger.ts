import { localDayOf, type Day } from '../domain/calendar';
import { NeedsConfirmation, type Question } from '../domain/refusal';
import type { Connection } from '../storage/connection';
import type { Change } from './change';
import type { Command, Commit, Query } from './command';
import { noteChange } from './preferences';
import { writeChanges } from './write';

export type Ledger = ReturnType<typeof createLedger>;
type Services = { now: () => Date; newId: () => string };

/** The only way to the data: queries read, and each command is one transaction. */
export function createLedger(connection: Connection, { now, newId }: Services) {
  const listeners = new Set<(commit: Commit) => void>();

  async function run<Input, Result>(
    command: Command<Input, Result>,
    input: Input,
    accepted: readonly Question['code'][] = [],
  ) {
    const instant = now();
    const today = localDayOf(instant);
    const steps: Change[][] = [];
    const announced = { preferences: false, everything: false };
    const result = await connection.transaction((db) =>
      command(
        {
          db,
          now: instant,
          today,
          newId,
          write: async (changes) => {
            if (changes.length === 0) return;
            await writeChanges(db, changes);
            if (steps.length === 0) await noteChange(db, today);
            steps.push(changes);
          },
          confirm: (question) => {
            if (!accepted.includes(question.code)) throw new NeedsConfirmation(question);
          },
          announce: (scope) => {
            announced[scope] = true;
          },
        },
        input,
      ),
    );
    const commit = { changes: steps.flat(), ...announced, today };
    for (const listener of listeners) listener(commit);
    /** `steps` is what the `undo` command takes. */
    return { result, steps };
  }

  return {
    run,
    read: <Result>(query: Query<Result>, today: Day = localDayOf(now())) =>
      connection.read((db) => query.fetch(db, today)),
    subscribe(listener: (commit: Commit) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: connection.close,
  };
}
