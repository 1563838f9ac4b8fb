export { TodayScreen as default } from '@/components/today/TodayScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
