import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/');
}

/** Goes home when a link opened the screen, so that there is no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateHome();
}
