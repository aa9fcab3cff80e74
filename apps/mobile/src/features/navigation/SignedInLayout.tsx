import { router, Stack } from 'expo-router';
import { useEffect } from 'react';

import { useLiveUpdates, usePushNotifications } from '@/live';
import { ReviewProvider } from '@/review';
import { CurrentUserProvider, useSession } from '@/session';

export function SignedInLayout() {
  return (
    <CurrentUserProvider>
      <ReviewProvider>
        <SignedInStack />
      </ReviewProvider>
    </CurrentUserProvider>
  );
}

function SignedInStack() {
  const { takeEntryPaths } = useSession();
  useLiveUpdates();
  usePushNotifications();

  useEffect(() => {
    takeEntryPaths().forEach((path) => router.navigate(path));
  }, [takeEntryPaths]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="result" options={{ animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}
