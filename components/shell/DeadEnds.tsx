import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { openRoute } from '@/components/frame/navigation';
import { Screen } from '@/components/frame/Screen';
import { Notice } from '@/components/ui/Notice';
import { useWords } from '@/lib/store/words';

function DeadEnd({ reason, onLeave }: { reason: 'notFound' | 'crashed'; onLeave: () => void }): ReactElement {
  const { app } = useWords();
  return (
    <Screen>
      <Notice isProblem message={app[reason]} action={{ label: app.backToToday, onPress: onLeave }} />
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  return <DeadEnd reason="notFound" onLeave={() => openRoute('/')} />;
}

/** Each route exports it, so that the navigator outlives the screen that failed. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  const leave = (): void => {
    openRoute('/');
    void retry();
  };
  return <DeadEnd reason="crashed" onLeave={leave} />;
}
