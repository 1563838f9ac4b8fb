import { memo, type ReactElement } from 'react';
import { PlacePage } from '@/components/day/PlacePage';
import { RouteDay } from '@/components/day/RouteDay';
import { goBack } from '@/components/ui/navigation';
import { useWords } from '@/lib/store/settings';
import { PanchangSections } from './PanchangSections';

export const PanchangScreen = memo(function PanchangScreen(): ReactElement {
  return (
    <PlacePage title={useWords().panchang.title} onBack={goBack}>
      <RouteDay>{(day) => <PanchangSections day={day} />}</RouteDay>
    </PlacePage>
  );
});
