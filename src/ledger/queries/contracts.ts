import type { Contract } from '../../domain/contract';
import { rowsTouched } from '../change';
import type { Commit, Query } from '../command';
import { loadContract } from '../load';

const isAffected = ({ changes }: Commit) =>
  rowsTouched(changes, 'helpers', 'salaryTerms', 'schedules').length > 0;

export const contractQuery = (helperId: string): Query<Contract> => ({
  key: ['contract', helperId],
  fetch: (db) => loadContract(db, helperId),
  isAffected,
});
