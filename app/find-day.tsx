export { FindDayScreen as default } from '@/components/muhurat/find-day/FindDayScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
