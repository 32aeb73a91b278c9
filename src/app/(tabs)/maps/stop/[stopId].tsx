export { StopDetailScreen as default } from '@/features/bus/presentation/screens/stop-detail';
