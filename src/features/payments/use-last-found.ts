import { useState } from 'react';

/** Holds on to a record that a save moves or deletes, so that its form stays until it has closed. */
export function useLastFound<Found>(found: Found | undefined) {
  const [last, setLast] = useState(found);
  if (found !== undefined && last === undefined) setLast(found);
  return found ?? last;
}
