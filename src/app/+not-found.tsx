export { NotFoundScreen as default } from '@/features/more/presentation/screens/dead-ends';
