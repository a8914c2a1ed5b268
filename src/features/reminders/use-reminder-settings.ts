import { use, useRef, useState } from 'react';
import { SETTINGS_OF, type ReminderKind, type ReminderSettings } from '@/domain/reminders';
import { useWords } from '@/i18n/use-words';
import { changeSettings } from '@/ledger/commands/settings';
import { askPermission } from '@/platform/notifications';
import { useOverlays } from '@/ui/overlays';
import { useCommand } from '../shared/use-command';
import { ReconcileContext, schedulingFailure } from './reminders-provider';

type Patch = Partial<ReminderSettings>;

/** Changes to the reminders, each kept only if the device accepts what follows from it. */
export function useReminderSettings(saved: ReminderSettings) {
  const words = useWords();
  const run = useCommand();
  const reconcile = use(ReconcileContext);
  const { toast } = useOverlays();
  const [unsaved, setUnsaved] = useState<Patch>({});
  const [denied, setDenied] = useState(false);
  const queue = useRef(Promise.resolve());

  async function ask() {
    const allowed = await askPermission(words.t('reminders.title'));
    setDenied(!allowed);
    return allowed;
  }

  async function save(patch: Patch) {
    if (!(await run(changeSettings, { reminders: patch }))) return;
    await reconcile(words).catch(async (error: unknown) => {
      const before = Object.entries(saved).filter(([key]) => key in patch);
      await run(changeSettings, { reminders: Object.fromEntries(before) });
      throw error;
    });
  }

  /** Shows the change at once. Changes wait their turn, since scheduling takes a moment. */
  function apply(patch: Patch, work: () => Promise<void>) {
    setUnsaved((others) => ({ ...others, ...patch }));
    const turn = queue.current
      .then(work)
      .catch((error: unknown) => toast(schedulingFailure(words, error)))
      .then(() => {
        if (queue.current === turn) setUnsaved({});
      });
    queue.current = turn;
  }

  return {
    settings: { ...saved, ...unsaved },
    /** The system refused when it was last asked, and hasn't allowed it since. */
    denied: denied && !saved.permissionGranted,
    change: (patch: Patch) => apply(patch, () => save(patch)),
    turn(kind: ReminderKind, on: boolean) {
      const patch = { [SETTINGS_OF[kind].enabled]: on };
      apply(patch, async () => {
        if (!on) await save(patch);
        else if (await ask()) await save({ ...patch, permissionGranted: true });
      });
    },
    allow: () =>
      apply({}, async () => {
        if (await ask()) await reconcile(words);
      }),
  };
}
