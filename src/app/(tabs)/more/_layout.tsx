export { CrashScreen as ErrorBoundary } from '@/features/more/presentation/screens/dead-ends';
export { BareStack as default } from '@/wiring/root-navigator';

export const unstable_settings = { anchor: 'index' };
