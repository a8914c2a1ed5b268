import { now } from '../platform/clock';
import { newId } from '../platform/ids';
import { openConnection } from '../storage/open';
import { createLedger } from './ledger';

export { NewerDatabase } from '../storage/migrate';

export const openLedger = async () => createLedger(await openConnection(), { now, newId });
