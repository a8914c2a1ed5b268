import { useWords } from '@/i18n/use-words';
import { markShifts } from '@/ledger/commands/mark-shifts';
import type { Backlog } from '@/ledger/queries/backlog';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Banner } from '@/ui/notices';
import { useCommand } from '../shared/use-command';

/** Turns the plans among some past shifts into marks, in one tap. */
export function PlansToConfirm({ helper, shifts, onChange }: Backlog & { onChange?: () => void }) {
  const words = useWords();
  const { t } = words;
  const run = useCommand();
  const markings = shifts.flatMap(({ date, shift, planned }) =>
    planned ? { helperId: helper.id, date, shift, status: planned } : [],
  );
  if (markings.length === 0) return null;
  const wasAway = markings.every(({ status }) => status !== 'PRESENT');
  const confirm = () =>
    void run(
      markShifts,
      { markings, onlyUnmarked: true },
      { done: (count) => t('home.plansConfirmed', { count }) },
    );
  return (
    <Banner
      tint="blue"
      title={t(wasAway ? 'home.awayAsPlanned' : 'home.wentAsPlanned', { name: helper.name })}
      detail={words.dayList(markings.map(({ date }) => date))}
    >
      <Row>
        {onChange && <Button kind="text" label={t('home.notQuite')} onPress={onChange} />}
        <Button kind="text" label={t('home.confirm')} onPress={confirm} />
      </Row>
    </Banner>
  );
}
