export { SearchScreen as default } from '@/components/festivals/SearchScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
