import { useWords } from '@/i18n/use-words';
import { Card } from '@/ui/layout';
import { Heading, Text } from '@/ui/text';
import type * as Native from './reminders-section';

export const RemindersSection: typeof Native.RemindersSection = () => {
  const { t } = useWords();
  return (
    <Card>
      <Heading>{t('reminders.title')}</Heading>
      <Text tone="muted">{t('reminders.needPhone')}</Text>
    </Card>
  );
};
