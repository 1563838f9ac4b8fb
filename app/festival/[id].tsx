export { FestivalDetailScreen as default } from '@/components/festival-detail/FestivalDetailScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
