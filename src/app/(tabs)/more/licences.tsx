export { LicencesScreen as default } from '@/features/more/presentation/screens/licences';
