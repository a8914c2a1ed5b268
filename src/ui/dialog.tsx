import { ScrollView, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from './button';
import { Row } from './layout';
import { ModalWindow } from './modal-window';
import { Heading, Pinned, Text } from './text';
import { RADIUS, SPACE, themedStyles } from './theme';

export type DialogText = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type Props = DialogText & { answer: (yes: boolean) => void };

export function Dialog({ title, message, confirmLabel, cancelLabel, destructive, answer }: Props) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <ModalWindow title={title} onClose={() => answer(false)}>
      <View style={styles.scrim}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Heading>{title}</Heading>
            <Text>{message}</Text>
          </ScrollView>
          <Pinned>
            <Row wrap style={styles.buttons}>
              <Button
                kind="text"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
              <Button
                kind={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => answer(true)}
              />
            </Row>
          </Pinned>
        </View>
      </View>
    </ModalWindow>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: SPACE.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: { padding: 20, paddingBottom: SPACE.sm, gap: SPACE.sm },
  buttons: { justifyContent: 'flex-end', padding: 20, paddingTop: SPACE.sm },
}));
