export { WelcomeScreen as default } from '@/components/welcome/WelcomeScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
