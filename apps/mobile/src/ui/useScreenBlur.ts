import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';

/**
 * Calls `onBlur` when another screen covers this one. A modal stays above every screen, so it has
 * to close when a notification or a deep link navigates.
 */
export function useScreenBlur(onBlur: () => void): void {
  const navigation = use(NavigationContext);
  const handleBlur = useEffectEvent(onBlur);

  useEffect(() => navigation?.addListener('blur', () => handleBlur()), [navigation]);
}
