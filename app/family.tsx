export { FamilyScreen as default } from '@/components/family/FamilyScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
