import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { Animated, Easing, Modal, Platform } from 'react-native';
import { Lagging } from './Lagging';
import { Rehearsal } from './Rehearsal';
import { type PanelProps, SheetPanel } from './SheetPanel';

type Props = PanelProps & {
  isOpen: boolean;
  /** For contents that are slow the first time. */
  isRehearsed?: boolean;
};

function SlidingModal(props: Props): ReactElement {
  const { title, isOpen, onClose, isRehearsed } = props;
  const [shown] = useState(() => new Animated.Value(0));
  const [isOnScreen, setIsOnScreen] = useState(false);
  if (isOpen && !isOnScreen) setIsOnScreen(true);

  useEffect(() => {
    Animated.timing(shown, {
      toValue: isOpen ? 1 : 0,
      duration: isOpen ? 280 : 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start(({ finished }) => finished && !isOpen && setIsOnScreen(false));
  }, [isOpen, shown]);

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
          <SheetPanel {...props} shown={shown} />
        </Lagging>
      </Modal>
      {isRehearsed && (
        <Rehearsal>
          <SheetPanel {...props} shown={new Animated.Value(0)} />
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
