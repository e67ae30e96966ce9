import { router } from 'expo-router';

/** A screen that a deep link opened has no history, so it returns to the start route. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
