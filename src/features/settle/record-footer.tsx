import type { ComponentProps } from 'react';
import { Button } from '@/ui/button';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/text';

/** A settling's one button, under a line that says what else it will do. */
export function RecordFooter({
  note,
  ...button
}: ComponentProps<typeof Button> & { note?: string }) {
  return (
    <>
      {note !== undefined && (
        <Text variant="caption" tone="muted" style={layout.centredText}>
          {note}
        </Text>
      )}
      <Button {...button} />
    </>
  );
}
