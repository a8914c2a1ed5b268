import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, TARGET, themedStyles } from './theme';

export type FieldProps = { label: string; error?: string; hint?: string };

/** A control with its label above it, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="xs">
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <ErrorText>{error}</ErrorText>
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const ErrorText = (props: { children: string; testID?: string }) => (
  <Text variant="caption" tone="danger" role="alert" aria-live="assertive" {...props} />
);

export const useBoxStyles = themedStyles((colors) => ({
  box: {
    minHeight: TARGET,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
}));
