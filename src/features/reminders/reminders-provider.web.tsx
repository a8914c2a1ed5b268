import type * as Native from './reminders-provider';

/** A browser can't schedule a notification, so none of the reminders' code is loaded there. */
export const RemindersProvider: typeof Native.RemindersProvider = ({ children }) => <>{children}</>;
