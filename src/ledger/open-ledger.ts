import { now } from '../platform/clock';
import { newId } from '../platform/ids';
import type { Connection } from '../storage/connection';
import { openConnection } from '../storage/open';
import { createLedger } from './ledger';

export { NewerDatabase } from '../storage/migrate';

/** Copies are not needed to show Home, so their code is fetched when first used. */
export const loadCopies = () => import('./copies');

const copyFirst = async ({ read }: Connection) => (await loadCopies()).makeCopy(read, 'migration');

export const openLedger = async () =>
  createLedger(await openConnection(undefined, copyFirst), { now, newId });
