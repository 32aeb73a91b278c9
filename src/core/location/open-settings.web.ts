import { showToast } from '../components/toast';
import { text } from '../i18n/en';

/** No page may open a browser's settings, so this says where they are. */
export function openLocationSettings(): void {
  showToast(text.browserLocationHelp);
}
