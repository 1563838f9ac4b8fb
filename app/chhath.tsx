export { ChhathScreen as default } from '@/components/festivals/ChhathScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
