export { ToLastTab as default } from '@/wiring/app-tabs';
