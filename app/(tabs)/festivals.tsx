export { FestivalsScreen as default } from '@/components/festivals/FestivalsScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
