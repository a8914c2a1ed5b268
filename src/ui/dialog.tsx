import { ScrollView, View } from 'react-native';
import { useWords } from '@/i18n/use-words';
import { Button } from './button';
import { Row } from './layout';
import { ModalWindow } from './modal-window';
import { Heading, Text } from './text';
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
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Heading>{title}</Heading>
          <Text>{message}</Text>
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
        </ScrollView>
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
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  content: { padding: 20, gap: SPACE.sm },
  buttons: { justifyContent: 'flex-end', marginTop: SPACE.sm },
}));
