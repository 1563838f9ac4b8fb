export { FamilyFormScreen as default } from '@/components/family/FamilyFormScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
