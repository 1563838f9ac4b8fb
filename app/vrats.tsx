export { VratYearScreen as default } from '@/components/festivals/VratYearScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
