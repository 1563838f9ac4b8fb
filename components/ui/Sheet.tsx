import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { Modal } from 'react-native';
import { Lagging } from './Lagging';
import { Rehearsal } from './Rehearsal';
import { CLOSING_TIME } from './sheet-motion';
import { type PanelProps, SheetPanel } from './SheetPanel';

type Props = PanelProps & {
  /** For contents that are slow the first time. */
  isRehearsed?: boolean;
};

function SlidingModal({ isRehearsed, ...panel }: Props): ReactElement {
  const { title, isOpen, onClose } = panel;
  const [isOnScreen, setIsOnScreen] = useState(false);
  if (isOpen && !isOnScreen) setIsOnScreen(true);

  const isClosing = isOnScreen && !isOpen;
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => setIsOnScreen(false), CLOSING_TIME);
    return () => clearTimeout(timer);
  }, [isClosing]);

  return (
    <>
      <Modal
        visible={isOnScreen}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={title}
        onRequestClose={onClose}
      >
        <Lagging isOn={!isOpen}>
          <SheetPanel {...panel} />
        </Lagging>
      </Modal>
      {isRehearsed && (
        <Rehearsal>
          <SheetPanel {...panel} />
        </Rehearsal>
      )}
    </>
  );
}

/** Its children exist only while it is on screen. The modal itself is set up just after the page. */
export function Sheet(props: Props): ReactElement | null {
  const isSetUp = useDeferredValue(true, false);
  return isSetUp || props.isOpen ? <SlidingModal {...props} /> : null;
}
