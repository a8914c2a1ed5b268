import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Share from 'lucide-react-native/icons/share-2';
import { useRef, type ComponentRef } from 'react';
import { Platform, View } from 'react-native';
import { fileNameOf } from '@/documents/file-name';
import { slipOf, type SlipSource } from '@/documents/slip/slip';
import { useWords, WordsContext } from '@/i18n/use-words';
import { slipQuery } from '@/ledger/queries/slip';
import { shareFile } from '@/platform/share';
import { imageOf } from '@/platform/view-image';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/notices';
import { Screen } from '@/ui/screen';
import { RADIUS, SchemeContext, SPACE, themedStyles } from '@/ui/theme';
import { useHelperParams } from '../shared/routes';
import { useLedgerQuery } from '../shared/use-ledger';
import { useLoadedWords } from '../shared/use-loaded-words';
import { useSharing } from '../shared/use-sharing';
import { SlipLanguageButton } from './slip-language';
import { SlipSheet } from './slip-sheet';

/** The slip is in her language, and the controls round it are in the app's. */
function SlipPage({ source }: { source: SlipSource }) {
  const words = useWords();
  const { t } = words;
  const styles = useStyles();
  const { helper, month } = source.statement;
  const hers = useLoadedWords(helper.language ?? words.language);
  const paper = useRef<ComponentRef<typeof View>>(null);
  const sharing = useSharing((cause) => t('slip.notShared', { cause }));
  if (!hers) return <Screen title={t('slip.title')} />;

  const slip = slipOf(hers, source);
  if (slip.isBlank) {
    return (
      <Screen title={t('slip.title')}>
        <EmptyState
          icon={CalendarOff}
          title={t('slip.empty', { month: words.month(month) })}
          message={t('slip.emptyHint', { name: helper.name })}
        />
      </Screen>
    );
  }
  const name = `${fileNameOf(helper.name, month, hers.t('slip.title'))}.png`;
  const share = () =>
    sharing(async () => {
      if (!paper.current) return;
      await shareFile({ name, uri: await imageOf(paper.current), mimeType: 'image/png' });
    });
  return (
    <Screen
      title={t('slip.title')}
      actions={<SlipLanguageButton helper={helper} />}
      footer={<Button icon={Share} label={t('slip.share')} testID="slip-share" onPress={share} />}
    >
      {/* With no control in it to take the focus, a keyboard couldn't scroll the slip. */}
      <View tabIndex={Platform.OS === 'web' ? 0 : undefined} style={styles.frame}>
        {/* The image is of this view alone: square and opaque, since chat apps blacken clear corners. */}
        <View ref={paper} collapsable={false} testID="slip" style={styles.paper}>
          <WordsContext value={hers}>
            <SlipSheet slip={slip} />
          </WordsContext>
        </View>
      </View>
    </Screen>
  );
}

export function SlipScreen() {
  const { helperId, month } = useHelperParams();
  const source = useLedgerQuery(slipQuery(helperId, month));
  const focused = useIsFocused();
  if (!source) return null;
  return (
    <SchemeContext value="light">
      {focused && <StatusBar style="dark" />}
      <SlipPage source={source} />
    </SchemeContext>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  paper: { backgroundColor: colors.surface, padding: SPACE.md },
}));
