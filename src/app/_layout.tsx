export { CrashScreen as ErrorBoundary } from '@/features/more/presentation/screens/dead-ends';
export { AppRoot as default } from '@/wiring/app-root';
