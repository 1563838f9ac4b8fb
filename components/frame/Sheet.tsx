import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { Modal, type ModalProps } from 'react-native';
import { CLOSING_TIME, type SheetProps, SheetPanel } from './SheetPanel';

/** On an iPhone, a modal is portrait only unless it is told otherwise. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** Its children exist only while it is on screen. One that holds a text field belongs outside the page's scroll view. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { title, isOpen, onClose } = props;
  const [isOnScreen, setIsOnScreen] = useState(false);
  // A notification or the browser's Back can take the screen from under it. It goes at once, as that screen is about to freeze.
  const isLeftBehind = !useIsFocused();
  if (isLeftBehind ? isOnScreen : isOpen && !isOnScreen) setIsOnScreen(!isLeftBehind);
  useEffect(() => {
    if (isLeftBehind && isOpen) onClose();
  }, [isLeftBehind, isOpen, onClose]);

  const isClosing = isOnScreen && !isOpen;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => setIsOnScreen(false), CLOSING_TIME);
    return () => clearTimeout(timer);
  }, [isClosing]);

  if (!isOnScreen) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}
