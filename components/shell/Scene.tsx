import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useId } from 'react';
import { View } from '@/components/ui/elements';
import { Lagging } from '@/components/ui/Lagging';
import { layOutNow } from '@/lib/device/system';
import { useWords } from '@/lib/store/settings';
import { classNames } from '@/lib/theme/class-names';

const SETTLING_TIME = 300;

/** One of several screens in the same space. A browser keeps a hidden one's layout, so showing it is only a paint. */
export function Scene({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactElement {
  const id = useId();
  const drawnIn = useDeferredValue(useWords());

  useEffect(() => {
    const timer = setTimeout(() => layOutNow(id), SETTLING_TIME);
    return () => clearTimeout(timer);
  }, [id, drawnIn]);

  return (
    <View
      id={id}
      aria-hidden={!isShown}
      className={classNames(
        'absolute inset-x-0 inset-y-0',
        !isShown && 'native:hidden web:-z-10 web:[content-visibility:hidden]',
      )}
    >
      <Lagging isOn={!isShown}>{children}</Lagging>
    </View>
  );
}
