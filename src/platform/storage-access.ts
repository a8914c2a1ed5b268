/**
 * Opens the database once this is its only user, calling `onWait` if it has to wait for another.
 * A phone runs one instance of the app.
 */
export const openAlone = <Opened>(open: () => Promise<Opened>, _onWait: () => void) => open();

/** Asks that the records not be evicted when space runs low. A phone never evicts them. */
export function askToPersist() {}
