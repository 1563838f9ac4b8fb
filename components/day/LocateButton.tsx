import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { Location } from '@/lib/places/locations';
import { locate, type LocateFailure } from '@/lib/store/place';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

export function LocateButton({ onFound }: { onFound: (location: Location) => void }): ReactElement {
  const t = useWords();
  const [state, setState] = useState<'idle' | 'locating' | LocateFailure>('idle');
  const isChosen = useLocation().source === 'gps';
  const isShown = useRef(true);

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  const find = async (): Promise<void> => {
    setState('locating');
    const result = await locate();
    // A late fix must not replace a city that the user picked while waiting.
    if (!isShown.current) return;
    setState(typeof result === 'string' ? result : 'idle');
    if (typeof result !== 'string') onFound(result);
  };

  const isLocating = state === 'locating';
  return (
    <>
      <Button
        icon={isChosen ? 'checkmark' : 'locate'}
        label={isLocating ? t.places.locating : isChosen ? t.places.usingMyLocation : t.places.useMyLocation}
        disabled={isLocating}
        onPress={find}
      />
      {state !== 'idle' && !isLocating && <Notice isProblem message={t.places.failures[state]} />}
    </>
  );
}
