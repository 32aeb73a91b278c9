export { StationDetailScreen as default } from '@/features/rail/presentation/screens/station-detail';
