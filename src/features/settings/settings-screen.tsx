import { LANGUAGES } from '@/domain/vocabulary';
import { useWords } from '@/i18n/use-words';
import { LANGUAGE_NAMES } from '@/i18n/words';
import { changeSettings } from '@/ledger/commands/settings';
import { settingsQuery } from '@/ledger/queries/settings';
import { appVersion } from '@/platform/app-version';
import { Choice } from '@/ui/choices';
import { Card, Column, layout } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { BackupSection } from '../backup/backup-section';
import { RemindersSection } from '../reminders/reminders-section';
import { useCommand } from '../shared/use-command';
import { useLedgerQuery } from '../shared/use-ledger';

export function SettingsScreen() {
  const { t } = useWords();
  const run = useCommand();
  const settings = useLedgerQuery(settingsQuery);
  return (
    <Screen title={t('home.settings')}>
      <BackupSection />
      {settings && <RemindersSection saved={settings.reminders} />}
      <Card gap="md">
        <Choice
          label={t('settings.language')}
          options={[
            { value: 'device' as const, label: t('settings.device') },
            ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={settings?.language}
          onChange={(language) => void run(changeSettings, { language })}
        />
        <Choice
          label={t('settings.theme')}
          options={(['device', 'light', 'dark'] as const).map((value) => ({
            value,
            label: t(`settings.${value}`),
          }))}
          value={settings?.theme}
          onChange={(theme) => void run(changeSettings, { theme })}
        />
      </Card>
      <Column gap="xs">
        <Text variant="caption" tone="muted" style={layout.centredText}>
          {t('settings.privacy')}
        </Text>
        <Text variant="caption" tone="muted" style={layout.centredText}>
          {t('settings.version', { app: t('common.appName'), version: appVersion })}
        </Text>
      </Column>
    </Screen>
  );
}
