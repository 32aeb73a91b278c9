export { RailHomeScreen as default } from '@/features/rail/presentation/screens/rail-home';
