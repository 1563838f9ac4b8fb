import '../global.css';

export { AppStack as default } from '@/components/shell/AppStack';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
