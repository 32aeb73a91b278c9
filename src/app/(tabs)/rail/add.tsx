export { StationPickerScreen as default } from '@/features/rail/presentation/screens/station-picker';
