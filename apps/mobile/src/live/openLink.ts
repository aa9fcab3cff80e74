import { router } from 'expo-router';

/** Opens a notification's link. Only an app route is followed, never an external URL. */
export function openLink(link: string): void {
  if (/^\/(?!\/)/.test(link)) router.navigate(link);
}
