// In a browser, Animated would render again for every frame. A CSS animation needs no script.
import type { CSSProperties, ReactElement } from 'react';
import { CLOSING_TIME, OPENING_TIME, type SheetMotionProps } from './sheet-motion';
import './sheet-motion.css';

export function SheetMotion({ isOpen, rise, scrim, children }: SheetMotionProps): ReactElement {
  const motion = {
    animationName: isOpen ? 'sheet-in' : 'sheet-out',
    animationDuration: `${isOpen ? OPENING_TIME : CLOSING_TIME}ms`,
  };
  return (
    <>
      <div className="view sheet-layer" style={motion}>
        {scrim}
      </div>
      <div
        className="view sheet-layer pointer-events-none"
        style={{ ...motion, '--rise': `${rise}px` } as CSSProperties}
      >
        {children}
      </div>
    </>
  );
}
