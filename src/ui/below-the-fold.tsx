import { useDeferredValue, type ReactNode } from 'react';

/** The end of a screen, drawn just after what the screen was opened for. */
export const BelowTheFold = ({ children }: { children: ReactNode }) =>
  useDeferredValue(true, false) && children;
