/** Keeps the app itself on the device, and up to date. On a phone, installing it does that. */
export function keepAppOffline() {}
