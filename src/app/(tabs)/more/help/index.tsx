export { HelpScreen as default } from '@/features/more/presentation/screens/help';
