export { MapsTabScreen as default } from '@/features/map/presentation/screens/map';
