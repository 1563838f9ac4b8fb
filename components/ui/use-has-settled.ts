import { useEffect, useState } from 'react';

/** The second tap of a double tap comes within this time. */
export const DOUBLE_TAP_TIME = 400;

/** False for a moment after a screen or sheet appears, so that a double tap cannot press whatever lands under the finger. */
export function useHasSettled(): boolean {
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasSettled(true), DOUBLE_TAP_TIME);
    return () => clearTimeout(timer);
  }, []);
  return hasSettled;
}
