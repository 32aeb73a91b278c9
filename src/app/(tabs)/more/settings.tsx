export { SettingsScreen as default } from '@/features/more/presentation/screens/settings';
