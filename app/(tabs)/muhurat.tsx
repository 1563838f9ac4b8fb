export { MuhuratScreen as default } from '@/components/muhurat/MuhuratScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
