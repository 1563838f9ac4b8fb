import type { ReactElement, ReactNode } from 'react';
import { View } from '@/components/ui/elements';
import { Lagging } from '@/components/ui/Lagging';
import { classNames } from '@/lib/theme/class-names';

/** One of several screens in the same space. A browser keeps the hidden ones laid out, so showing one is only a paint. */
export function Scene({ isShown, children }: { isShown: boolean; children: ReactNode }): ReactElement {
  return (
    <View
      aria-hidden={!isShown}
      className={classNames('absolute inset-0', !isShown && '-z-10 native:hidden web:[content-visibility:hidden]')}
    >
      <Lagging isOn={!isShown}>{children}</Lagging>
    </View>
  );
}
