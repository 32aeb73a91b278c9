export { NearbyScreen as default } from '@/features/bus/presentation/screens/nearby';
