export { HelpTopicScreen as default } from '@/features/more/presentation/screens/help';
