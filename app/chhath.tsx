export { ChhathScreen as default } from '@/components/festival-detail/ChhathScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
