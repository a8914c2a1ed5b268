import { useEffect } from 'react';
import { Keyboard, Modal, type ModalProps } from 'react-native';
import { MostScaleContext } from './text';
import { useBackGesture } from './use-back-gesture';

type Props = Pick<ModalProps, 'animationType' | 'children'> & {
  title: string;
  /** Called for Android's back button and Escape. */
  onClose: () => void;
};

/**
 * The window of a sheet or a dialog. It takes no typing: Android may tell it nothing of the
 * keyboard, so anything with a text field is a screen.
 */
export function ModalWindow({ title, onClose, children, ...props }: Props) {
  // On iOS a keyboard left open by the screen beneath would cover this window's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  useBackGesture(onClose);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      {...props}
    >
      {/* A window opened from a pinned bar isn't pinned itself. */}
      <MostScaleContext value={undefined}>{children}</MostScaleContext>
    </Modal>
  );
}
