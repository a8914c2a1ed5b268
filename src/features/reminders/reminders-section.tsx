import { anyEnabled, REMINDER_KINDS, SETTINGS_OF, type ReminderSettings } from '@/domain/reminders';
import { useWords } from '@/i18n/use-words';
import { openSystemSettings } from '@/platform/notifications';
import { Card, Column, Divider } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { Heading } from '@/ui/text';
import { TimeField } from '@/ui/time-picker';
import { Toggle } from '@/ui/toggle';
import { ReviewDayField } from './review-day-field';
import { useReminderSettings } from './use-reminder-settings';

export function RemindersSection({ saved }: { saved: ReminderSettings }) {
  const { t } = useWords();
  const { settings, denied, change, turn, allow } = useReminderSettings(saved);
  // Reminders are on without permission after a restore on a new phone, or once it is withdrawn.
  const blocked = anyEnabled(saved) && !saved.permissionGranted;
  return (
    <Card>
      <Heading>{t('reminders.title')}</Heading>
      <Column aria-live="polite">
        {(denied || blocked) && (
          <Banner
            title={t('reminders.notAllowed')}
            action={
              denied
                ? { label: t('reminders.openSettings'), onPress: () => void openSystemSettings() }
                : { label: t('reminders.allow'), onPress: allow }
            }
          />
        )}
      </Column>
      {REMINDER_KINDS.map((kind, index) => {
        const { enabled, time } = SETTINGS_OF[kind];
        return (
          <Column key={kind} gap="sm">
            {index > 0 && <Divider />}
            <Toggle
              label={t(`reminders.kinds.${kind}.label`)}
              hint={t(`reminders.kinds.${kind}.hint`)}
              value={settings[enabled]}
              onChange={(on) => turn(kind, on)}
            />
            {settings[enabled] && kind === 'REVIEW' && (
              <ReviewDayField
                value={settings.reviewDay}
                onChange={(reviewDay) => change({ reviewDay })}
              />
            )}
            {settings[enabled] && (
              <TimeField
                label={t(`reminders.kinds.${kind}.time`)}
                value={settings[time]}
                onChange={(value) => change({ [time]: value })}
              />
            )}
          </Column>
        );
      })}
    </Card>
  );
}
