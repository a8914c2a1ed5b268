import type { ComponentProps } from 'react';
import { useWords } from '@/i18n/use-words';
import { Text } from '@/ui/text';

/** Text in the slip's language, which the screen reader is told since it may not be the app's. */
export const SlipText = (props: ComponentProps<typeof Text>) => (
  <Text language={useWords().language} {...props} />
);
