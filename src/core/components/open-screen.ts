import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** Opens a screen, in any tab, with that tab's home beneath it. */
export function openScreen(href: string): void {
  Keyboard.dismiss();
  router.navigate(href, { withAnchor: true });
}

/** Goes back, or to `parent` when the screen was opened by a link. */
export function goBack(parent: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
