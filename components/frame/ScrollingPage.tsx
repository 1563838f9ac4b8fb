import { createContext, type ReactElement, type ReactNode, use, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

export type PageScroll = {
  toTop(): void;
  /** Scrolls until a view's top edge is `clearance` below the top of the page. Call it once the view is laid out. */
  reveal(view: View | null, clearance?: number): void;
};

const PageScrollContext = createContext<PageScroll | null>(null);

/** It is for parts inside a Screen that does not scroll itself. */
export function usePageScroll(): PageScroll {
  const scroll = use(PageScrollContext);
  if (!scroll) throw new Error('usePageScroll needs a scrolling page around it');
  return scroll;
}

type Props = { className: string; paddingBottom: number; children: ReactNode };

export function ScrollingPage({ className, paddingBottom, children }: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [scroll] = useState<PageScroll>(() => ({
    toTop: () => scrollView.current?.scrollTo({ y: 0, animated: false }),
    reveal(view, clearance = 12) {
      if (!content.current) return;
      view?.measureLayout(content.current, (_, top) =>
        scrollView.current?.scrollTo({ y: Math.max(top - clearance, 0) }),
      );
    },
  }));
  return (
    <ScrollView
      ref={scrollView}
      role="main"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ paddingBottom }}
    >
      <View ref={content} className={className}>
        <PageScrollContext value={scroll}>{children}</PageScrollContext>
      </View>
    </ScrollView>
  );
}
