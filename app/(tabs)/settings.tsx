export { SettingsScreen as default } from '@/components/settings/SettingsScreen';
export { ErrorBoundary } from '@/components/shell/DeadEnds';
