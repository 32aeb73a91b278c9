export { BusHomeScreen as default } from '@/features/bus/presentation/screens/bus-home';
