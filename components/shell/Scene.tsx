import type { ReactElement, ReactNode } from 'react';
import { View } from '@/components/ui/elements';
import { Lagging } from '@/components/ui/Lagging';
import { classNames } from '@/lib/theme/class-names';

/** One of several screens in the same space. A browser keeps a hidden one's layout, so showing it again is only a paint. */
export function Scene({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactElement {
  return (
    <View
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
