import type { ReactElement } from 'react';
import { PlacePage } from '@/components/day/PlacePage';
import { RouteDay } from '@/components/day/RouteDay';
import { goBack } from '@/components/frame/navigation';
import { useWords } from '@/lib/store/words';
import { PanchangSections } from './PanchangSections';

export function PanchangScreen(): ReactElement {
  return (
    <PlacePage title={useWords().panchang.title} onBack={goBack}>
      <RouteDay>{(day) => <PanchangSections day={day} />}</RouteDay>
    </PlacePage>
  );
}
