import type { Day } from '../domain/calendar';
import { Refusal, type Question } from '../domain/refusal';
import type { Db } from '../storage/connection';
import type { Change } from './change';

/** What a command works with. Everything that it does belongs to one transaction. */
export type Context = {
  db: Db;
  now: Date;
  today: Day;
  newId: () => string;
  /** Checks the changes against the locks and the ledger's invariants, then makes them. */
  write: (changes: Change[]) => Promise<void>;
  /** Stops the command unless the user has already said yes to this question. */
  confirm: (question: Question) => void;
  /** Tells listeners of a write that bypassed `write`, and so has no Undo. */
  announce: (scope: 'preferences' | 'everything') => void;
};

export type Command<Input, Result = void> = (context: Context, input: Input) => Promise<Result>;

/** What a finished command did. */
export type Commit = { changes: Change[]; preferences: boolean; everything: boolean; today: Day };

export type Query<Result> = {
  key: readonly unknown[];
  fetch: (db: Db, today: Day) => Promise<Result>;
  /** Narrows which commits make the result stale. Without it, any change of records does. */
  isAffected?: (commit: Commit) => boolean;
};

export const isStale = ({ isAffected }: Pick<Query<unknown>, 'isAffected'>, commit: Commit) =>
  commit.everything || (isAffected ? isAffected(commit) : commit.changes.length > 0);

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal({ code: 'notFound' });
  return row;
}

export function refuseFuture({ today }: Context, date: Day) {
  if (date > today) throw new Refusal({ code: 'futureDate', date });
}
