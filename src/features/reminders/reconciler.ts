import { earlier, localDayOf } from '@/domain/calendar';
import {
  anyEnabled,
  helpersDue,
  planReminders,
  SETTINGS_OF,
  type ReminderSettings,
} from '@/domain/reminders';
import type { Words } from '@/i18n/words';
import { notePermission } from '@/ledger/commands/reminders';
import type { Ledger } from '@/ledger/ledger';
import { rostersQuery } from '@/ledger/queries/rosters';
import { settingsQuery } from '@/ledger/queries/settings';
import { now } from '@/platform/clock';
import * as device from '@/platform/notifications';
import { buttonSets, noticeFor, payloadOf } from './notices';

/** iOS rejects a time that has passed, and Android drops it. */
const SOONEST_MS = 60_000;

const isSame = (a: device.Notice, b: device.Notice) =>
  a.title === b.title && a.body === b.body && a.payload === b.payload;

/** The reminders that should be pending, and those on show that no longer apply. */
async function readPlan(ledger: Ledger, settings: ReminderSettings) {
  const today = localDayOf(now());
  const shown = (await device.shownNotices()).flatMap((notice) => {
    const payload = payloadOf(notice);
    return payload ? { id: notice.id, ...payload } : [];
  });
  const from = shown.map(({ date }) => date).reduce(earlier, today);
  const active = settings.permissionGranted && anyEnabled(settings);
  const rosters = active ? await ledger.read(rostersQuery(from), today) : [];
  const outdated = shown.filter(
    (reminder) =>
      !settings[SETTINGS_OF[reminder.kind].enabled] ||
      !helpersDue(rosters, reminder).some(({ id }) => reminder.helperIds.includes(id)),
  );
  return { plan: planReminders(rosters, settings, today), outdated };
}

async function nameChannelAndButtons(words: Words) {
  await device.nameChannel(words.t('reminders.title'));
  for (const [name, labels] of Object.entries(buttonSets(words))) {
    await device.defineButtons(name, labels);
  }
}

/** Makes a function that brings the device's notifications in line with the ledger. */
export function createReconciler(ledger: Ledger) {
  // Android still lists alarms that a force-stop has cleared, so a launch trusts none of them.
  let armedIn: Words['language'] | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  async function reconcile(words: Words) {
    const permissionGranted = await device.isAllowed();
    const { reminders } = await ledger.read(settingsQuery);
    if (reminders.permissionGranted !== permissionGranted) {
      await ledger.run(notePermission, permissionGranted);
    }
    const { plan, outdated } = await readPlan(ledger, { ...reminders, permissionGranted });
    const wanted = new Map(plan.map((one) => noticeFor(words, one)).map((one) => [one.id, one]));
    const pending = new Map((await device.pendingNotices()).map((one) => [one.id, one]));

    // Cancelling comes first, to make room under iOS's limit.
    for (const id of pending.keys()) if (!wanted.has(id)) await device.cancel(id);
    for (const { id } of outdated) await device.dismiss(id);
    if (wanted.size === 0) return;

    const armed = armedIn === words.language;
    if (!armed) await nameChannelAndButtons(words);
    for (const notice of wanted.values()) {
      const existing = pending.get(notice.id);
      const instant = now().getTime();
      // Android's alarms run late, so one that is overdue but still pending has yet to be seen.
      if (existing ? armed && isSame(existing, notice) : notice.at <= instant) continue;
      await device.schedule(notice, Math.max(notice.at, instant + SOONEST_MS), notice.buttons);
    }
    armedIn = words.language;
  }

  return (words: Words) => {
    const run = queue.then(() => reconcile(words));
    // The caller hears of a failure. The next run only waits its turn.
    queue = Promise.allSettled([run]);
    return run;
  };
}
