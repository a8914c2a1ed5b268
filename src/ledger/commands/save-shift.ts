import type { z } from 'zod';
import { checked, shiftEntry } from '../../domain/entries';
import type { Command } from '../command';
import { writeMarkings } from './mark-shifts';

/** Saves a shift's status together with all its details. */
export const saveShift: Command<{ helperId: string } & z.input<typeof shiftEntry>> = async (
  context,
  input,
) => {
  const { date, shift, status, ...details } = checked(shiftEntry, input);
  await writeMarkings(context, input.helperId, [{ date, shift, status, details }]);
};
