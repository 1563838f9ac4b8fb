export { PanchangScreen as default } from '@/components/panchang/PanchangScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
