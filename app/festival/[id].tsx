export { FestivalDetailScreen as default } from '@/components/festivals/FestivalDetailScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
