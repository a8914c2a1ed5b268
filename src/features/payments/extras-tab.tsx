import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import { totalPaise } from '@/domain/lists';
import { rupees } from '@/domain/money';
import type { Statement } from '@/domain/statement';
import { useWords } from '@/i18n/use-words';
import { Button } from '@/ui/button';
import { Card, Divider } from '@/ui/layout';
import { Banner, EmptyState } from '@/ui/notices';
import { FigureRow, LinkRow } from '@/ui/rows';
import { ScreenScroll } from '@/ui/screen';
import { helperHref, open } from '../shared/routes';

type Props = { statement: Statement };

function ExtraRow({ statement, extra }: Props & { extra: Statement['extras'][number] }) {
  const { t, day } = useWords();
  const { helper, month, finalised, payments } = statement;
  const kind = t(`extraKind.${extra.kind}`);
  const row = { label: extra.description || kind, value: rupees(extra.amountPaise) };
  const detail = [
    day(extra.date),
    extra.description && kind,
    payments.some(({ extraId }) => extraId === extra.id) && t('payments.extra.handedOver'),
  ]
    .filter(Boolean)
    .join(' · ');
  if (finalised) return <FigureRow {...row} notes={[detail]} />;
  return (
    <LinkRow
      {...row}
      detail={detail}
      onPress={() => open(helperHref(helper.id, 'extra', { month, extra: extra.id }))}
    />
  );
}

export function ExtrasTab({ statement }: Props) {
  const words = useWords();
  const { t } = words;
  const { helper, month, extras, finalised } = statement;
  const named = { month: words.month(month) };
  return (
    <ScreenScroll>
      {finalised ? (
        <Banner
          tint="grey"
          title={t('payments.extra.locked', named)}
          detail={t('payments.extra.lockedHint')}
        />
      ) : (
        <Button
          icon={Plus}
          label={t('payments.extra.add')}
          onPress={() => open(helperHref(helper.id, 'extra', { month }))}
        />
      )}
      {extras.length === 0 ? (
        <EmptyState
          icon={Gift}
          title={t('payments.extra.empty', named)}
          message={t('payments.extra.emptyHint')}
        />
      ) : (
        <Card>
          {extras.map((extra) => (
            <ExtraRow key={extra.id} statement={statement} extra={extra} />
          ))}
          <Divider />
          <FigureRow strong label={t('payments.extra.total')} value={rupees(totalPaise(extras))} />
        </Card>
      )}
    </ScreenScroll>
  );
}
