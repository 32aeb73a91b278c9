export { AboutScreen as default } from '@/features/more/presentation/screens/about';
