export { AlertsScreen as default } from '@/features/alerts/presentation/screens/alerts';
export { CrashScreen as ErrorBoundary } from '@/features/more/presentation/screens/dead-ends';
