import type { ReactElement } from 'react';
import { goBack } from '@/components/frame/navigation';
import { MuhuratScreen } from '@/components/muhurat/MuhuratScreen';

export { ErrorBoundary } from '@/components/shell/DeadEnds';

export default function DayMuhurat(): ReactElement {
  return <MuhuratScreen onBack={goBack} />;
}
