export { AppTabs as default } from '@/wiring/app-tabs';
